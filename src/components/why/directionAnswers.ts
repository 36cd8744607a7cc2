import { clashAgesLine, clashLine, dotted } from '@/components/almanac/phrases';
import { fetusSpiritOf } from '@/lib/almanac';
import { stemOf } from '@/lib/calendar';
import type { Answer, Answers, Asking, DirectionTopic } from './topics';

function godAnswer(god: 'wealth' | 'joy' | 'fortune'): (asking: Asking) => Answer {
  return ({ t, w, label, record, pillars }) => {
    const direction = w.names.direction[record[`${god}Dir`]];
    return {
      title: dotted(label(god), direction),
      meaning: t(`${god}.meaning`),
      working: t('byStem', { ...pillars, stem: stemOf(record.dayGZ), god: label(god), direction }),
      differs: t(`${god}.differs`),
    };
  };
}

export const DIRECTION_ANSWERS: Answers<DirectionTopic> = {
  wealth: godAnswer('wealth'),
  joy: godAnswer('joy'),
  fortune: godAnswer('fortune'),
  clash: ({ t, w, record, pillars }) => ({
    title: clashLine(record, w),
    meaning: t('clash.meaning'),
    working: [
      t('clash.working', { ...pillars, sign: w.names.sign[record.clashZodiac] }),
      clashAgesLine(record, w),
    ],
    differs: t('clash.differs'),
  }),
  fetus: ({ t, w, label, record, pillars }) => ({
    title: label('fetus'),
    meaning: t('fetus.meaning'),
    working: t('fetus.working', { ...pillars, place: w.fetusSpirit(fetusSpiritOf(record.dayGZ)) }),
    differs: t('fetus.differs'),
  }),
};

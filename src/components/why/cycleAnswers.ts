import { pathLine } from '@/components/almanac/phrases';
import { mansionOf, officerOf, pathOf, pengzuOf } from '@/lib/almanac';
import { spiritsOf } from '@/lib/almanac/daySpirits';
import { BRANCHES, hourPillar, nayinOf, type Branch } from '@/lib/calendar';
import type { Answer, Answers, Asking, CycleTopic } from './topics';

function spiritsAnswer(kind: 'lucky' | 'unlucky'): (asking: Asking) => Answer {
  return ({ t, w, label, record, meanings, pillars }) => ({
    title: label(`${kind}Spirits`),
    entries: spiritsOf(record)[kind].map((spirit) => ({
      name: w.names.daySpirit[spirit],
      meaning: meanings.daySpirit[spirit],
    })),
    meaning: t('spirits.about'),
    working: t('byTable', pillars),
    differs: t('spirits.differs'),
  });
}

export const CYCLE_ANSWERS: Answers<CycleTopic> = {
  officer: ({ t, w, label, record, meanings, pillars }) => {
    const word = officerOf(record);
    const officer = w.names.officer[word];
    return {
      title: label('officerDay', { officer }),
      meaning: [t('officer.about'), meanings.officer[word]],
      working: t('officer.working', { ...pillars, officer }),
      differs: t('independent'),
    };
  },
  path: ({ t, w, record, meanings, pillars }) => {
    const path = pathOf(record.monthGZ, record.dayGZ);
    return {
      title: pathLine(path, w),
      meaning: [t('path.about'), meanings.pathSpirit[path.spirit]],
      working: t('path.working', { ...pillars, spirit: w.names.pathSpirit[path.spirit] }),
      differs: t('independent'),
    };
  },
  mansion: ({ t, w, record, meanings }) => {
    const { name, number } = mansionOf(record);
    return {
      title: w.names.mansion[name],
      meaning: [t('mansion.about'), meanings.mansion[name]],
      working: t('mansion.working', { number }),
      differs: t('mansion.differs'),
    };
  },
  nayin: ({ t, w, record, meanings, pillars }) => {
    const word = nayinOf(record.dayGZ);
    const nayin = w.names.nayin[word];
    return {
      title: nayin,
      meaning: [t('nayin.about'), meanings.nayin[word]],
      working: t('nayin.working', { ...pillars, nayin }),
      differs: t('nayin.differs'),
    };
  },
  pengzu: ({ t, w, label, record, meanings, pillars }) => ({
    title: label('pengzu'),
    entries: pengzuOf(record.dayGZ).map((line) => ({
      name: w.names.pengzu[line],
      meaning: meanings.pengzu[line],
    })),
    meaning: t('pengzu.about'),
    working: t('pengzu.working', pillars),
    differs: t('pengzu.differs'),
  }),
  pardon: ({ t, label, pillars }) => ({
    title: label('pardon'),
    meaning: t('pardon.meaning'),
    working: t('pardon.working', pillars),
    differs: t('pardon.differs'),
  }),
  luckySpirits: spiritsAnswer('lucky'),
  unluckySpirits: spiritsAnswer('unlucky'),
  hours: ({ t, label }) => ({
    title: label('hours'),
    hours: BRANCHES,
    meaning: t('hours.about'),
    working: t('hours.working'),
    differs: t('hours.differs'),
  }),
};

export function hourAnswer(asking: Asking, branch: Branch): Answer {
  const { t, w, record, meanings } = asking;
  const { spirit } = pathOf(record.dayGZ, hourPillar(record.dayGZ, branch));
  return {
    ...CYCLE_ANSWERS.hours(asking),
    title: w.hour(branch),
    hours: [branch],
    meaning: [t('hours.about'), meanings.pathSpirit[spirit]],
  };
}

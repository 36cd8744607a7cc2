import { markerOf } from '@/components/almanac/activityWords';
import {
  categoryOf,
  commonFirst,
  springYearPillar,
  type Activity,
  type CautionName,
} from '@/lib/almanac';
import { currentTerm, termAfter } from '@/lib/calendar';
import { commonMessages } from '@/locales/common';
import { capitalised } from '@/locales/wording';
import { byLunarDate } from './calendarAnswers';
import type { ActivityTopic, Answer, Answers, Asking } from './topics';

function entryFor({ w, meanings }: Asking, activity: Activity): { name: string; meaning: string } {
  const care =
    categoryOf(activity) === 'health' ? [commonMessages(w.language)('neverDelayCare')] : [];
  return {
    name: capitalised(w.names.activity[activity]),
    meaning: [meanings.activity[activity], ...care].join('\n'),
  };
}

function listAnswer(side: ActivityTopic): (asking: Asking) => Answer {
  return (asking) => {
    const { t, w, label, record, meanings, pillars } = asking;
    const entries = commonFirst(record[side]).map((activity) => entryFor(asking, activity));
    const marker = markerOf(record, side);
    if (marker)
      entries.push({ name: capitalised(w.names.marker[marker]), meaning: meanings.marker[marker] });
    return {
      title: label(side),
      entries,
      meaning: t(`activities.${side}`),
      working: t('byTable', pillars),
      differs: t('activities.differs'),
    };
  };
}

export const ACTIVITY_ANSWERS: Answers<ActivityTopic> = {
  suitable: listAnswer('suitable'),
  avoid: listAnswer('avoid'),
};

export function activityAnswer(asking: Asking, activity: Activity): Answer {
  const { t, label, record, pillars } = asking;
  const { name, meaning } = entryFor(asking, activity);
  const side = label(record.suitable.includes(activity) ? 'suitable' : 'avoid');
  return {
    title: name,
    meaning,
    working: [
      t('byTable', pillars),
      t('activities.listed', { side, word: asking.w.language === 'en' ? activity : name }),
    ],
    differs: t('activities.differs'),
  };
}

function cautionWorking(asking: Asking, caution: CautionName): string {
  const { t, w, record, pillars } = asking;
  switch (caution) {
    case '月破':
      return t('caution.byMonth', pillars);
    case '歲破':
      return t('caution.byYear', { ...pillars, year: w.pillar(springYearPillar(record), 'year') });
    case '四離':
    case '四絕':
      return t('caution.byTerm', {
        term: w.names.solarTerm[termAfter(currentTerm(record.solarDate)).name],
      });
    default:
      return byLunarDate(asking);
  }
}

export function cautionAnswer(asking: Asking, caution: CautionName): Answer {
  return {
    title: asking.w.names.caution[caution],
    meaning: asking.meanings.caution[caution],
    working: cautionWorking(asking, caution),
    differs: asking.t('caution.differs'),
  };
}

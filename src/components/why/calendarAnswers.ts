import { lunarDateOf, termStart } from '@/components/almanac/phrases';
import { deitiesOn, pillarDayOf, type Festival } from '@/lib/almanac';
import {
  addDays,
  branchOf,
  currentTerm,
  elementOfStem,
  pillarIndex,
  signOf,
  SOLAR_TERMS,
  stemOf,
  termIn,
  termOfDay,
  type Pillar,
} from '@/lib/calendar';
import { moreMessages } from '@/locales/more';
import type { Answer, Answers, Asking, CalendarTopic } from './topics';

/** The sun's longitude at 小寒, the first term of a year. */
const FIRST_TERM_DEGREES = 285;
const BY_THE_SUN: readonly Festival[] = ['清明', '冬至', '元旦'];

function pillarAnswer(
  { t, w }: Asking,
  period: 'year' | 'month' | 'day',
  pillar: Pillar,
  values: Record<string, string | number> = {},
): Answer {
  const [stem, branch] = [stemOf(pillar), branchOf(pillar)];
  const element = w.names.element[elementOfStem(stem)];
  return {
    title: w.pillar(pillar, period),
    meaning: [
      t('cycle'),
      t('pair', { pillar, stem, branch, element, sign: w.names.sign[signOf(branch)] }),
    ],
    working: t(`${period}.working`, { place: pillarIndex(pillar) + 1, ...values }),
    differs: t(`${period}.differs`),
  };
}

export function byLunarDate({ t, w, record }: Asking): string {
  return t('byLunarDate', { lunar: lunarDateOf(record, w) });
}

export const CALENDAR_ANSWERS: Answers<CalendarTopic> = {
  lunar: ({ t, w, record }) => ({
    title: lunarDateOf(record, w),
    meaning: t('lunar.meaning'),
    working: t('lunar.working', {
      month: w.lunarMonth(record.lunarMonth, record.isLeapMonth),
      first: w.date(addDays(record.solarDate, 1 - record.lunarDay)),
      length: record.lunarMonthLength,
      day: record.lunarDay,
    }),
    differs: t('lunar.differs'),
  }),
  year: (asking) =>
    pillarAnswer(asking, 'year', asking.record.yearGZ, { year: asking.record.lunarYear }),
  month: (asking) => {
    const { w, record } = asking;
    const { year, index } = termOfDay(pillarDayOf(record));
    const opening = termIn(year, SOLAR_TERMS[index - (index % 2)]);
    const values = { term: w.names.solarTerm[opening.name], date: w.monthDay(opening.date) };
    return pillarAnswer(asking, 'month', record.monthGZ, values);
  },
  day: (asking) => pillarAnswer(asking, 'day', asking.record.dayGZ),
  term: ({ t, w, record, meanings }) => {
    const term = currentTerm(record.solarDate);
    const title = w.names.solarTerm[term.name];
    const degrees = (FIRST_TERM_DEGREES + term.index * 15) % 360;
    return {
      title,
      meaning: meanings.solarTerm[term.name],
      working: [t('term.working', { term: title, degrees }), termStart(term, w)],
      differs: t('term.differs'),
    };
  },
  deities: (asking) => {
    const { language } = asking.w;
    const more = moreMessages(language);
    return {
      title: more('deities.title'),
      entries: deitiesOn(asking.record.solarDate).map(({ name, tradition }) => ({
        name: name[language],
        meaning: more(`deities.${tradition}`),
      })),
      meaning: asking.t('deities'),
      working: byLunarDate(asking),
      differs: more('deities.note'),
    };
  },
};

export function festivalAnswer(asking: Asking, festival: Festival): Answer {
  const { t, w, record, meanings } = asking;
  return {
    title: w.names.festival[festival],
    meaning: meanings.festival[festival],
    working: BY_THE_SUN.includes(festival)
      ? t('bySolarDate', { date: w.monthDay(record.solarDate) })
      : byLunarDate(asking),
    differs: t('festivalDiffers'),
  };
}

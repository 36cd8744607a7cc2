import { TERM_DAYS, TERM_INSTANTS } from '@/data/generated/solarTerms';
import { InputError } from '../errors';
import { lastAtOrBefore } from '../numbers';
import { dayNumber, isoDate, supportedDay, type DayNumber, type IsoDate } from './days';

/** In the order of a Gregorian year: two to each month. */
// prettier-ignore
export const SOLAR_TERMS = [
  '小寒', '大寒', '立春', '雨水', '驚蟄', '春分', '清明', '穀雨', '立夏', '小滿', '芒種', '夏至',
  '小暑', '大暑', '立秋', '處暑', '白露', '秋分', '寒露', '霜降', '立冬', '小雪', '大雪', '冬至',
] as const;
export type SolarTerm = (typeof SOLAR_TERMS)[number];

export interface Term {
  readonly year: number;
  /** Its place in `SOLAR_TERMS`. */
  readonly index: number;
  readonly name: SolarTerm;
  /** The published day, which in a few years is not the day of the instant. */
  readonly date: IsoDate;
  readonly day: DayNumber;
}

const TERMS: readonly Term[] = TERM_DAYS.flatMap(([year, days]) =>
  days.map((day, index) => {
    const date = isoDate({ year, month: (index >> 1) + 1, day });
    return { year, index, name: SOLAR_TERMS[index], date, day: dayNumber(date) };
  }),
);
const DAYS = Int32Array.from(TERMS, (term) => term.day);
const TABLE_START = TERMS[0].year;

/** The term that a day falls on, or else the last one before it. */
export function termOfDay(day: DayNumber): Term {
  return TERMS[lastAtOrBefore(DAYS, day)];
}

export function currentTerm(date: IsoDate): Term {
  return termOfDay(supportedDay(date));
}

function termAt(year: number, index: number): Term {
  const term: Term | undefined = TERMS[(year - TABLE_START) * 24 + index];
  if (!term) throw new InputError('out-of-range');
  return term;
}

export function termAfter(term: Term): Term {
  return termAt(term.year, term.index + 1);
}

export function termIn(year: number, name: SolarTerm): Term {
  return termAt(year, SOLAR_TERMS.indexOf(name));
}

/** When the sun reaches the term, on a UTC+8 clock: '2024-02-04T16:27:07'. */
export function termInstant({ year, index }: Term): string {
  return `${year}-${TERM_INSTANTS[year - TABLE_START][1][index]}`;
}

import { DEITIES, type Deity } from '@/data/deities';
import {
  addDays,
  isSupported,
  lunarMonthOf,
  supportedDay,
  type IsoDate,
  type LunarMonth,
} from '../calendar';
import { range } from '../numbers';

export { DEITIES };

export interface DeityDay {
  date: IsoDate;
  /** Major ones first. */
  deities: readonly Deity[];
}

const majorFirst = (a: Deity, b: Deity): number => Number(b.major) - Number(a.major);

const BY_MONTH_AND_DAY = range(0, 13).map(() => range(0, 31).map((): Deity[] => []));
for (const deity of [...DEITIES].sort(majorFirst)) {
  BY_MONTH_AND_DAY[deity.month][deity.day].push(deity);
}

/** A leap month has none, and a short month keeps day 30's on day 29. */
export function deitiesOfLunarDay(month: LunarMonth, day: number): readonly Deity[] {
  if (month.isLeap) return [];
  const byDay = BY_MONTH_AND_DAY[month.month];
  if (day === 29 && month.length === 29) return [...byDay[29], ...byDay[30]].sort(majorFirst);
  return byDay[day];
}

export function deitiesOn(date: IsoDate): readonly Deity[] {
  const day = supportedDay(date);
  const month = lunarMonthOf(day);
  return deitiesOfLunarDay(month, day - month.firstDay + 1);
}

/** The deity days from a date to `daysAhead` days after it, both included. */
export function deityDaysFrom(from: IsoDate, daysAhead: number): DeityDay[] {
  return range(0, daysAhead + 1)
    .map((offset) => addDays(from, offset))
    .filter(isSupported)
    .map((date) => ({ date, deities: deitiesOn(date) }))
    .filter(({ deities }) => deities.length > 0);
}

/** That date if it is a deity day, or else the next one within the supported range. */
export function nextDeityDay(from: IsoDate): DeityDay | undefined {
  for (let date = from; isSupported(date); date = addDays(date, 1)) {
    const deities = deitiesOn(date);
    if (deities.length > 0) return { date, deities };
  }
  return undefined;
}

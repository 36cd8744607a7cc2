import { LUNAR_YEARS } from '@/data/generated/lunarYears';
import { InputError } from '../errors';
import { lastAtOrBefore } from '../numbers';
import {
  dateOfDay,
  dayNumber,
  isSupported,
  supportedDay,
  type DayNumber,
  type IsoDate,
} from './days';

export interface LunarDate {
  year: number;
  month: number;
  day: number;
  isLeap: boolean;
}

export interface LunarMonth {
  readonly year: number;
  readonly month: number;
  readonly isLeap: boolean;
  readonly firstDay: DayNumber;
  readonly length: number;
}

const MONTHS_BY_YEAR = new Map<number, readonly LunarMonth[]>(
  LUNAR_YEARS.map(([year, newYear, leapMonth, lengths]) => {
    let nextDay = dayNumber(newYear);
    const months = lengths.map((length, position) => {
      const firstDay = nextDay;
      nextDay += length;
      const fromLeap = leapMonth > 0 && position >= leapMonth;
      const month = fromLeap ? position : position + 1;
      return { year, month, isLeap: fromLeap && position === leapMonth, firstDay, length };
    });
    return [year, months];
  }),
);

/** Every month of lunar 1899 to 2100, in order. Those at both ends pass the supported range. */
export const LUNAR_MONTHS: readonly LunarMonth[] = [...MONTHS_BY_YEAR.values()].flat();
const FIRST_DAYS = Int32Array.from(LUNAR_MONTHS, (month) => month.firstDay);

export function lunarMonthOf(day: DayNumber): LunarMonth {
  return LUNAR_MONTHS[lastAtOrBefore(FIRST_DAYS, day)];
}

export function monthsOfLunarYear(year: number): readonly LunarMonth[] {
  const months = MONTHS_BY_YEAR.get(year);
  if (!months) throw new InputError(Number.isInteger(year) ? 'out-of-range' : 'invalid-date');
  return months;
}

export function leapMonthOf(year: number): number | undefined {
  return monthsOfLunarYear(year).find((month) => month.isLeap)?.month;
}

export function toLunar(date: IsoDate): LunarDate {
  const day = supportedDay(date);
  const { year, month, isLeap, firstDay } = lunarMonthOf(day);
  return { year, month, day: day - firstDay + 1, isLeap };
}

export function toSolar({
  year,
  month,
  day,
  isLeap = false,
}: Omit<LunarDate, 'isLeap'> & { isLeap?: boolean }): IsoDate {
  const namesakes = monthsOfLunarYear(year).filter((candidate) => candidate.month === month);
  if (namesakes.length === 0 || !Number.isInteger(day) || day < 1 || day > 30) {
    throw new InputError('invalid-date');
  }
  const found = namesakes.find((candidate) => candidate.isLeap === isLeap);
  if (!found) throw new InputError('no-leap-month');
  if (day > found.length) throw new InputError('short-month');
  const date = dateOfDay(found.firstDay + day - 1);
  if (!isSupported(date)) throw new InputError('out-of-range');
  return date;
}

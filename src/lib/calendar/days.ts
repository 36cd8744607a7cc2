import { InputError } from '../errors';
import { mod, range } from '../numbers';

/** A Gregorian date, such as '2024-02-10'. Two of them compare as text. */
export type IsoDate = string;
/** Whole days since 1970-01-01. No clock or zone enters into it. */
export type DayNumber = number;

export interface SolarDate {
  year: number;
  month: number;
  day: number;
}

export const FIRST_YEAR = 1900;
export const LAST_YEAR = 2100;
export const FIRST_DATE: IsoDate = `${FIRST_YEAR}-01-01`;
export const LAST_DATE: IsoDate = `${LAST_YEAR}-12-31`;

const DAY_MS = 86_400_000;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const TWO_DIGITS = range(0, 32).map((number) => String(number).padStart(2, '0'));
const ISO_DATE = /^\d{4}-\d\d-\d\d$/;

export function solarMonthLength(year: number, month: number): number {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return month === 2 && isLeapYear ? 29 : MONTH_LENGTHS[month - 1];
}

function existing(date: SolarDate): SolarDate {
  if (date.day >= 1 && date.day <= solarMonthLength(date.year, date.month)) return date;
  throw new InputError('invalid-date');
}

function twoDigitsAt(text: string, at: number): number {
  return (text.charCodeAt(at) - 48) * 10 + text.charCodeAt(at + 1) - 48;
}

export function solarParts(date: IsoDate): SolarDate {
  if (!ISO_DATE.test(date)) throw new InputError('invalid-date');
  const year = twoDigitsAt(date, 0) * 100 + twoDigitsAt(date, 2);
  return existing({ year, month: twoDigitsAt(date, 5), day: twoDigitsAt(date, 8) });
}

export function isoDate(parts: SolarDate): IsoDate {
  const { year, month, day } = existing(parts);
  return `${String(year).padStart(4, '0')}-${TWO_DIGITS[month]}-${TWO_DIGITS[day]}`;
}

export function dayNumber(date: IsoDate): DayNumber {
  const { year, month, day } = solarParts(date);
  return (Date.UTC(year, month - 1, day) / DAY_MS) | 0;
}

export function dateOfDay(day: DayNumber): IsoDate {
  const utc = new Date(day * DAY_MS);
  return isoDate({
    year: utc.getUTCFullYear(),
    month: utc.getUTCMonth() + 1,
    day: utc.getUTCDate(),
  });
}

export function isSupported(date: IsoDate): boolean {
  return date >= FIRST_DATE && date <= LAST_DATE;
}

export function nearestSupported(date: IsoDate): IsoDate {
  if (date < FIRST_DATE) return FIRST_DATE;
  return date > LAST_DATE ? LAST_DATE : date;
}

/** The day number of a date that the tables cover. */
export function supportedDay(date: IsoDate): DayNumber {
  const day = dayNumber(date);
  if (!isSupported(date)) throw new InputError('out-of-range');
  return day;
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return dateOfDay(dayNumber(date) + days);
}

/** The same day of another month, or that month's last day. */
export function addMonths(date: IsoDate, months: number): IsoDate {
  const from = solarParts(date);
  const count = from.year * 12 + from.month - 1 + months;
  const year = Math.floor(count / 12);
  const month = (count % 12) + 1;
  return isoDate({ year, month, day: Math.min(from.day, solarMonthLength(year, month)) });
}

export function daysBetween(from: IsoDate, to: IsoDate): number {
  return dayNumber(to) - dayNumber(from);
}

/** 0 is Sunday. */
export function weekdayOf(date: IsoDate): number {
  return mod(dayNumber(date) + 4, 7);
}

/** The whole weeks, Sunday first, that cover a date's month. */
export function weeksOfMonth(date: IsoDate): IsoDate[][] {
  const { year, month } = solarParts(date);
  const first = isoDate({ year, month, day: 1 });
  const lead = weekdayOf(first);
  const weeks = Math.ceil((lead + solarMonthLength(year, month)) / 7);
  return range(0, weeks).map((week) => range(week * 7 - lead, 7).map((n) => addDays(first, n)));
}

/** '2024-02' for '2024-02-10'. */
export function yearMonthOf(date: IsoDate): string {
  return date.slice(0, 7);
}

import {
  dateOfDay,
  dayNumber,
  FIRST_DATE,
  LAST_DATE,
  lunarMonthOf,
  type DayNumber,
  type IsoDate,
  type LunarDate,
  type LunarMonth,
} from '../calendar';
import { fastDaysOf } from './fastDays';
import type { CustomDate, FastSchedule, MonthlyDay, Observances, YearlyDate } from './settings';

export type Reason =
  | ({ type: 'custom' } & CustomDate)
  | { type: 'monthly'; day: MonthlyDay }
  | { type: 'fast'; schedule: Exclude<FastSchedule, 'none'> };

/** A day to be reminded of, with all its reasons, the family's own first. */
export interface Occasion {
  date: IsoDate;
  lunar: LunarDate;
  reasons: Reason[];
}

/** No two yearly occurrences of a lunar date lie further apart than thirteen long months. */
export const LONGEST_YEAR_DAYS = 13 * 30;

const FIRST_DAY = dayNumber(FIRST_DATE);
const LAST_DAY = dayNumber(LAST_DATE);

/** A yearly date is kept in the regular month only, and day 30 falls back to 29. */
function fallsOn({ lunarMonth, lunarDay }: YearlyDate, month: LunarMonth, day: number): boolean {
  return !month.isLeap && month.month === lunarMonth && Math.min(lunarDay, month.length) === day;
}

function reasonsFor({ reminders, fast }: Observances, month: LunarMonth, day: number): Reason[] {
  const reasons: Reason[] = [];
  if (reminders.enabled) {
    for (const custom of reminders.custom) {
      if (fallsOn(custom, month, day)) reasons.push({ ...custom, type: 'custom' });
    }
    const monthly = reminders.days.find((chosen) => chosen === day);
    if (monthly) reasons.push({ type: 'monthly', day: monthly });
  }
  if (fast.schedule !== 'none' && fastDaysOf(fast, month).includes(day)) {
    reasons.push({ type: 'fast', schedule: fast.schedule });
  }
  return reasons;
}

/** Those of `count` days from a date that the tables cover. */
function* lunarDays(
  from: IsoDate,
  count: number,
): Generator<{ at: DayNumber; month: LunarMonth; day: number }> {
  const first = dayNumber(from);
  const last = Math.min(first + count - 1, LAST_DAY);
  for (let at = Math.max(first, FIRST_DAY); at <= last; at += 1) {
    const month = lunarMonthOf(at);
    yield { at, month, day: at - month.firstDay + 1 };
  }
}

export function occasionsFrom(observances: Observances, from: IsoDate, days: number): Occasion[] {
  const occasions: Occasion[] = [];
  for (const { at, month, day } of lunarDays(from, days)) {
    const reasons = reasonsFor(observances, month, day);
    if (reasons.length === 0) continue;
    const lunar = { year: month.year, month: month.month, day, isLeap: month.isLeap };
    occasions.push({ date: dateOfDay(at), lunar, reasons });
  }
  return occasions;
}

/** When a yearly date next comes round, `from` included. */
export function nextOccurrence(yearly: YearlyDate, from: IsoDate): IsoDate | undefined {
  for (const { at, month, day } of lunarDays(from, LONGEST_YEAR_DAYS)) {
    if (fallsOn(yearly, month, day)) return dateOfDay(at);
  }
  return undefined;
}

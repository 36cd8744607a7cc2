import {
  dateOfDay,
  isSupported,
  LUNAR_MONTHS,
  lunarMonthOf,
  supportedDay,
  type IsoDate,
  type LunarMonth,
} from '../calendar';
import type { FastSchedule, FastSettings } from './settings';

type Days = readonly number[];

/** The days of a 30-day month and, where they differ, of a 29-day one without and with 小月提前. */
const FAST_DAYS: Record<FastSchedule, { long: Days; short?: Days; early?: Days }> = {
  none: { long: [] },
  d1_15: { long: [1, 15] },
  four: { long: [1, 8, 15, 23] },
  six: {
    long: [8, 14, 15, 23, 29, 30],
    short: [8, 14, 15, 23, 29],
    early: [8, 14, 15, 23, 28, 29],
  },
  ten: {
    long: [1, 8, 14, 15, 18, 23, 24, 28, 29, 30],
    short: [1, 8, 14, 15, 18, 23, 24, 28, 29],
    early: [1, 8, 14, 15, 18, 23, 24, 27, 28, 29],
  },
};

export interface FastMonth {
  month: LunarMonth;
  days: { day: number; date: IsoDate }[];
}

export function canStartEarly(schedule: FastSchedule): boolean {
  return 'early' in FAST_DAYS[schedule];
}

export function fastDaysOf({ schedule, shortMonthEarly }: FastSettings, month: LunarMonth): Days {
  const { long, short = long, early = long } = FAST_DAYS[schedule];
  if (month.length === 30) return long;
  return shortMonthEarly ? early : short;
}

export function isFastDay(fast: FastSettings, date: IsoDate): boolean {
  if (!isSupported(date)) return false;
  const day = supportedDay(date);
  const month = lunarMonthOf(day);
  return fastDaysOf(fast, month).includes(day - month.firstDay + 1);
}

/** The vegetarian days of a date's lunar month and of the next one, leap or not. */
export function fastMonths(fast: FastSettings, today: IsoDate): FastMonth[] {
  if (!isSupported(today)) return [];
  const current = LUNAR_MONTHS.indexOf(lunarMonthOf(supportedDay(today)));
  return LUNAR_MONTHS.slice(current, current + 2).map((month) => ({
    month,
    days: fastDaysOf(fast, month)
      .map((day) => ({ day, date: dateOfDay(month.firstDay + day - 1) }))
      .filter(({ date }) => isSupported(date)),
  }));
}

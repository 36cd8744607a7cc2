import {
  daysBetween,
  solarParts,
  startHourOf,
  weekdayOf,
  type Branch,
  type IsoDate,
  type LunarDate,
} from '@/lib/calendar';
import type { Language } from '@/lib/language';
import { formatsMessages } from './formats';
import { NAMES } from './names';

type Length = 'long' | 'short';

export interface DateWording {
  /** 2027年1月8日; 8 January 2027, or 8 Jan 2027 when short. */
  date(date: IsoDate, length?: Length): string;
  /** 1月8日; 8 Jan. */
  monthDay(date: IsoDate): string;
  yearMonth(date: IsoDate, length?: Length): string;
  year(year: number): string;
  month(month: number, length?: Length): string;
  weekday(date: IsoDate, length?: Length): string;
  /** 今天, 7天後; today, in 7 days. */
  relativeDay(date: IsoDate, today: IsoDate): string;
  lunarMonth(month: number, isLeap?: boolean): string;
  lunarDay(day: number): string;
  /** 臘月初一; Month 12, Day 1. */
  lunarDate(lunar: Pick<LunarDate, 'month' | 'day'> & { isLeap?: boolean }): string;
  /** From 'HH:mm': 17:20; 5:20 pm. */
  time(time: string): string;
  /** 07–09; 7–9 am. */
  hourRange(branch: Branch): string;
}

export function twelveHour(hour: number): [hour: number, half: 'am' | 'pm'] {
  return [hour % 12 || 12, hour < 12 ? 'am' : 'pm'];
}

function englishTime(time: string): string {
  const [hour, half] = twelveHour(Number(time.slice(0, 2)));
  return `${hour}:${time.slice(3, 5)}\u00a0${half}`;
}

function englishRange(start: number, end: number): string {
  const [from, fromHalf] = twelveHour(start);
  const [to, toHalf] = twelveHour(end);
  return `${from}${fromHalf === toHalf ? '' : `\u00a0${fromHalf}`}–${to}\u00a0${toHalf}`;
}

export function dateWording(language: Language): DateWording {
  const t = formatsMessages(language);
  const names = NAMES[language];

  const month: DateWording['month'] = (number, length) =>
    (length === 'short' ? names.monthShort : names.month)[number - 1];
  const fields = (date: IsoDate, length?: Length): Record<string, string | number> => {
    const parts = solarParts(date);
    return { ...parts, month: month(parts.month, length) };
  };
  const lunarMonth: DateWording['lunarMonth'] = (number, isLeap) => {
    const name = names.lunarMonth[number - 1];
    return isLeap ? t('leapMonth', { month: name }) : name;
  };
  const lunarDay = (day: number): string => names.lunarDay[day - 1];

  return {
    month,
    lunarMonth,
    lunarDay,
    date: (date, length) => t('date', fields(date, length)),
    monthDay: (date) => t('monthDay', fields(date, 'short')),
    yearMonth: (date, length) => t('yearMonth', fields(date, length)),
    year: (year) => t('year', { year }),
    weekday: (date, length) =>
      (length === 'short' ? names.weekdayShort : names.weekday)[weekdayOf(date)],
    relativeDay: (date, today) => {
      const days = daysBetween(today, date);
      const near = (['yesterday', 'today', 'tomorrow'] as const)[days + 1];
      return t(near ?? (days > 0 ? 'inDays' : 'daysAgo'), { days: Math.abs(days) });
    },
    lunarDate: (lunar) =>
      t('lunarDate', { month: lunarMonth(lunar.month, lunar.isLeap), day: lunarDay(lunar.day) }),
    time: (time) => (language === 'en' ? englishTime(time) : time.slice(0, 5)),
    hourRange: (branch) => {
      const start = startHourOf(branch);
      const end = (start + 2) % 24;
      if (language === 'en') return englishRange(start, end);
      return [start, end].map((hour) => String(hour).padStart(2, '0')).join('–');
    },
  };
}

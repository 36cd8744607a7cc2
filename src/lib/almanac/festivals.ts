import type { DayRecord } from './record';

const LUNAR_FESTIVALS = [
  [1, 1, '春節'],
  [1, 15, '元宵'],
  [2, 2, '頭牙'],
  [5, 5, '端午'],
  [7, 7, '七夕'],
  [7, 15, '中元'],
  [8, 15, '中秋'],
  [9, 9, '重陽'],
  [10, 1, '寒衣'],
  [10, 15, '下元'],
  [12, 8, '臘八'],
  [12, 16, '尾牙'],
  [12, 23, '北方小年'],
  [12, 24, '送神'],
] as const;

export type Festival =
  (typeof LUNAR_FESTIVALS)[number][2] | '小年夜' | '除夕' | '清明' | '冬至' | '元旦';

function lunarFestival(record: DayRecord): Festival | undefined {
  const { lunarMonth, lunarDay, isLeapMonth, lunarMonthLength } = record;
  if (isLeapMonth) return undefined;
  // No year in range has a leap twelfth month, so month 12 always ends the year.
  if (lunarMonth === 12 && lunarDay === lunarMonthLength) return '除夕';
  if (lunarMonth === 12 && lunarDay === lunarMonthLength - 1) return '小年夜';
  return LUNAR_FESTIVALS.find(([month, day]) => month === lunarMonth && day === lunarDay)?.[2];
}

function solarFestival({ solarTerm, solarDate }: DayRecord): Festival | undefined {
  if (solarTerm === '清明' || solarTerm === '冬至') return solarTerm;
  return solarDate.endsWith('-01-01') ? '元旦' : undefined;
}

export function festivalsOf(record: DayRecord): Festival[] {
  return [lunarFestival(record), solarFestival(record)].filter((name) => name !== undefined);
}

import { solarParts, type IsoDate } from './days';

/** 民國 1 is 1912. */
export const MINGUO_OFFSET = 1911;

/** The year as Taiwan writes it. There is no year 0: 1911 is 民國前1年. */
export function minguoYear(date: IsoDate): string {
  const year = solarParts(date).year - MINGUO_OFFSET;
  if (year < 1) return `民國前${1 - year}年`;
  return `民國${year === 1 ? '元' : year}年`;
}

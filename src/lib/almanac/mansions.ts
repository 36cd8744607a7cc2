import { dayNumber } from '../calendar';
import { mod } from '../numbers';
import { pillarDayOf, type DayRecord } from './record';

/** Seven to each quarter of the sky: east, north, west, south. */
// prettier-ignore
const MANSIONS = [
  '角', '亢', '氐', '房', '心', '尾', '箕',
  '斗', '牛', '女', '虛', '危', '室', '壁',
  '奎', '婁', '胃', '昴', '畢', '觜', '參',
  '井', '鬼', '柳', '星', '張', '翼', '軫',
] as const;
export type Mansion = (typeof MANSIONS)[number];

const LUCKY = '角房尾箕斗室壁婁胃畢參井張軫';
const A_FIRST_MANSION_DAY = dayNumber('2000-01-13');

export function mansionOf(record: DayRecord): { name: Mansion; number: number; lucky: boolean } {
  const index = mod(pillarDayOf(record) - A_FIRST_MANSION_DAY, 28);
  const name = MANSIONS[index];
  return { name, number: index + 1, lucky: LUCKY.includes(name) };
}

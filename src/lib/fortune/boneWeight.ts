import { DAY_QIAN, HOUR_QIAN, MONTH_QIAN, YEAR_QIAN } from '@/data/fortune/boneWeights';
import {
  BRANCHES,
  lunarMonthOf,
  pillarIndex,
  supportedDay,
  yearPillar,
  type Branch,
  type LunarDate,
} from '../calendar';
import { isLateZi, type BirthTime } from './profile';

export const LIGHTEST_QIAN = 21;
/** The traditional table's last row, which no birth adds up to. */
export const HEAVIEST_QIAN = 72;
export const HOUR_QIAN_RANGE = [Math.min(...HOUR_QIAN), Math.max(...HOUR_QIAN)];

export interface Weighing {
  /** The date of birth, or the next one for a birth in the late 子 hour. */
  lunar: LunarDate;
  /** The second half of a leap month weighs as the month after it. */
  weighedMonth: number;
  addends: { year: number; month: number; day: number; hour?: number };
  /** Equal when the hour is known. */
  least: number;
  most: number;
}

export function weighBones(birth: BirthTime): Weighing {
  const weighedDay = supportedDay(birth.birthSolar) + Number(isLateZi(birth));
  const { year, month, isLeap, firstDay } = lunarMonthOf(weighedDay);
  const day = weighedDay - firstDay + 1;
  const weighedMonth = isLeap && day > 15 ? (month % 12) + 1 : month;
  const addends = {
    year: YEAR_QIAN[pillarIndex(yearPillar(year))],
    month: MONTH_QIAN[weighedMonth - 1],
    day: DAY_QIAN[day - 1],
    hour: birth.hourBranch === undefined ? undefined : HOUR_QIAN[birth.hourBranch],
  };
  const dateQian = addends.year + addends.month + addends.day;
  return {
    lunar: { year, month, day, isLeap },
    weighedMonth,
    addends,
    least: dateQian + (addends.hour ?? HOUR_QIAN_RANGE[0]),
    most: dateQian + (addends.hour ?? HOUR_QIAN_RANGE[1]),
  };
}

/** The hours of birth that would bring a weighed date to a total. */
export function hoursReaching({ addends }: Weighing, qian: number): Branch[] {
  const needed = qian - addends.year - addends.month - addends.day;
  return BRANCHES.filter((_, hour) => HOUR_QIAN[hour] === needed);
}

import { branchIndex, branchOf } from '../calendar';
import { mod } from '../numbers';
import type { DayRecord } from './record';

const OFFICERS = ['建', '除', '滿', '平', '定', '執', '破', '危', '成', '收', '開', '閉'] as const;
export type Officer = (typeof OFFICERS)[number];

/** 建 is the day that shares the month's branch; the other eleven follow in turn. */
export function officerOf({ monthGZ, dayGZ }: Pick<DayRecord, 'monthGZ' | 'dayGZ'>): Officer {
  return OFFICERS[mod(branchIndex(branchOf(dayGZ)) - branchIndex(branchOf(monthGZ)), 12)];
}

import { branchIndex, branchOf, type Pillar } from '../calendar';
import { mod } from '../numbers';
import type { DayRecord } from './record';

/** Spring (months 寅卯辰), summer, autumn, winter. */
const PARDON_BY_SEASON: readonly Pillar[] = ['戊寅', '甲午', '戊申', '甲子'];

/** 天赦日. */
export function isPardonDay({ monthGZ, dayGZ }: Pick<DayRecord, 'monthGZ' | 'dayGZ'>): boolean {
  const monthsSinceSpring = mod(branchIndex(branchOf(monthGZ)) - branchIndex('寅'), 12);
  return dayGZ === PARDON_BY_SEASON[Math.floor(monthsSinceSpring / 3)];
}

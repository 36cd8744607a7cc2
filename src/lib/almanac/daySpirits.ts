// Not exported from the index, which keeps the table out of the start-up script.
import { DAY_SPIRITS, type DaySpirit } from '@/data/generated/daySpirits';
import { cellIndex } from './activities';
import type { DayRecord } from './record';

/** 吉神 and 凶煞. They are shown, and never change what the day is good for. */
export function spiritsOf({ monthGZ, dayGZ }: Pick<DayRecord, 'monthGZ' | 'dayGZ'>): {
  lucky: readonly DaySpirit[];
  unlucky: readonly DaySpirit[];
} {
  const [, , lucky, unlucky] = DAY_SPIRITS[cellIndex(monthGZ, dayGZ)];
  return { lucky, unlucky };
}

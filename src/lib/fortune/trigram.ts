import type { Direction, Trigram } from '../directions';
import { mod } from '../numbers';
import type { Sex } from './profile';

/** Four good ones, best first; then four bad ones, worst first. */
export const SECTOR_NAMES = [
  '生氣',
  '天醫',
  '延年',
  '伏位',
  '絕命',
  '五鬼',
  '六煞',
  '禍害',
] as const;
export type SectorName = (typeof SECTOR_NAMES)[number];

export interface Sector {
  name: SectorName;
  direction: Direction;
  good: boolean;
}

export type TrigramGroup = 'east' | 'west';

/** The Luo Shu square, 1 to 9. Its centre has no trigram. */
const TRIGRAM_BY_NUMBER = ['坎', '坤', '震', '巽', undefined, '乾', '兌', '艮', '離'] as const;
const CENTRE = { male: '坤', female: '艮' } as const;

/** 八宅, in the order of `SECTOR_NAMES`. */
const SECTOR_DIRECTIONS: Record<Trigram, readonly Direction[]> = {
  坎: ['SE', 'E', 'S', 'N', 'SW', 'NE', 'NW', 'W'],
  坤: ['NE', 'W', 'NW', 'SW', 'N', 'SE', 'S', 'E'],
  震: ['S', 'N', 'SE', 'E', 'W', 'NW', 'NE', 'SW'],
  巽: ['N', 'S', 'E', 'SE', 'NE', 'SW', 'W', 'NW'],
  乾: ['W', 'NE', 'SW', 'NW', 'S', 'E', 'N', 'SE'],
  兌: ['NW', 'SW', 'NE', 'W', 'E', 'S', 'SE', 'N'],
  艮: ['SW', 'NW', 'W', 'NE', 'SE', 'N', 'E', 'S'],
  離: ['E', 'SE', 'N', 'S', 'NW', 'W', 'SW', 'NE'],
};

export function trigramNumber(springYear: number, sex: Sex): number {
  return mod(sex === 'male' ? 11 - springYear : springYear + 4, 9) || 9;
}

export function trigramOfYear(springYear: number, sex: Sex): Trigram {
  return TRIGRAM_BY_NUMBER[trigramNumber(springYear, sex) - 1] ?? CENTRE[sex];
}

export function groupOf(trigram: Trigram): TrigramGroup {
  return '坎離震巽'.includes(trigram) ? 'east' : 'west';
}

export function sectorsOf(trigram: Trigram): Sector[] {
  return SECTOR_NAMES.map((name, rank) => ({
    name,
    direction: SECTOR_DIRECTIONS[trigram][rank],
    good: rank < 4,
  }));
}

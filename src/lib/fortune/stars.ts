import { branchIndex, oppositeOf, stemIndex, stemOf, yearPillar, type Branch } from '../calendar';
import type { Direction } from '../directions';

export const STAR_NAMES = ['文昌', '文曲'] as const;
export type StarName = (typeof STAR_NAMES)[number];

export interface Star {
  name: StarName;
  branch: Branch;
  direction: Direction;
}

/** Through the year stems, 甲 to 癸. */
const SCHOLAR_BY_STEM = ['巳', '午', '申', '酉', '申', '酉', '亥', '子', '寅', '卯'] as const;
// prettier-ignore
const DIRECTION_BY_BRANCH = ['N', 'NE', 'NE', 'E', 'SE', 'SE', 'S', 'SW', 'SW', 'W', 'NW', 'NW'] as const;

function starAt(name: StarName, branch: Branch): Star {
  return { name, branch, direction: DIRECTION_BY_BRANCH[branchIndex(branch)] };
}

/** Sinan places 文曲 opposite 文昌; 紫微斗數 places it differently. */
export function starsOfYear(springYear: number): [scholar: Star, literary: Star] {
  const scholar = SCHOLAR_BY_STEM[stemIndex(stemOf(yearPillar(springYear)))];
  return [starAt('文昌', scholar), starAt('文曲', oppositeOf(scholar))];
}

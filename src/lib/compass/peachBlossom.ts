import { branchOfSign, trineOf, type Branch, type Sign } from '../calendar';
import type { Direction } from '../directions';
import { bearingOfMountain, sectorAt } from './mountains';

/** 申子辰 find it in 酉, 巳酉丑 in 午, 寅午戌 in 卯, and 亥卯未 in 子. */
const PEACH_BY_TRINE = ['酉', '午', '卯', '子'] as const;

export function peachBlossomOf(sign: Sign): { branch: Branch; direction: Direction } {
  const branch = PEACH_BY_TRINE[trineOf(branchOfSign(sign))];
  return { branch, direction: sectorAt(bearingOfMountain(branch)) };
}

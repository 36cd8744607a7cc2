import {
  BRANCHES,
  branchOf,
  hourPillar,
  oppositeOf,
  type Branch,
  type Pillar,
  type Sign,
} from '../calendar';
import type { Direction } from '../directions';
import { clashDirection, clashedSign } from './directions';
import { pathOf, type Path } from './paths';

export interface Hour extends Path {
  branch: Branch;
  pillar: Pillar;
  /** 日破: opposite the day's branch, which spoils even a yellow hour. */
  breaksDay: boolean;
  good: boolean;
  clashZodiac: Sign;
  clashDir: Direction;
}

/** The twelve double hours, from 23:00 the evening before. */
export function hoursOf(day: Pillar): Hour[] {
  return BRANCHES.map((branch) => {
    const pillar = hourPillar(day, branch);
    const { spirit, yellow } = pathOf(day, pillar);
    const breaksDay = branch === oppositeOf(branchOf(day));
    return {
      branch,
      pillar,
      spirit,
      yellow,
      breaksDay,
      good: yellow && !breaksDay,
      clashZodiac: clashedSign(pillar),
      clashDir: clashDirection(pillar),
    };
  });
}

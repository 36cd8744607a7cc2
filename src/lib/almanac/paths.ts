import { branchIndex, branchOf, type Pillar } from '../calendar';
import { mod } from '../numbers';

// prettier-ignore
const PATH_SPIRITS = [
  '青龍', '明堂', '天刑', '朱雀', '金匱', '天德', '白虎', '玉堂', '天牢', '玄武', '司命', '勾陳',
] as const;
export type PathSpirit = (typeof PATH_SPIRITS)[number];

const YELLOW: readonly PathSpirit[] = ['青龍', '明堂', '金匱', '天德', '玉堂', '司命'];

export interface Path {
  spirit: PathSpirit;
  /** 黃道, the good path; otherwise 黑道. */
  yellow: boolean;
}

/** The spirit on duty for a day within its month, or for an hour within its day. */
export function pathOf(within: Pillar, period: Pillar): Path {
  const turn = branchIndex(branchOf(period)) - 2 * branchIndex(branchOf(within)) + 4;
  const spirit = PATH_SPIRITS[mod(turn, 12)];
  return { spirit, yellow: YELLOW.includes(spirit) };
}

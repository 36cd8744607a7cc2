import { FETUS_ADVICE, FETUS_POSITIONS, FETUS_TABOOS, type FetusSpot } from '@/data/fetusSpirit';
import { PILLARS, pillarIndex, type Pillar } from '../calendar';
import type { Direction } from '../directions';

export type FetusTaboo = (typeof FETUS_TABOOS)[keyof typeof FETUS_TABOOS] | typeof FETUS_ADVICE;

export interface FetusSpirit {
  readonly spot: FetusSpot;
  readonly indoors: boolean;
  /** Null in the centre of the room. */
  readonly direction: Direction | null;
  /** As an almanac prints it: '占門棲 房內東'. */
  readonly printed: string;
  readonly taboos: readonly FetusTaboo[];
}

// prettier-ignore
const PRINTED = { N: '北', NE: '東北', E: '東', SE: '東南', S: '南', SW: '西南', W: '西', NW: '西北' };
const TABOO_BY_CHARACTER: Partial<Record<string, FetusTaboo>> = FETUS_TABOOS;

const BY_PILLAR = PILLARS.map((pillar): FetusSpirit => {
  const [spot, side, direction] = FETUS_POSITIONS[pillar];
  const lines = new Set([...spot].flatMap((character) => TABOO_BY_CHARACTER[character] ?? []));
  return {
    spot,
    indoors: side === '房內',
    direction,
    printed: `${spot} ${side}${direction ? PRINTED[direction] : '中'}`,
    taboos: Object.freeze([...lines, FETUS_ADVICE]),
  };
});

export function fetusSpiritOf(day: Pillar): FetusSpirit {
  return BY_PILLAR[pillarIndex(day)];
}

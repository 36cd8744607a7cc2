import { InputError } from '../errors';
import { mod, range } from '../numbers';

export const STEMS = ['甲', '乙', '丙', '丁', '戊', '己', '庚', '辛', '壬', '癸'] as const;
// prettier-ignore
export const BRANCHES = ['子', '丑', '寅', '卯', '辰', '巳', '午', '未', '申', '酉', '戌', '亥'] as const;
// prettier-ignore
export const SIGNS = ['鼠', '牛', '虎', '兔', '龍', '蛇', '馬', '羊', '猴', '雞', '狗', '豬'] as const;
/** Each feeds the next. */
export const ELEMENTS = ['木', '火', '土', '金', '水'] as const;

export type Stem = (typeof STEMS)[number];
export type Branch = (typeof BRANCHES)[number];
export type Sign = (typeof SIGNS)[number];
export type Element = (typeof ELEMENTS)[number];

type YangStem = '甲' | '丙' | '戊' | '庚' | '壬';
type YangBranch = '子' | '寅' | '辰' | '午' | '申' | '戌';
/** Yang pairs with yang and yin with yin, which leaves sixty. */
export type Pillar =
  `${YangStem}${YangBranch}` | `${Exclude<Stem, YangStem>}${Exclude<Branch, YangBranch>}`;

export const PILLARS: readonly Pillar[] = range(0, 60).map(
  (index) => `${STEMS[index % 10]}${BRANCHES[index % 12]}` as Pillar,
);

function positionIn<Word>(words: readonly Word[]): (word: Word) => number {
  const positions = new Map(words.map((word, position) => [word, position]));
  return (word) => {
    const position = positions.get(word);
    if (position === undefined) throw new InputError('unknown-value');
    return position;
  };
}

export const stemIndex = positionIn(STEMS);
export const branchIndex = positionIn(BRANCHES);
export const signIndex = positionIn(SIGNS);
export const pillarIndex = positionIn(PILLARS);

/** Counts round the cycle from 甲子, in either direction. */
export function pillarAt(index: number): Pillar {
  return PILLARS[mod(index, 60)];
}

export function stemOf(pillar: Pillar): Stem {
  return STEMS[pillarIndex(pillar) % 10];
}

export function branchOf(pillar: Pillar): Branch {
  return BRANCHES[pillarIndex(pillar) % 12];
}

export function signOf(branch: Branch): Sign {
  return SIGNS[branchIndex(branch)];
}

export function branchOfSign(sign: Sign): Branch {
  return BRANCHES[signIndex(sign)];
}

export function oppositeOf(branch: Branch): Branch {
  return BRANCHES[(branchIndex(branch) + 6) % 12];
}

/** 0 申子辰, 1 巳酉丑, 2 寅午戌, 3 亥卯未. */
export function trineOf(branch: Branch): number {
  return branchIndex(branch) % 4;
}

export function elementOfStem(stem: Stem): Element {
  return ELEMENTS[stemIndex(stem) >> 1];
}

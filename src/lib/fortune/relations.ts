import { oppositeOf, trineOf, type Branch } from '../calendar';

/** With a year's branch, these are the five ways of offending 太歲. */
const OFFENCES = ['值', '沖', '刑', '害', '破'] as const;
const HARMONIES = ['六合', '三合'] as const;

export type Offence = (typeof OFFENCES)[number];
export type Relation = Offence | (typeof HARMONIES)[number] | '平';

type Test = (one: Branch, other: Branch) => boolean;

function pairs(...listed: `${Branch}${Branch}`[]): Test {
  return (one, other) => listed.includes(`${one}${other}`) || listed.includes(`${other}${one}`);
}

const HOLDS: Record<Exclude<Relation, '平'>, Test> = {
  值: (one, other) => one === other,
  沖: (one, other) => oppositeOf(one) === other,
  刑: pairs('子卯', '寅巳', '巳申', '寅申', '丑戌', '戌未', '丑未', '辰辰', '午午', '酉酉', '亥亥'),
  害: pairs('子未', '丑午', '寅巳', '卯辰', '申亥', '酉戌'),
  破: pairs('子酉', '丑辰', '寅亥', '卯午', '巳申', '未戌'),
  六合: pairs('子丑', '寅亥', '卯戌', '辰酉', '巳申', '午未'),
  三合: (one, other) => one !== other && trineOf(one) === trineOf(other),
};

/** All that hold, with the leading one first; 平 when none does. */
export function relationsBetween(one: Branch, other: Branch): Relation[] {
  const held = [...OFFENCES, ...HARMONIES].filter((relation) => HOLDS[relation](one, other));
  return held.length > 0 ? held : ['平'];
}

export function isOffence(relation: Relation): relation is Offence {
  return OFFENCES.some((offence) => offence === relation);
}

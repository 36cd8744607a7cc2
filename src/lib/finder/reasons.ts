import {
  cautionsOf,
  clashedPillar,
  officerOf,
  pathOf,
  type Activity,
  type CautionName,
  type DayRecord,
  type Officer,
  type PathSpirit,
} from '../almanac';
import {
  branchOf,
  branchOfSign,
  BRANCHES,
  signIndex,
  SIGNS,
  type Branch,
  type Sign,
} from '../calendar';
import { relationsBetween, type Relation } from '../fortune/relations';
import { principalsAmong, type Person } from './people';
import { activitiesFor, categoryOfPurpose, listedIn, type Purpose } from './purposes';

type Cause =
  | { kind: 'path'; spirit: PathSpirit }
  | { kind: 'officer'; officer: Officer }
  | { kind: 'relation'; relation: Relation; people: Person[] }
  | { kind: 'brideMonth'; people: Person[] }
  /** `direct` is 正沖: the day clashes with the very year of their birth. */
  | { kind: 'clash'; direct: boolean; people: Person[] }
  | { kind: 'caution'; caution: CautionName }
  | { kind: 'poorDay' }
  | { kind: 'forbidden'; activity: Activity };

/** One thing that speaks for or against a date. A flag outweighs any score. */
export type Reason = Cause & { points: number; flag?: boolean };

const GOOD_OFFICERS: readonly Officer[] = ['除', '危', '定', '執', '成', '開'];
const HARMONIES: readonly Relation[] = ['六合', '三合'];
const FRICTIONS: readonly Relation[] = ['刑', '害'];

/** A bride's first 大利月, from 鼠 to 蛇 and again from 馬 to 豬. The second is six months later. */
const BRIDE_MONTHS = [6, 5, 2, 1, 4, 3];

/** At most one for and one against: a sign with both 刑 and 害 loses a single point. */
function scoringRelations(day: Branch, sign: Sign): Relation[] {
  const held = relationsBetween(day, branchOfSign(sign));
  return [HARMONIES, FRICTIONS].flatMap((kind) => held.find((one) => kind.includes(one)) ?? []);
}

const SCORING_BY_DAY = Object.fromEntries(
  BRANCHES.map((day) => [day, SIGNS.map((sign) => scoringRelations(day, sign))]),
);

function dayMerits(record: DayRecord): Reason[] {
  const { spirit, yellow } = pathOf(record.monthGZ, record.dayGZ);
  const officer = officerOf(record);
  const merits: Reason[] = [];
  if (yellow) merits.push({ kind: 'path', spirit, points: 2 });
  if (GOOD_OFFICERS.includes(officer)) merits.push({ kind: 'officer', officer, points: 1 });
  return merits;
}

function relations({ dayGZ }: DayRecord, everyone: readonly Person[]): Reason[] {
  const bySign = SCORING_BY_DAY[branchOf(dayGZ)];
  return [...HARMONIES, ...FRICTIONS].map((relation) => {
    const people = everyone.filter(({ sign }) => bySign[signIndex(sign)].includes(relation));
    const points = HARMONIES.includes(relation) ? people.length : -people.length;
    return { kind: 'relation', relation, people, points };
  });
}

function brideMonth({ lunarMonth }: DayRecord, everyone: readonly Person[]): Reason {
  const people = everyone.filter(
    ({ role, sign }) =>
      role === 'bride' && BRIDE_MONTHS[signIndex(sign) % 6] % 6 === lunarMonth % 6,
  );
  return { kind: 'brideMonth', people, points: 0 };
}

/** A clash with a principal flags the date; one with anyone else costs a point. */
function clashes({ dayGZ, clashZodiac }: DayRecord, everyone: readonly Person[]): Reason[] {
  const clashed = everyone.filter(({ sign }) => sign === clashZodiac);
  if (clashed.length === 0) return [];
  const principals = new Set(principalsAmong(everyone));
  const worstYear = clashedPillar(dayGZ);
  return [true, false].flatMap((flag) =>
    [true, false].map((direct): Reason => {
      const people = clashed.filter(
        (person) => principals.has(person) === flag && (person.birthYear === worstYear) === direct,
      );
      return { kind: 'clash', direct, people, flag, points: flag ? 0 : -people.length };
    }),
  );
}

function warnings(record: DayRecord, purpose: Purpose): Reason[] {
  const found = listedIn(record.avoid, purpose).map((activity): Reason => ({
    kind: 'forbidden',
    activity,
    flag: true,
    points: 0,
  }));
  if (record.poorDay) found.push({ kind: 'poorDay', flag: true, points: 0 });
  for (const { name, level, concerns } of cautionsOf(record)) {
    if (!activitiesFor(purpose).some(concerns)) continue;
    const flag = level === 'strong';
    found.push({ kind: 'caution', caution: name, flag, points: flag ? 0 : -2 });
  }
  return found;
}

export function reasonsFor(
  record: DayRecord,
  purpose: Purpose,
  people: readonly Person[],
): Reason[] {
  return [
    ...dayMerits(record),
    ...relations(record, people),
    ...(categoryOfPurpose(purpose) === 'marriage' ? [brideMonth(record, people)] : []),
    ...clashes(record, people),
    ...warnings(record, purpose),
  ].filter((reason) => !('people' in reason) || reason.people.length > 0);
}

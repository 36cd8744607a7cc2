import {
  festivalsOf,
  fetusSpiritOf,
  isPardonDay,
  type DayRecord,
  type Festival,
  type FetusSpirit,
} from '../almanac';
import { PILLARS, SIGNS, type Pillar, type Sign, type SolarTerm } from '../calendar';
import { DIRECTIONS, type Direction } from '../directions';
import { isNeverSuitable, purposesIn, type Purpose } from '../finder';
import { range } from '../numbers';

/** What a table can be narrowed by, and the kind of value that each takes. */
export interface FilterValues {
  lunarMonth: number;
  lunarDay: number;
  yearPillar: Pillar;
  monthPillar: Pillar;
  dayPillar: Pillar;
  wealth: Direction;
  joy: Direction;
  suitable: Purpose;
  avoid: Purpose;
  purpose: Purpose;
  term: SolarTerm;
  clash: Sign;
  /** The deity day's Traditional name. */
  deity: string;
  fetusSpot: FetusSpirit['spot'];
  fetusDirection: Direction | 'centre';
  festival: Festival | '天赦';
}

export type FilterName = keyof FilterValues;
export type Narrowing = Partial<FilterValues>;

export function takesPurpose(name: FilterName): name is 'suitable' | 'avoid' | 'purpose' {
  return name === 'suitable' || name === 'avoid' || name === 'purpose';
}

interface Filter<Value> {
  /** The values that a day has. */
  of: (record: DayRecord) => readonly Value[];
  /** The order of the choices. Without one, the soonest comes first. */
  order?: readonly Value[];
}

export const FILTERS: { [Name in FilterName]: Filter<FilterValues[Name]> } = {
  lunarMonth: { of: (day) => [day.lunarMonth], order: range(1, 12) },
  lunarDay: { of: (day) => [day.lunarDay], order: range(1, 30) },
  yearPillar: { of: (day) => [day.yearGZ] },
  monthPillar: { of: (day) => [day.monthGZ] },
  dayPillar: { of: (day) => [day.dayGZ], order: PILLARS },
  wealth: { of: (day) => [day.wealthDir], order: DIRECTIONS },
  joy: { of: (day) => [day.joyDir], order: DIRECTIONS },
  suitable: { of: (day) => purposesIn(day.suitable) },
  avoid: { of: (day) => purposesIn(day.avoid) },
  purpose: { of: (day) => purposesIn([...day.suitable, ...day.avoid.filter(isNeverSuitable)]) },
  term: { of: (day) => (day.solarTerm ? [day.solarTerm] : []) },
  clash: { of: (day) => [day.clashZodiac], order: SIGNS },
  deity: { of: (day) => day.deityBirthdays },
  fetusSpot: { of: (day) => [fetusSpiritOf(day.dayGZ).spot] },
  fetusDirection: {
    of: (day) => [fetusSpiritOf(day.dayGZ).direction ?? 'centre'],
    order: [...DIRECTIONS, 'centre'],
  },
  festival: { of: (day) => (isPardonDay(day) ? [...festivalsOf(day), '天赦'] : festivalsOf(day)) },
};

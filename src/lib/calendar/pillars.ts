import { BRANCHES, branchIndex, pillarAt, pillarIndex, type Branch, type Pillar } from './cycle';
import { dayNumber, type DayNumber } from './days';
import { SOLAR_TERMS, type Term } from './terms';

const A_JIAZI_DAY = dayNumber('2000-01-07');
const A_JIAZI_YEAR = 1984;
const START_OF_SPRING = SOLAR_TERMS.indexOf('立春');

export function yearPillar(year: number): Pillar {
  return pillarAt(year - A_JIAZI_YEAR);
}

/** The year that a term lies in when years are counted from 立春. */
export function springYearOf(term: Term): number {
  return term.index < START_OF_SPRING ? term.year - 1 : term.year;
}

/** Every other term opens a month; 立春 of a 甲子 year opens 丙寅. Leap months play no part. */
export function monthPillar(term: Term): Pillar {
  return pillarAt((term.year - A_JIAZI_YEAR) * 12 + (term.index >> 1) + 1);
}

export function dayPillar(day: DayNumber): Pillar {
  return pillarAt(day - A_JIAZI_DAY);
}

/** Hours run through the cycle unbroken, twelve to a day, from 甲子 on a 甲子 day. */
export function hourPillar(day: Pillar, hour: Branch): Pillar {
  return pillarAt(pillarIndex(day) * 12 + branchIndex(hour));
}

export function hourBranchAt(clockHour: number): Branch {
  return BRANCHES[((clockHour + 1) >> 1) % 12];
}

/** The clock hour at which a double hour begins: 23 for 子. */
export function startHourOf(hour: Branch): number {
  return (branchIndex(hour) * 2 + 23) % 24;
}

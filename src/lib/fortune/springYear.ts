import { daysBetween, solarParts, termIn, termInstant, type IsoDate } from '../calendar';
import { isLateZi, type BirthTime } from './profile';

/** When 立春 falls in a date's Gregorian year, on a UTC+8 clock: '1990-02-04T10:14:00'. */
export function springInstantOf(date: IsoDate): string {
  return termInstant(termIn(solarParts(date).year, '立春'));
}

export function isNearSpring(date: IsoDate): boolean {
  return Math.abs(daysBetween(date, springInstantOf(date).slice(0, 10))) <= 1;
}

/** An unknown hour counts as noon, which is on the side of 立春 that holds most of the day. */
export function middleOfBirthHour(birth: BirthTime): string {
  const { hourBranch = 6 } = birth;
  if (hourBranch === 0) return isLateZi(birth) ? '23:30' : '00:30';
  return `${String(hourBranch * 2).padStart(2, '0')}:00`;
}

/** The birth year counted from the instant of 立春, as the trigram, stars and element are. */
export function springYearOfBirth(birth: BirthTime): number {
  const { year } = solarParts(birth.birthSolar);
  const born = `${birth.birthSolar}T${middleOfBirthHour(birth)}:00`;
  return born < springInstantOf(birth.birthSolar) ? year - 1 : year;
}

/** One year; or, for an unknown hour on the date of 立春, the years before and after it. */
export function possibleSpringYears(birth: BirthTime): number[] {
  const { birthSolar, hourBranch } = birth;
  const { year } = solarParts(birthSolar);
  const undecided = hourBranch === undefined && springInstantOf(birthSolar).startsWith(birthSolar);
  return undecided ? [year - 1, year] : [springYearOfBirth(birth)];
}

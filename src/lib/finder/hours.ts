import { hoursOf } from '../almanac';
import type { Branch, Pillar } from '../calendar';
import type { Person } from './people';

/** 05:00 to 19:00. */
export function isDaytime(hour: Branch): boolean {
  return '卯辰巳午未申酉'.includes(hour);
}

/** A day's good hours that clash with nobody, daytime first. */
export function goodHoursFor(day: Pillar, people: readonly Person[]): Branch[] {
  const hours = hoursOf(day)
    .filter(({ good, clashZodiac }) => good && !people.some(({ sign }) => sign === clashZodiac))
    .map(({ branch }) => branch);
  return [...hours.filter(isDaytime), ...hours.filter((hour) => !isDaytime(hour))];
}

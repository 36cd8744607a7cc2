import {
  dateOfDay,
  dayPillar,
  monthPillar,
  pillarIndex,
  supportedDay,
  termAfter,
  termOfDay,
  type DayNumber,
  type IsoDate,
} from '../calendar';
import { InputError } from '../errors';
import { ACTIVITIES, getMonthActivities, type Activity } from './activities';

export const LONGEST_RANGE = 366;

/** Both ends count. */
export interface DateRange {
  from: IsoDate;
  to: IsoDate;
}

export interface ActivitySearch extends DateRange {
  activity: Activity;
  /** The row that must list the activity: 宜 unless told otherwise. */
  side?: 'suitable' | 'avoid';
}

/** Refuses a range that cannot be searched. */
export function endsOfRange({ from, to }: DateRange): [first: DayNumber, last: DayNumber] {
  const [first, last] = [supportedDay(from), supportedDay(to)];
  if (last < first) throw new InputError('range-reversed');
  if (last - first >= LONGEST_RANGE) throw new InputError('range-too-long');
  return [first, last];
}

export function findDates(search: ActivitySearch): IsoDate[] {
  const { activity, side = 'suitable' } = search;
  const [first, last] = endsOfRange(search);
  if (!ACTIVITIES.includes(activity)) throw new InputError('unknown-value');

  const dates: IsoDate[] = [];
  const firstPillarIndex = pillarIndex(dayPillar(first));
  // The month pillar holds for a whole solar term.
  for (let term = termOfDay(first); term.day <= last; term = termAfter(term)) {
    const rows = getMonthActivities(monthPillar(term));
    const end = Math.min(last, termAfter(term).day - 1);
    for (let day = Math.max(first, term.day); day <= end; day += 1) {
      const row = rows[(firstPillarIndex + day - first) % rows.length];
      if (row[side].includes(activity)) dates.push(dateOfDay(day));
    }
  }
  return dates;
}

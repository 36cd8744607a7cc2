import type { Activity } from '../almanac';
import { matchingDates, type FinderQuery } from './candidates';
import { relatedTo } from './purposes';
import { betterRange, type BetterRange } from './ranges';

const MOST_RELATED = 3;

export interface WaysOn {
  /** How many dates there are once weekdays count. */
  onWeekdays: number;
  range?: BetterRange;
  related: Activity[];
  /** How many days at least do not forbid the purpose. */
  unforbidden: number;
}

/** The changes to an empty search that would each give dates. */
export function waysOn(query: FinderQuery): WaysOn {
  const count = (change: Partial<FinderQuery>): number =>
    matchingDates({ ...query, ...change }).length;
  const related = query.listing === 'suitable' ? relatedTo(query.purpose) : [];
  return {
    onWeekdays: count({ weekendsOnly: false }),
    range: betterRange(query, (dates) => matchingDates({ ...query, ...dates })),
    related: related.filter((purpose) => count({ purpose }) > 0).slice(0, MOST_RELATED),
    unforbidden: count({ listing: 'unforbidden' }),
  };
}

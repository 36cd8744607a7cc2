import { dayRecord, type DateRange, type DayRecord } from '../almanac';
import { addDays, isSupported, type IsoDate } from '../calendar';
import { datesOf } from '../finder';
import { range } from '../numbers';
import type { RangeSearch } from './catalogue';
import { FILTERS, type FilterName, type FilterValues, type Narrowing } from './filters';

/** Every lunar date comes round within this many days, even across a leap month. */
const LONGEST_LUNAR_YEAR = 385;

function passes<Name extends FilterName>(
  day: DayRecord,
  name: Name,
  narrowing: Narrowing,
): boolean {
  const value: FilterValues[Name] | undefined = narrowing[name];
  return value === undefined || FILTERS[name].of(day).includes(value);
}

/** The rows of a table by date range. */
export function searchDays(
  { filters, only }: RangeSearch,
  dates: DateRange,
  narrowing: Narrowing = {},
): DayRecord[] {
  return datesOf(dates)
    .map(dayRecord)
    .filter((day) => !only || FILTERS[only].of(day).length > 0)
    .filter((day) => filters.every((name) => passes(day, name, narrowing)));
}

/** The values that a filter takes in the year from a date, so that no choice is a dead end. */
export function choicesFor<Name extends FilterName>(
  name: Name,
  from: IsoDate,
): FilterValues[Name][] {
  const { of, order } = FILTERS[name];
  const met = new Set(
    range(0, LONGEST_LUNAR_YEAR)
      .map((offset) => addDays(from, offset))
      .filter(isSupported)
      .flatMap((date) => of(dayRecord(date))),
  );
  return order ? order.filter((value) => met.has(value)) : [...met];
}

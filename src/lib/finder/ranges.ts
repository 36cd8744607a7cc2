import * as z from 'zod/mini';
import { endsOfRange, LONGEST_RANGE, type DateRange } from '../almanac';
import { addDays, dateOfDay, nearestSupported, parseTypedDate, type IsoDate } from '../calendar';
import { attempt } from '../errors';
import { range } from '../numbers';

export const USUAL_DAYS = 90;
const YEARS_TO_LOOK_AHEAD = 10;

/** So many days from whichever day is today, or two fixed dates. */
export const periodSchema = z.union([
  z.int().check(z.gte(1), z.lte(LONGEST_RANGE)),
  z
    .object({ from: z.string(), to: z.string() })
    .check(z.refine((dates) => !attempt(() => endsOfRange(dates)).error)),
]);
export type Period = z.infer<typeof periodSchema>;

/** Two typed dates. Each issue's message is an `InputErrorCode`, at the field to correct. */
export const typedRangeSchema = z.pipe(
  z.object({ from: z.string(), to: z.string() }),
  z.transform((typed, context): DateRange => {
    function read<Value>(field: keyof DateRange, call: () => Value): Value | undefined {
      const { value, error } = attempt(call);
      if (error)
        context.issues.push({ code: 'custom', path: [field], message: error, input: typed });
      return value;
    }
    const from = read('from', () => parseTypedDate(typed.from));
    const to = read('to', () => parseTypedDate(typed.to));
    return from && to && read('to', () => endsOfRange({ from, to })) ? { from, to } : z.NEVER;
  }),
);

/** Stops early where the tables end. */
export function daysFrom(start: IsoDate, days: number): DateRange {
  const from = nearestSupported(start);
  return { from, to: nearestSupported(addDays(from, days - 1)) };
}

export function rangeOf(period: Period, today: IsoDate): DateRange {
  return typeof period === 'number' ? daysFrom(today, period) : period;
}

export function datesOf(dates: DateRange): IsoDate[] {
  const [first, last] = endsOfRange(dates);
  return range(first, last - first + 1).map(dateOfDay);
}

export interface BetterRange extends DateRange {
  /** `wider` starts where the empty range did; `later` starts on the next date that matches. */
  kind: 'wider' | 'later';
  count: number;
}

/** Where a search that found nothing would find something. */
export function betterRange(
  empty: DateRange,
  find: (dates: DateRange) => IsoDate[],
): BetterRange | undefined {
  let year = daysFrom(empty.from, LONGEST_RANGE);
  for (let ahead = 0; ahead < YEARS_TO_LOOK_AHEAD; ahead += 1) {
    const found = find(year);
    if (found.length > 0) {
      if (ahead === 0) return { ...year, kind: 'wider', count: found.length };
      const later = daysFrom(found[0], LONGEST_RANGE);
      return { ...later, kind: 'later', count: find(later).length };
    }
    year = daysFrom(addDays(year.to, 1), LONGEST_RANGE);
  }
  return undefined;
}

import { LAST_YEAR, toLunar, toSolar, type IsoDate, type LunarDate } from '../calendar';
import { attempt } from '../errors';
import { range } from '../numbers';

const YEARS = 10;

export interface Anniversary {
  /** The lunar year. */
  year: number;
  /** In the regular month. */
  date: IsoDate;
  /** The month has no day 30, so this is its day 29. */
  shortened: boolean;
  /** For a date in a leap month, in a year that has that leap month again. */
  leapDate?: IsoDate;
}

function dateOrLastDay(lunar: LunarDate): IsoDate | undefined {
  const { value, error } = attempt(() => toSolar(lunar));
  return error === 'short-month' ? dateOrLastDay({ ...lunar, day: 29 }) : value;
}

/** The next ten times that a lunar date comes round, from today or its own year if that is later. */
export function anniversariesOf(lunar: LunarDate, today: IsoDate): Anniversary[] {
  return range(Math.max(lunar.year, toLunar(today).year), YEARS + 1)
    .filter((year) => year <= LAST_YEAR)
    .flatMap((year) => {
      const date = dateOrLastDay({ ...lunar, year, isLeap: false });
      const leapDate = lunar.isLeap ? dateOrLastDay({ ...lunar, year }) : undefined;
      if (!date || (leapDate ?? date) < today) return [];
      return { year, date, shortened: toLunar(date).day !== lunar.day, leapDate };
    })
    .slice(0, YEARS);
}

import { LunarYear, SolarTerm, type SolarDay } from 'tyme4ts';
import { FIRST_YEAR, LAST_YEAR, daysBetween, isoDate, solarParts } from '@/lib/calendar/days';
import { range } from '@/lib/numbers';
import { table } from './table';

// Both instants fall within a minute of midnight. The Hong Kong Observatory publishes these days.
const FIRST_DAY_CORRECTIONS: Record<string, string> = { '2057-09-29': '2057-09-28' };
const TERM_DAY_CORRECTIONS: Record<string, string> = { '1979-01-20': '1979-01-21' };

const YEAR_COUNT = LAST_YEAR - FIRST_YEAR + 1;

function isoOf(day: SolarDay, corrections: Record<string, string> = {}): string {
  const date = isoDate({ year: day.getYear(), month: day.getMonth(), day: day.getDay() });
  return corrections[date] ?? date;
}

function firstDaysOf(year: number): string[] {
  return LunarYear.fromYear(year)
    .getMonths()
    .map((month) => isoOf(month.getFirstJulianDay().getSolarDay(), FIRST_DAY_CORRECTIONS));
}

export function lunarYearsSource(): string {
  const rows = range(FIRST_YEAR - 1, YEAR_COUNT + 1).map((year) => {
    const starts = firstDaysOf(year);
    const ends = [...starts.slice(1), firstDaysOf(year + 1)[0]];
    const lengths = starts.map((start, position) => daysBetween(start, ends[position]));
    return [year, starts[0], LunarYear.fromYear(year).getLeapMonth(), lengths];
  });
  const row = '[year: number, newYear: string, leapMonth: number, monthLengths: number[]]';
  return table('LUNAR_YEARS', row, rows);
}

function instantOf(term: SolarTerm): string {
  const time = term.getJulianDay().getSolarTime();
  return `${isoOf(time.getSolarDay()).slice(5)}T${time.getName()}`;
}

export function solarTermsSource(): string {
  // tyme4ts counts from the 冬至 before the year, so 小寒 is its term 1.
  const rows = (describe: (term: SolarTerm) => unknown): unknown[] =>
    range(FIRST_YEAR - 1, YEAR_COUNT + 2).map((year) => [
      year,
      range(1, 24).map((index) => describe(SolarTerm.fromIndex(year, index))),
    ]);
  const days = rows((term) => solarParts(isoOf(term.getSolarDay(), TERM_DAY_CORRECTIONS)).day);
  return [
    table('TERM_DAYS', '[year: number, publishedDaysOfMonth: number[]]', days),
    table('TERM_INSTANTS', '[year: number, instantsInUtc8: string[]]', rows(instantOf)),
  ].join('\n');
}

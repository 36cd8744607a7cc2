import fc from 'fast-check';
import { IANAZone } from 'luxon';
import { SUMMER_TIME } from '@/data/fortune/summerTime';
import { addDays } from '../calendar';
import { range } from '../numbers';
import {
  EMPTY_DRAFT,
  monthsOnOffer,
  readDraft,
  typedYear,
  withDate,
  withTypedYear,
  type BirthDraft,
} from './birthDraft';
import { labelSchema } from './profile';
import { summerTimeRegion } from './summerTime';

const TODAY = '2027-01-08';
const solar = (year: string, month = 0, day = 0): BirthDraft => ({
  ...EMPTY_DRAFT,
  sex: 'female',
  year,
  month,
  day,
});
const lunar = (year: string, month = 0, day = 0, isLeap = false): BirthDraft => ({
  ...solar(year, month, day),
  calendar: 'lunar',
  isLeap,
});

describe('a birth being entered', () => {
  it.each([
    '1948',
    ' １９４８ ',
    '1948年',
    '一九四八',
    '民國37',
    '民国三十七年',
    '西元1948年',
    '1948/3/5',
  ])('reads the year in “%s”', (typed) => {
    expect(typedYear(typed)).toBe(1948);
  });

  it.each(['48', '194', '19488', 'abc'])('does not guess a year from “%s”', (typed) => {
    expect(readDraft(solar(typed, 1, 1), TODAY).faults).toEqual({ year: 'unreadableYear' });
  });

  it('takes a whole date typed as the year', () => {
    expect(readDraft(withTypedYear(solar(''), '19900520'), TODAY).date).toBe('1990-05-20');
  });

  it.each([
    [solar('', 5, 20), { year: 'emptyYear' }],
    [solar('1899', 12, 31), { year: 'outOfRange' }],
    [lunar('2101', 1, 1), { year: 'outOfRange' }],
    [lunar('1899', 11, 1), { date: 'outOfRange' }],
    [solar('2028', 1, 1), { year: 'future' }],
    [solar('2027', 1, 9), { date: 'future' }],
    [lunar('2026', 12, 2), { date: 'future' }],
    [solar('1990', 5), { date: 'emptyDate' }],
    [solar('1900', 2, 29), { date: 'noSuchDay' }],
    [lunar('2023', 2, 30, true), { date: 'noSuchDay' }],
    [lunar('2024', 2, 1, true), { date: 'noLeapMonth' }],
    [{ ...solar('1990', 5, 20), sex: undefined }, { sex: 'emptySex' }],
  ])('names the fault at its field, case %#', (draft, faults) => {
    const read = readDraft(draft, TODAY);
    expect([read.birth, read.faults]).toEqual([undefined, faults]);
  });

  it.each([
    [solar('2027', 1, 8), TODAY],
    [lunar('2023', 2, 1, true), '2023-03-22'],
    [lunar('1899', 12, 1), '1900-01-01'],
  ])('accepts today, a leap month and the first day of the range, case %#', (draft, date) => {
    expect(readDraft(draft, TODAY).birth?.birthSolar).toBe(date);
  });

  it('offers only the months and days that the year has', () => {
    expect(['1948', '1949', ''].map((year) => monthsOnOffer(solar(year))[1].length)).toEqual([
      29, 28, 29,
    ]);
    expect(monthsOnOffer(lunar('2023'))[2]).toMatchObject({ month: 2, isLeap: true, length: 29 });
    expect(monthsOnOffer(lunar('2024'))).toHaveLength(12);
  });

  it('keeps the day when the calendar is switched', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 46_000 }),
        fc.constantFrom(solar(''), lunar('')),
        (days, draft) => {
          const date = addDays('1900-01-01', days);
          expect(readDraft(withDate(draft, date), TODAY).date).toBe(date);
        },
      ),
      { seed: 3 },
    );
  });
});

describe('a name', () => {
  it('is trimmed, and counted in characters', () => {
    expect(labelSchema.parse('\u3000媽媽 ')).toBe('媽媽');
    expect(labelSchema.safeParse('𠮷'.repeat(20)).success).toBe(true);
  });

  it.each(['', ' \u200b ', '名'.repeat(21)])('cannot be “%s”', (label) => {
    expect(labelSchema.safeParse(label).success).toBe(false);
  });
});

describe('the summer-time hint', () => {
  it.each([
    ['mainland', 'Asia/Shanghai', 1950],
    ['taiwan', 'Asia/Taipei', 1930],
  ] as const)('agrees with the time zone database for %s', (region, zone, firstYear) => {
    const edges = SUMMER_TIME[region].flatMap(([first, last]) => [
      addDays(first, -1),
      first,
      last,
      addDays(last, 1),
    ]);
    for (const date of [...edges, ...range(firstYear, 70).map((year) => `${year}-08-01`)]) {
      const ahead = ['00:30', '12:00'].some(
        (time) => IANAZone.create(zone).offset(Date.parse(`${date}T${time}+09:00`)) === 9 * 60,
      );
      expect([date, summerTimeRegion(date) === region]).toEqual([date, ahead]);
    }
  });
});

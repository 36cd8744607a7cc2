import fc from 'fast-check';
import { SolarDay } from 'tyme4ts';
import { addDays } from '../calendar';
import { attempt } from '../errors';
import { range } from '../numbers';
import { ACTIVITIES, dayRecord, findDates, type Activity } from '.';

describe('findDates', () => {
  it('finds the wedding days that tyme4ts lists for a leap year', () => {
    const first = SolarDay.fromYmd(2028, 1, 1);
    const expected = range(0, 366)
      .filter((offset) =>
        first
          .next(offset)
          .getSixtyCycleDay()
          .getRecommends()
          .some((word) => word.getName() === '嫁娶'),
      )
      .map((offset) => addDays('2028-01-01', offset));
    expect(expected.length).toBeGreaterThan(100);
    expect(findDates({ activity: '嫁娶', from: '2028-01-01', to: '2028-12-31' })).toEqual(expected);
  });

  it('lists a date if, and only if, its day record lists the activity', () => {
    const searches = fc.record({
      activity: fc.constantFrom(...ACTIVITIES),
      side: fc.constantFrom('suitable', 'avoid'),
      start: fc.integer({ min: 0, max: 73_414 - 366 }),
      days: fc.integer({ min: 1, max: 366 }),
    });
    fc.assert(
      fc.property(searches, ({ activity, side, start, days }) => {
        const dates = range(start, days).map((offset) => addDays('1900-01-01', offset));
        expect(findDates({ activity, side, from: dates[0], to: dates[days - 1] })).toEqual(
          dates.filter((date) => dayRecord(date)[side].includes(activity)),
        );
      }),
      {
        seed: 5,
        numRuns: 600,
        examples: [
          [{ activity: '祭祀', side: 'suitable', start: 0, days: 366 }],
          [{ activity: '祭祀', side: 'suitable', start: 73_414 - 366, days: 366 }],
        ],
      },
    );
  });

  it.each([
    ['2027-05-02', '2027-05-01', '嫁娶', 'range-reversed'],
    ['2027-01-01', '2028-01-02', '嫁娶', 'range-too-long'],
    ['1899-12-31', '1900-01-31', '嫁娶', 'out-of-range'],
    ['2100-12-01', '2101-01-01', '嫁娶', 'out-of-range'],
    ['2027-02-29', '2027-03-31', '嫁娶', 'invalid-date'],
    ['2027-01-01', '2027-01-31', '諸事不宜', 'unknown-value'],
  ])('refuses %s to %s for %s as %s', (from, to, activity, code) => {
    expect(attempt(() => findDates({ activity: activity as Activity, from, to })).error).toBe(code);
  });
});

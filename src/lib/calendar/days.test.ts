import fc from 'fast-check';
import { DateTime } from 'luxon';
import { addDays, addMonths, minguoYear, weekdayOf, weeksOfMonth } from '.';

it('counts days, months and weekdays as luxon does', () => {
  const property = fc.property(fc.nat(73_413), fc.integer({ min: -900, max: 900 }), (day, step) => {
    const time = DateTime.utc(1900, 1, 1).plus({ days: day });
    const date = time.toISODate();
    expect(addDays(date, step)).toBe(time.plus({ days: step }).toISODate());
    expect(addMonths(date, step)).toBe(time.plus({ months: step }).toISODate());
    expect(weekdayOf(date)).toBe(time.weekday % 7);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it.each([
  ['2027-01-08', 6, '2026-12-27', '2027-02-06'],
  ['2026-02-14', 4, '2026-02-01', '2026-02-28'],
])('lays the month of %s out in %i weeks from Sunday', (date, count, first, last) => {
  const weeks = weeksOfMonth(date);
  expect([weeks.length, weeks[0][0], weeks.at(-1)[6]]).toEqual([count, first, last]);
});

it('writes 民國 years, with no year 0', () => {
  expect(['2024-02-10', '1912-01-01', '1911-12-31', '1900-01-01'].map(minguoYear)).toEqual([
    '民國113年',
    '民國元年',
    '民國前1年',
    '民國前12年',
  ]);
});

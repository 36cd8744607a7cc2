import {
  addDays,
  daysBetween,
  FIRST_DATE,
  LAST_DATE,
  leapMonthOf,
  LUNAR_MONTHS,
  toLunar,
  toSolar,
} from '.';

describe('lunar dates', () => {
  it.each([
    ['1900-01-01', 1899, 12, 1, false],
    ['2100-12-31', 2100, 12, 1, false],
    ['2024-02-10', 2024, 1, 1, false],
    ['2023-03-22', 2023, 2, 1, true],
    // The leap month that older tables put after month 7.
    ['2033-12-22', 2033, 11, 1, true],
    // Summer time began in Shanghai, and was in force in Chicago.
    ['1986-05-04', 1986, 3, 26, false],
    ['1986-05-05', 1986, 3, 27, false],
    ['2015-04-06', 2015, 2, 18, false],
    // New Years that Intl's Chinese calendar misses.
    ['1954-02-03', 1954, 1, 1, false],
    ['2027-02-06', 2027, 1, 1, false],
    ['2030-02-03', 2030, 1, 1, false],
    // The Hong Kong Observatory's day, where tyme4ts has the next.
    ['2057-09-28', 2057, 9, 1, false],
  ])('%s is %i %i/%i, both ways', (date, year, month, day, isLeap) => {
    expect(toLunar(date)).toEqual({ year, month, day, isLeap });
    expect(toSolar({ year, month, day, isLeap })).toBe(date);
  });

  it('converts all 73,414 days there and back', () => {
    const dates = Array.from({ length: daysBetween(FIRST_DATE, LAST_DATE) + 1 }, (_, n) =>
      addDays(FIRST_DATE, n),
    );
    expect(dates).toHaveLength(73_414);
    expect(dates.filter((date) => toSolar(toLunar(date)) !== date)).toEqual([]);
  });

  it('knows which month of a year is leap', () => {
    expect([2023, 2024, 2025, 2033].map(leapMonthOf)).toEqual([2, undefined, 6, 11]);
  });

  it('has no leap twelfth month, on which 除夕 relies', () => {
    expect(LUNAR_MONTHS.filter(({ month, isLeap }) => isLeap && month === 12)).toEqual([]);
  });

  it.each([
    [2023, 2, 30, true, 'short-month'],
    [2024, 2, 1, true, 'no-leap-month'],
    [2024, 13, 1, false, 'invalid-date'],
    [2024, 1, 0, false, 'invalid-date'],
    [2024, 1, 1.5, false, 'invalid-date'],
    [NaN, 1, 1, false, 'invalid-date'],
    [1899, 11, 29, false, 'out-of-range'],
    [2100, 12, 2, false, 'out-of-range'],
    [2101, 1, 1, false, 'out-of-range'],
  ])('refuses %d %d/%d (leap: %s) as %s', (year, month, day, isLeap, code) => {
    expect(() => toSolar({ year, month, day, isLeap })).toThrow(code);
  });

  it.each([
    ['1899-12-31', 'out-of-range'],
    ['2101-01-01', 'out-of-range'],
    ['1900-02-29', 'invalid-date'],
    ['2024-13-01', 'invalid-date'],
    ['2024-2-10', 'invalid-date'],
    ['', 'invalid-date'],
  ])('refuses %j as %s', (date, code) => {
    expect(() => toLunar(date)).toThrow(code);
  });
});

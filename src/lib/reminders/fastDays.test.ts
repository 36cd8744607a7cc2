import { TEN_DAYS_OF_SHORT_MONTH } from '../../../test/support/reminderSamples';
import { addDays } from '../calendar';
import { range } from '../numbers';
import { fastMonths, isFastDay } from '.';

it.each([
  ['none', '', '', ''],
  ['d1_15', '1 15', '1 15', '1 15'],
  ['four', '1 8 15 23', '1 8 15 23', '1 8 15 23'],
  ['six', '8 14 15 23 29 30', '8 14 15 23 29', '8 14 15 23 28 29'],
  ['ten', '1 8 14 15 18 23 24 28 29 30', '1 8 14 15 18 23 24 28 29', '1 8 14 15 18 23 24 27 28 29'],
] as const)('keeps schedule %s in long and short months', (schedule, long, short, early) => {
  // Month 1 of 2025 has 30 days, and month 2 has 29.
  const listed = (shortMonthEarly: boolean) =>
    fastMonths({ schedule, shortMonthEarly }, '2025-02-10').map(({ days }) =>
      days.map(({ day }) => day).join(' '),
    );
  expect(listed(false)).toEqual([long, short]);
  expect(listed(true)).toEqual([long, early]);
});

it('lists and marks the same days', () => {
  const fast = { schedule: 'ten' } as const;
  const month = range(0, 29).map((day) => addDays('2025-02-28', day));
  expect(month.filter((date) => isFastDay(fast, date))).toEqual(TEN_DAYS_OF_SHORT_MONTH);
  expect(fastMonths(fast, '2025-02-27')[1].days.map(({ date }) => date)).toEqual(
    TEN_DAYS_OF_SHORT_MONTH,
  );
});

it('takes a leap month as the next month', () => {
  expect(fastMonths({ schedule: 'd1_15' }, '2025-07-01')[1]).toMatchObject({
    month: { month: 6, isLeap: true },
    days: [{ date: '2025-07-25' }, { date: '2025-08-08' }],
  });
});

it('has no days beyond the calendar', () => {
  expect(isFastDay({ schedule: 'ten' }, '2101-01-07')).toBe(false);
  expect(fastMonths({ schedule: 'ten' }, '2100-12-31')).toMatchObject([{ days: [{ day: 1 }] }]);
  expect(fastMonths({ schedule: 'ten' }, '2101-01-01')).toEqual([]);
});

import fc from 'fast-check';
import { Solar } from 'lunar-typescript';
import { EVERYTHING_ON, EVES_OF_2025, NOTHING_ON } from '../../../test/support/reminderSamples';
import { addDays } from '../calendar';
import { birthdayOf } from './customDraft';
import {
  FAST_SCHEDULES,
  MONTHLY_DAYS,
  nextOccurrence,
  planReminders,
  type PlannedReminder,
} from '.';

function plan(choices: Partial<typeof NOTHING_ON>, now: string, limit = 62) {
  const all = { ...NOTHING_ON, enabled: true, ...choices };
  return planReminders({ reminders: all, fast: all, now, limit });
}

const fireTimes = (...request: Parameters<typeof plan>) =>
  plan(...request).map(({ fireAt }) => fireAt);
const yearly = (lunarMonth: number, lunarDay: number) => ({
  custom: [{ lunarMonth, lunarDay, label: '阿嬤' }],
});
const ofType = (reminders: PlannedReminder[], wanted: string) =>
  reminders.filter(({ reasons }) => reasons.some(({ type }) => type === wanted));

describe('monthly days', () => {
  it('plans the eve of the next twelve new moons, a leap month among them', () => {
    expect(fireTimes({ days: [1], dayBefore: true }, '2025-01-01T09:00')).toEqual(
      EVES_OF_2025.map((date) => `${date}T07:00`),
    );
  });

  it.each([
    [false, '2025-01-29T06:59', '2025-01-29T07:00'],
    [false, '2025-01-29T07:00', '2025-02-28T07:00'],
    [true, '2025-01-28T06:59:59', '2025-01-28T07:00'],
    [true, '2025-01-28T07:00:01', '2025-02-27T07:00'],
  ])('skips a time that has passed (a day ahead: %s, at %s)', (dayBefore, now, first) => {
    const times = fireTimes({ days: [1], dayBefore }, now);
    expect([times[0], times.length]).toEqual([first, 12]);
  });

  it('plans twelve of each chosen day', () => {
    expect(plan({ days: [1, 15, 2, 16] }, '2025-01-01T09:00')).toHaveLength(48);
  });

  it('leaves only vegetarian days when reminders are off', () => {
    const reasons = plan({ ...EVERYTHING_ON, enabled: false }, '2025-01-01T09:00').flatMap(
      (one) => one.reasons,
    );
    expect(new Set(reasons.map(({ type }) => type))).toEqual(new Set(['fast']));
  });
});

describe('custom dates', () => {
  it('finds month 12 of the old lunar year in January', () => {
    expect(fireTimes(yearly(12, 18), '2024-01-04T09:00')).toEqual(['2024-01-28T07:00']);
  });

  it('keeps day 30 on day 29 in a short month, and on day 30 in a long one', () => {
    expect(fireTimes(yearly(12, 30), '2024-06-01T09:00')).toEqual(['2025-01-28T07:00']);
    expect(fireTimes(yearly(12, 30), '2024-01-04T09:00')).toEqual(['2024-02-09T07:00']);
  });

  it('gives someone born in a leap month a birthday in the regular month', () => {
    const custom = [birthdayOf({ label: '小芳', birthSolar: '2014-10-24' })];
    expect(fireTimes({ custom }, '2014-10-25T09:00')).toEqual(['2015-10-13T07:00']);
  });

  it('does not come round again in the leap month of the same name', () => {
    expect(nextOccurrence({ lunarMonth: 6, lunarDay: 1 }, '2025-06-26')).toBe('2026-07-14');
  });

  it.each([
    [13, 1],
    [0, 1],
    [1, 31],
    [1.5, 1],
  ])('refuses month %s, day %s', (month, day) => {
    expect(() => plan(yearly(month, day), '2025-01-01T09:00')).toThrow('invalid-date');
  });
});

describe('one plan for every kind', () => {
  it('gives a date one notice that names all its reasons', () => {
    const [first] = plan({ ...yearly(1, 1), days: [1], schedule: 'ten' }, '2025-01-28T09:00');
    expect(first).toMatchObject({
      id: 'reminder-2025-01-29',
      reasons: [{ label: '阿嬤' }, { day: 1 }, { schedule: 'ten' }],
    });
  });

  it('keeps every custom date when vegetarian days would fill the limit', () => {
    const reminders = plan(EVERYTHING_ON, '2025-01-01T09:00');
    expect(reminders).toHaveLength(62);
    expect(ofType(reminders, 'custom')).toHaveLength(20);
  });

  it('plans a year of vegetarian days where there is room', () => {
    const times = fireTimes({ schedule: 'd1_15' }, '2025-01-01T09:00', 300);
    expect([times[0], times.at(-1), times.length]).toEqual([
      '2025-01-14T07:00',
      '2025-12-20T07:00',
      24,
    ]);
  });

  it('marks the last notice of each series, and no other', () => {
    const lastOnes = (...request: Parameters<typeof plan>) =>
      plan(...request).flatMap(({ runsOut, date }) => (runsOut ? date : []));
    expect(lastOnes({ days: [1], ...yearly(3, 12) }, '2025-01-01T09:00')).toEqual([
      '2025-04-09',
      '2025-12-20',
    ]);
    expect(lastOnes({ schedule: 'four' }, '2025-01-01T09:00', 4)).toEqual(['2025-01-29']);
  });

  it('stops where the calendar does', () => {
    expect(fireTimes({ days: [1] }, '2100-11-15T09:00')).toEqual([
      '2100-12-01T07:00',
      '2100-12-31T07:00',
    ]);
    expect(plan(EVERYTHING_ON, '2101-01-01T00:00')).toEqual([]);
  });

  it('holds its promises for any settings on any day', () => {
    const choices = fc.record({
      days: fc.subarray([...MONTHLY_DAYS], { minLength: 1 }),
      custom: fc.subarray(EVERYTHING_ON.custom),
      schedule: fc.constantFrom(...FAST_SCHEDULES),
      dayBefore: fc.boolean(),
    });
    fc.assert(
      fc.property(choices, fc.nat(30 * 365), (chosen, offset) => {
        const today = addDays('2024-01-01', offset);
        const reminders = plan(chosen, `${today}T12:00`);
        const dates = reminders.map(({ date }) => date);
        expect(dates).toEqual([...new Set(dates)].sort());
        expect(dates.length).toBeLessThanOrEqual(62);
        expect(ofType(reminders, 'custom')).toHaveLength(chosen.custom.length);

        // The next twelve monthly days, by another library's calendar.
        const expected = [];
        const [year, month, day] = today.split('-').map(Number);
        let solar = Solar.fromYmd(year, month, day).next(chosen.dayBefore ? 2 : 1);
        for (; expected.length < 12; solar = solar.next(1)) {
          const lunarDay = solar.getLunar().getDay();
          if (chosen.days.some((each) => each === lunarDay)) expected.push(solar.toYmd());
        }
        expect(dates).toEqual(expect.arrayContaining(expected));
      }),
      { seed: 15, numRuns: 60 },
    );
  });
});

import { range } from '@/lib/numbers';
import type { ReminderChoices } from '@/stores/reminders';

export const NOTHING_ON: ReminderChoices = {
  enabled: false,
  days: [],
  custom: [],
  dayBefore: false,
  time: '07:00',
  schedule: 'none',
  shortMonthEarly: false,
};

/** No custom date shares its day with another reason. */
export const EVERYTHING_ON: ReminderChoices = {
  ...NOTHING_ON,
  enabled: true,
  days: [1, 15, 2, 16],
  custom: range(0, 20).map((n) => ({
    lunarMonth: (n % 12) + 1,
    lunarDay: n < 12 ? 5 : 20,
    label: `家人${n + 1}`,
    kind: 'birthday',
  })),
  schedule: 'ten',
  shortMonthEarly: true,
};

/** The day before each of the first twelve new moons of 2025; 07-24 is the eve of leap month 6. */
export const EVES_OF_2025 =
  '01-28 02-27 03-28 04-27 05-26 06-24 07-24 08-22 09-21 10-20 11-19 12-19'
    .split(' ')
    .map((day) => `2025-${day}`);

/** The ten-day schedule in the 29-day second month of 2025. */
export const TEN_DAYS_OF_SHORT_MONTH = '02-28 03-07 03-13 03-14 03-17 03-22 03-23 03-27 03-28'
  .split(' ')
  .map((day) => `2025-${day}`);

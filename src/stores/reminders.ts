import * as z from 'zod/mini';
import { fastSettingsSchema, reminderSettingsSchema, type Observances } from '@/lib/reminders';
import { createSavedStore } from './savedStore';

// One flat record, so that a damaged field or custom date is dropped alone.
const schema = z.extend(reminderSettingsSchema, fastSettingsSchema.shape);

export type ReminderChoices = z.infer<typeof schema>;

export const remindersStore = createSavedStore<ReminderChoices>('reminders', {
  version: 1,
  schema,
  initial: {
    enabled: false,
    days: [],
    custom: [],
    dayBefore: false,
    time: '07:00',
    schedule: 'none',
    shortMonthEarly: false,
  },
});

export function observancesOf(choices: ReminderChoices): Observances {
  const { schedule, shortMonthEarly, ...reminders } = choices;
  return { reminders, fast: { schedule, shortMonthEarly } };
}

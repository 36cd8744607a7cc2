import * as z from 'zod/mini';

/** In the order people name them: new and full moon, then the two 作牙 days. */
export const MONTHLY_DAYS = [1, 15, 2, 16] as const;
export const CUSTOM_KINDS = ['birthday', 'memorial', 'other'] as const;
export const FAST_SCHEDULES = ['none', 'd1_15', 'four', 'six', 'ten'] as const;
export const MOST_CUSTOM_DATES = 20;

export type MonthlyDay = (typeof MONTHLY_DAYS)[number];
export type CustomKind = (typeof CUSTOM_KINDS)[number];
export type FastSchedule = (typeof FAST_SCHEDULES)[number];

export const customDateSchema = z.object({
  lunarMonth: z.int().check(z.gte(1), z.lte(12)),
  lunarDay: z.int().check(z.gte(1), z.lte(30)),
  label: z.string(),
  kind: z.optional(z.enum(CUSTOM_KINDS)),
});

export const reminderSettingsSchema = z.object({
  /** Covers the monthly days and the custom dates, but not vegetarian days. */
  enabled: z.boolean(),
  days: z.array(z.literal(MONTHLY_DAYS)),
  custom: z.array(customDateSchema),
  dayBefore: z.boolean(),
  time: z.iso.time({ precision: -1 }),
});

export const fastSettingsSchema = z.object({
  schedule: z.enum(FAST_SCHEDULES),
  /** 小月提前: a 29-day month keeps its full count by starting its last days one day early. */
  shortMonthEarly: z.optional(z.boolean()),
});

export type CustomDate = z.infer<typeof customDateSchema>;
export type YearlyDate = Pick<CustomDate, 'lunarMonth' | 'lunarDay'>;
type ReminderSettings = z.infer<typeof reminderSettingsSchema>;
export type FastSettings = z.infer<typeof fastSettingsSchema>;

export interface Observances {
  reminders: ReminderSettings;
  fast: FastSettings;
}

export function remindsOfAnything({ reminders, fast }: Observances): boolean {
  const { enabled, days, custom } = reminders;
  return fast.schedule !== 'none' || (enabled && days.length + custom.length > 0);
}

/** A custom date has no id: two that say the same are the same. */
export function customDateKey({ lunarMonth, lunarDay, kind = 'other', label }: CustomDate): string {
  return [lunarMonth, lunarDay, kind, label].join('/');
}

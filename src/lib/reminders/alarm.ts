import type { Observances } from './settings';

/** Minutes from the midnight that starts an occasion to its notice. Negative for the day before. */
export function getAlarmMinutes({ time, dayBefore }: Observances['reminders']): number {
  const [hour, minute] = time.split(':').map(Number);
  return (dayBefore ? hour - 24 : hour) * 60 + minute;
}

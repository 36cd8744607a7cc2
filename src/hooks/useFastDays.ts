import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { IsoDate } from '@/lib/calendar';
import { isFastDay } from '@/lib/reminders';
import { remindersStore } from '@/stores/reminders';

/** Tells the reader's vegetarian days. The function changes only when their schedule does. */
export function useFastDays(): (date: IsoDate) => boolean {
  const schedule = useStore(remindersStore, ({ value }) => value.schedule);
  const shortMonthEarly = useStore(remindersStore, ({ value }) => value.shortMonthEarly);
  return useCallback(
    (date) => isFastDay({ schedule, shortMonthEarly }, date),
    [schedule, shortMonthEarly],
  );
}

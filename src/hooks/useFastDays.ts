import { useCallback } from 'react';
import type { IsoDate } from '@/lib/calendar';
import { isFastDay } from '@/lib/reminders';
import { remindersStore } from '@/stores/reminders';
import { useSaved } from './useSaved';

/** Tells the reader's vegetarian days. The function changes only when their schedule does. */
export function useFastDays(): (date: IsoDate) => boolean {
  const { schedule, shortMonthEarly } = useSaved(remindersStore).value;
  return useCallback(
    (date) => isFastDay({ schedule, shortMonthEarly }, date),
    [schedule, shortMonthEarly],
  );
}

import { useEffect } from 'react';
import { wallClockParts, type IsoDate } from '@/lib/calendar';
import { useLanguage } from '@/providers/LanguageProvider';
import { onResume } from '@/services/clock';
import { notifier } from '@/services/notifications/notifier';
import { clockStore } from '@/stores/clock';
import { syncNotifications } from '@/stores/notifications';
import { remindersStore } from '@/stores/reminders';

const sync = (): void => void syncNotifications();

/** Keeps the system's notifications in line with the plan, and opens the day of a tapped one. */
export function useReminderUpkeep(openDay: (date: IsoDate) => void): void {
  const language = useLanguage();
  useEffect(() => sync(), [language]);
  useEffect(() => remindersStore.subscribe(sync), []);
  // Permissions change in the system's settings, so coming back is the moment to look.
  useEffect(() => onResume(sync), []);
  useEffect(
    () =>
      clockStore.subscribe((clock, before) => {
        const isNewDay = wallClockParts(clock.now).date !== wallClockParts(before.now).date;
        if (isNewDay || clock.now < before.now || clock.zone !== before.zone) sync();
      }),
    [],
  );
  useEffect(() => notifier?.listen({ arrival: sync, tap: openDay }), [openDay]);
}

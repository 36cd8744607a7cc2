import { useMemo } from 'react';
import { useStore } from 'zustand';
import { remindsOfAnything, type Observances } from '@/lib/reminders';
import { notificationsStore } from '@/stores/notifications';
import { observancesOf, remindersStore } from '@/stores/reminders';
import { useSaved } from './useSaved';

export function useObservances(): Observances {
  const { value } = useSaved(remindersStore);
  return useMemo(() => observancesOf(value), [value]);
}

/** Whether reminders are wanted and, if so, whether anything keeps them from arriving. */
export function useReminderHealth(): 'off' | 'on' | 'blocked' | 'needsAttention' {
  const wanted = remindsOfAnything(useObservances());
  return useStore(notificationsStore, ({ allowed, failed, refused }) => {
    if (!wanted) return 'off';
    if (!allowed) return 'blocked';
    return failed || refused.length > 0 ? 'needsAttention' : 'on';
  });
}

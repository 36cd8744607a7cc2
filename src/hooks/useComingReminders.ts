import { useMemo } from 'react';
import { useStore } from 'zustand';
import { PENDING_LIMITS, planReminders } from '@/lib/reminders';
import { wordReminder, type WordedReminder } from '@/locales/reminderWording';
import { useLanguage } from '@/providers/LanguageProvider';
import { notificationsStore } from '@/stores/notifications';
import { useNow } from './useNow';
import { useObservances } from './useReminders';

interface ComingReminders {
  source: 'held' | 'planned';
  first: WordedReminder[];
  total: number;
  isSyncing: boolean;
}

/** The first `count` of what the system holds or, where it can hold nothing, of the plan. */
export function useComingReminders(count: number): ComingReminders {
  const { status, held } = useStore(notificationsStore);
  const observances = useObservances();
  const language = useLanguage();
  const now = useNow();
  return useMemo(() => {
    const isSyncing = status === 'syncing';
    if (status !== 'unavailable') {
      return { source: 'held', first: held.slice(0, count), total: held.length, isSyncing };
    }
    const plan = planReminders({ ...observances, now, limit: PENDING_LIMITS.android });
    const first = plan.slice(0, count).map((reminder) => wordReminder(reminder, language));
    return { source: 'planned', first, total: plan.length, isSyncing };
  }, [status, held, observances, language, now, count]);
}

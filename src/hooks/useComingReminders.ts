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
  /** Absent until the system has answered. */
  reminders?: WordedReminder[];
}

/** What the system holds or, where it can hold nothing, the plan. */
export function useComingReminders(): ComingReminders {
  const { status, held } = useStore(notificationsStore);
  const observances = useObservances();
  const language = useLanguage();
  const now = useNow();
  return useMemo(() => {
    if (status === 'syncing' && held.length === 0) return { source: 'held' };
    if (status !== 'unavailable') return { source: 'held', reminders: held };
    const plan = planReminders({ ...observances, now, limit: PENDING_LIMITS.android });
    return {
      source: 'planned',
      reminders: plan.map((reminder) => wordReminder(reminder, language)),
    };
  }, [status, held, observances, language, now]);
}

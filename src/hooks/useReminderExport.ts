import { useState } from 'react';
import { remindsOfAnything } from '@/lib/reminders';
import { reminderEvents } from '@/locales/reminderEvents';
import { useLanguage } from '@/providers/LanguageProvider';
import { shareFile } from '@/services/shareFile';
import { useToday } from './useNow';
import { useObservances } from './useReminders';

interface ReminderExport {
  status: 'empty' | 'ready' | 'busy' | 'failed';
  start: () => void;
}

export function useReminderExport(): ReminderExport {
  const observances = useObservances();
  const today = useToday();
  const language = useLanguage();
  const [status, setStatus] = useState<ReminderExport['status']>('ready');

  async function start(): Promise<void> {
    setStatus('busy');
    try {
      const { calendarFile } = await import('@/lib/exports/calendarFile');
      const text = calendarFile(reminderEvents(observances, today, language), new Date());
      await shareFile({ name: 'sinan-reminders', format: 'ics', text });
      setStatus('ready');
    } catch {
      setStatus('failed');
    }
  }

  return { status: remindsOfAnything(observances) ? status : 'empty', start };
}

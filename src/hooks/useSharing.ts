import { useState } from 'react';
import type { CalendarEvent } from '@/lib/exports/calendarFile';
import type { TableRows } from '@/lib/exports/tableFile';
import { shareFile } from '@/services/shareFile';
import { shareText } from '@/services/shareText';

type SharingOutcome = 'offered' | 'copied' | 'downloaded' | 'failed';

export interface Sharing {
  /** How the last attempt ended. */
  outcome?: SharingOutcome;
  sendText: (text: string) => void;
  sendCalendar: (name: string, events: CalendarEvent[]) => void;
  sendTable: (name: string, rows: TableRows) => void;
}

export function useSharing(): Sharing {
  const [outcome, setOutcome] = useState<SharingOutcome>();

  function send(task: () => Promise<SharingOutcome>): void {
    setOutcome(undefined);
    task().then(setOutcome, () => setOutcome('failed'));
  }

  return {
    outcome,
    sendText: (text) => send(() => shareText(text)),
    sendCalendar: (name, events) =>
      send(async () => {
        const { calendarFile } = await import('@/lib/exports/calendarFile');
        return shareFile({ name, format: 'ics', text: calendarFile(events, new Date()) });
      }),
    sendTable: (name, rows) =>
      send(async () => {
        const { tableFile } = await import('@/lib/exports/tableFile');
        return shareFile({ name, format: 'csv', text: tableFile(rows) });
      }),
  };
}

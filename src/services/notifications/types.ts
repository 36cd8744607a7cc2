import type { IsoDate } from '@/lib/calendar';
import type { WordedReminder } from '@/locales/reminderWording';

export interface TimedReminder extends WordedReminder {
  /** `fireAt` in the zone it was planned in, in milliseconds. */
  instant: number;
  /** Android fixes this as it takes the notice, so a change of permission sets each one again. */
  exact: boolean;
}

/** The notifications that the system holds for later. */
export interface PendingQueue {
  limit: number;
  /** Soonest first. */
  read(): Promise<TimedReminder[]>;
  /** Replaces any notice with the same id. */
  schedule(reminder: TimedReminder): Promise<void>;
  cancel(id: string): Promise<void>;
}

export interface Access {
  allowed: boolean;
  exact: boolean;
}

export interface Notifier {
  queue: PendingQueue;
  /** Also creates or renames Android's channel, which must exist before anything else is asked. */
  checkAccess(channelName: string): Promise<Access>;
  /** The system shows its question only while it still may. */
  askPermission(): Promise<void>;
  openSettings(page: 'notifications' | 'alarms'): Promise<void>;
  showNow(text: Pick<WordedReminder, 'title' | 'body'>): Promise<void>;
  /** Shows notices that arrive while the app is open, and reports the tap that started it too. */
  listen(on: { arrival: () => void; tap: (date: IsoDate) => void }): () => void;
}

import { createStore } from 'zustand/vanilla';
import { reminderNoticesMessages } from '@/locales/reminderNotices';
import { readClock } from '@/services/clock';
import { reportCrash } from '@/services/crashReports';
import { alignQueue, type Alignment } from '@/services/notifications/align';
import { notifier } from '@/services/notifications/notifier';
import type { Access, Notifier } from '@/services/notifications/types';
import { observancesOf, remindersStore } from './reminders';
import { loadLanguage } from './settings';

export interface NotificationsState extends Alignment, Access {
  status: 'syncing' | 'settled' | 'unavailable';
  /** The system did not answer, so the rest may be out of date. */
  failed: boolean;
}

/** What the system last said that it holds and allows. Never saved: the system is asked. */
export const notificationsStore = createStore<NotificationsState>(() => ({
  status: notifier ? 'syncing' : 'unavailable',
  failed: false,
  held: [],
  refused: [],
  allowed: true,
  exact: true,
}));

let lastTurn = Promise.resolve();
let waitingSync: Promise<void> | undefined;

/** One conversation with the system at a time, so an older plan never lands after a newer one. */
function inTurn(job: (system: Notifier) => Promise<void>): Promise<void> {
  lastTurn = lastTurn
    .then(() => (notifier ? job(notifier) : undefined))
    .catch((error: unknown) => {
      notificationsStore.setState({ status: 'settled', failed: true });
      reportCrash(error);
    });
  return lastTurn;
}

async function checkAccess(system: Notifier): Promise<Access> {
  return system.checkAccess(reminderNoticesMessages(await loadLanguage())('title'));
}

/** Calls made while one run waits for its turn share that run. It never rejects. */
export function syncNotifications(): Promise<void> {
  return (waitingSync ??= inTurn(async (system) => {
    waitingSync = undefined;
    notificationsStore.setState({ status: 'syncing' });
    const access = await checkAccess(system);
    const language = await loadLanguage();
    const { status, value } = await remindersStore.load();
    // Notices are set even while they are blocked, so that allowing them later is enough.
    const alignment = await alignQueue(system.queue, {
      observances: observancesOf(value),
      trusted: status === 'ready',
      exact: access.exact,
      language,
      ...readClock(),
    });
    notificationsStore.setState({ status: 'settled', failed: false, ...access, ...alignment });
  }));
}

export async function askToNotify(): Promise<void> {
  await inTurn(async (system) => {
    if (!(await checkAccess(system)).allowed) await system.askPermission();
  });
  await syncNotifications();
}

/** It asks first, since iOS's settings have no switch for an app that has never asked. */
export async function allowNotifications(): Promise<void> {
  await askToNotify();
  if (notificationsStore.getState().allowed) return;
  await inTurn((system) => system.openSettings('notifications'));
}

export function allowExactAlarms(): Promise<void> {
  return inTurn((system) => system.openSettings('alarms'));
}

export type TestOutcome = 'sent' | 'blocked' | 'failed';

export async function sendTestNotice(text: { title: string; body: string }): Promise<TestOutcome> {
  await askToNotify();
  if (!notificationsStore.getState().allowed) return 'blocked';
  try {
    await notifier?.showNow(text);
    return 'sent';
  } catch {
    return 'failed';
  }
}

import type { IsoDate, WallClock } from '@/lib/calendar';
import type { Language } from '@/lib/language';
import { instantsIn, occasionsFrom, planReminders, type Observances } from '@/lib/reminders';
import { wordReminder } from '@/locales/reminderWording';
import type { PendingQueue, TimedReminder } from './types';

export interface Circumstances {
  observances: Observances;
  /** False when some of the settings could not be read: notices are then only added. */
  trusted: boolean;
  language: Language;
  exact: boolean;
  now: WallClock;
  zone: string;
}

export interface Alignment {
  held: TimedReminder[];
  /** The days whose notices the system would not take or give up, soonest first. */
  refused: IsoDate[];
}

/** How late Android may deliver an inexact alarm. */
const LATENESS_MS = 3_600_000;

function signature({ id, fireAt, instant, exact, title, body }: TimedReminder): string {
  return JSON.stringify([id, fireAt, instant, exact, title, body]);
}

function missingFrom(held: TimedReminder[], wanted: TimedReminder[]): TimedReminder[] {
  const signatures = new Set(held.map(signature));
  return wanted.filter((reminder) => !signatures.has(signature(reminder)));
}

function idsOf(reminders: TimedReminder[]): Set<string> {
  return new Set(reminders.map(({ id }) => id));
}

const isAhead = ({ instant }: TimedReminder): boolean => instant > Date.now();
const isMissed = ({ instant }: TimedReminder): boolean => instant < Date.now() - LATENESS_MS;

function wantedUnder(circumstances: Circumstances, limit: number): TimedReminder[] {
  const { observances, language, exact, now, zone } = circumstances;
  const instantOf = instantsIn(zone);
  const wanted = planReminders({ ...observances, now, limit }).map((reminder) => ({
    ...wordReminder(reminder, language),
    instant: instantOf(reminder.fireAt),
    exact,
  }));
  const [first] = wanted;
  // In a repeated hour, a time that is ahead on the clock may have fired already.
  return !first || isAhead(first)
    ? wanted
    : wantedUnder({ ...circumstances, now: first.fireAt }, limit);
}

/**
 * Brings the system's pending notifications into line with the plan. It remembers nothing between
 * runs and compares with what the system holds, so the next run finishes one that was cut off.
 */
export async function alignQueue(
  queue: PendingQueue,
  circumstances: Circumstances,
): Promise<Alignment> {
  const { observances, trusted } = circumstances;
  const before = await queue.read();
  const heldIds = idsOf(before);

  // Opening the app at 07:10 must not cancel a 07:00 notice that is still on its way.
  const due = before.filter(
    (held) =>
      !isAhead(held) && !isMissed(held) && occasionsFrom(observances, held.date, 1).length > 0,
  );
  const wanted = wantedUnder(circumstances, queue.limit - due.length);
  const keptIds = idsOf([...wanted, ...due]);

  // A force-stopped Android app loses its alarms yet still lists them. A missed one gives that away.
  const armed = before.some(isMissed) ? [] : before;
  const changed = trusted ? missingFrom(armed, wanted).filter(({ id }) => heldIds.has(id)) : [];
  const stale = trusted ? before.filter(({ id }) => !keptIds.has(id)) : [];
  const room = Math.max(0, queue.limit - before.length + stale.length);
  const added = wanted.filter(({ id }) => !heldIds.has(id)).slice(0, room);
  if (changed.length + stale.length + added.length === 0) return { held: before, refused: [] };

  // In this order no day is ever without its notice, and the limit is never passed.
  await Promise.allSettled(changed.map((reminder) => queue.schedule(reminder)));
  const cancels = await Promise.allSettled(stale.map(({ id }) => queue.cancel(id)));
  const stuck = stale.filter((_, at) => cancels[at].status === 'rejected');
  const fitting = added.slice(0, Math.max(0, room - stuck.length));
  await Promise.allSettled(fitting.map((reminder) => queue.schedule(reminder)));

  // Reading back also catches a notice that the system dropped without a word.
  const held = await queue.read();
  const untaken = missingFrom(held, [...changed, ...added]).filter(isAhead);
  return { held, refused: [...untaken, ...stuck].map(({ date }) => date).sort() };
}

import type { ReadingMark } from '@/stores/reading';
import type { Member } from '../finder';
import type { BirthProfile } from '../fortune/profile';
import { customDateKey, MOST_CUSTOM_DATES, type CustomDate, type MonthlyDay } from '../reminders';
import { mergeProfiles, type AddedProfile } from './mergeProfiles';
import type { BackupData } from './sections';

type Reminders = BackupData['reminders'];

export interface AddedEntries {
  profiles: AddedProfile[];
  customDates: CustomDate[];
  /** Days that will notify after the merge and did not before it. */
  monthlyDays: MonthlyDay[];
  enablesReminders: boolean;
  /** New or changed marks, with their merged values. */
  marks: ReadingMark[];
  members: Member[];
  shortlist: BackupData['finder']['shortlist'];
}

export interface SkippedEntries {
  profiles: BirthProfile[];
  customDates: CustomDate[];
}

export interface EntryMerge {
  data: BackupData;
  added: AddedEntries;
  /** Entries that would exceed `MOST_PROFILES` or `MOST_CUSTOM_DATES`. */
  skipped: SkippedEntries;
}

/** The items of `incoming` whose key is not in `current`, one per key. */
function findNewItems<Item>(
  current: Item[],
  incoming: Item[],
  getKey: (item: Item) => string,
): Item[] {
  const itemsByKey = new Map(incoming.map((item) => [getKey(item), item]));
  for (const item of current) itemsByKey.delete(getKey(item));
  return [...itemsByKey.values()];
}

function getActiveDays({ enabled, days }: Reminders): MonthlyDay[] {
  return enabled ? days : [];
}

function mergeMonthlyDays(current: Reminders, incoming: Reminders): MonthlyDay[] {
  // Days that are disabled in the file must not start to notify on an enabled device.
  const incomingDays = current.enabled ? getActiveDays(incoming) : incoming.days;
  return [...current.days, ...findNewItems(current.days, incomingDays, String)];
}

/** Keeps the device's offset unless it is 0. Counts are not summed, so merging is idempotent. */
function mergeMarks(current: ReadingMark[], incoming: ReadingMark[]): ReadingMark[] {
  const marksById = new Map(current.map((mark) => [mark.sutraId, mark]));
  for (const { sutraId, offset, recitations } of incoming) {
    if (offset === 0 && recitations === 0) continue;
    const existing = marksById.get(sutraId);
    marksById.set(sutraId, {
      sutraId,
      offset: existing?.offset || offset,
      recitations: Math.max(existing?.recitations ?? 0, recitations),
    });
  }
  return [...marksById.values()];
}

function getMarkKey({ sutraId, offset, recitations }: ReadingMark): string {
  return `${sutraId}/${offset}/${recitations}`;
}

/** Points each member at its merged profile, and drops those whose profile was not merged. */
function remapMembers(members: Member[], mergedIds: Map<string, string>): Member[] {
  return members.flatMap((member) => {
    const id = member.sign ? member.id : mergedIds.get(member.id);
    return id === undefined ? [] : { ...member, id };
  });
}

/** Adds the list entries of `incoming` to `current`. Nothing in `current` is removed. */
export function mergeEntries(
  current: BackupData,
  incoming: BackupData,
  createId: () => string,
): EntryMerge {
  const profileMerge = mergeProfiles(
    current.profiles.profiles,
    incoming.profiles.profiles,
    createId,
  );
  const marks = mergeMarks(current.reading.marks, incoming.reading.marks);

  const newDates = findNewItems(current.reminders.custom, incoming.reminders.custom, customDateKey);
  const freeSlotCount = Math.max(0, MOST_CUSTOM_DATES - current.reminders.custom.length);
  const addedDates = newDates.slice(0, freeSlotCount);
  const reminders = {
    ...current.reminders,
    enabled: current.reminders.enabled || incoming.reminders.enabled,
    days: mergeMonthlyDays(current.reminders, incoming.reminders),
    custom: [...current.reminders.custom, ...addedDates],
  };

  const addedMembers = findNewItems(
    current.finder.members,
    remapMembers(incoming.finder.members, profileMerge.mergedIds),
    ({ id }) => id,
  );
  const addedShortlist = findNewItems(
    current.finder.shortlist,
    incoming.finder.shortlist,
    ({ purpose, date }) => `${purpose}/${date}`,
  );
  const finder = {
    ...current.finder,
    members: [...current.finder.members, ...addedMembers],
    shortlist: [...current.finder.shortlist, ...addedShortlist],
  };

  return {
    data: {
      ...current,
      profiles: { profiles: profileMerge.profiles },
      reading: { ...current.reading, marks },
      reminders,
      finder,
    },
    added: {
      profiles: profileMerge.added,
      customDates: addedDates,
      monthlyDays: findNewItems(getActiveDays(current.reminders), getActiveDays(reminders), String),
      enablesReminders: reminders.enabled && !current.reminders.enabled,
      marks: findNewItems(current.reading.marks, marks, getMarkKey),
      members: addedMembers,
      shortlist: addedShortlist,
    },
    skipped: { profiles: profileMerge.skipped, customDates: newDates.slice(freeSlotCount) },
  };
}

export function hasAddedEntries({ enablesReminders, ...lists }: AddedEntries): boolean {
  return enablesReminders || Object.values(lists).some((list) => list.length > 0);
}

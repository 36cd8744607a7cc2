import { randomUUID } from 'expo-crypto';
import {
  BackupError,
  buildBackupData,
  mergeEntries,
  mergeSettings,
  parseBackup,
  SECTION_NAMES,
  serializeBackup,
  type AddedEntries,
  type Backup,
  type BackupData,
  type FormatGetter,
  type SectionName,
  type SettingName,
  type SkippedEntries,
} from '@/lib/backup';
import { wallClockParts } from '@/lib/calendar';
import { remindsOfAnything } from '@/lib/reminders';
import { readClock } from '@/services/clock';
import type { SharedFile } from '@/services/shareFileTypes';
import { compassStore } from './compass';
import { finderStore } from './finder';
import { askToNotify } from './notifications';
import { playerStore } from './player/preferences';
import { profilesStore } from './profiles';
import { readingStore } from './reading';
import { observancesOf, remindersStore } from './reminders';
import { retryStorage, type SavedStore } from './savedStore';
import { settingsStore } from './settings';
import { weatherStore } from './weather';

export interface RestorePlan {
  backup: Backup;
  before: BackupData;
  after: BackupData;
  added: AddedEntries;
  skipped: SkippedEntries;
  changedSettings: SettingName[];
}

export interface RestoreOptions {
  includeSettings: boolean;
}

const STORES: { [Name in SectionName]: SavedStore<BackupData[Name]> } = {
  profiles: profilesStore,
  reminders: remindersStore,
  reading: readingStore,
  finder: finderStore,
  settings: settingsStore,
  compass: compassStore,
  weather: weatherStore,
  player: playerStore,
};

const getFormat: FormatGetter = (name) => STORES[name].format;
const DEFAULTS = buildBackupData((name) => getFormat(name).initial);

function isAnyStoreUnreachable(): boolean {
  return SECTION_NAMES.some((name) => STORES[name].getState().status === 'unreachable');
}

/** Rejects if a store is unreachable, because its value is then the default, not the user's data. */
async function loadCurrentData(): Promise<BackupData> {
  await Promise.all(SECTION_NAMES.map((name) => STORES[name].load()));
  if (isAnyStoreUnreachable()) await retryStorage();
  if (isAnyStoreUnreachable()) throw new BackupError('storage-unreachable');
  return buildBackupData((name) => STORES[name].getState().value);
}

export async function createBackupFile(): Promise<SharedFile> {
  const data = await loadCurrentData();
  const savedAt = readClock().now;
  return {
    name: `sinan-backup-${wallClockParts(savedAt).date}`,
    format: 'json',
    text: serializeBackup({ savedAt, data }, getFormat),
  };
}

export function parseBackupFile(bytes: Uint8Array): Backup {
  return parseBackup(bytes, getFormat);
}

/** Computes the result of restoring `backup`, without writing anything. */
export async function planRestore(backup: Backup, options: RestoreOptions): Promise<RestorePlan> {
  const before = await loadCurrentData();
  const { data, added, skipped } = mergeEntries(before, backup.data, randomUUID);
  const { data: after, changedSettings } = options.includeSettings
    ? mergeSettings(data, backup.data, DEFAULTS)
    : { data, changedSettings: [] };
  return { backup, before, after, added, skipped, changedSettings };
}

function hasActiveReminders({ reminders }: BackupData): boolean {
  return remindsOfAnything(observancesOf(reminders));
}

function saveSection<Name extends SectionName>(name: Name, data: BackupData): Promise<boolean> {
  return STORES[name].update(() => data[name]);
}

/** Merges `backup` into the stores. Resolves to false if a write failed; it is safe to call again. */
export async function restoreBackup(backup: Backup, options: RestoreOptions): Promise<boolean> {
  // Planned again, because the stores may have changed since the preview.
  const { before, after } = await planRestore(backup, options);
  // Unchanged stores are written too: after a failed write, the merged value is in memory only.
  const results = await Promise.all(SECTION_NAMES.map((name) => saveSection(name, after)));
  if (!hasActiveReminders(before) && hasActiveReminders(after)) void askToNotify();
  return results.every(Boolean);
}

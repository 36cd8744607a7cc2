import type { compassStore } from '@/stores/compass';
import type { finderStore } from '@/stores/finder';
import type { playerStore } from '@/stores/player/preferences';
import type { profilesStore } from '@/stores/profiles';
import type { readingStore } from '@/stores/reading';
import type { remindersStore } from '@/stores/reminders';
import type { settingsStore } from '@/stores/settings';
import type { weatherStore } from '@/stores/weather';
import type { RecordFormat } from '../records';

/** The value of each store that a backup contains, by store name. */
export interface BackupData {
  profiles: typeof profilesStore.format.initial;
  reminders: typeof remindersStore.format.initial;
  reading: typeof readingStore.format.initial;
  finder: typeof finderStore.format.initial;
  settings: typeof settingsStore.format.initial;
  compass: typeof compassStore.format.initial;
  weather: typeof weatherStore.format.initial;
  player: typeof playerStore.format.initial;
}

export type SectionName = keyof BackupData;
export type FormatGetter = <Name extends SectionName>(name: Name) => RecordFormat<BackupData[Name]>;

/** Also the order in which the preview lists changed settings. */
export const SECTION_NAMES: readonly SectionName[] = [
  'profiles',
  'settings',
  'reminders',
  'reading',
  'finder',
  'compass',
  'weather',
  'player',
];

export function buildBackupData(
  getSection: <Name extends SectionName>(name: Name) => BackupData[Name],
): BackupData {
  const entries = SECTION_NAMES.map((name) => [name, getSection(name)]);
  return Object.fromEntries(entries) as BackupData;
}

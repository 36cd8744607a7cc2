import { buildBackupData, type BackupData, type SectionName } from './sections';

/** The single-valued fields that a restore may replace. Names are unique across sections. */
const SETTING_FIELDS = {
  profiles: [],
  reminders: ['schedule', 'shortMonthEarly', 'time', 'dayBefore'],
  reading: ['size', 'script', 'showPinyin'],
  finder: ['purpose', 'period', 'weekendsOnly', 'order'],
  settings: ['language', 'textSize', 'theme'],
  compass: ['source'],
  weather: ['cityId'],
  player: ['repeat'],
} as const;

export type SettingName = (typeof SETTING_FIELDS)[SectionName][number];

type FieldsBySection = {
  [Name in SectionName]: readonly (keyof BackupData[Name] & SettingName)[];
};

interface SettingsMerge {
  data: BackupData;
  changedSettings: SettingName[];
}

function isEqual(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
}

/**
 * Takes each setting from `incoming`, unless its value there is the one in `defaults`: a setting
 * that was never chosen on the old device does not undo a choice made on this one.
 */
export function mergeSettings(
  current: BackupData,
  incoming: BackupData,
  defaults: BackupData,
): SettingsMerge {
  const fieldsBySection: FieldsBySection = SETTING_FIELDS;
  const changedSettings: SettingName[] = [];
  const data = buildBackupData((name) => {
    const changedFields = fieldsBySection[name].filter((field) => {
      const value = incoming[name][field];
      const isChosen = value !== undefined && !isEqual(value, defaults[name][field]);
      return isChosen && !isEqual(value, current[name][field]);
    });
    changedSettings.push(...changedFields);
    const changes = changedFields.map((field) => [field, incoming[name][field]] as const);
    return { ...current[name], ...Object.fromEntries(changes) };
  });
  return { data, changedSettings };
}

import * as z from 'zod/mini';
import { lengthOf } from '../board/text';
import type { WallClock } from '../calendar';
import {
  createEnvelope,
  envelopeSchema,
  migrateValue,
  type Envelope,
  type RecordFormat,
} from '../records';
import { LONGEST_CUSTOM_LABEL } from '../reminders/customDraft';
import { cityById } from '../weather/cities';
import { BackupError } from './errors';
import {
  buildBackupData,
  SECTION_NAMES,
  type BackupData,
  type FormatGetter,
  type SectionName,
} from './sections';

/** The version of the file's outer structure. Each section has its store's own version. */
export const BACKUP_VERSION = 1;
const MAX_BACKUP_BYTES = 1_000_000;
const FORMAT_ID = 'sinan-backup';

export interface Backup {
  savedAt: WallClock;
  data: BackupData;
}

const identitySchema = z.object({ format: z.literal(FORMAT_ID) });
const newerFileSchema = z.object({ version: z.int().check(z.gt(BACKUP_VERSION)) });
const fileSchema = z.object({
  version: z.literal(BACKUP_VERSION),
  savedAt: z.iso.datetime({ local: true, precision: -1 }),
  sections: z.object(Object.fromEntries(SECTION_NAMES.map((name) => [name, envelopeSchema]))),
});

/** Resets the cached temperature and the state of this device's audio directory. */
function clearCachedFields(data: BackupData): BackupData {
  return {
    ...data,
    weather: { ...data.weather, reading: null },
    player: { ...data.player, lastName: null, trackCount: 0 },
  };
}

export function serializeBackup({ savedAt, data }: Backup, getFormat: FormatGetter): string {
  const values = clearCachedFields(data);
  const sections = Object.fromEntries(
    SECTION_NAMES.map((name) => [name, createEnvelope(getFormat(name), values[name])]),
  );
  const file = { format: FORMAT_ID, version: BACKUP_VERSION, savedAt, sections };
  return `${JSON.stringify(file, null, 2)}\n`;
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_BYTES) throw new BackupError('too-large');
}

/** Strips a BOM. `fatal` rejects other encodings, which would otherwise corrupt Chinese labels. */
function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError('not-utf8');
  }
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new BackupError('empty');
  try {
    return JSON.parse(text);
  } catch {
    // FORMAT_ID is the first value in the file, so a truncated backup still contains it.
    throw new BackupError(text.includes(FORMAT_ID) ? 'damaged' : 'foreign');
  }
}

function parseSection<Value extends object>(
  name: SectionName,
  format: RecordFormat<Value>,
  section: Envelope,
): Value {
  if (section.version > format.version) throw new BackupError('newer');
  try {
    return format.schema.parse(migrateValue(format, section));
  } catch {
    throw new BackupError('damaged', name);
  }
}

/** Returns every section, migrated and validated, or throws a `BackupError`. */
export function parseBackup(bytes: Uint8Array, getFormat: FormatGetter): Backup {
  assertBackupSize(bytes.length);
  const json = parseJson(decodeUtf8(bytes));
  if (!identitySchema.safeParse(json).success) throw new BackupError('foreign');
  if (newerFileSchema.safeParse(json).success) throw new BackupError('newer');
  const file = fileSchema.safeParse(json).data;
  if (!file) throw new BackupError('damaged');

  const data = buildBackupData((name) => parseSection(name, getFormat(name), file.sections[name]));
  // Only the form enforces this limit; the store's schema does not.
  if (data.reminders.custom.some(({ label }) => lengthOf(label) > LONGEST_CUSTOM_LABEL)) {
    throw new BackupError('damaged', 'reminders');
  }
  // A later release can add cities without a new version. An unknown id must not replace a known one.
  const cityId = cityById(data.weather.cityId)?.id ?? null;
  return { savedAt: file.savedAt, data: { ...data, weather: { ...data.weather, cityId } } };
}

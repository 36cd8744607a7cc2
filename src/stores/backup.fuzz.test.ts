// Runs the parser with the stores' real formats and Expo's TextDecoder, which src/lib tests lack.
import fc from 'fast-check';
import { BackupError } from '@/lib/backup';
import { EXPECTED_BACKUP_DATA } from '../../test/formats/expectedValues';
import { readSample } from '../../test/formats/readSample';
import { resetStores } from '../../test/support/backupStores';
import {
  arbitraryText,
  createMutatedText,
  FUZZ_OPTIONS,
  prototypeKey,
} from '../../test/support/fuzzInputs';
import { parseBackupFile, restoreBackup } from './backup';

const SAMPLE = readSample('backup.v1.json');

/** Returns undefined for a BackupError, and rethrows any other error. */
function tryParse(content: string | Uint8Array) {
  try {
    return parseBackupFile(Buffer.from(content));
  } catch (error) {
    if (error instanceof BackupError) return undefined;
    throw error;
  }
}

/** Every object and array in `value`, including itself. */
function listContainers(value) {
  if (typeof value !== 'object' || value === null) return [];
  return [value, ...Object.values(value).flatMap(listContainers)];
}

const CONTAINER_COUNT = listContainers(JSON.parse(SAMPLE)).length;
const jsonValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.integer({ min: -1, max: 40 }),
  arbitraryText,
  fc.dictionary(prototypeKey, fc.jsonValue({ maxDepth: 1 })),
);

const sampleWithReplacedValue = fc
  .tuple(fc.nat(CONTAINER_COUNT - 1), fc.nat(), fc.option(jsonValue, { nil: undefined }))
  .map(([containerIndex, keyIndex, replacement]) => {
    const file = JSON.parse(SAMPLE);
    const container = listContainers(file)[containerIndex];
    const keys = Object.keys(container);
    container[keys[keyIndex % keys.length]] = replacement;
    return JSON.stringify(file);
  });

it('throws a BackupError for arbitrary bytes and arbitrary JSON', () => {
  const property = fc.property(fc.oneof(fc.uint8Array(), fc.json(), arbitraryText), (content) => {
    expect(tryParse(content)).toBeUndefined();
  });
  fc.assert(property, FUZZ_OPTIONS);
});

it('throws a BackupError for a file truncated at any byte', () => {
  const bytes = Buffer.from(SAMPLE.trimEnd());
  const property = fc.property(fc.nat(bytes.length - 1), (length) => {
    expect(tryParse(bytes.subarray(0, length))).toBeUndefined();
  });
  fc.assert(property, FUZZ_OPTIONS);
});

it.each([
  ['spliced text', createMutatedText([SAMPLE])],
  ['a replaced or deleted value', sampleWithReplacedValue],
])('throws a BackupError or returns a restorable backup, for a file with %s', async (_, file) => {
  const property = fc.asyncProperty(file, async (text) => {
    const backup = tryParse(text);
    if (!backup) return;
    await resetStores({ reminders: { schedule: 'four' } });
    expect(await restoreBackup(backup, { includeSettings: true })).toBe(true);
  });
  await fc.assert(property, FUZZ_OPTIONS);
});

it('ignores a prototype key added to any object of the file', () => {
  const property = fc.property(fc.nat(CONTAINER_COUNT - 1), prototypeKey, (containerIndex, key) => {
    const file = JSON.parse(SAMPLE);
    const container = listContainers(file)[containerIndex];
    Object.defineProperty(container, key, { value: { isPolluted: true }, enumerable: true });
    const { data } = parseBackupFile(Buffer.from(JSON.stringify(file)));
    expect(data).toEqual(EXPECTED_BACKUP_DATA);
    expect(listContainers(data).some((value) => value.isPolluted)).toBe(false);
  });
  fc.assert(property, { ...FUZZ_OPTIONS, numRuns: 300 });
});

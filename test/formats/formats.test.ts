// Users' devices hold records in these formats, so never edit or delete a file in samples/.
// When a format changes, increase its version, add a migration, and add a sample.
import { readdirSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { BACKUP_VERSION } from '@/lib/backup';
import { decodeRecord } from '@/lib/records';
import { parseBackupFile } from '@/stores/backup';
import type { SavedStore } from '@/stores/savedStore';
import {
  EXPECTED_BACKUP_DATA,
  EXPECTED_RECORDS,
  EXPECTED_RECORDS_BY_SAMPLE,
} from './expectedValues';
import { readSample, SAMPLE_DIRECTORY } from './readSample';

/** Scans the source, so that a new store is tested without being listed here. */
function findSavedStores(): SavedStore<object>[] {
  return readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => resolve('src', path))
    .filter((path) => readFileSync(path, 'utf8').includes('createSavedStore'))
    .flatMap((path) => Object.values(jest.requireActual(path)))
    .filter((exported) => exported?.format && exported.load);
}

function listSamples(name: string): string[] {
  return readdirSync(SAMPLE_DIRECTORY).filter((fileName) => fileName.startsWith(`${name}.v`));
}

function listRequiredSamples(name: string, currentVersion: number): string[] {
  return Array.from({ length: currentVersion }, (_, index) => `${name}.v${index + 1}.json`);
}

const stores = findSavedStores();

it('has expected values for exactly the stores in the source', () => {
  expect(stores.map(({ name }) => name).sort()).toEqual(Object.keys(EXPECTED_RECORDS).sort());
});

describe.each(stores)('the $name store', ({ name, format, load }) => {
  const requiredSamples = listRequiredSamples(name, format.version);

  it('has a sample of every version up to the current one', () => {
    expect(new Set(listSamples(name))).toEqual(new Set(requiredSamples));
  });

  it.each(requiredSamples)('decodes %s without loss', (fileName) => {
    expect(decodeRecord(format, readSample(fileName))).toEqual({
      whole: true,
      value: EXPECTED_RECORDS_BY_SAMPLE[fileName] ?? EXPECTED_RECORDS[name],
    });
  });

  it('loads a record from the storage key of the first release', async () => {
    await AsyncStorage.setItem(`sinan.${name}`, readSample(`${name}.v1.json`));
    expect(await load()).toEqual({ status: 'ready', value: EXPECTED_RECORDS[name] });
  });
});

describe('the backup file', () => {
  const requiredSamples = listRequiredSamples('backup', BACKUP_VERSION);

  it('has a sample of every version up to the current one', () => {
    expect(new Set(listSamples('backup'))).toEqual(new Set(requiredSamples));
  });

  it.each(requiredSamples)('parses %s without loss', (fileName) => {
    expect(parseBackupFile(Buffer.from(readSample(fileName)))).toEqual({
      savedAt: '2027-01-08T08:20',
      data: EXPECTED_BACKUP_DATA,
    });
  });
});

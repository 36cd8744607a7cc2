import { EXPECTED_BACKUP_DATA, EXPECTED_RECORDS } from '../../test/formats/expectedValues';
import { readSample } from '../../test/formats/readSample';

/** Fresh modules, so that no store has loaded, over storage that has a sample of every record. */
async function startWithSamples() {
  jest.resetModules();
  const storage = jest.requireMock('@react-native-async-storage/async-storage');
  for (const name of Object.keys(EXPECTED_RECORDS)) {
    await storage.setItem(`sinan.${name}`, readSample(`${name}.v1.json`));
  }
  return { storage, ...jest.requireActual('./backup') };
}

it('loads the stores before it writes them to a file', async () => {
  const { createBackupFile, parseBackupFile } = await startWithSamples();
  const { text } = await createBackupFile();
  expect(parseBackupFile(Buffer.from(text)).data).toEqual(EXPECTED_BACKUP_DATA);
});

it('writes no board data or cached values to the file', async () => {
  const { createBackupFile } = await startWithSamples();
  expect((await createBackupFile()).text).not.toMatch(/board|example\.com|tempC|\.mp3/);
});

it('creates no file while storage is unreachable', async () => {
  const { storage, createBackupFile } = await startWithSamples();
  storage.getItem.mockRejectedValue(new Error('I/O error'));
  await expect(createBackupFile()).rejects.toMatchObject({ code: 'storage-unreachable' });
});

it('retries a failed read before it creates the file', async () => {
  const { storage, createBackupFile } = await startWithSamples();
  storage.getItem.mockRejectedValueOnce(new Error('I/O error'));
  expect((await createBackupFile()).text).toContain('1948-03-21');
});

it('restores nothing while storage is unreachable', async () => {
  const { storage, parseBackupFile, restoreBackup } = await startWithSamples();
  const backup = parseBackupFile(Buffer.from(readSample('backup.v1.json')));
  storage.getItem.mockRejectedValue(new Error('I/O error'));
  storage.setItem.mockClear();
  await expect(restoreBackup(backup, { includeSettings: true })).rejects.toMatchObject({
    code: 'storage-unreachable',
  });
  expect(storage.setItem).not.toHaveBeenCalled();
});

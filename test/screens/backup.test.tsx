import AsyncStorage from '@react-native-async-storage/async-storage';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { pickBackupFile } from '@/services/pickBackupFile';
import { resumeShareCacheCleanup } from '@/services/shareFileCache';
import { EXPECTED_BACKUP_DATA } from '../formats/expectedValues';
import { readSample } from '../formats/readSample';
import { readStoredValues, resetStores } from '../support/backupStores';
import {
  expoNotifications,
  pendingNotices,
  phone,
  resetPhone,
} from '../support/notificationSystem';
import { renderApp } from '../support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: () => [{ timeZone: 'UTC' }],
}));

const SAMPLE = readSample('backup.v1.json');
const NOW = '2025-01-01T09:00:00Z';
const MINUTE_MS = 60_000;

const advanceTime = (milliseconds = 1000) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

async function pressControl(name: string | RegExp, role = 'button') {
  await act(async () => void fireEvent.press(screen.getByRole(role, { name })));
  await advanceTime();
}

async function openBackupScreen() {
  await renderApp('/backup', { now: NOW });
  await advanceTime();
}

function mockPickedFile(text: string) {
  const file = new File(Paths.cache, 'picked.json');
  file.create({ overwrite: true });
  file.write(text);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: file.uri, name: file.name, size: file.size, lastModified: 0 }],
  });
  return file;
}

async function pickFile(text: string) {
  const file = mockPickedFile(text);
  await pressControl('選擇備份檔');
  return file;
}

async function saveBackup() {
  await pressControl('儲存備份檔');
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

beforeEach(async () => {
  await resetStores();
  jest.clearAllMocks();
  resetPhone();
});

describe('saving', () => {
  it('offers a dated JSON file with the profiles in the share sheet', async () => {
    await resetStores(EXPECTED_BACKUP_DATA);
    await openBackupScreen();
    const file = await saveBackup();
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/sinan-backup-2025-01-01\.json$/),
      { mimeType: 'application/json', UTI: 'public.json' },
    );
    expect(JSON.parse(file.textSync()).sections.profiles.value).toEqual(
      EXPECTED_BACKUP_DATA.profiles,
    );
  });

  it('deletes the cached file ten minutes after the share sheet closes', async () => {
    await openBackupScreen();
    const file = await saveBackup();
    await advanceTime(9 * MINUTE_MS);
    expect(file.exists).toBe(true);
    await advanceTime(MINUTE_MS);
    expect(file.exists).toBe(false);
  });

  it.each([
    ['deletes an expired backup', 'sinan-backup.json', 11, false],
    ['keeps a backup that may still be uploading', 'sinan-backup.json', 1, true],
    ["keeps another module's file", 'other.json', 11, true],
  ])('%s in the cache at start-up', (_, fileName, ageMinutes, expectedToExist) => {
    jest.useFakeTimers({ now: Date.parse(NOW) });
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    const lastModified = jest
      .spyOn(File.prototype, 'lastModified', 'get')
      .mockReturnValue(Date.parse(NOW) - ageMinutes * MINUTE_MS);
    resumeShareCacheCleanup();
    lastModified.mockRestore();
    expect(file.exists).toBe(expectedToExist);
  });

  it('shows a failure of the share sheet', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('ERR_SHARING_FAILED'));
    await openBackupScreen();
    await saveBackup();
    expect(screen.getByText('備份檔沒有存成')).toBeOnTheScreen();
  });
});

describe('picking', () => {
  it('stays on the first screen without a message when the picker is cancelled', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
    await openBackupScreen();
    await pressControl('選擇備份檔');
    expect(screen.getByRole('button', { name: '選擇備份檔' })).toBeEnabled();
    expect(screen.queryByText('打不開這個檔案')).toBeNull();
  });

  it('shows a failure of the picker', async () => {
    jest.mocked(getDocumentAsync).mockRejectedValue(new Error('ERR_FAILED_TO_READ_DOCUMENT'));
    await openBackupScreen();
    await pressControl('選擇備份檔');
    expect(screen.getByText('打不開這個檔案')).toBeOnTheScreen();
  });

  it('rejects a file over 1 MB without reading it', async () => {
    const readBytes = jest.spyOn(File.prototype, 'bytes');
    await openBackupScreen();
    await pickFile(' '.repeat(1_000_001));
    expect(screen.getByText('檔案超過 1 MB')).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it.each([
    ['valid', SAMPLE],
    ['oversized', SAMPLE.padEnd(1_000_001)],
  ])("deletes the iOS picker's copy of a file that is %s", async (_, text) => {
    await openBackupScreen();
    expect((await pickFile(text)).exists).toBe(false);
  });

  it("neither copies nor deletes the user's file on Android", async () => {
    const file = mockPickedFile(SAMPLE);
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await pickBackupFile().finally(() => platform.restore());
    expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
    expect(file.exists).toBe(true);
  });
});

describe('restoring', () => {
  beforeEach(async () => {
    await openBackupScreen();
  });

  it('writes nothing while the preview is shown', async () => {
    jest.mocked(AsyncStorage.setItem).mockClear();
    await pickFile(SAMPLE);
    expect(screen.getByText('將加入的家人（3）')).toBeOnTheScreen();
    expect(AsyncStorage.setItem).not.toHaveBeenCalled();
  });

  it('stores every section of a file re-saved with a BOM and CRLF', async () => {
    await pickFile(`\ufeff${SAMPLE.replace(/\n/g, '\r\n')}`);
    await pressControl('還原');
    expect(await readStoredValues()).toEqual(EXPECTED_BACKUP_DATA);
  });

  it('asks for notification permission once', async () => {
    await pickFile(SAMPLE);
    expect(expoNotifications.requestPermissionsAsync).not.toHaveBeenCalled();
    await pressControl('還原');
    expect(expoNotifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it('schedules the restored reminders', async () => {
    await pickFile(SAMPLE);
    await pressControl('還原');
    // Lunar 2/11 is 2025-03-10; the sample notifies at 20:30 on the day before.
    const birthday = pendingNotices().find(({ at }) => at === '2025-03-09T20:30');
    expect(`${birthday?.title} ${birthday?.body}`).toContain('阿嬤');
  });

  it('says that notifications are off when permission is denied', async () => {
    phone.answer = 'denied';
    await pickFile(SAMPLE);
    await pressControl('還原');
    expect(screen.getByText('通知已關閉')).toBeOnTheScreen();
  });

  it('adds entries but changes no setting when the settings switch is off', async () => {
    await pickFile(SAMPLE);
    await pressControl(/一併還原設定/, 'switch');
    await pressControl('還原');
    expect(await readStoredValues()).toMatchObject({
      profiles: EXPECTED_BACKUP_DATA.profiles,
      settings: { theme: 'system', textSize: 'standard' },
      reminders: { time: '07:00' },
    });
  });

  it('shows a failed write, and stores everything on the next attempt', async () => {
    await pickFile(SAMPLE);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressControl('還原');
    expect(screen.getByText('還原的資料還沒存妥')).toBeOnTheScreen();

    await pressControl('還原');
    expect(screen.getByText('還原完成')).toBeOnTheScreen();
    expect(await readStoredValues()).toEqual(EXPECTED_BACKUP_DATA);
  });
});

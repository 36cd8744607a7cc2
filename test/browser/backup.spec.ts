import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import { openApp } from '../../scripts/browser/openApp';
import { EXPECTED_BACKUP_DATA } from '../formats/expectedValues';
import { readSample } from '../formats/readSample';
import { EVERYTHING_ON } from '../support/reminderSamples';

const SAMPLE = readSample('backup.v1.json');
const [GRANDMOTHER] = EXPECTED_BACKUP_DATA.profiles.profiles;

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function pickFile(page: Page, content: string | Buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, '選擇備份檔').click();
  const file = { name: 'backup.json', mimeType: 'application/json', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

async function confirmRestore(page: Page) {
  await getButton(page, '還原').click();
  await expect(page.getByText('還原完成')).toBeVisible();
}

function readStoredValues(page: Page) {
  return page.evaluate(() =>
    Object.fromEntries(
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('sinan.'))
        .map(([key, text]) => [key.replace('sinan.', ''), JSON.parse(text).value]),
    ),
  );
}

test('a file saved in one browser profile restores in a fresh one', async ({ page, browser }) => {
  await openApp(page, '/backup', { stored: EXPECTED_BACKUP_DATA });
  const downloadEvent = page.waitForEvent('download');
  await getButton(page, '儲存備份檔').click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('sinan-backup-2027-01-08.json');

  const freshPage = await browser.newPage();
  await openApp(freshPage, '/backup');
  await pickFile(freshPage, readFileSync(await download.path()));
  await confirmRestore(freshPage);
  expect(await readStoredValues(freshPage)).toEqual(EXPECTED_BACKUP_DATA);
  await freshPage.close();
});

test('the preview names the people to add and the settings that will change', async ({ page }) => {
  await openApp(page, '/backup');
  await pickFile(page, SAMPLE);
  await expect(page.getByRole('group', { name: '將加入的家人（3）' })).toContainText(
    '阿嬤1948年3月21日',
  );
  const settings = page.getByRole('group', { name: '將變更的設定' });
  await expect(settings).toContainText('外觀從「夜空」改為「宣紙」');
  await expect(settings).not.toContainText('語言');
});

test('leaving the preview changes nothing', async ({ page }) => {
  await openApp(page, '/backup');
  const storedBefore = await readStoredValues(page);
  await pickFile(page, SAMPLE);
  await getButton(page, '還原').waitFor();
  await getButton(page, '返回').click();
  await expect(getButton(page, '選擇備份檔')).toBeVisible();
  expect(await readStoredValues(page)).toEqual(storedBefore);
});

test('the same file has nothing to add a second time', async ({ page }) => {
  await openApp(page, '/backup');
  await pickFile(page, SAMPLE);
  await confirmRestore(page);
  await page.reload();
  await pickFile(page, SAMPLE);
  await expect(page.getByText('沒有要加入的內容')).toBeVisible();
});

test('a file re-saved by a text editor restores', async ({ page }) => {
  const reindented = JSON.stringify(JSON.parse(SAMPLE), null, '\t');
  await openApp(page, '/backup');
  await pickFile(page, `\ufeff${reindented}\n`.replace(/\n/g, '\r\n'));
  await confirmRestore(page);
  expect(await readStoredValues(page)).toEqual(EXPECTED_BACKUP_DATA);
});

test('the result is shown in the restored language and leads to Today', async ({ page }) => {
  await openApp(page, '/backup');
  await pickFile(page, SAMPLE.replace('"zh-Hant"', '"en"'));
  await getButton(page, '還原').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await page.getByRole('button', { name: /Today/ }).click();
  await expect(page).toHaveURL('/');
});

test('a profile that was edited since the backup is kept beside the one in the file', async ({
  page,
}) => {
  const edited = { ...GRANDMOTHER, birthSolar: '1949-03-21' };
  await openApp(page, '/backup', { stored: { profiles: { profiles: [edited] } } });
  await pickFile(page, SAMPLE);
  await expect(page.getByText(/1949年3月21日.*兩筆都會保留/)).toBeVisible();
  await confirmRestore(page);
  const { profiles } = (await readStoredValues(page)).profiles;
  expect(profiles.slice(0, 2)).toEqual([
    edited,
    { ...GRANDMOTHER, id: expect.not.stringMatching(GRANDMOTHER.id) },
  ]);
});

test('the preview names the entries that exceed a limit', async ({ page }) => {
  const profiles = Array.from({ length: 49 }, (_, index) => ({
    ...GRANDMOTHER,
    id: `p${index}`,
    label: `家人${index}`,
  }));
  await openApp(page, '/backup', { stored: { profiles: { profiles }, reminders: EVERYTHING_ON } });
  await pickFile(page, SAMPLE);
  await expect(page.getByRole('alert')).toContainText([
    /有2位家人放不下.*爸爸、Sis/,
    /有3個自訂農曆日放不下.*阿嬤、阿公、回廟還願/,
  ]);
});

test('a failed write is shown', async ({ page }) => {
  await openApp(page, '/backup');
  await pickFile(page, SAMPLE);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await getButton(page, '還原').click();
  await expect(page.getByText('還原的資料還沒存妥')).toBeVisible();
});

test('a rejection scrolls into view on a small screen with the largest text', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/backup', { textSize: 'largest' });
  await pickFile(page, 'not a backup');
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
});

const REJECTED_FILES = [
  ['a truncated file', SAMPLE.slice(0, 900), '備份檔已損壞'],
  [
    'an impossible birth date',
    SAMPLE.replace('1948-03-21', '1948-02-30'),
    '「家人生日」的內容有誤',
  ],
  ["another app's file", '{"name":"other"}', '這不是司南黃曆的備份檔'],
  ['a newer file', SAMPLE.replace('"version": 1', '"version": 999'), '備份檔來自較新的版本'],
  ['a file over 1 MB', SAMPLE.padEnd(1_000_001), '檔案超過 1 MB'],
  ['an empty file', '', '檔案是空的'],
  ['a UTF-16 file', Buffer.from(`\ufeff${SAMPLE}`, 'utf16le'), '請改用 UTF-8 編碼'],
] as const;

for (const [description, content, expectedMessage] of REJECTED_FILES) {
  test(`${description} gets a message and changes nothing`, async ({ page }) => {
    await openApp(page, '/backup');
    const storedBefore = await readStoredValues(page);
    await pickFile(page, content);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
    expect(await readStoredValues(page)).toEqual(storedBefore);
  });
}

import { expect, test } from '@playwright/test';
import { openApp } from '../../scripts/browser/openApp';
import { auditScreen } from '../support/auditScreen';
import { performInteraction, ROUTES, waitForText } from '../support/routes';
import { createFamilyStores, createProfiles } from '../support/sampleFamily';
import { DAMAGED, sampleMp3 } from '../support/sampleMp3';

test.describe.configure({ mode: 'parallel' });

const stored = createFamilyStores(1);
const LONGEST_NAME = 'Great-aunt Wilhelmin';
const longNameStores = {
  profiles: { profiles: createProfiles(2).map((profile) => ({ ...profile, label: LONGEST_NAME })) },
};

const clickButton = (page, name) => page.getByRole('button', { name }).first().click();

async function pickFiles(page, buttonName, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(files);
}

async function playTracks(page) {
  await pickFiles(page, '選擇 MP3 檔案', [
    { name: '1 damaged.mp3', mimeType: 'audio/mpeg', buffer: DAMAGED },
    { name: '2 大悲咒 morning chant.mp3', mimeType: 'audio/mpeg', buffer: sampleMp3(600) },
  ]);
  await clickButton(page, /^播放$/);
  await waitForText(page, '播放中');
}

for (const { path, entry, mainAction } of ROUTES) {
  test(`${path} passes the screen audit`, async ({ page }) => {
    await openApp(page, path, { stored });
    await waitForText(page, entry.expectedText);
    expect(await auditScreen(page)).toEqual({});
  });

  if (!mainAction) continue;
  test(`${path} after its main action passes the screen audit`, async ({ page }) => {
    await openApp(page, path, { stored });
    await performInteraction(page, mainAction);
    await waitForText(page, mainAction.expectedText);
    expect(await auditScreen(page)).toEqual({});
  });
}

// prettier-ignore
const OTHER_STATES = {
  'first launch': { path: '/', start: { welcomed: false }, expectedText: '歡迎使用' },
  'Today after 23:00': { path: '/', start: { now: '2027-02-05T23:10:00+08:00' }, expectedText: '子時' },
  'a clock out of range': { path: '/', start: { now: '2101-06-01T12:00:00+08:00' }, expectedText: '超出支援範圍' },
  'an unknown link': { path: '/missing', expectedText: '連結' },
  'the finder with no people': { path: '/dates', expectedText: '個吉日' },
  'the range sheet': { path: '/dates', setUp: (page) => clickButton(page, /^未來/), expectedText: '開始日期' },
  'the roles sheet': { path: '/dates', start: { stored }, setUp: (page) => clickButton(page, '標記主事者'), expectedText: '這件事的主角' },
  'the share sheet': { path: '/dates', setUp: (page) => clickButton(page, '分享'), expectedText: '分享給家人' },
  'the fetus spirit compass': { path: '/compass?mode=fetus', expectedText: '胎神禁忌' },
  'the peach blossom compass with no sign': { path: '/compass?mode=peach', expectedText: '您屬什麼' },
  'the trigram compass with a long name': { path: '/compass?mode=trigram', start: { stored: longNameStores }, expectedText: '生氣位在' },
  'Fortune with no profiles': { path: '/fortune', expectedText: '從您的生日開始' },
  'Fortune with long names': { path: '/fortune', start: { stored: longNameStores }, expectedText: LONGEST_NAME },
  'a reading with a long name': { path: '/profile/p1', start: { stored: longNameStores }, expectedText: LONGEST_NAME },
  'a dream category': { path: '/dreams?category=food', expectedText: '飲食' },
  'a dream with no entry': { path: '/dreams', setUp: (page) => page.getByRole('textbox').fill('qqq'), expectedText: '找不到這個夢' },
  'reminders switched off': { path: '/reminders', expectedText: '提醒時間' },
  'the time sheet': { path: '/reminders', setUp: (page) => clickButton(page, /^提醒時間/), expectedText: /^分$/ },
  'the player while playing': { path: '/player', setUp: playTracks, expectedText: '已略過' },
  'the now-playing bar': { path: '/player', setUp: (page) => playTracks(page).then(() => clickButton(page, '返回')), expectedText: '速查' },
  'the widget sheet': { path: '/settings', setUp: (page) => clickButton(page, /小工具/), expectedText: '今日財神' },
  'the board with no project': { path: '/board', expectedText: '留言板尚未設定' },
};

for (const [name, { path, start, setUp, expectedText }] of Object.entries(OTHER_STATES)) {
  test(`${name} passes the screen audit`, async ({ page }) => {
    await openApp(page, path, start);
    await setUp?.(page);
    await waitForText(page, expectedText);
    expect(await auditScreen(page)).toEqual({});
  });
}

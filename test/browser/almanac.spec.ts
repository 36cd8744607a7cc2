import { expect, test } from '@playwright/test';
import { openApp } from '../../scripts/browser/openApp';
import { swipe } from '../../scripts/browser/swipe';

const button = (page, name) => page.getByRole('button', { name });

test('check 1: a fresh install shows today’s almanac offline, and no weather', async ({
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await page.clock.setFixedTime('2027-01-08T08:20:00+08:00');
  await page.goto('/', { waitUntil: 'load' });
  await context.setOffline(true);

  await expect(button(page, /臘月初一 丙午年 辛丑月 丁亥日/)).toBeVisible();
  for (const name of [
    '財神 西南',
    '喜神 正南',
    '沖蛇 煞西',
    /^宜 開市 交易/,
    /^忌 嫁娶/,
    /小寒第4天/,
    /釋迦牟尼佛成道.*7天後/,
  ]) {
    await expect(button(page, name)).toBeVisible();
  }
  await expect(page.getByText('暫無天氣資料')).toBeVisible();
  await expect(page.getByText('廣告')).toHaveCount(0);
  await page.getByRole('radio', { name: 'English' }).click();
  await expect(page.getByText('Weather unavailable')).toBeVisible();
  expect(requests.filter((url) => !url.startsWith(baseURL))).toEqual([]);
});

test('check 2: 2024-02-10 is the first of the first month, year 甲辰', async ({ page }) => {
  await openApp(page, '/');
  await button(page, '農曆 臘月初一').click();
  await button(page, /選擇其他日期/).click();
  const field = page.getByLabel('輸入國曆日期');
  for (const [typed, message] of [
    ['02/03/2024', /分不出哪個是月/],
    ['1899-12-31', /超出支援範圍/],
  ]) {
    await field.fill(typed);
    await field.press('Enter');
    await expect(page.getByRole('alert')).toHaveText(message);
    await expect(field).toHaveValue(typed);
  }
  await field.fill(' 民國１１３年2月10日');
  await field.press('Enter');
  await expect(page).toHaveURL('/day/2024-02-10');
  await expect(button(page, /正月初一 星期六 · 民國113年 龍年 · 正月小/)).toBeVisible();
  await button(page, '甲辰 年').click();
  await expect(page.getByRole('dialog')).toContainText('農曆2024年');
});

test('any year is three taps from a day page', async ({ page }) => {
  await openApp(page, '/day/2024-02-29');
  await button(page, /選擇其他日期/).click();
  await button(page, /選擇年份/).click();
  await page.getByRole('radio', { name: '1900' }).click();
  await expect(page).toHaveURL('/day/1900-02-28');
});

test('swipes between days and through the quick cards, and back to today', async ({ page }) => {
  await openApp(page, '/');
  await expect(button(page, '干支 丁亥日')).toBeVisible();
  await swipe(page, 'left');
  await expect(button(page, '干支 戊子日')).toBeVisible();
  await expect(page).toHaveURL('/');
  await swipe(page, 'left', (await button(page, '干支 戊子日').boundingBox()).y + 20);
  await expect(button(page, '財神 正北').first()).toBeVisible();
  await button(page, '回到今天').click();
  await expect(button(page, /星期五 臘月初一/)).toBeVisible();
});

test('every term on a day page explains itself', async ({ page }) => {
  await openApp(page, '/day/2025-12-15', { language: 'en' });
  await button(page, 'Month Breaker').first().waitFor();
  const terms = page.getByRole('button', {
    name: /^(?!Back|Previous|Next|Open the compass|15 Dec|Share|Add to)/,
  });
  await expect.poll(() => terms.count()).toBeGreaterThan(30);
  for (const term of await terms.all()) {
    await term.click();
    await expect(page.getByRole('dialog')).toContainText(
      /What it means.+How it was worked out.+Why a paper almanac may differ/s,
    );
    await expect(page.getByRole('dialog')).not.toContainText(/{{|undefined/);
    await page.keyboard.press('Escape');
  }
});

test('the month grid previews a day, opens it and keeps its place', async ({ page }) => {
  await openApp(page, '/');
  await button(page, '月曆').click();
  await button(page, '下個月').click();
  await expect(page).toHaveURL('/month/2027-02');
  const newYear = page.getByRole('radio', { name: /2027年2月6日.*春節/ });
  await newYear.click();
  await button(page, /^2月6日 正月初一/).click();
  await expect(page).toHaveURL('/day/2027-02-06');
  await button(page, '返回').click();
  await expect(newYear).toBeChecked();
});

test('lists deity days for today and thirty days on', async ({ page }) => {
  await openApp(page, '/deities', { now: '2027-01-15T09:00:00+08:00' });
  await expect(button(page, /釋迦牟尼佛成道.*今天/)).toBeVisible();
  await expect(button(page, /天後/).last()).toContainText(/玉皇上帝.*30天後/);
});

test('the welcome card’s choices outlast a restart', async ({ page }) => {
  await openApp(page, '/', { welcomed: false });
  await page.getByRole('radio', { name: '简体' }).click();
  await button(page, /天气城市/).click();
  await page.getByLabel('搜索城市').fill('巴黎');
  await expect(page.getByText('找不到这个城市')).toBeVisible();
  await page.getByLabel('搜索城市').fill('taibei');
  await page.getByRole('radio', { name: /台北市/ }).click();
  await button(page, '关闭欢迎卡').click();
  await page.reload();
  await expect(button(page, /台北市.*日出 06:40.*日落 17:20/)).toBeVisible();
  await expect(page.getByText('欢迎使用')).toHaveCount(0);
});

test('damaged settings are kept aside, and the city survives them', async ({ page }) => {
  await page.addInitScript(() => (localStorage['sinan.settings'] = '{"version":1,"val'));
  await openApp(page, '/', { stored: { weather: { cityId: 'tw-tainan', reading: null } } });
  await expect(page.getByRole('alert')).toContainText('部分資料無法讀取');
  await expect(button(page, /臺南市.*日出/)).toBeVisible();
  expect(await page.evaluate(() => localStorage['sinan.settings.aside.1'])).toBe(
    '{"version":1,"val',
  );
});

test('a second tab does not undo the first one’s change', async ({ page, context }) => {
  await openApp(page, '/settings');
  const second = await context.newPage();
  await second.goto('/settings');
  await expect(second.getByRole('radio', { name: '夜空' })).toBeChecked();
  await page.getByRole('radio', { name: '宣紙' }).click();
  await expect(second.getByRole('radio', { name: '宣紙' })).toBeChecked();
});

test('a bad link says why, and leads home', async ({ page }) => {
  await openApp(page, '/');
  for (const [path, message] of [
    ['/day/2101-01-01', '超出支援範圍'],
    ['/month/1899-12', '超出支援範圍'],
    ['/day/2023-02-29', '沒有這個日期'],
    ['/nowhere', '打不開這個連結'],
  ]) {
    await page.goto(path);
    await expect(page.getByText(message)).toBeVisible();
    await button(page, '回到今日').click();
    await expect(button(page, '干支 丁亥日')).toBeVisible();
  }
});

test('a clock outside the range says so, and a day can still be chosen', async ({ page }) => {
  await openApp(page, '/', { now: '2101-06-01T12:00:00+08:00' });
  await expect(page.getByText('超出支援範圍').filter({ visible: true })).toBeVisible();
  await button(page, '速查').click();
  await page.getByRole('radio', { name: /2100年12月31日/ }).click();
  await expect(button(page, '干支 丁未日')).toBeVisible();
});

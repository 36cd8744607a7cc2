import { readFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import { parse } from 'csv-parse/sync';
import { convertIcsCalendar } from 'ts-ics';
import { openApp } from '../../scripts/browser/openApp';
import { auditScreen } from '../support/auditScreen';

const profile = (id: string, label: string, birthSolar: string) => ({
  id,
  label,
  birthSolar,
  hourBranch: 6,
  sex: 'male',
  createdAt: '2027-01-01T00:00:00Z',
});
const stored = {
  profiles: {
    profiles: [profile('a', '=1+1', '1990-05-20'), profile('b', '王, "小"; 雯', '1992-08-02')],
  },
};

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
const checkbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });
const heading = (page: Page, name: string | RegExp) => page.getByRole('heading', { name });
const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });
const dates = (page: Page) => button(page, /^\d+月 ?\d+/);
const pick = (page: Page, name: string, option: string) =>
  page.getByRole('combobox', { name, exact: true }).selectOption(option);

async function typeRange(page: Page, from: string, to: string) {
  await page.getByRole('textbox', { name: '開始日期' }).fill(from);
  await page.getByRole('textbox', { name: '結束日期' }).fill(to);
  await button(page, '查詢這段期間').click();
}

async function chooseRange(page: Page, from: string, to: string) {
  await button(page, /^(未來|期間)/).click();
  await typeRange(page, from, to);
}

async function choosePurpose(page: Page, typed: string, name: string) {
  await button(page, /^事項/).click();
  await page.getByRole('textbox', { name: '搜尋事項' }).fill(typed);
  await button(page, new RegExp(`^${name}`)).click();
}

async function chooseSearch(page: Page, name: string) {
  await button(page, /^查詢項目/).click();
  await radio(page, name).click();
}

async function download(page: Page, name: string) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return readFileSync(await file.path(), 'utf8');
}

test('each 嫁娶 date of 30 days opens a page that lists it, and Back keeps the place', async ({
  page,
}) => {
  await openApp(page, '/dates');
  await button(page, '未來90天 1月8日 – 4月7日').click();
  await radio(page, '未來30天').click();
  await choosePurpose(page, '结婚', '嫁娶');
  await expect(dates(page)).toHaveCount(parseInt(await heading(page, '個吉日').innerText()));

  for (const card of await dates(page).all()) {
    await card.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const top = async () => Math.round((await card.boundingBox())?.y ?? NaN);
    const place = await top();
    const [month, day] = (await card.innerText()).split(/\s+/);
    await card.click();
    await expect(shown(page, `2027年${month}${day}日`)).toBeVisible();
    // The page has one 嫁娶, and it stands between the two seals.
    await expect(button(page, /^(宜|嫁娶|忌)$/)).toHaveText([/宜/, /嫁娶/, /忌/]);
    await button(page, '返回').click();
    await expect.poll(top).toBe(place);
  }
});

test('a family ranks May, sees each reason and shares a shortlist without birth dates', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openApp(page, '/dates', { stored });
  await chooseRange(page, '２０２７/5/1', '民國116年5月31日');
  await page.getByRole('checkbox', { name: '=1+1 · 馬' }).click();
  await page.getByRole('checkbox', { name: '雯 · 猴' }).click();
  await radio(page, '最佳優先').click();
  await expect(heading(page, '14個吉日')).toBeVisible();
  await expect(dates(page).first()).toContainText(
    /5月7.*4分金匱黃道\s\+2執日\s\+1與=1\+1三合\s\+1/,
  );
  await expect(dates(page).last()).toContainText(/5月21.*沖馬，與=1\+1相沖/);

  await page.getByRole('checkbox', { name: '5月7日' }).click();
  await page.getByRole('checkbox', { name: '5月9日' }).click();
  await page.reload();
  await button(page, '分享候選（2）').click();
  await button(page, '以文字分享').click();
  await expect(shown(page, '已複製')).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  const calendar = await download(page, '加入行事曆');
  const table = await download(page, '存成表格');

  expect(text).toContain('=1+1 · 馬、王, "小"; 雯 · 猴');
  expect(convertIcsCalendar(undefined, calendar).events).toMatchObject([
    { summary: '宜嫁娶', start: { date: new Date('2027-05-07') } },
    { summary: '⚠ 宜嫁娶', description: expect.stringContaining('⚠ 與=1+1生肖相沖') },
  ]);
  expect(parse(table, { bom: true, columns: true })).toMatchObject([
    { 日期: '2027-05-07', 好處: '傳統上是吉利的日子 · 與=1+1生肖相合 · 不沖任何一位家人' },
    { 好處: expect.stringContaining('王, "小"; 雯') },
  ]);
  expect(text + calendar + table).not.toMatch(/199[02]/);

  await button(page, '關閉').click();
  await button(page, '標記主事者').click();
  await page.getByRole('radiogroup', { name: '雯' }).getByRole('radio', { name: '新娘' }).click();
  await button(page, '完成').click();
  await expect(button(page, /^5月 9 /)).toContainText(/與=1\+1相沖\s−1/);
  await expect(shown(page, '有警示')).toHaveCount(0);
});

test('a bad range gets a message at its field, and the query is kept', async ({ page }) => {
  await openApp(page, '/dates');
  await button(page, /^未來90天/).click();
  for (const [from, to, field, message] of [
    ['2027-5-2', '2027-5-1', '結束日期', '結束日期不能早於開始日期'],
    ['2027-1-1', '2028-1-2', '結束日期', '一次最多查詢366天'],
    ['1899-12-31', '1900-1-5', '開始日期', '超出支援範圍'],
  ]) {
    await typeRange(page, from, to);
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(page.getByRole('textbox', { name: field })).toHaveAttribute(
      'aria-invalid',
      'true',
    );
  }
  await button(page, '關閉').click();
  await button(page, '未來90天 1月8日 – 4月7日').click();
  await expect(page.getByRole('textbox', { name: '開始日期' })).toHaveValue('1899-12-31');
});

test('every search has a way on', async ({ page }) => {
  await openApp(page, '/dates');
  await choosePurpose(page, '打官司', '詞訟');
  await expect(heading(page, '天要避開')).toBeVisible();
  await choosePurpose(page, 'doctor', '求醫');
  await expect(shown(page, '切勿為了挑日子而延誤')).toBeVisible();
  await choosePurpose(page, '还愿', '酬神');
  await expect(button(page, '改查祭祀')).toBeVisible();
  await button(page, '改看不忌的日子').click();
  await expect(heading(page, '天不忌')).toBeVisible();

  await choosePurpose(page, '搬家', '搬家');
  await chooseRange(page, '2027-4-18', '2027-4-18');
  await button(page, '加入生肖').click();
  await checkbox(page, '雞').click();
  await button(page, '完成').click();
  await expect(dates(page)).toContainText([/宜移徙.*與屬雞者相沖.*這天忌入宅/]);
});

test('each search by range gives a table that can be narrowed and saved', async ({ page }) => {
  await openApp(page, '/search');
  await chooseRange(page, '2024-2-10', '2025-2-9');
  for (const [name, firstRow] of Object.entries({
    農曆日期: '甲辰正月初一',
    年月日干支: '甲辰丙寅甲辰',
    財神方位: '東北',
    喜神方位: '東北',
    每日宜忌: /宜：嫁娶.*忌：/,
    節氣時刻: /2月19日.*雨水12:13/,
    事項吉日: '宜嫁娶',
    神明聖誕: '彌勒佛聖誕',
    胎神方位: '占門棲房內東',
    節日與天赦日: '春節',
    每日沖煞: '狗7、67正南',
  })) {
    await chooseSearch(page, name);
    await expect(dates(page).first()).toContainText(firstRow);
  }
  const rows = parse(await download(page, '存成表格'), { bom: true });
  expect([rows.length, rows[1]]).toEqual([367, ['2024-02-10', '星期六', '狗', '7、67', '正南']]);
  await pick(page, '沖生肖', '馬');
  await expect(heading(page, '共30天')).toBeVisible();
  await expect(dates(page).first()).toContainText('2月18日');
});

test('Back returns to a row far down a long table', async ({ page }) => {
  await openApp(page, '/search');
  await chooseRange(page, '2027-1-1', '2027-12-31');
  const row = button(page, /^6月1日/);
  await expect(async () => {
    await dates(page)
      .last()
      .evaluate((element) => element.scrollIntoView());
    await expect(row).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await row.click();
  await expect(page).toHaveURL(/day\/2027-06-01/);
  await page.goBack();
  await expect(row).toBeInViewport();
});

test('a birth typed once serves each search by birth, and a name stays text', async ({ page }) => {
  await openApp(page, '/search', { stored });
  await chooseSearch(page, '命卦');
  const saved = await download(page, '存成表格');
  expect(parse(saved, { bom: true }).slice(0, 2)).toEqual([
    ['項目', "'=1+1"],
    ['命卦', '坎命'],
  ]);
  expect(saved).not.toContain('1990');

  await radio(page, '輸入生日').click();
  await radio(page, '女').click();
  await page.getByRole('textbox').fill('1990');
  await pick(page, '月', '5');
  await pick(page, '日', '20');
  await button(page, /^查詢$/).click();
  await expect(shown(page, /^艮命$/)).toBeVisible();
  await chooseSearch(page, '文昌位');
  await expect(shown(page, '西北（亥）')).toBeVisible();

  await button(page, /^查詢項目/).click();
  await button(page, '稱骨對照表').click();
  await expect(page).toHaveURL(/bone-weight/);
  await button(page, '返回').click();
  await chooseSearch(page, '命卦羅盤');
  await button(page, '開啟艮命羅盤').click();
  await expect(page).toHaveURL(encodeURI('/compass?mode=trigram&trigram=艮'));
});

test('lunar dates convert both ways, and the leap switch says when it does not apply', async ({
  page,
}) => {
  await openApp(page, '/dates');
  await radio(page, '農曆換算').click();
  const leap = page.getByRole('switch', { name: '閏月' });
  await pick(page, '農曆年', '2023');
  await pick(page, '月', '2');
  await leap.click();
  await expect(heading(page, '2023年3月22日')).toBeVisible();
  await pick(page, '日', '30');
  await expect(page.getByRole('alert')).toHaveText('2023年閏二月是小月，只有29天。');

  await pick(page, '農曆年', '2024');
  await expect(leap).toBeDisabled();
  await expect(leap).not.toBeChecked();
  await expect(shown(page, '2024年沒有閏月')).toBeVisible();

  await radio(page, '國曆轉農曆').click();
  await page.getByRole('textbox', { name: '國曆日期' }).fill('1958年9月27日');
  await expect(heading(page, /^八月十五/)).toBeVisible();
  await expect(button(page, /^20\d\d年/)).toHaveCount(10);
  await button(page, '2027年9月15日').click();
  await expect(page).toHaveURL(/day\/2027-09-15/);
});

test('the sign sheet with a repeated sign passes the screen audit', async ({ page }) => {
  await openApp(page, '/dates');
  await button(page, '加入生肖').click();
  for (const sign of ['雞', '猴', '龍']) await checkbox(page, sign).click();
  await button(page, '有家人同生肖？').click();
  await button(page, '再加一位屬雞的').click();
  await expect(checkbox(page, '雞 ×2')).toBeChecked();
  expect(await auditScreen(page)).toEqual({});
});

test('the converter with a saved reminder passes the screen audit', async ({ page }) => {
  await openApp(page, '/convert');
  await radio(page, '國曆轉農曆').click();
  await button(page, '每年農曆這天提醒我').click();
  await page.getByRole('textbox', { name: '名稱' }).fill('Great-aunt Wilhelmina');
  await button(page, '儲存').click();
  await expect(button(page, '已加入提醒')).toBeVisible();
  expect(await auditScreen(page)).toEqual({});
});

test('the converter offers a retry when the reminder form fails to load', async ({ page }) => {
  const chunkUrl = /RemindersScreen-.*\.js/;
  await page.route(chunkUrl, (route) => route.abort());
  const preloadFailure = page.waitForEvent('requestfailed', (request) =>
    chunkUrl.test(request.url()),
  );
  await openApp(page, '/convert');
  await preloadFailure;
  await button(page, '每年農曆這天提醒我').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.unroute(chunkUrl);
  await page.getByRole('alert').getByRole('button').click();
  await expect(page.getByRole('textbox', { name: '農曆月份' })).toHaveValue('12');
});

test('the converter exports ten years of a lunar date', async ({ page }) => {
  await openApp(page, '/convert');
  await pick(page, '月', '8');
  await pick(page, '日', '15');
  const { events = [] } = convertIcsCalendar(undefined, await download(page, '加入行事曆'));
  expect(events).toHaveLength(10);
  // The Mid-Autumn Festival of 2027.
  expect(events[0]).toMatchObject({
    summary: '農曆八月十五',
    start: { date: new Date('2027-09-15') },
  });
});

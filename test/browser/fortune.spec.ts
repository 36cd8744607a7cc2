import { expect, test, type Page } from '@playwright/test';
import { openApp } from '../../scripts/browser/openApp';

const ME = {
  id: 'me',
  label: '我',
  birthSolar: '1990-05-20',
  hourBranch: 6,
  sex: 'male',
  createdAt: '2027-01-01T00:00:00Z',
};
const AUNT = {
  ...ME,
  id: 'aunt',
  label: '阿姨',
  birthSolar: '1990-02-04',
  hourBranch: undefined,
  sex: 'female',
};

const saved = (...profiles: object[]) => ({ stored: { profiles: { profiles } } });
const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true });
const menu = (page: Page, name: string) => page.getByRole('combobox', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const text = (page: Page, words: string) => page.getByText(words).filter({ visible: true });

test('a new profile is read, survives a restart and can be deleted', async ({ page }) => {
  const sent: string[] = [];
  page.on('request', (request) => sent.push(request.url() + request.postData()));
  page.on('console', (message) => sent.push(message.text()));
  await openApp(page, '/fortune');
  await button(page, '填寫生辰').click();
  await field(page, '稱呼').fill('阿明');
  await radio(page, '男').click();
  await field(page, '出生年').fill('１９９０');
  await menu(page, '月').selectOption('5月');
  await menu(page, '日').selectOption('20日');
  await menu(page, '出生時辰').selectOption('午時　11–13點');
  await expect(text(page, '當時的時鐘撥快一小時')).toBeVisible();
  await button(page, '儲存').click();

  await expect(page.getByRole('heading', { name: '坎命' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^.. · / })).toContainText([
    '生氣 · 東南',
    '天醫 · 東',
    '延年 · 南',
    '伏位 · 北',
    '絕命 · 西南',
    '五鬼 · 東北',
    '六煞 · 西北',
    '禍害 · 西',
    '文昌 · 西北',
    '文曲 · 東南',
  ]);
  for (const words of [
    '路旁土',
    '4兩6錢',
    '合計46錢',
    '庚午年四月廿六',
    '37歲',
    '犯太歲：值、刑',
  ]) {
    await expect(text(page, words)).toBeVisible();
  }
  await button(page, '稱骨：為什麼？').click();
  await expect(text(page, '庚午年 9錢、四月 9錢、廿六 18錢、午時 10錢')).toBeVisible();

  await page.reload();
  await button(page, '編輯').click();
  await menu(page, '出生時辰').selectOption('巳時　09–11點');
  await button(page, '儲存').click();
  await expect(text(page, '合計52錢')).toBeVisible();

  await button(page, '編輯').click();
  await button(page, '刪除這個人').click();
  await button(page, '刪除').click();
  await expect(button(page, '填寫生辰')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('1990');
  expect(sent.filter((each) => /1990-05-20|阿明/.test(each))).toEqual([]);
});

test('the form names each fault, keeps what was typed and asks before leaving', async ({
  page,
}) => {
  await openApp(page, '/fortune');
  await button(page, '新增家人').click();
  await button(page, '儲存').click();
  await expect(page.getByRole('alert')).toContainText(['請輸入稱呼', '請選擇性別', '請輸入出生年']);
  await field(page, '稱呼').fill('名'.repeat(21));
  await radio(page, '女').click();
  await field(page, '出生年').fill('2030');
  await expect(page.getByRole('alert')).toContainText(['最多 20 個字', '不能晚於今天']);
  await field(page, '出生年').fill('37');
  await button(page, '是民國37年（1948）').click();
  await expect(field(page, '出生年')).toHaveValue('1948');

  await radio(page, '農曆').click();
  await field(page, '出生年').fill('2023');
  await menu(page, '日').selectOption('三十');
  await menu(page, '月').selectOption('閏二月');
  await expect(text(page, '這個月沒有三十')).toBeVisible();
  await expect(menu(page, '日').getByRole('option').last()).toHaveText('廿九');
  await menu(page, '日').selectOption('十六');
  await expect(text(page, '國曆2023年4月6日')).toBeVisible();

  await button(page, '返回').click();
  await button(page, '取消').click();
  await expect(field(page, '稱呼')).toHaveValue('名'.repeat(21));
  await button(page, '返回').click();
  await button(page, '不儲存，離開').click();
  await expect(button(page, '填寫生辰')).toBeVisible();
});

test('an unknown hour on 立春 shows both readings and each possible weight', async ({ page }) => {
  await openApp(page, '/profile/aunt', saved(ME, AUNT));
  await expect(page.getByRole('heading', { name: '艮命' })).toBeVisible();
  await radio(page, /前 · 巽命/).click();
  await expect(text(page, '大林木')).toBeVisible();
  await button(page, '查看各時辰的骨重與詩').click();

  const rows = page.getByRole('article');
  await expect(rows).toHaveCount(52);
  await expect(rows.filter({ hasText: '阿姨' })).toHaveCount(6);
  await expect(rows.filter({ hasText: '2兩9錢' })).toBeInViewport();
  await radio(page, '我 · 4兩6錢').click();
  await expect(
    rows.filter({ hasText: '4兩6錢' }).getByText('我', { exact: true }),
  ).toBeInViewport();
});

test('a direction opens the compass on that person', async ({ page }) => {
  await openApp(page, '/profile/me', saved(ME));
  await button(page, /^文昌 西北$/).click();
  await expect(page).toHaveURL(encodeURI('/compass?mode=trigram&profile=me&target=文昌'));
  await expect(radio(page, '命卦')).toBeChecked();
  await page.goBack();
  await expect(page.getByRole('heading', { name: '我的命盤' })).toBeVisible();
});

test('the zodiac year opens on this lunar year and the first person’s sign', async ({ page }) => {
  await openApp(page, '/zodiac', saved({ ...ME, birthSolar: '1965-11-03' }, AUNT));
  await expect(page.getByRole('heading', { name: '屬蛇的丙午年' })).toBeVisible();
  await button(page, '看本月詩訣').click();
  const thisMonth = page.getByRole('article').filter({ hasText: '本月' });
  await expect(thisMonth).toContainText('2027年1月8日至2027年2月5日');
  await expect(thisMonth).toBeInViewport();

  await button(page, '下一年').click();
  await button(page, /^選擇生肖/).click();
  await radio(page, '鼠').click();
  await expect(text(page, '這一年害太歲')).toBeVisible();
  await expect(button(page, /^. · /)).toHaveText([
    '鼠 · 害',
    '牛 · 沖、刑',
    '羊 · 值',
    '狗 · 刑、破',
  ]);
  await button(page, /^選擇年份/).click();
  await radio(page, '2100').click();
  await expect(page.getByRole('article')).toHaveCount(12);
  await expect(button(page, '下一年')).toBeDisabled();
});

test('a fifty-first person and bad links are turned away with a reason', async ({ page }) => {
  const fifty = Array.from({ length: 50 }, (_, number) => ({ ...ME, id: `p${number}` }));
  await openApp(page, '/profile/new', { ...saved(...fifty), language: 'en' });
  await expect(text(page, 'All 50 places are taken')).toBeVisible();
  await page.goto('/profile/nobody');
  await expect(text(page, 'This person isn’t saved')).toBeVisible();
  await page.goto('/zodiac?year=2101');
  await expect(text(page, 'Out of supported range')).toBeVisible();
});

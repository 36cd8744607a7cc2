import { expect, test } from '@playwright/test';
import { openApp } from '../../scripts/browser/openApp';
import en from '../../src/locales/en/dreams.json';
import hans from '../../src/locales/zh-Hans/dreams.json';
import hant from '../../src/locales/zh-Hant/dreams.json';

const keywordsOn = (page) => page.getByRole('article').getByRole('heading');

test('answers a sentence in the language of the app, and keeps it private', async ({ page }) => {
  await openApp(page, '/dreams');
  const field = page.getByRole('textbox', { name: '您夢見了什麼？' });
  await field.fill('昨晚梦见被蛇咬了');
  await expect(keywordsOn(page)).toHaveText(['被蛇咬', '蛇']);
  await expect(page.getByRole('article').first().getByText('吉', { exact: true })).toBeVisible();

  await field.fill('My teeth fell out');
  await expect(keywordsOn(page).first()).toHaveText('掉牙');
  expect(await page.evaluate(() => location.href + JSON.stringify(localStorage))).not.toMatch(
    /teeth/,
  );
});

test('offers suggestions when nothing matches, and refuses a long query', async ({ page }) => {
  await openApp(page, '/dreams', { language: 'en' });
  const field = page.getByRole('textbox', { name: 'What did you dream?' });
  await field.fill('<b>zzqx</b>');
  await expect(page.getByRole('heading', { name: 'No entry found' })).toBeVisible();
  await page.getByRole('button', { name: 'Rain' }).click();
  await expect(keywordsOn(page).first()).toHaveText('Rain');

  const tooLong = 'rain '.repeat(100) + 'x';
  await field.fill(tooLong);
  await expect(page.getByRole('alert')).toContainText('At most 500 characters');
  await expect(field).toHaveValue(tooLong);
  await expect(keywordsOn(page)).toHaveCount(0);

  await page.getByRole('button', { name: 'Clear' }).click();
  await expect(field).toBeFocused();
  await expect(page.getByRole('heading', { name: 'Common dreams' })).toBeVisible();
});

for (const [language, texts] of Object.entries({ 'zh-Hant': hant, 'zh-Hans': hans, en })) {
  test(`finds an entry for every suggestion in ${language}`, async ({ page }) => {
    await openApp(page, '/dreams', { language });
    for (const name of Object.values(texts.suggestion)) {
      await page.getByRole('button', { name, exact: true }).click();
      await expect(keywordsOn(page).first()).toBeVisible();
      await page.getByRole('button', { name: texts.clear }).click();
    }
  });
}

test('browses a category to its end and comes back', async ({ page }) => {
  await openApp(page, '/dreams', { language: 'zh-Hans' });
  await page.getByRole('button', { name: '花草树木' }).click();
  await expect(keywordsOn(page).first()).toHaveText('树');
  await page.getByRole('heading', { name: '灵芝' }).scrollIntoViewIfNeeded();
  await page.getByRole('button', { name: '返回' }).click();
  await expect(page.getByRole('textbox', { name: '您梦见了什么？' })).toBeVisible();
});

test('gives a way home from a link to no category', async ({ page }) => {
  await openApp(page, '/dreams?category=constructor', { language: 'en' });
  await expect(page.getByRole('button', { name: 'Go to Today' })).toBeVisible();
});

import { expect, test, type Page } from '@playwright/test';
import { openApp } from '../../scripts/browser/openApp';

async function openGuide(page: Page, now: string) {
  await openApp(page, '/settings', { now });
  await page.getByRole('button', { name: '主畫面小工具' }).click();
}

test('previews both widget sizes with today’s direction and lunar date', async ({ page }) => {
  await openGuide(page, '2024-02-10T10:00:00+08:00');
  await expect(page.getByRole('img', { name: /財神在東北方/ })).toHaveText([
    /今日財神東北正月初一/,
    /正月初一 · 甲辰財神東北宜.+忌/,
  ]);
});

test('says that widgets are for the phone app', async ({ page }) => {
  await openGuide(page, '2024-02-10T10:00:00+08:00');
  await expect(page.getByText('小工具是手機版的功能')).toBeVisible();
});

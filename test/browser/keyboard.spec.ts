import { expect, test, type Page } from '@playwright/test';
import { openApp } from '../../scripts/browser/openApp';

async function openCitySheet(page: Page) {
  await openApp(page, '/settings');
  const cityRow = page.getByRole('button', { name: /^天氣城市/ });
  await cityRow.press('Enter');
  await page.getByRole('dialog').waitFor();
  return cityRow;
}

for (const key of ['Enter', 'Space']) {
  test(`${key} toggles a switch`, async ({ page }) => {
    await openApp(page, '/dates');
    await page.getByRole('switch').press(key);
    await expect(page.getByRole('switch')).toBeChecked();
  });

  test(`${key} selects a tab`, async ({ page }) => {
    await openApp(page, '/');
    await page.getByRole('tab', { name: '更多' }).press(key);
    await expect(page).toHaveURL('/more');
  });
}

test('Tab keeps the focus inside an open sheet', async ({ page }) => {
  await openCitySheet(page);
  for (let pressCount = 0; pressCount < 5; pressCount += 1) await page.keyboard.press('Shift+Tab');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
});

test('Escape closes a sheet and returns the focus to its opener', async ({ page }) => {
  const cityRow = await openCitySheet(page);
  await page.keyboard.press('Escape');
  await expect(cityRow).toBeFocused();
});

import { expect, test, type Page } from '@playwright/test';
import { openApp } from '../../scripts/browser/openApp';
import { createFamilyStores } from '../support/sampleFamily';

function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** The advanced search is the last route to be prerendered. */
async function openTodayAndWaitForPrerender(page: Page) {
  await openApp(page, '/', { stored: createFamilyStores(10) });
  await page.getByText('大小月').waitFor({ state: 'attached' });
}

test('the Tab key never focuses a control of an inactive tab', async ({ page }) => {
  await openTodayAndWaitForPrerender(page);
  await selectTab(page, '更多');
  await page.getByRole('heading', { name: '更多' }).waitFor();

  for (let pressCount = 0; pressCount < 20; pressCount += 1) {
    await page.keyboard.press('Tab');
    expect(await page.locator('[aria-hidden=true] :focus').count()).toBe(0);
  }
});

test('a prerendered list renders further rows once its tab is active', async ({ page }) => {
  await openTodayAndWaitForPrerender(page);
  await selectTab(page, '擇日');
  await page.getByRole('radio', { name: '進階查詢' }).click();

  await expect(page.getByRole('button', { name: /1月25日/ })).toBeAttached();
});

test('a tab keeps its scroll position while another is active', async ({ page }) => {
  await openTodayAndWaitForPrerender(page);
  await selectTab(page, '命理');
  const lastRow = page.getByRole('button', { name: '解夢' });
  await lastRow.scrollIntoViewIfNeeded();

  await selectTab(page, '更多');
  await page.getByRole('heading', { name: '更多' }).waitFor();
  await selectTab(page, '命理');

  await expect(lastRow).toBeInViewport();
});

test('a prerendered tab does not download the screens that it links to', async ({ page }) => {
  await openTodayAndWaitForPrerender(page);
  await page.waitForTimeout(1000);

  const urls = (await page.requests()).map((request) => request.url());
  expect(urls.filter((url) => /CompassScreen/.test(url))).toHaveLength(1);
  expect(urls.filter((url) => /DreamsScreen|verseScreens/.test(url))).toEqual([]);
});

test('a tab whose preload failed loads when it is selected', async ({ page }) => {
  await page.route('**/CompassScreen-*.js', (route) => route.abort(), { times: 1 });
  const preloadFailure = page.waitForEvent('requestfailed');
  await openApp(page, '/');
  await preloadFailure;

  await selectTab(page, '羅盤');

  await expect(page.getByRole('radio', { name: '財神' })).toBeChecked();
});

test('returning to a view scrolls its segment back into sight', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/dates', { textSize: 'largest' });
  await page.getByRole('radio', { name: '農曆換算' }).click();
  await page.waitForURL('/convert');

  await page.getByRole('radio', { name: '找吉日' }).click();

  await expect(page.getByRole('radio', { name: '找吉日', checked: true })).toBeInViewport({
    ratio: 0.9,
  });
});

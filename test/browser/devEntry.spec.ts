import { expect, test } from '@playwright/test';
import { openApp } from '../../scripts/browser/openApp';

test('the dev entry’s ad lies between the quick cards and the dock', async ({ page }) => {
  const registered = page.waitForEvent('console', (line) => line.text().includes('push gateway'));
  await openApp(page, '/');
  await registered;
  const ad = await page.getByTestId('placeholder-ad').boundingBox();
  const card = await page.getByRole('button', { name: '干支 丁亥日' }).boundingBox();
  const dock = await page.getByRole('tablist').boundingBox();
  expect(ad).toMatchObject({ width: 320, height: 50 });
  expect(ad.y).toBeGreaterThan(card.y + card.height);
  expect(dock.y).toBeGreaterThan(ad.y + ad.height);
});

import { expect, test, type Page } from '@playwright/test';
import { openApp } from '../../scripts/browser/openApp';

/** Opens a sheet and returns the largest vertical offset that was applied to it. */
async function measureSheetTravel(page: Page, reducedMotion: 'reduce' | 'no-preference') {
  await page.emulateMedia({ reducedMotion });
  await openApp(page, '/settings', { now: null });
  return page.getByRole('button', { name: /^天氣城市/ }).evaluate(async (cityRow: HTMLElement) => {
    cityRow.click();
    const headingTops = [];
    while (headingTops.length < 30) {
      await new Promise(requestAnimationFrame);
      const heading = document.querySelector('[aria-modal] [role=heading]');
      if (heading) headingTops.push(heading.getBoundingClientRect().top);
    }
    return Math.max(...headingTops) - Math.min(...headingTops);
  });
}

test('a sheet slides in by default', async ({ page }) => {
  expect(await measureSheetTravel(page, 'no-preference')).toBeGreaterThan(50);
});

test('a sheet does not move when reduced motion is on', async ({ page }) => {
  expect(await measureSheetTravel(page, 'reduce')).toBe(0);
});

import type { Page } from '@playwright/test';

export async function swipe(page: Page, towards: 'left' | 'right', y = 250): Promise<void> {
  const [from, to] = towards === 'left' ? [310, 110] : [110, 310];
  await page.mouse.move(from, y);
  await page.mouse.down();
  await page.mouse.move(to, y, { steps: 8 });
  await page.mouse.up();
}

import type { Page } from '@playwright/test';
import type { Settings } from '@/stores/settings';

export interface Start extends Partial<Settings> {
  /** Where the clock stands still; null leaves it real. */
  now?: string | null;
  /** Version 1 values of other saved stores, by name. */
  stored?: Record<string, unknown>;
}

/** Opens a link as someone who has used the app before. A reload keeps what they changed. */
export async function openApp(page: Page, path: string, start: Start = {}): Promise<void> {
  const { now = '2027-01-08T08:20:00+08:00', stored, ...chosen } = start;
  const settings = { language: 'zh-Hant', theme: 'night', textSize: 'standard', welcomed: true };
  if (now) await page.clock.setFixedTime(now);
  await page.addInitScript(
    (values) => {
      for (const [name, value] of Object.entries(values)) {
        localStorage[`sinan.${name}`] ??= JSON.stringify({ version: 1, value });
      }
    },
    { settings: { ...settings, ...chosen }, ...stored },
  );
  await page.goto(path);
}

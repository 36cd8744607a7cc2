import { join } from 'node:path';
import { test, type Page } from '@playwright/test';
import axe from 'axe-core';
import { PHONE } from '../../scripts/browser/chromium';
import { findLayoutFaults } from './layoutFaults';

const SMALL_PHONE = { width: 320, height: 640 };
const ANDROID_PHONE = { width: 360, height: 780 };
const TABLET = { width: 768, height: 1024 };
const DESKTOP = { width: 1280, height: 800 };

/** axe runs at the last viewport of each list. */
const VIEWPORTS_BY_TEXT_SIZE = {
  standard: [DESKTOP, SMALL_PHONE, ANDROID_PHONE, PHONE],
  largest: [TABLET, PHONE, SMALL_PHONE],
};

/** Each language appears in both themes and at both ends of the text scale. */
const DISPLAY_SETTINGS = [
  { language: 'zh-Hant', textSize: 'standard', theme: 'night' },
  { language: 'zh-Hant', textSize: 'largest', theme: 'paper' },
  { language: 'zh-Hans', textSize: 'standard', theme: 'paper' },
  { language: 'zh-Hans', textSize: 'largest', theme: 'night' },
  { language: 'en', textSize: 'standard', theme: 'paper' },
  { language: 'en', textSize: 'largest', theme: 'night' },
];

/** Changes the settings as a second tab would, which keeps the screen's state and open sheets. */
function applyDisplaySettings(page: Page, settings) {
  return page.evaluate((changes) => {
    const key = 'sinan.settings';
    const record = JSON.parse(localStorage[key]);
    localStorage[key] = JSON.stringify({ ...record, value: { ...record.value, ...changes } });
    dispatchEvent(new StorageEvent('storage', { key }));
  }, settings);
}

function waitForLayout(page: Page) {
  return page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame += 1) {
      await new Promise(requestAnimationFrame);
      await document.fonts.ready;
    }
  });
}

/** Measures twice when the first result has faults, in case an animation was still running. */
async function findSettledLayoutFaults(page: Page) {
  await waitForLayout(page);
  if ((await page.evaluate(findLayoutFaults)).length === 0) return [];
  await page.waitForTimeout(600);
  await waitForLayout(page);
  return page.evaluate(findLayoutFaults);
}

async function findAxeFaults(page: Page) {
  const { violations } = await page.evaluate("axe.run({ resultTypes: ['violations'] })");
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `axe ${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 150)}`,
      ),
    );
}

async function saveScreenshot(page: Page, variant: string) {
  const outputDirectory = process.env.SINAN_SCREENSHOT_DIR;
  if (!outputDirectory) return;
  const fileName = `${test.info().title.replace(/\W+/g, '-')}.png`;
  await page.screenshot({ path: join(outputDirectory, variant, fileName) });
}

/** Maps each layout or accessibility fault on the current screen to the variants that show it. */
export async function auditScreen(page: Page) {
  const variantsByFault = {};
  await page.evaluate(axe.source);
  for (const settings of DISPLAY_SETTINGS) {
    const settingsName = Object.values(settings).join('-');
    await applyDisplaySettings(page, settings);
    for (const viewport of VIEWPORTS_BY_TEXT_SIZE[settings.textSize]) {
      const variant = `${settingsName}-${viewport.width}`;
      await page.setViewportSize(viewport);
      for (const fault of await findSettledLayoutFaults(page)) {
        (variantsByFault[fault] ??= []).push(variant);
      }
      await saveScreenshot(page, variant);
    }
    for (const fault of await findAxeFaults(page)) {
      (variantsByFault[fault] ??= []).push(settingsName);
    }
  }
  return variantsByFault;
}

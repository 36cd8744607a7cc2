import { expect, test } from '@playwright/test';
import { findLayoutFaults } from '../support/layoutFaults';

// prettier-ignore
const HTML_BY_FAULT = {
  'clipped: Wedding': '<p style="width: 20px; overflow: hidden">Wedding</p>',
  'word split across lines: Wedding': '<p style="width: 30px; overflow-wrap: anywhere">Wedding</p>',
  'overlap: Wealth / Joy': '<p style="position: absolute; top: 0">Wealth</p><p style="position: absolute; top: 0">Joy</p>',
  'untranslated: settings.title': '<p>settings.title</p>',
  'target under 44 px: Save': '<button style="width: 60px; height: 40px">Save</button>',
  'not keyboard-focusable: Save': '<div role="button" style="height: 44px">Save</div>',
};

for (const [expectedFault, html] of Object.entries(HTML_BY_FAULT)) {
  test(`the screen audit reports "${expectedFault}"`, async ({ page }) => {
    await page.setContent(html);
    expect(await page.evaluate(findLayoutFaults)).toEqual([expectedFault]);
  });
}

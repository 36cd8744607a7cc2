import { createRequire } from 'node:module';
import { expect, test } from '@playwright/test';
import shelf from '../../assets/generated/sutras';
import { openApp } from '../../scripts/browser/openApp';
import { findLayoutFaults } from '../support/layoutFaults';

const reader = (page) => page.locator('[role=document]');
const press = (page, name) => page.getByRole('button', { name }).click();
const savedOffset = (page) =>
  page.evaluate(() => JSON.parse(localStorage['sinan.reading']).value.marks[0].offset);
const bodyOf = (id) =>
  createRequire(__filename)(`../../assets/generated/sutras/${id}`).default.body;

/** The text of the line at the top of the page. */
const topLine = (page) =>
  reader(page).evaluate((scroller) => {
    const { top } = scroller.getBoundingClientRect();
    const lines = [...scroller.querySelectorAll('[lang]')];
    return lines.find((line) => Math.abs(line.getBoundingClientRect().top - top) < 2)?.textContent;
  });

/** Scrolls to the end, and gathers each line that was drawn whole inside the screen. */
const readThrough = (page) =>
  reader(page).evaluate(async (scroller) => {
    const closing = scroller.firstElementChild.lastElementChild;
    const depthOf = (element) =>
      element.getBoundingClientRect().top -
      scroller.getBoundingClientRect().top +
      scroller.scrollTop;
    let text = '';
    let reached = 0;
    while (reached < depthOf(closing) - 1) {
      for (const line of scroller.querySelectorAll('[lang]')) {
        if (Math.abs(depthOf(line) - reached) > 1) continue;
        const ink = document.createRange();
        ink.selectNodeContents(line);
        const right = ink.getBoundingClientRect().right - parseFloat(line.style.letterSpacing);
        if (line.scrollWidth <= line.clientWidth && right <= innerWidth) text += line.textContent;
        reached += line.closest('[tabindex]').offsetHeight;
      }
      scroller.scrollTop = reached;
      await new Promise(requestAnimationFrame);
    }
    return text;
  });

function readRealTexts() {
  for (const { id } of shelf.entries) {
    test(`${id} reads to its last line with no character lost`, async ({ page }) => {
      const { Hant } = bodyOf(id);
      await openApp(page, `/sutras/${id}`, { now: null });
      expect((await readThrough(page)).replace(/\s/g, '')).toBe(Hant.replace(/\s/g, ''));
      await expect(page.getByText('100%')).toBeVisible();
      expect(Hant.endsWith(await topLine(page))).toBe(true);
    });
  }

  test('the place holds across a restart, text sizes, widths and scripts', async ({ page }) => {
    const body = bodyOf('lankavatara');
    await openApp(page, '/sutras', { now: null });
    await press(page, /楞伽經/);
    await reader(page).hover();
    await page.mouse.wheel(0, 150_000);
    await expect.poll(() => savedOffset(page)).toBeGreaterThan(40_000);
    await page.reload();
    const offset = await savedOffset(page);
    const expectPlace = (script) =>
      expect(async () => {
        const line = await topLine(page);
        expect(body[script].slice(offset - line.length + 1, offset + line.length)).toContain(line);
      }).toPass({ timeout: 20_000 });
    await expectPlace('Hant');

    for (let size = 22; size < 34; size += 2) await press(page, '放大字級');
    await expect(page.getByRole('button', { name: '放大字級' })).toBeDisabled();
    await expectPlace('Hant');
    await page.setViewportSize({ width: 320, height: 640 });
    await press(page, '字級與外觀');
    for (let size = 34; size > 18; size -= 2) await press(page, '縮小字級');
    await expect(page.getByRole('button', { name: '縮小字級' })).toBeDisabled();
    await expectPlace('Hant');

    await page.goto('/sutras');
    await page.getByRole('radio', { name: '簡體' }).click();
    await press(page, /繼續讀誦/);
    await expectPlace('Hans');
    expect(await savedOffset(page)).toBe(offset);
  });

  for (const language of ['zh-Hant', 'zh-Hans', 'en']) {
    test.describe(`the controls at 320×568 and the largest text, in ${language}`, () => {
      test.use({ viewport: { width: 320, height: 568 } });
      test.beforeEach(({ page }) =>
        openApp(page, '/sutras/heart', { language, textSize: 'largest' }),
      );

      test('cover a tenth of the screen at most', async ({ page }) => {
        const { height } = await page.getByRole('toolbar').boundingBox();
        expect(height).toBeLessThanOrEqual(568 / 10);
      });

      test('expand without a layout fault', async ({ page }) => {
        await page.getByRole('button', { expanded: false }).click();
        await expect(page.getByRole('checkbox')).toBeInViewport({ ratio: 1 });
        expect(await page.evaluate(findLayoutFaults)).toEqual([]);
      });
    });
  }

  test('contents and search lead to their lines, and a tap puts the controls away', async ({
    page,
  }) => {
    await openApp(page, '/sutras/diamond', { now: null });
    await press(page, '目錄');
    await press(page, /應化非真分第三十二/);
    await expect.poll(() => topLine(page)).toBe('應化非真分第三十二');
    await press(page, '目錄');
    await expect(page.getByRole('button', { name: /第三十二/ })).toBeInViewport();
    await press(page, '關閉');

    await press(page, '搜尋經文');
    await page.getByRole('textbox').fill('若以色见我');
    await press(page, /法身非相分/);
    await expect.poll(() => topLine(page)).toContain('若以色見我');

    await page.getByText('是人行邪道').click();
    await expect(page.getByText('字級 22')).toBeHidden();
    expect(await topLine(page)).toContain('若以色見我');
    await press(page, '顯示閱讀工具');
    await expect(page.getByText('字級 22')).toBeVisible();
  });
}

if (shelf.shortfall) {
  test('DID NOT READ the real texts, which this build does not have', async ({ page }) => {
    await openApp(page, '/sutras/heart');
    await expect(page.getByText('這個版本沒有收錄經文')).toBeVisible();
  });
} else {
  test.describe('the real texts', readRealTexts);
}

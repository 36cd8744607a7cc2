import { rmSync, writeFileSync } from 'node:fs';
import { expect, test, type Page } from '@playwright/test';
import { openApp } from '../../scripts/browser/openApp';
import { DAMAGED, EMPTY, sampleMp3 } from '../support/sampleMp3';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const nowPlaying = (page: Page) => page.getByRole('region', { name: 'Now playing' });
const rows = (page: Page) => page.getByRole('button', { name: /, \d+:\d\d/ });

/** The lengths of the files that Chromium's own decoder has played to their end. */
const finished = (page: Page) => page.evaluate<number[]>('heard.finished');
const sound = (page: Page) =>
  page.evaluate<{ paused: boolean; at: number }>(
    '({ paused: heard.audio.paused, at: Math.round(heard.audio.currentTime) })',
  );

const LISTEN = `{
  window.heard = { finished: [], opened: 0 };
  const { play } = HTMLMediaElement.prototype;
  HTMLMediaElement.prototype.play = function () {
    if (heard.audio !== this) {
      heard.opened += 1;
      const note = () => this.ended && heard.finished.push(Math.round(this.duration * 10) / 10);
      this.pause = () => (note(), delete this.pause, this.pause());
    }
    heard.audio = this;
    return play.call(this);
  };
}`;

/** Picks real files from the disk, and returns their paths. */
async function pick(page: Page, files: Record<string, Buffer>) {
  const paths = Object.entries(files).map(([name, bytes]) => {
    writeFileSync(test.info().outputPath(name), bytes);
    return test.info().outputPath(name);
  });
  const choosing = page.waitForEvent('filechooser');
  await button(page, /Choose MP3 files|Add files/).click();
  await (await choosing).setFiles(paths);
  return paths;
}

async function stopAfter(page: Page, amount: string) {
  await button(page, 'Stop after').click();
  await page.getByRole('radio', { name: amount, exact: true }).click();
}

test.beforeEach(async ({ page }) => {
  await page.addInitScript(LISTEN);
  await page.clock.install();
  await openApp(page, '/player', { language: 'en', now: null });
});

test.afterEach(async ({ page }) => expect(await page.pageErrors()).toEqual([]));

test('lists picked MP3s in order, and really plays one after another', async ({ page }) => {
  await pick(page, { '10 心經.mp3': sampleMp3(1.2), '2 大悲咒.MP3': sampleMp3(2.4) });
  await pick(page, { '1 香讚.Mp3': sampleMp3(0.6), 'talk.m4a': DAMAGED });
  await expect(rows(page)).toHaveText([/1 香讚0:01/, /2 大悲咒0:02/, /10 心經0:01/]);
  await expect(page.getByText('Not MP3, so not listed: talk.m4a')).toBeVisible();

  await button(page, 'Play').click();
  await expect.poll(() => finished(page)).toEqual([0.6, 2.4, 1.2]);
  await expect(nowPlaying(page)).toContainText('1 香讚Ready');

  await button(page, 'Play mode: In order').click();
  await button(page, 'Play mode: Repeat all').click();
  await stopAfter(page, '3 plays');
  await button(page, 'Play').click();
  await expect(nowPlaying(page)).toContainText('3 plays completed');
  expect(await finished(page)).toEqual([0.6, 2.4, 1.2, 0.6, 0.6, 0.6]);

  await page.reload();
  await pick(page, { '1 香讚.Mp3': sampleMp3(0.6) });
  await expect(button(page, 'Play mode: Repeat one')).toBeVisible();
});

test('pauses, seeks, changes track and stops after a set time', async ({ page }) => {
  await pick(page, { 'a.mp3': sampleMp3(600), 'b.mp3': sampleMp3(300) });
  await button(page, 'Play').click();
  await expect.poll(async () => (await sound(page)).at).toBeGreaterThan(0);
  await button(page, 'Pause').click();

  const slider = page.getByRole('slider');
  await slider.click();
  await expect.poll(() => sound(page)).toEqual({ paused: true, at: 300 });
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuetext', '5:01 of 10:00');
  const { x, y, width } = (await slider.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 4, y + 20, { steps: 5 });
  await page.mouse.up();
  await expect.poll(async () => Math.round((await sound(page)).at / 30) * 30).toBe(150);
  await button(page, 'Previous track').click();
  await expect.poll(() => sound(page)).toEqual({ paused: true, at: 0 });

  await button(page, 'Next track').click();
  await expect(button(page, 'b, 5:00, Playing')).toBeVisible();
  expect(await page.evaluate('navigator.mediaSession.metadata.title')).toBe('b');

  await stopAfter(page, '10 min');
  await expect(nowPlaying(page)).toContainText('Stops in 10 min');
  await expect.poll(async () => (await sound(page)).at).toBeGreaterThan(0);
  await page.clock.fastForward('10:00');
  await expect(nowPlaying(page)).toContainText('Stopped after 10 minutes');
  expect((await sound(page)).paused).toBe(true);
});

test('names and skips bad files, and stops when there are only those', async ({ page }) => {
  const files = { '1 gone.mp3': sampleMp3(60), '2 empty.mp3': EMPTY, '3 damaged.mp3': DAMAGED };
  const [gone] = await pick(page, files);
  await expect(button(page, '1 gone, 1:00')).toBeVisible();
  rmSync(gone);
  await button(page, 'Play mode: In order').click();
  await button(page, 'Play').click();
  await expect(page.getByText('Stopped: none of these files can be played')).toBeVisible();
  await expect(page.getByText('1 gone.mp3, 2 empty.mp3, 3 damaged.mp3')).toBeVisible();
  await expect(button(page, 'Play')).toBeVisible();
  expect(await page.evaluate('heard.opened')).toBe(3);

  await pick(page, { '4 sound.mp3': sampleMp3(300) });
  await button(page, /^2 empty/).click();
  await expect(button(page, '4 sound, 5:00, Playing')).toBeVisible();
  await expect(page.getByText('Skipped 2 files')).toBeVisible();
});

test('goes on under other screens, in a bar that covers nothing', async ({ page }) => {
  await pick(page, { '大悲咒.mp3': sampleMp3(600) });
  await button(page, 'Play').click();
  await button(page, 'Back').click();
  const opener = button(page, '大悲咒 Playing');
  await expect(opener).toBeVisible();
  const dock = (await page.getByRole('tablist').boundingBox())!;
  expect(dock.y + dock.height).toBeLessThanOrEqual((await opener.boundingBox())!.y);
  expect((await sound(page)).paused).toBe(false);

  await opener.click();
  await expect(button(page, '大悲咒, 10:00, Playing')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Stop playing').click();
  await expect(nowPlaying(page)).toHaveCount(0);
  expect((await sound(page)).paused).toBe(true);
});

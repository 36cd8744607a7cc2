import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { openApp } from '../../scripts/browser/openApp';
import { RELEASE_WEB_DIRECTORY, serve } from '../../scripts/browser/serve';
import { writeServiceWorker } from '../../scripts/serviceWorker';

const UPDATED_TITLE = 'Updated build';

/** Serves a private copy of the release export, which a test can stop or update. */
const test = base.extend({
  site: async ({ playwright: _ }, provide, testInfo) => {
    const directory = testInfo.outputPath('site');
    cpSync(RELEASE_WEB_DIRECTORY, directory, {
      recursive: true,
      filter: (path) => !path.endsWith('.map'),
    });
    const server = await serve(directory);
    await provide({ ...server, directory });
    server.stop();
  },
});

test.use({ serviceWorkers: 'allow' });

async function openAndWaitForCache(page: Page, url: string) {
  await openApp(page, url);
  await page.waitForFunction('navigator.serviceWorker.controller !== null');
}

async function publishUpdate(directory: string) {
  const indexPath = join(directory, 'index.html');
  const html = readFileSync(indexPath, 'utf8');
  writeFileSync(indexPath, html.replace(/<title>.*<\/title>/, `<title>${UPDATED_TITLE}</title>`));
  await writeServiceWorker(directory);
}

test('Chromium considers the web build installable', async ({ page, site }) => {
  await openAndWaitForCache(page, site.url);
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Playwright's contexts are incognito, which always produces this one error.
  expect(installabilityErrors.map(({ errorId }) => errorId)).toEqual(['in-incognito']);
});

test('a screen that was never visited opens with the server stopped', async ({ page, site }) => {
  await openAndWaitForCache(page, site.url);
  site.stop();
  const failedUrls = [];
  page.on('requestfailed', (request) => failedUrls.push(request.url()));

  await page.goto(`${site.url}/dreams`);
  await page.getByRole('textbox').fill('蛇');

  await expect(page.getByText('被蛇咬', { exact: true })).toBeVisible();
  expect(failedUrls).toEqual([]);
});

test('an open page offers a new build when it returns to the foreground', async ({
  page,
  site,
}) => {
  await openAndWaitForCache(page, site.url);
  await publishUpdate(site.directory);

  await page.evaluate("document.dispatchEvent(new Event('visibilitychange'))");
  await page.getByRole('button', { name: '立即更新' }).click();

  await expect(page).toHaveTitle(UPDATED_TITLE);
});

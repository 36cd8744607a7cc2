import { defineConfig } from '@playwright/test';
import { chromiumOptions, PHONE } from '../../scripts/browser/chromium';

const NEEDS_DEV_ENTRY = /\b(board|devEntry)\w*\.spec\.ts$/;
/** When set, the tests run against this server instead of the two exports. */
const BASE_URL_OVERRIDE = process.env.SINAN_URL;

export default defineConfig({
  globalSetup: BASE_URL_OVERRIDE ? undefined : './serveBuilds.ts',
  outputDir: '../../test-results',
  reporter: 'list',
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: PHONE,
    locale: 'zh-TW',
    timezoneId: 'Asia/Taipei',
    actionTimeout: 30_000,
    // Precaching the whole export would slow every test. offline.spec.ts allows it.
    serviceWorkers: 'block',
  },
  projects: [
    {
      name: 'release',
      testIgnore: NEEDS_DEV_ENTRY,
      use: { baseURL: BASE_URL_OVERRIDE ?? process.env.SINAN_RELEASE_URL },
    },
    {
      name: 'dev',
      testMatch: NEEDS_DEV_ENTRY,
      workers: 1,
      use: { baseURL: BASE_URL_OVERRIDE ?? process.env.SINAN_DEV_URL },
    },
  ],
});

import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const NAMES = [process.env.SINAN_CHROMIUM, 'chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = { width: 390, height: 844 };

export function chromiumOptions(): LaunchOptions {
  const executablePath = NAMES.map((name) => name && which.sync(name, { nothrow: true })).find(
    Boolean,
  );
  if (!executablePath) throw new Error('Put Chromium on PATH, or name it in SINAN_CHROMIUM.');
  return { executablePath };
}

import { appendFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { startBackend } from '../../../dev/backend';
import type { Mail } from '../../../dev/backend/mailSink';
import { emulatorProject, shiftedProject } from '../../../dev/backend/project';

const PORT_SHIFT = 1000;
const MAIL_FILE = path.resolve(__dirname, '../../../.cache/test-mail.jsonl');

export const testProject = shiftedProject(PORT_SHIFT);

/** Mail goes to a file, which tests in any process can read. */
export function startTestBackend() {
  mkdirSync(path.dirname(MAIL_FILE), { recursive: true });
  writeFileSync(MAIL_FILE, '');
  return startBackend({
    samples: false,
    portShift: PORT_SHIFT,
    onNotice: () => {},
    onMail: (mail) => appendFileSync(MAIL_FILE, `${JSON.stringify(mail)}\n`),
  });
}

/** Where the tests' backend answers a request that the dev entry's build makes. */
export function testUrlOf(address: string) {
  const url = new URL(address);
  url.port = String(Number(url.port) + PORT_SHIFT);
  return url.href;
}

export function isForBackend({ port }: URL) {
  return Object.values(emulatorProject.emulators.ports).includes(Number(port));
}

export async function routeToTestBackend(page: Page) {
  await page.route(isForBackend, (route) =>
    route.continue({ url: testUrlOf(route.request().url()) }),
  );
}

export function mailsTo(address: string): Mail[] {
  return readFileSync(MAIL_FILE, 'utf8')
    .split('\n')
    .filter(Boolean)
    .map((line) => JSON.parse(line))
    .filter(({ to }) => to === address);
}

export function codeMailedTo(address: string) {
  return mailsTo(address).at(-1)?.text.match(/\d{6}/)?.[0] ?? '';
}

import { appendFileSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { startBackend } from '../../../dev/backend';
import type { Mail } from '../../../dev/backend/mailSink';
import { shiftedProject } from '../../../dev/backend/project';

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
    onMail: (mail) => appendFileSync(MAIL_FILE, `${JSON.stringify(mail)}\n`),
  });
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

import { exec } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cp, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import type { BoardProject } from '@/services/board/project';

import config from '../../firebase.json';
import functionsPackage from '../../functions/package.json';

const ROOT = path.resolve(__dirname, '../..');

/**
 * Lays out a Firebase project folder under .cache: the bundled functions, their local settings and
 * the CLI's own. Each backend has its own folder, so tests can run beside `npm run dev`.
 */
export async function stageProject(
  { emulators: { host, ports } }: Required<BoardProject>,
  mailPort: number,
): Promise<string> {
  const folder = path.join(ROOT, '.cache', `backend-${ports.auth}`);
  const { main, engines, dependencies } = functionsPackage;
  const addresses = Object.entries(ports).map(([name, port]) => [name, { host, port }]);

  const files = {
    'firebase.json': JSON.stringify({
      firestore: { rules: path.join(ROOT, config.firestore.rules) },
      functions: config.functions,
      emulators: { ...config.emulators, ...Object.fromEntries(addresses) },
    }),
    'functions/package.json': JSON.stringify({ main, engines, dependencies }),
    // The CLI prompts for a missing setting, and asks Secret Manager for a missing secret.
    'functions/.env.local': 'MAIL_FROM="Sinan <codes@sinan.test>"\nMAILS_PER_HOUR=200\n',
    'functions/.secret.local': `SMTP_URL=smtp://127.0.0.1:${mailPort}\nHASH_KEY=${randomBytes(32).toString('hex')}\n`,
    // A fresh message of the day keeps the CLI from fetching one.
    'configstore/firebase-tools.json': JSON.stringify({ motd: { fetched: Date.now() } }),
  };
  for (const [name, text] of Object.entries(files)) {
    await mkdir(path.dirname(path.join(folder, name)), { recursive: true });
    await writeFile(path.join(folder, name), text);
  }

  await promisify(exec)(config.functions.predeploy, { cwd: ROOT });
  await cp(path.join(ROOT, 'functions', main), path.join(folder, 'functions', main));
  return folder;
}

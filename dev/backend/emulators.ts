import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { open } from 'node:fs/promises';
import { readFileSync, watch } from 'node:fs';
import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';

import type { BoardProject } from '@/services/board/project';

/**
 * The CLI keeps the emulators up while this command runs, which is until our end of its input
 * closes. So they stop with this process, however it ends, and Ctrl-C is not signalled twice.
 */
const HOLD = 'node -';

function followLines(file: string, onLine: (line: string) => void): () => void {
  let seen = 0;
  const readOn = (): void => {
    const lines = readFileSync(file, 'utf8').split('\n').slice(seen, -1);
    seen += lines.length;
    for (const line of lines) onLine(stripVTControlCharacters(line));
  };
  const watcher = watch(file, readOn);
  return () => {
    watcher.close();
    readOn();
  };
}

export async function startEmulators(
  { options }: Required<BoardProject>,
  folder: string,
  onNotice: (line: string) => void,
): Promise<() => Promise<void>> {
  // A file, since a pipe would break if this process died, and the CLI would leave Java running.
  const logFile = path.join(folder, 'emulators.log');
  const log = await open(logFile, 'w');
  const cli = spawn(
    `firebase emulators:exec --only auth,firestore,functions --project ${options.projectId} "${HOLD}"`,
    {
      shell: true,
      cwd: folder,
      stdio: ['pipe', log.fd, log.fd],
      // A burst of calls starts a process for each, which takes long on a small machine.
      env: { ...process.env, XDG_CONFIG_HOME: folder, FUNCTIONS_DISCOVERY_TIMEOUT: '180' },
    },
  );
  const closed = once(cli, 'close').then(() => log.close());
  const stop = (): Promise<void> => {
    cli.stdin?.end();
    return closed;
  };

  const failure = await new Promise<string | null>((resolve) => {
    const stopFollowing = followLines(logFile, (line) => {
      if (line.includes('Running script')) resolve(null);
      else if (/^Error:|Failed to load function/.test(line)) resolve(line);
      else if (/To reset the password|"severity":"ERROR"/.test(line)) onNotice(line);
    });
    void closed.then(stopFollowing).then(() => resolve(`see ${logFile}`));
  });
  if (failure === null) return stop;

  await stop();
  throw new Error(`The message board is off, as its emulators did not start: ${failure}`);
}

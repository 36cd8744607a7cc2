import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import type { BoardProject } from '@/services/board/project';

/**
 * The CLI keeps the emulators up while this command runs, which is until our end of its input
 * closes. So they stop with this process, however it ends, and Ctrl-C is not signalled twice.
 */
const HOLD = 'node -';

export async function startEmulators(
  { options }: Required<BoardProject>,
  folder: string,
): Promise<() => Promise<void>> {
  const cli = spawn(
    `firebase emulators:exec --only auth,firestore,functions --project ${options.projectId} "${HOLD}"`,
    {
      shell: true,
      cwd: folder,
      stdio: ['pipe', 'pipe', 'inherit'],
      // A burst of calls starts a process for each, which takes long on a small machine.
      env: { ...process.env, XDG_CONFIG_HOME: folder, FUNCTIONS_DISCOVERY_TIMEOUT: '180' },
    },
  );
  const closed = once(cli, 'close');
  const stop = async (): Promise<void> => {
    cli.stdin.end();
    await closed;
  };

  const failure = await new Promise<string | null>((resolve) => {
    void closed.then(() => resolve(`see ${path.join(folder, 'firebase-debug.log')}`));
    createInterface(cli.stdout).on('line', (output) => {
      const line = stripVTControlCharacters(output);
      if (line.includes('Running script')) resolve(null);
      else if (/^Error:|Failed to load function/.test(line)) resolve(line);
      else if (/To reset the password|"severity":"ERROR"|Error:/.test(line)) console.log(line);
    });
  });
  if (failure === null) return stop;

  await stop();
  throw new Error(`The message board is off, as its emulators did not start: ${failure}`);
}

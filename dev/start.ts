import { spawnExpo } from '../scripts/expo';
import { startBackend } from './backend';

// The almanac needs no server, so the app does not wait for the emulators.
const backend = startBackend({ samples: true }).catch((error: Error) =>
  console.warn(error.message),
);
const expo = spawnExpo(['start', '--web', '--dev-client', ...process.argv.slice(2)], {
  cwd: __dirname,
});

for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));

expo.on('exit', async (code) => {
  await (await backend)?.stop();
  process.exit(code ?? 0);
});

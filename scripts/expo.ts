import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';

/** Nothing that Sinan asks of Expo's CLI needs its servers, or its DevTools download. */
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export function spawnExpo(
  args: string[],
  { cwd, env }: Pick<SpawnOptions, 'cwd'> & { env?: Record<string, string> } = {},
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    stdio: 'inherit',
    env: { ...OFFLINE, ...process.env, ...env },
  });
}

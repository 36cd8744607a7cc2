import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { spawnExpo } from './expo';
import { writeServiceWorker } from './serviceWorker';

const TREE_SHAKING = { EXPO_UNSTABLE_METRO_OPTIMIZE_GRAPH: '1', EXPO_UNSTABLE_TREE_SHAKING: '1' };
const NEVER_SHIPPED =
  /^\/(dev|test|scripts)\/|^\/src\/.*\.test\.|node_modules\/(tyme4ts|lunar-typescript|astronomy-engine)\//;

async function exportApp(platform: string, folder: string, cwd?: string): Promise<void> {
  const args = ['export', '--platform', platform, '--output-dir', folder, '--source-maps'];
  const expo = spawnExpo(args, { cwd, env: platform === 'web' ? TREE_SHAKING : {} });
  const [code] = await once(expo, 'exit');
  if (code !== 0) throw new Error(`The ${platform} export failed.`);
}

/** The source maps name every file that went into a bundle. */
function checkSources(folder: string): void {
  const sources = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.map'))
    .map((path) => JSON.parse(readFileSync(join(folder, path), 'utf8')) as { sources: string[] })
    .flatMap((map) => map.sources);
  if (!sources.includes('/src/startApp.tsx')) throw new Error(`${folder} does not hold the app.`);
  const strays = sources.filter((source) => NEVER_SHIPPED.test(source));
  if (strays.length > 0) throw new Error(`${folder} must not hold ${strays.join(', ')}`);
}

/** Other Expo roots, exported for the web only: the dev entry and the benchmark baseline. */
const PROJECT_ROOT_BY_TARGET: Record<string, string> = {
  dev: 'dev',
  bare: 'scripts/bench/bareApp',
};

/** A target is a release platform or a key of `PROJECT_ROOT_BY_TARGET`. */
async function build(targets: string[]): Promise<void> {
  for (const target of targets) {
    if (target in PROJECT_ROOT_BY_TARGET) {
      await exportApp('web', 'dist', PROJECT_ROOT_BY_TARGET[target]);
    } else {
      await exportApp(target, `dist/${target}`);
      checkSources(`dist/${target}`);
      if (target === 'web') await writeServiceWorker('dist/web');
    }
  }
}

void build(process.argv.slice(2));

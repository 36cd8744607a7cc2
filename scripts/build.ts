import { once } from 'node:events';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { spawnExpo } from './expo';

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

/** A target is a release platform, or `dev` for the dev entry's web build. */
async function build(targets: string[]): Promise<void> {
  for (const target of targets) {
    if (target === 'dev') {
      await exportApp('web', 'dist', 'dev');
    } else {
      await exportApp(target, `dist/${target}`);
      checkSources(`dist/${target}`);
    }
  }
}

void build(process.argv.slice(2));

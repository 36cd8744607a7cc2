import { readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { buildShelf } from './buildShelf';
import { MANIFEST } from './manifest';

const ROOT = resolve(__dirname, '../..');

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { required: { type: 'boolean' } } });
  const failure = await buildShelf({
    manifest: MANIFEST,
    folder: resolve(ROOT, process.env.SINAN_TEXTS_DIR || '../shared/texts'),
    cache: join(ROOT, '.cache/sutra-sources'),
    silenceMs: 5000,
    output: join(ROOT, 'assets/generated/sutras'),
    recipe: [
      ...readdirSync(__dirname).map((name) => join(__dirname, name)),
      join(ROOT, 'scripts/fonts/cutFont.ts'),
      join(ROOT, 'src/lib/sutras/text.ts'),
      join(ROOT, 'package-lock.json'),
    ],
  });
  if (!failure) return;

  console.warn(
    `The sutras were not built: ${failure.message}.\n` +
      'Set SINAN_TEXTS_DIR to a folder of the unaltered source files (see docs/sutras.md). ' +
      (values.required ? 'A store build needs them.' : 'The app runs without them.'),
  );
  if (values.required) process.exitCode = 1;
}

void main();

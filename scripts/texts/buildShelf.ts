import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { writeIfChanged } from '../writeIfChanged';
import type { Assets } from './assets';
import type { SourceText } from './manifest';
import { emptyShelfModule } from './modules';
import { readSources, sha256, SourceError, type SourcePlaces } from './sources';

interface Build extends SourcePlaces {
  manifest: SourceText[];
  output: string;
  /** Files whose change calls for a new build. */
  recipe: string[];
}

const STAMP = 'stamp';

function assetsIn(output: string): string[] {
  return readdirSync(output).filter((name) => name !== STAMP);
}

/** Covers the output too, so that a deleted or half-written asset is made again. */
function fingerprint({ manifest, recipe, output }: Build): string {
  const files = [...recipe, ...assetsIn(output).map((name) => join(output, name))];
  return sha256(JSON.stringify([manifest, files.map((path) => sha256(readFileSync(path)))]));
}

function replaceAssets(output: string, assets: Assets): void {
  for (const [name, data] of Object.entries(assets)) writeIfChanged(join(output, name), data);
  for (const name of assetsIn(output)) if (!(name in assets)) rmSync(join(output, name));
}

/** Writes the reader's assets. Without the sources it writes an empty index, and returns why. */
export async function buildShelf(build: Build): Promise<SourceError | null> {
  const { manifest, output } = build;
  const stamp = join(output, STAMP);
  try {
    const files = manifest.flatMap((text) => text.files);
    const sources = await readSources(files, build);
    if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint(build)) return null;

    // The dictionaries and font tools take longer to load than all of the above takes to run.
    const { makeAssets } = await import('./assets');
    replaceAssets(output, await makeAssets(manifest, sources));
    writeIfChanged(stamp, fingerprint(build));
    return null;
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
    replaceAssets(output, { 'index.ts': emptyShelfModule(error.shortfall) });
    return error;
  }
}

import { compose } from './compose';
import type { SourceText } from './manifest';
import { faceFile, shelfModule, sutraModule } from './modules';
import type { Sources } from './sources';
import { cutTypeface } from './typefaces';

/** Contents by file name. */
export type Assets = Record<string, string | Buffer>;

export async function makeAssets(manifest: SourceText[], sources: Sources): Promise<Assets> {
  const sutras = manifest.map((text) => compose(text, sources));
  const Hant = await cutTypeface(sutras, 'Hant');
  const Hans = await cutTypeface(sutras, 'Hans');

  const assets: Assets = {};
  for (const sutra of sutras) assets[`${sutra.id}.ts`] = sutraModule(sutra);
  for (const [script, { faces }] of Object.entries({ Hant, Hans })) {
    for (const [role, font] of Object.entries(faces)) assets[faceFile(script, role)] = font;
  }
  // Last, so that a running bundler never meets an index whose files are not there yet.
  assets['index.ts'] = shelfModule(sutras, { Hant, Hans });
  return assets;
}

import { readFileSync } from 'node:fs';
import subsetFont from 'subset-font';

/** A TrueType copy of a packaged font that holds only the given characters. */
export function cutFont(packagePath: string, characters: string): Promise<Buffer> {
  return subsetFont(readFileSync(require.resolve(packagePath)), characters, {
    targetFormat: 'sfnt',
  });
}

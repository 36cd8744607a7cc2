import { readFileSync } from 'node:fs';
import subsetFont from 'subset-font';

/** A TrueType copy of a packaged font with only these characters and, if named, layout features. */
export function cutFont(
  packagePath: string,
  characters: string,
  keepFeatures?: string[],
): Promise<Buffer> {
  const options = { targetFormat: 'sfnt' as const, keepFeatures };
  return subsetFont(readFileSync(require.resolve(packagePath)), characters, options);
}

import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export type Script = 'zh-Hant' | 'zh-Hans';

const LATIN = String.fromCharCode(...Array.from({ length: 95 }, (_, offset) => 32 + offset));

function textOf(value: unknown, skippedKey: string): string {
  if (typeof value !== 'object' || value === null) return String(value);
  return Object.entries(value)
    .map(([key, inner]) =>
      key === skippedKey || key === 'synonyms' ? '' : textOf(inner, skippedKey),
    )
    .join('');
}

/** Every character in the app's source, less what belongs to the other script alone. */
export function appCharacters(script: Script): string {
  const other = script === 'zh-Hant' ? 'zh-Hans' : 'zh-Hant';
  const texts = readdirSync('src', { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.(tsx?|json)$/.test(path) && !path.includes(other))
    .map((path) => {
      const source = readFileSync(join('src', path), 'utf8');
      return path.endsWith('.json') ? textOf(JSON.parse(source), other) : source;
    });
  return [...new Set(LATIN + texts.join(''))].sort().join('');
}

import { useMemo } from 'react';
import type { Script, ShelfEntry, Sutra, Typeface } from '@/lib/sutras';
import { loadTypeface, shelf } from '@/services/sutras';
import { lazy, useLazy, type Lazy } from './useLazy';
import { usePreload } from './usePreload';

const sourceCache: Record<Script, Map<ShelfEntry, Lazy<Sutra>>> = {
  Hant: new Map(),
  Hans: new Map(),
};

function getSutraSource(entry: ShelfEntry, script: Script, typeface: Typeface): Lazy<Sutra> {
  const cachedSource = sourceCache[script].get(entry);
  if (cachedSource) return cachedSource;
  const source = lazy(async () => {
    const [text] = await Promise.all([entry.load(), loadTypeface(script, typeface)]);
    return text.default;
  });
  sourceCache[script].set(entry, source);
  return source;
}

/** A text, once both it and the fonts that set it have loaded. */
export function useSutra(
  entry: ShelfEntry,
  script: Script,
  typeface: Typeface,
): ReturnType<typeof useLazy<Sutra>> {
  return useLazy(getSutraSource(entry, script, typeface));
}

/** Has the texts and fonts ready when one is chosen. The reader retries, and shows any failure. */
export function useSutraPreload(script: Script): void {
  const loaders = useMemo(() => {
    if (shelf.shortfall) return [];
    const typeface = shelf.typefaces[script];
    return shelf.entries.map((entry) => getSutraSource(entry, script, typeface).getState().load);
  }, [script]);
  usePreload(loaders);
}

import { useMemo } from 'react';
import type { Script, ShelfEntry, Sutra, Typeface } from '@/lib/sutras';
import { loadTypeface } from '@/services/sutras';
import { lazy, useLazy } from './useLazy';

/** A text, once both it and the fonts that set it have loaded. */
export function useSutra(
  entry: ShelfEntry,
  script: Script,
  typeface: Typeface,
): ReturnType<typeof useLazy<Sutra>> {
  const source = useMemo(
    () =>
      lazy(async () => {
        const [text] = await Promise.all([entry.load(), loadTypeface(script, typeface)]);
        return text.default;
      }),
    [entry, script, typeface],
  );
  return useLazy(source);
}

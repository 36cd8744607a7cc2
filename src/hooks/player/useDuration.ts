import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { Track } from '@/lib/player';
import { durationOf, libraryStore, measure } from '@/stores/player/library';

/** Whole seconds; null until they are known, and for a file that does not say. */
export function useDuration(track: Track): number | null {
  useEffect(() => void measure(track), [track]);
  return useStore(libraryStore, (library) => durationOf(library, track));
}

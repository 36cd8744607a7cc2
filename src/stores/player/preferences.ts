import * as z from 'zod/mini';
import type { Repeat } from '@/lib/player';
import { createSavedStore } from '../savedStore';

interface PlayerPreferences {
  repeat: Repeat;
  /** The file played last, which the play button starts with. */
  lastName: string | null;
  /** From the last look at the folder, so that More can say it without another. */
  trackCount: number;
}

export const playerStore = createSavedStore<PlayerPreferences>('player', {
  version: 1,
  schema: z.object({
    repeat: z.enum(['off', 'all', 'one']),
    lastName: z.nullable(z.string()),
    trackCount: z.int().check(z.nonnegative()),
  }),
  initial: { repeat: 'off', lastName: null, trackCount: 0 },
});

export function remember<Key extends keyof PlayerPreferences>(
  key: Key,
  value: PlayerPreferences[Key],
): void {
  if (playerStore.getState().value[key] === value) return;
  void playerStore.update((saved) => ({ ...saved, [key]: value }));
}

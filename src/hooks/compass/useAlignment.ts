import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { isAligned, type Aim } from '@/lib/compass';
import type { Direction } from '@/lib/directions';
import { tapHaptic } from '@/services/haptics';
import type { Needle } from './needle';

/** Remembers its last answer, since a lock lets go later than it takes hold. */
function createLock(needle: Needle, target?: Direction): () => boolean {
  let locked = false;
  return () => {
    const { degrees } = needle.getState();
    locked = degrees !== null && target !== undefined && isAligned(degrees, target, locked);
    return locked;
  };
}

/** Whether the phone points into the marked sector. Arriving in one that is sought is felt once. */
export function useAlignment(needle: Needle, { kind, direction }: Aim): boolean {
  const lock = useMemo(() => createLock(needle, direction), [needle, direction]);
  const aligned = useSyncExternalStore(needle.subscribe, lock);
  const arrived = aligned && kind === 'seek';

  useEffect(() => {
    if (arrived && !needle.getState().held) tapHaptic();
  }, [arrived, needle]);

  return aligned;
}

import { useCallback, useState } from 'react';
import type { Span, SutraId } from '@/lib/sutras';
import { markOf, savePlace } from '@/stores/reading';

interface Jumps {
  /** Goes up with each jump, for the page to open anew at the saved place. */
  count: number;
  /** Where the reader was before looking something up, and where that led. */
  detour?: { from: number; to: Span };
}

interface ReaderJumps extends Jumps {
  /** Goes to a chapter or a match, and keeps the way back. */
  visit: (span: Span) => void;
  moveTo: (offset: number) => void;
}

export function useReaderJumps(id: SutraId): ReaderJumps {
  const [jumps, setJumps] = useState<Jumps>({ count: 0 });

  function visit(to: Span): void {
    const { offset } = markOf(id);
    const { count, detour } = jumps;
    // Going from match to match is one detour.
    const from = detour && offset === detour.to.start ? detour.from : offset;
    savePlace(id, to.start);
    setJumps({ count: count + 1, detour: { from, to } });
  }

  const moveTo = useCallback(
    (offset: number) => {
      savePlace(id, offset);
      setJumps(({ count }) => ({ count: count + 1 }));
    },
    [id],
  );

  return { ...jumps, visit, moveTo };
}

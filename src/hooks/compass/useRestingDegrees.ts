import { useEffect, useState } from 'react';
import { turnBetween } from '@/lib/compass';
import type { Needle } from './needle';

const CHECK_EVERY_MS = 750;
/** Less than this between two checks is a hand at rest. */
const TREMOR = 5;
const WORTH_SAYING = 10;

function isNear(degrees: number | null, other: number | null, limit: number): boolean {
  return degrees !== null && other !== null && Math.abs(turnBetween(other, degrees)) < limit;
}

/**
 * Where the phone last came to rest. It holds still during a turn, and through a small drift
 * unless that has changed `aligned`.
 */
export function useRestingDegrees(needle: Needle, aligned: boolean): number | null {
  const [resting, setResting] = useState<number | null>(null);

  useEffect(() => {
    let before = needle.getState().degrees;
    let last: number | null = null;
    const timer = setInterval(() => {
      const { degrees } = needle.getState();
      if (isNear(degrees, before, TREMOR) && !isNear(degrees, last, WORTH_SAYING)) {
        last = degrees;
        setResting(degrees);
      }
      before = degrees;
    }, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [needle, aligned]);

  return resting;
}

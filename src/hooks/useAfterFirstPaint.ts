import { useDeferredValue } from 'react';

/** False for a screen's first frame, so that what is out of view need not hold up the tap. */
export function useAfterFirstPaint(): boolean {
  return useDeferredValue(true, false);
}

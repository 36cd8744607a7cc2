import { useEffect } from 'react';

const FIRST_DELAY_MS = 500;
const INTERVAL_MS = 100;

/**
 * Loads the lazy modules that a screen links to, after it has rendered. The loaders run one at a
 * time, so a tap waits for one module at most. `loaders` must be a module-level constant.
 */
export function usePreload(loaders: readonly (() => void)[] | undefined): void {
  useEffect(() => {
    const timers = loaders?.map((load, index) =>
      setTimeout(load, FIRST_DELAY_MS + index * INTERVAL_MS),
    );
    return () => timers?.forEach(clearTimeout);
  }, [loaders]);
}

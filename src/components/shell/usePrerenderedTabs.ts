import { startTransition, useEffect, useMemo, useState } from 'react';
import { DatesScreen } from '@/components/dates/DatesScreen';
import { FortuneScreen } from '@/components/fortune/screens';
import { CompassScreen } from '@/components/lazyScreens';
import { usePreload } from '@/hooks/usePreload';

/** The converter is left out, because it starts on the date at which it mounts. */
const PRERENDER_ORDER = ['index', 'dates', 'compass', 'fortune', 'more', 'search'];

/** True once every tab's code has loaded. The compass, the slowest to evaluate, goes first. */
function useIsTabCodeLoaded(): boolean {
  const [isLoaded, setIsLoaded] = useState(false);
  const loaders = useMemo(() => {
    async function markLoaded(): Promise<boolean> {
      startTransition(() => setIsLoaded(true));
      return true;
    }
    return [CompassScreen.preload, DatesScreen.preload, FortuneScreen.preload, markLoaded];
  }, []);
  usePreload(loaders);
  return isLoaded;
}

/**
 * Names the tab routes to mount ahead of their first visit. The list grows by one route per
 * transition, so a tap interrupts the work.
 */
export function usePrerenderedTabs(): string[] {
  const isCodeLoaded = useIsTabCodeLoaded();
  const [tabCount, setTabCount] = useState(0);

  useEffect(() => {
    if (!isCodeLoaded || tabCount === PRERENDER_ORDER.length) return;
    startTransition(() => setTabCount(tabCount + 1));
  }, [isCodeLoaded, tabCount]);

  return PRERENDER_ORDER.slice(0, tabCount);
}

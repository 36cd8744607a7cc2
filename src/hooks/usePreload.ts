import { useNavigation } from 'expo-router';
import { useEffect } from 'react';
import type { Loader } from './useLazy';

const INTERVAL_MS = 50;

/**
 * Loads the lazy modules that a screen links to, whenever it gains focus. The loaders run in order,
 * so a tap waits for one at most, and stop at the first failure. `loaders` must be a stable array.
 */
export function usePreload(loaders: readonly Loader[] | undefined): void {
  const navigation = useNavigation();

  useEffect(() => {
    let isMounted = true;

    async function runLoaders(): Promise<void> {
      for (const load of loaders ?? []) {
        await new Promise((resolve) => setTimeout(resolve, INTERVAL_MS));
        if (!isMounted || !navigation.isFocused()) return;
        const isLoaded = await load();
        if (!isLoaded) return;
      }
    }

    void runLoaders();
    // `useFocusEffect` would render the calling screen a second time on mount.
    const unsubscribe = navigation.addListener('focus', runLoaders);
    return () => {
      isMounted = false;
      unsubscribe();
    };
  }, [loaders, navigation]);
}

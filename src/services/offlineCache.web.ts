import { Workbox } from 'workbox-window';
import { onResume } from './clock';
import type { OfflineCache } from './offlineCache';

function createOfflineCache(): OfflineCache {
  const workbox = new Workbox('/sw.js');
  return {
    async register(onUpdateReady) {
      workbox.addEventListener('waiting', () => {
        // Activation deletes the running build's lazy chunks from the cache, so the page reloads.
        workbox.addEventListener('controlling', () => window.location.reload());
        onUpdateReady();
      });
      await workbox.register();
      // Browsers check for updates only on navigation, and an installed app can stay open for days.
      // `update()` rejects while offline; the next resume retries.
      onResume(() => void workbox.update().catch(() => undefined));
    },
    applyUpdate: () => workbox.messageSkipWaiting(),
  };
}

/** Undefined on an insecure origin, where browsers do not expose service workers. */
export const offlineCache = 'serviceWorker' in navigator ? createOfflineCache() : undefined;

import { storageKey } from './storage';

/** Without this, a second tab would save its stale copy over the first one's changes. */
export function onWrittenElsewhere(name: string, listener: () => void): void {
  window.addEventListener('storage', (event) => {
    if (event.key === storageKey(name)) listener();
  });
}

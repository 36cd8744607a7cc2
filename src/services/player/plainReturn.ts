import { AppState, Linking } from 'react-native';

/** A link, or a reminder's tap, can arrive just after the app has come forward. */
const SETTLE_MS = 300;

/**
 * Calls back when the app returns from the background with no errand: no link came with it, and
 * nothing has changed the page.
 */
export function onPlainReturn(currentPage: () => string, listener: () => void): () => void {
  let leftFrom: string | null = null;
  let settling: ReturnType<typeof setTimeout> | undefined;

  const links = Linking.addEventListener('url', () => (leftFrom = null));
  const states = AppState.addEventListener('change', (state) => {
    clearTimeout(settling);
    if (state === 'background') leftFrom = currentPage();
    if (state !== 'active') return;
    settling = setTimeout(() => {
      if (leftFrom === currentPage()) listener();
      leftFrom = null;
    }, SETTLE_MS);
  });

  return () => {
    clearTimeout(settling);
    links.remove();
    states.remove();
  };
}

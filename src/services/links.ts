import { Linking } from 'react-native';

/** Fires when a link, such as the widget's, reaches the running app. */
export function onLinkOpened(listener: () => void): () => void {
  const subscription = Linking.addEventListener('url', listener);
  return () => subscription.remove();
}

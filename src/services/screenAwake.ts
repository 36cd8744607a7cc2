import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

let holds = 0;

/** Keeps the screen on until the returned function is called. A refusal changes nothing else. */
export function holdScreenAwake(): () => void {
  const tag = `hold-${++holds}`;
  const activate = (): Promise<void> => activateKeepAwakeAsync(tag).catch(() => {});
  let active = activate();
  // A browser drops the hold whenever its tab is hidden.
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') active = activate();
  });
  return () => {
    subscription.remove();
    active.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}

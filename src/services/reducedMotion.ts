import { AccessibilityInfo } from 'react-native';

/** Calls `listener` with the system's current setting and with each change. Returns an unsubscriber. */
export function watchReducedMotion(listener: (isEnabled: boolean) => void): () => void {
  void AccessibilityInfo.isReduceMotionEnabled().then(listener);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', listener);
  return () => subscription.remove();
}

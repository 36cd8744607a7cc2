import { Animated, Easing, Platform } from 'react-native';

/** An ease-out animation, which runs on the UI thread on native platforms. */
export function createTiming(
  value: Animated.Value,
  toValue: number,
  durationMs: number,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    toValue,
    duration: durationMs,
    easing: Easing.out(Easing.cubic),
    useNativeDriver: Platform.OS !== 'web',
    // A running interaction would stop lists from rendering more rows.
    isInteraction: false,
  });
}

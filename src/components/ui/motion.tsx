import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { MOTION, SHEET_SLIDE_DISTANCE } from '@/constants/tokens';

// Reanimated skips these animations when the system's reduced motion setting is on.

/** Slides up into position when it mounts. */
export function SlideUpView({ style, ...props }: ViewProps): ReactElement {
  const offset = useSharedValue(SHEET_SLIDE_DISTANCE);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: MOTION.sheet, easing: Easing.out(Easing.cubic) }));
  }, [offset]);

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}

export function PulsingView({ style, ...props }: ViewProps): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: MOTION.pulse / 2 }), -1, true));
  }, [opacity]);

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}

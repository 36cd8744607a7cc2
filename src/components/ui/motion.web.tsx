import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

// CSS animations, defined in tailwind.config.js, keep Reanimated out of the start-up script.

export function SlideUpView(props: ViewProps): ReactElement {
  return <View className="web:motion-safe:animate-slide-up" {...props} />;
}

export function PulsingView(props: ViewProps): ReactElement {
  return <View className="web:motion-safe:animate-pulse" {...props} />;
}

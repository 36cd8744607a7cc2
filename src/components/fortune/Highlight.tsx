import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Outlines the card that it is in, without moving anything. */
export function Highlight(): ReactElement {
  return <View className="absolute inset-0 rounded-card border-2 border-accent" />;
}

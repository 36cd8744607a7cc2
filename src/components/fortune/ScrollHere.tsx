import type { ReactElement, RefObject } from 'react';
import { View, type ScrollView } from 'react-native';

/** A direct child of a Screen, which scrolls to it when it appears. A new key does so again. */
export function ScrollHere({ scroller }: { scroller: RefObject<ScrollView | null> }): ReactElement {
  return (
    <View
      className="-mb-2"
      onLayout={({ nativeEvent }) =>
        scroller.current?.scrollTo({ y: nativeEvent.layout.y, animated: false })
      }
    />
  );
}

import { useState, type ReactElement } from 'react';
import { flushSync } from 'react-dom';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { MOTION } from '@/constants/tokens';
import type { PagerProps } from './Pager';

const SLOP = 12;
/** A flick counts as the distance that it would cover in this many seconds. */
const FLICK_SECONDS = 0.15;
const TURN_AT = 0.25;

/** react-native-pager-view has no web build. Neighbours are drawn only while the pages move. */
export function Pager({
  page,
  hasPage = () => true,
  renderPage,
  onChange,
}: PagerProps): ReactElement {
  const [width, setWidth] = useState(0);
  const [moving, setMoving] = useState(false);
  const offset = useSharedValue(0);
  const dragged = useSharedValue(false);
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SLOP, SLOP])
    .failOffsetY([-2 * SLOP, 2 * SLOP])
    .onStart(() => {
      setMoving(true);
      dragged.set(true);
    })
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, released) => {
      const step = -Math.sign(translationX);
      const reach = -step * (translationX + velocityX * FLICK_SECONDS);
      if (released && reach > width * TURN_AT && hasPage(page + step)) {
        // The page and the offset must change in one frame.
        flushSync(() => onChange(page + step));
        offset.set(translationX + step * width);
      }
      offset.set(withTiming(0, { duration: MOTION.fade }, (rested) => rested && setMoving(false)));
    });

  return (
    // A mouse drag ends in a click on whatever it began on.
    <div
      style={{ display: 'contents' }}
      onPointerDownCapture={() => dragged.set(false)}
      onClickCapture={(click) => dragged.get() && click.detail > 0 && click.stopPropagation()}
    >
      <GestureDetector gesture={pan} touchAction="pan-y">
        <View
          className="swipe-area flex-1 overflow-hidden"
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Animated.View style={[{ flex: 1 }, sliding]}>
            {(moving ? [page - 1, page, page + 1] : [page]).filter(hasPage).map((shown) => (
              <View
                key={shown}
                aria-hidden={shown !== page}
                className="absolute h-full w-full"
                style={{ left: `${(shown - page) * 100}%` }}
              >
                {renderPage(shown)}
              </View>
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
    </div>
  );
}

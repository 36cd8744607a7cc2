import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export interface SeekSliderProps {
  label: string;
  valueText: string;
  positionSec: number;
  durationSec: number;
  enabled: boolean;
  /** Reports the position under the finger, and null when the drag ends. */
  onDrag: (positionSec: number | null) => void;
  onSeek: (positionSec: number) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_SEC = 10;

export function SeekSlider(props: SeekSliderProps): ReactElement {
  const { positionSec, durationSec, enabled, onDrag, onSeek } = props;
  const [width, setWidth] = useState(1);

  const gesture = useMemo(() => {
    const getPositionAt = (x: number): number => Math.max(0, Math.min(x / width, 1)) * durationSec;
    const pan = Gesture.Pan()
      .enabled(enabled)
      .minDistance(2)
      .runOnJS(true)
      .onUpdate(({ x }) => onDrag(getPositionAt(x)))
      .onEnd(({ x }, released) => released && onSeek(getPositionAt(x)))
      .onFinalize(() => onDrag(null));
    const tap = Gesture.Tap()
      .enabled(enabled)
      .maxDuration(10_000)
      .runOnJS(true)
      .onEnd(({ x }) => onSeek(getPositionAt(x)));
    return Gesture.Race(pan, tap);
  }, [enabled, width, durationSec, onDrag, onSeek]);

  const progress =
    `${durationSec > 0 ? Math.min(positionSec / durationSec, 1) * 100 : 0}%` as const;
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS does not map role="slider" to its adjustable trait.
        accessibilityRole="adjustable"
        aria-label={props.label}
        aria-disabled={!enabled}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={Math.floor(positionSec)}
        aria-valuetext={props.valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          onSeek(positionSec + direction * ACCESSIBILITY_STEP_SEC);
        }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className="mx-2 h-touch justify-center"
      >
        <View className="h-1.5 overflow-hidden rounded-full bg-line">
          <View className="h-full bg-accent" style={{ width: progress }} />
        </View>
        {enabled && (
          <View
            className="absolute top-3 -ml-2.5 h-5 w-5 rounded-full bg-accent"
            style={{ left: progress }}
          />
        )}
      </View>
    </GestureDetector>
  );
}

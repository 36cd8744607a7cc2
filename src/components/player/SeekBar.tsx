import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Text } from '@/components/ui';
import { useDuration } from '@/hooks/player/useDuration';
import { useMessages } from '@/hooks/useMessages';
import { timeText, type Track } from '@/lib/player';
import { playerMessages } from '@/locales/player';
import { seek } from '@/stores/player/controls';
import { playbackStore } from '@/stores/player/playback';

/** Seconds moved by a screen reader's swipe, or by a key. */
const STEPS: Record<string, number> = {
  increment: 10,
  ArrowRight: 10,
  ArrowUp: 10,
  decrement: -10,
  ArrowLeft: -10,
  ArrowDown: -10,
  Home: -Infinity,
  End: Infinity,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEYBOARD = { tabIndex: 0, onKeyDown: ({ key }: { key: string }) => step(key) } as const;

function step(name: string): void {
  if (name in STEPS) seek(playbackStore.getState().positionSec + STEPS[name]);
}

export function SeekBar({ track }: { track: Track }): ReactElement {
  const t = useMessages(playerMessages);
  const duration = useDuration(track) ?? 0;
  const played = useStore(playbackStore, ({ positionSec }) => positionSec);
  const enabled = useStore(playbackStore, ({ status }) => status !== 'stopped') && duration > 0;
  const [width, setWidth] = useState(1);
  const [dragged, setDragged] = useState<number | null>(null);

  const drag = useMemo(() => {
    const secondsAt = (x: number): number => Math.max(0, Math.min(x / width, 1)) * duration;
    const pan = Gesture.Pan()
      .enabled(enabled)
      .minDistance(2)
      .runOnJS(true)
      .onUpdate(({ x }) => setDragged(secondsAt(x)))
      .onEnd(({ x }, released) => released && seek(secondsAt(x)))
      .onFinalize(() => setDragged(null));
    const tap = Gesture.Tap()
      .enabled(enabled)
      .maxDuration(10_000)
      .runOnJS(true)
      .onEnd(({ x }) => seek(secondsAt(x)));
    return Gesture.Race(pan, tap);
  }, [enabled, width, duration]);

  const position = dragged ?? played;
  const share = `${duration > 0 ? Math.min(position / duration, 1) * 100 : 0}%` as const;
  const times = { position: timeText(position), duration: timeText(duration) };
  return (
    <View>
      <GestureDetector gesture={drag}>
        <View
          accessible
          role="slider"
          aria-label={t('position')}
          aria-disabled={!enabled}
          aria-valuemin={0}
          aria-valuemax={duration}
          aria-valuenow={Math.floor(position)}
          aria-valuetext={t('positionOf', times)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
          {...KEYBOARD}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className="mx-2 h-touch justify-center"
        >
          <View className="h-1.5 overflow-hidden rounded-full bg-line">
            <View className="h-full bg-accent" style={{ width: share }} />
          </View>
          {enabled && (
            <View
              className="absolute top-3 -ml-2.5 h-5 w-5 rounded-full bg-accent"
              style={{ left: share }}
            />
          )}
        </View>
      </GestureDetector>
      <View aria-hidden className="pointer-events-none -mt-2.5 flex-row justify-between px-2">
        <Text variant="label" tone={dragged === null ? 'soft' : 'accent'}>
          {times.position}
        </Text>
        <Text variant="label" tone="soft">
          {duration > 0 ? times.duration : null}
        </Text>
      </View>
    </View>
  );
}

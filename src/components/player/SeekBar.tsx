import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/ui';
import { useDuration } from '@/hooks/player/useDuration';
import { useMessages } from '@/hooks/useMessages';
import { timeText, type Track } from '@/lib/player';
import { playerMessages } from '@/locales/player';
import { seek } from '@/stores/player/controls';
import { playbackStore } from '@/stores/player/playback';
import { SeekSlider } from './SeekSlider';

export function SeekBar({ track }: { track: Track }): ReactElement {
  const t = useMessages(playerMessages);
  const duration = useDuration(track) ?? 0;
  const played = useStore(playbackStore, ({ positionSec }) => positionSec);
  const enabled = useStore(playbackStore, ({ status }) => status !== 'stopped') && duration > 0;
  const [dragged, setDragged] = useState<number | null>(null);

  const position = dragged ?? played;
  const times = { position: timeText(position), duration: timeText(duration) };
  return (
    <View>
      <SeekSlider
        label={t('position')}
        valueText={t('positionOf', times)}
        positionSec={position}
        durationSec={duration}
        enabled={enabled}
        onDrag={setDragged}
        onSeek={seek}
      />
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

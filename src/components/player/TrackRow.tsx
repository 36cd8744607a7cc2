import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Tap, Text } from '@/components/ui';
import { useDuration } from '@/hooks/player/useDuration';
import { useMessages } from '@/hooks/useMessages';
import { timeText, titleOf, type Track } from '@/lib/player';
import { playerMessages } from '@/locales/player';
import { chooseTrack } from '@/stores/player/controls';
import { libraryStore } from '@/stores/player/library';
import { playbackStore } from '@/stores/player/playback';

const MARKS = {
  waiting: { name: 'play-outline', tone: 'faint' },
  playing: { name: 'volume-high', tone: 'accent' },
  paused: { name: 'play', tone: 'accent' },
  unplayable: { name: 'alert-circle-outline', tone: 'caution' },
} as const;

interface Props {
  track: Track;
  first: boolean;
  last: boolean;
}

/** One slice of the list's card, since only the rows in view are drawn. */
export const TrackRow = memo(function TrackRow({ track, first, last }: Props): ReactElement {
  const t = useMessages(playerMessages);
  const seconds = useDuration(track);
  const failed = useStore(libraryStore, ({ unplayable }) => unplayable.has(track.path));
  const current = useStore(playbackStore, (playback) =>
    playback.status !== 'stopped' && playback.track?.path === track.path ? playback.status : null,
  );
  const mark = failed ? 'unplayable' : current;
  const [title, duration] = [titleOf(track), seconds === null ? null : timeText(seconds)];
  const corners = `${first ? 'rounded-t-card border-t' : ''} ${last ? 'rounded-b-card' : ''}`;
  return (
    <View className={`overflow-hidden border-x border-b border-line bg-card ${corners}`}>
      <Tap
        aria-label={[title, duration, mark && t(`status.${mark}`)].filter(Boolean).join(', ')}
        onPress={() => chooseTrack(track)}
        className={`min-h-row flex-row items-center gap-3 px-4 py-2 ${current ? 'bg-tint' : 'bg-transparent'}`}
      >
        <Icon {...MARKS[mark ?? 'waiting']} size={20} />
        <View className="flex-1">
          <Text face="system" tone={current ? 'accent' : 'text'}>
            {title}
          </Text>
          {failed && (
            <Text variant="label" tone="caution">
              {t('status.unplayable')}
            </Text>
          )}
        </View>
        <Text variant="secondary" tone="soft">
          {duration}
        </Text>
      </Tap>
    </View>
  );
});

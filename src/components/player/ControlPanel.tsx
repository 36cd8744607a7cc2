import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { COLUMN, Icon, IconButton, Tap } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { useSaved } from '@/hooks/useSaved';
import { openingTrack, titleOf } from '@/lib/player';
import { playerMessages } from '@/locales/player';
import { next, playOrPause, previous } from '@/stores/player/controls';
import { libraryStore } from '@/stores/player/library';
import { playbackStore } from '@/stores/player/playback';
import { playerStore } from '@/stores/player/preferences';
import { LimitButton, RepeatButton } from './ModeButtons';
import { SeekBar } from './SeekBar';
import { TrackHeading } from './TrackHeading';

const TRANSPORT_WIDTH = 160;
/** What the labels on either side need, at the standard text size, to break no word. */
const MODE_LABELS_WIDTH = 96;

function PlayButton(): ReactElement {
  const t = useMessages(playerMessages);
  const action = useStore(playbackStore, ({ status }) => (status === 'playing' ? 'pause' : 'play'));
  // A triangle looks centred a little to the right of the centre.
  const nudge = action === 'play' ? 'pl-1' : 'pl-0';
  return (
    <Tap
      aria-label={t(action)}
      onPress={playOrPause}
      className={`h-16 w-16 items-center justify-center rounded-full bg-accent ${nudge}`}
    >
      <Icon name={action} tone="onAccent" size={30} />
    </Tap>
  );
}

function Buttons(): ReactElement {
  const t = useMessages(playerMessages);
  const { contentWidth, scale } = useLayout();
  const oneRow = contentWidth - TRANSPORT_WIDTH >= MODE_LABELS_WIDTH * scale;
  const transport = (
    <View className="flex-row items-center justify-center gap-1">
      <IconButton icon="play-skip-back" label={t('previous')} onPress={previous} />
      <PlayButton />
      <IconButton icon="play-skip-forward" label={t('next')} onPress={next} />
    </View>
  );
  return (
    <View className="px-1 pt-1">
      {!oneRow && transport}
      <View className="flex-row items-center gap-1">
        <RepeatButton />
        {oneRow && transport}
        <LimitButton />
      </View>
    </View>
  );
}

/** The raised bar under the list. At rest it shows the track that Play would start. */
export function ControlPanel(): ReactElement | null {
  const t = useMessages(playerMessages);
  const { bottom } = useSafeAreaInsets();
  const { lastName } = useSaved(playerStore).value;
  const cued = useStore(
    libraryStore,
    (library) => openingTrack(library, lastName) ?? library.tracks.at(0),
  );
  const track = useStore(playbackStore, (playback) => playback.track) ?? cued;
  if (!track) return null;
  return (
    <View
      role="region"
      aria-label={t('nowPlaying')}
      className={`${COLUMN} rounded-t-sheet border border-b-0 border-line bg-raised`}
      style={{ paddingBottom: Math.max(bottom, 12) }}
    >
      <View className="px-4 pt-4">
        <TrackHeading title={titleOf(track)} size="full" />
        <SeekBar key={track.path} track={track} />
      </View>
      <Buttons />
    </View>
  );
}

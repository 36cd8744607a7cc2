import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { COLUMN, IconButton, Tap } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { playerMessages } from '@/locales/player';
import { playOrPause, stop } from '@/stores/player/controls';
import { playbackStore } from '@/stores/player/playback';
import { TrackHeading } from './TrackHeading';

export function NowPlayingBar(): ReactElement {
  const t = useMessages(playerMessages);
  const title = useStore(playbackStore, (playback) => playback.title);
  const action = useStore(playbackStore, ({ status }) => (status === 'playing' ? 'pause' : 'play'));
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="region"
      aria-label={t('nowPlaying')}
      className="border-t border-line bg-raised"
      style={{ paddingBottom: bottom }}
    >
      <View className={`${COLUMN} flex-row items-center gap-1 pr-2`}>
        <Tap
          accessibilityHint={t('open')}
          onPress={() => router.navigate('/player')}
          className="min-h-row flex-1 justify-center py-1.5 pl-4"
        >
          <TrackHeading title={title} size="small" />
        </Tap>
        <IconButton icon={action} tone="accent" label={t(action)} onPress={playOrPause} />
        <IconButton icon="close" tone="soft" label={t('stop')} onPress={stop} />
      </View>
    </View>
  );
}

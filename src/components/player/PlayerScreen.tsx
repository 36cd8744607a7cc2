import { useFocusEffect } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { Chip, IconButton, Screen, Text, usePageStyle } from '@/components/ui';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import { playerMessages } from '@/locales/player';
import { playerLinkMessages } from '@/locales/playerLink';
import { followFolder, libraryStore, requestFolder } from '@/stores/player/library';
import { ControlPanel } from './ControlPanel';
import { FolderAlert, FolderFootnotes } from './FolderNotes';
import { FolderState } from './FolderState';
import { PICKS_FILES } from './place';
import { TrackRow } from './TrackRow';

function FolderButton(): ReactElement {
  const t = useMessages(playerMessages);
  const Control = useLayout().narrow ? IconButton : Chip;
  return PICKS_FILES ? (
    <Control icon="add" label={t('addFiles')} onPress={requestFolder} />
  ) : (
    <Control icon="refresh" label={t('lookAgain')} onPress={requestFolder} />
  );
}

export function PlayerScreen(): ReactElement {
  const t = useMessages(playerMessages);
  const link = useMessages(playerLinkMessages);
  const tracks = useStore(libraryStore, (library) => library.tracks);
  const count = tracks.length;
  const page = usePageStyle();
  useFocusEffect(followFolder);

  return (
    <Screen title={link('title')} scroll={false} actions={count > 0 && <FolderButton />}>
      <FolderAlert />
      <FlatList
        data={tracks}
        keyExtractor={({ path }) => path}
        renderItem={({ item, index }) => (
          <TrackRow track={item} first={index === 0} last={index === count - 1} />
        )}
        windowSize={7}
        style={{ flex: 1 }}
        contentContainerStyle={page}
        ListHeaderComponent={
          count > 0 ? (
            <Text
              role="heading"
              aria-level={2}
              variant="label"
              tone="faint"
              bold
              className="px-1 pb-2"
            >
              {PICKS_FILES ? t('picked', { count }) : link('inFolder', { count })}
            </Text>
          ) : null
        }
        ListEmptyComponent={FolderState}
        ListFooterComponent={FolderFootnotes}
      />
      <ControlPanel />
    </Screen>
  );
}

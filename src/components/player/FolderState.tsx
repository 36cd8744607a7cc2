import type { ReactElement } from 'react';
import { Linking, Platform, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, EmptyState, Icon, Skeleton, Text } from '@/components/ui';
import { useMessages } from '@/hooks/useMessages';
import { commonMessages } from '@/locales/common';
import { playerMessages } from '@/locales/player';
import { playerLinkMessages } from '@/locales/playerLink';
import type { NoAccess } from '@/services/player/trackFolder';
import { libraryStore, requestFolder } from '@/stores/player/library';
import { PICKS_FILES } from './place';

function NothingPicked({ glyph }: { glyph: string }): ReactElement {
  const t = useMessages(playerMessages);
  return (
    <EmptyState glyph={glyph} title={t('empty.title')} body={t('empty.web')}>
      <Button icon="folder-open-outline" label={t('chooseFiles')} onPress={requestFolder} />
    </EmptyState>
  );
}

function EmptyFolder({ glyph }: { glyph: string }): ReactElement {
  const t = useMessages(playerMessages);
  const common = useMessages(commonMessages);
  const system = Platform.OS === 'ios' ? 'ios' : 'android';
  return (
    <EmptyState glyph={glyph} title={t('empty.title')} body={t(`empty.${system}`)}>
      <View className="mb-1 flex-row items-center justify-center gap-2 rounded-cell bg-well p-3">
        <Icon name="folder-outline" tone="accent" />
        <Text variant="secondary" className="shrink">
          {t(`path.${system}`, { app: common('appName') })}
        </Text>
      </View>
      <Button label={t('lookAgain')} onPress={requestFolder} />
    </EmptyState>
  );
}

function NeedsAccess({ glyph, reason }: { glyph: string; reason: NoAccess }): ReactElement {
  const t = useMessages(playerMessages);
  const common = useMessages(commonMessages);
  const blocked = reason === 'blocked';
  return (
    <EmptyState glyph={glyph} title={t('access.title')} body={t(`access.${reason}`)}>
      {blocked && (
        <Button label={t('access.settings')} onPress={() => void Linking.openSettings()} />
      )}
      <Button
        kind={blocked ? 'quiet' : 'solid'}
        label={reason === 'unasked' ? t('access.allow') : common('retry')}
        onPress={requestFolder}
      />
    </EmptyState>
  );
}

/** Stands where the list would be, and says how to get one. */
export function FolderState(): ReactElement | null {
  const glyph = useMessages(playerLinkMessages)('glyph');
  const status = useStore(libraryStore, (library) => library.status);
  if (status === 'loading') return <Skeleton cards={2} />;
  if (status === 'failed') return null;
  if (status !== 'ready') return <NeedsAccess glyph={glyph} reason={status} />;
  return PICKS_FILES ? <NothingPicked glyph={glyph} /> : <EmptyFolder glyph={glyph} />;
}

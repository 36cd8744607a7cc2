import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AccountChip } from '@/components/account/AccountLinks';
import { Button, IconButton, Screen } from '@/components/ui';
import { useRecoveryOutcome } from '@/hooks/board/usePostRecovery';
import { useFeed } from '@/hooks/board/usePosts';
import { useMessages } from '@/hooks/useMessages';
import { boardMessages } from '@/locales/board';
import { boardLinksMessages } from '@/locales/boardLinks';
import { BoardRows } from './BoardRows';
import { PostList } from './PostList';
import { PostRecoveryNotice } from './PostRecoveryNotice';

export function FeedScreen(): ReactElement {
  const t = useMessages(boardMessages);
  const links = useMessages(boardLinksMessages);
  const feed = useFeed();
  const recoveryOutcome = useRecoveryOutcome();
  return (
    <Screen
      title={links('title')}
      dial
      scroll={false}
      actions={
        <>
          <IconButton
            icon="refresh"
            tone="soft"
            label={t('refresh')}
            disabled={feed.isFetching}
            onPress={feed.refresh}
          />
          <AccountChip />
        </>
      }
      footer={
        <Button
          icon="create-outline"
          label={t('write')}
          onPress={() => router.navigate('/board/compose')}
        />
      }
    >
      <PostList
        name="visible"
        list={feed}
        header={recoveryOutcome && <PostRecoveryNotice outcome={recoveryOutcome} />}
        footer={feed.items && <BoardRows />}
      />
    </Screen>
  );
}

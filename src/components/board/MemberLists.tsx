import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SignInSteps } from '@/components/account/SignInSteps';
import { COLUMN, Screen, Segmented } from '@/components/ui';
import { useMember } from '@/hooks/board/useMember';
import { usePostList } from '@/hooks/board/usePosts';
import { useMessages } from '@/hooks/useMessages';
import { boardMessages } from '@/locales/board';
import type { PostList as ListName } from '@/services/board';
import { BoardNotice } from './BoardNotice';
import { PostList } from './PostList';
import { ToBoardButton } from './ToBoardButton';

const QUEUES = ['reported', 'hidden'] as const;

function NamedList({ name }: { name: ListName }): ReactElement {
  return <PostList name={name} list={usePostList(name)} />;
}

/** Also the one place where an author finds a post of theirs that is hidden. */
export function MyPostsScreen(): ReactElement {
  const t = useMessages(boardMessages);
  return (
    <SignInSteps>
      <Screen title={t('mine')} scroll={false}>
        <NamedList name="mine" />
      </Screen>
    </SignInSteps>
  );
}

export function ReviewScreen(): ReactElement {
  const t = useMessages(boardMessages);
  const [queue, setQueue] = useState<(typeof QUEUES)[number]>('reported');
  if (!useMember()?.isModerator) {
    return (
      <Screen title={t('review.title')}>
        <BoardNotice title={t('review.closed')} body={t('review.closedBody')}>
          <ToBoardButton />
        </BoardNotice>
      </Screen>
    );
  }
  return (
    <Screen title={t('review.title')} scroll={false}>
      <View className={`${COLUMN} px-4 pb-2`}>
        <Segmented
          label={t('review.title')}
          options={QUEUES.map((value) => ({ value, label: t(`review.${value}`) }))}
          value={queue}
          onChange={setQueue}
        />
      </View>
      <NamedList key={queue} name={queue} />
    </Screen>
  );
}

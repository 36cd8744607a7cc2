import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, Button, Card, goBack, Screen, Skeleton, Text } from '@/components/ui';
import { usePost } from '@/hooks/board/usePosts';
import { useUnblocked } from '@/hooks/board/useUnblocked';
import { useMessages } from '@/hooks/useMessages';
import type { Post } from '@/lib/board';
import { boardMessages } from '@/locales/board';
import { setBlocked } from '@/stores/board/blocked';
import { ActionSheet } from './ActionSheet';
import { BoardNotice } from './BoardNotice';
import { Byline } from './Byline';
import { Comments } from './Comments';
import { MoreButton } from './PostCard';
import { ReadFailed } from './Problem';
import { ToBoardButton } from './ToBoardButton';

function WholePost({ post }: { post: Post }): ReactElement {
  const t = useMessages(boardMessages);
  if (useUnblocked([post]).length === 0) {
    return (
      <BoardNotice title={t('blocked.postTitle')} body={t('blocked.postBody')}>
        <Button kind="quiet" label={t('blocked.undo')} onPress={() => setBlocked(post, false)} />
      </BoardNotice>
    );
  }
  return (
    <>
      {post.status === 'hidden' && (
        <Banner icon="eye-off-outline" title={t('post.hiddenTitle')} body={t('post.hiddenBody')} />
      )}
      <Card role="article" className="gap-3 p-4">
        <Text selectable role="heading" aria-level={2} variant="header" face="system">
          {post.title}
        </Text>
        <View className="flex-row">
          <Byline of={post} />
        </View>
        <Text selectable face="system">
          {post.body}
        </Text>
      </Card>
      <Comments key={post.id} post={post} />
    </>
  );
}

export function PostScreen({ id }: { id: string }): ReactElement {
  const t = useMessages(boardMessages);
  const navigation = useNavigation();
  const { post, failure, refresh } = usePost(id);
  const [menuFor, setMenuFor] = useState<Post>();
  return (
    <Screen
      title={t('post.title')}
      actions={post && <MoreButton name={post.title} onPress={() => setMenuFor(post)} />}
    >
      {post && <WholePost post={post} />}
      {post === null && (
        <BoardNotice title={t('post.goneTitle')} body={t('post.goneBody')}>
          <ToBoardButton />
        </BoardNotice>
      )}
      {post === undefined &&
        (failure ? <ReadFailed failure={failure} refresh={refresh} /> : <Skeleton cards={2} />)}
      {menuFor && (
        <ActionSheet
          about={menuFor}
          onClose={() => setMenuFor(undefined)}
          onDone={(name) => name === 'deletePost' && navigation.isFocused() && goBack()}
        />
      )}
    </Screen>
  );
}

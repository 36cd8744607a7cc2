import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, RefreshControl, View } from 'react-native';
import { Skeleton, usePageStyle } from '@/components/ui';
import { useMember } from '@/hooks/board/useMember';
import { useMoments } from '@/hooks/board/useMoments';
import type { Paged } from '@/hooks/board/usePaged';
import { useUnblocked } from '@/hooks/board/useUnblocked';
import { useMessages } from '@/hooks/useMessages';
import type { Post } from '@/lib/board';
import { boardMessages } from '@/locales/board';
import { useLook } from '@/providers/LookProvider';
import type { PostList as ListName } from '@/services/board';
import { ActionSheet } from './ActionSheet';
import { BoardNotice } from './BoardNotice';
import { PostCard } from './PostCard';
import { ReadFailed, WriteButton } from './Problem';

const CARDS_IN_VIEW = 5;
/** Fills a small phone. On a taller one, the rest follow in the list's next batch. */
const CARDS_IN_FIRST_PAINT = 3;

interface Props {
  name: ListName;
  list: Paged<Post> & { fetchedAt?: number | null };
  header?: ReactNode;
  footer?: ReactNode;
}

export function PostList({ name, list, header, footer }: Props): ReactElement {
  const { items, failure, fetchedAt, more } = list;
  const t = useMessages(boardMessages);
  const { dayAndTime } = useMoments();
  const { colours } = useLook();
  const page = usePageStyle();
  const posts = useUnblocked(items);
  const [menuFor, setMenuFor] = useState<Post>();
  const [isPulled, setIsPulled] = useState(false);

  const scroller = useRef<FlatList<Post>>(null);
  const uid = useMember()?.uid;
  const ownNewest = posts[0]?.authorId === uid ? posts[0]?.id : undefined;
  // One's own new post, and the notice of a failed refresh, are at the top.
  useEffect(() => {
    if (ownNewest || failure) scroller.current?.scrollToOffset({ offset: 0, animated: false });
  }, [ownNewest, failure]);

  function pull(): void {
    setIsPulled(true);
    void list.refresh().finally(() => setIsPulled(false));
  }

  return (
    <>
      <FlatList
        ref={scroller}
        data={posts}
        renderItem={({ item }) => <PostCard post={item} onMore={setMenuFor} />}
        initialNumToRender={CARDS_IN_FIRST_PAINT}
        maxToRenderPerBatch={CARDS_IN_VIEW}
        contentContainerStyle={[page, { gap: 8 }]}
        onEndReached={more?.failure ? undefined : more?.load}
        onEndReachedThreshold={1}
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            onRefresh={pull}
            tintColor={colours.accent}
            colors={[colours.accent]}
            progressBackgroundColor={colours.raised}
          />
        }
        ListHeaderComponent={
          header || failure ? (
            <View className="gap-2">
              {header}
              {failure && (
                <ReadFailed
                  {...list}
                  failure={failure}
                  body={items && fetchedAt ? t('fetchedAt', dayAndTime(fetchedAt)) : undefined}
                />
              )}
            </View>
          ) : null
        }
        ListEmptyComponent={
          <View>
            {!items && !failure && <Skeleton cards={CARDS_IN_VIEW} />}
            {items && !more && (
              <BoardNotice title={t(`empty.${name}.title`)} body={t(`empty.${name}.body`)} />
            )}
          </View>
        }
        ListFooterComponent={
          <View className="gap-2">
            {more && (
              <WriteButton status={more} kind="quiet" label={t('older')} onPress={more.load} />
            )}
            {footer}
          </View>
        }
      />
      {menuFor && <ActionSheet about={menuFor} onClose={() => setMenuFor(undefined)} />}
    </>
  );
}

import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Icon, IconButton, Tag, Tap, Text } from '@/components/ui';
import { useMember } from '@/hooks/board/useMember';
import { useLayout } from '@/hooks/useLayout';
import { useMessages } from '@/hooks/useMessages';
import type { Post } from '@/lib/board';
import { boardMessages } from '@/locales/board';
import { Byline } from './Byline';

/** More than two lines can hold. Laying out the rest of a long post would slow the list. */
const PREVIEW_LENGTH = 240;

export function MoreButton({ name, onPress }: { name: string; onPress: () => void }): ReactElement {
  const t = useMessages(boardMessages);
  return (
    <IconButton
      icon="ellipsis-horizontal"
      tone="soft"
      label={t('moreAbout', { name })}
      onPress={onPress}
    />
  );
}

function Standing({ post }: { post: Post }): ReactElement | null {
  const t = useMessages(boardMessages);
  const isHidden = post.status === 'hidden';
  const reports = useMember()?.isModerator ? post.reportCount : 0;
  if (!isHidden && reports === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2 pb-1">
      {isHidden && <Tag tone="caution" label={t('review.hidden')} />}
      {reports > 0 && <Tag tone="caution" label={t('review.reports', { reports })} />}
    </View>
  );
}

interface Props {
  post: Post;
  onMore: (post: Post) => void;
}

export const PostCard = memo(function PostCard({ post, onMore }: Props): ReactElement {
  const t = useMessages(boardMessages);
  const { narrow } = useLayout();
  const open = (): void => router.navigate(`/board/${post.id}`);
  return (
    <Card role="article">
      <Tap onPress={open} className="gap-1 px-4 pt-4">
        <Standing post={post} />
        <Text variant="heading" face="system">
          {post.title}
        </Text>
        <Text variant="secondary" tone="soft" face="system" numberOfLines={2}>
          {post.body.replace(/\s+/g, ' ').slice(0, PREVIEW_LENGTH)}
        </Text>
      </Tap>
      <View className="flex-row items-center pb-2 pl-4 pr-1.5 pt-1">
        <Byline of={post} />
        <Tap
          aria-label={t('reply')}
          onPress={open}
          className="min-h-touch min-w-touch flex-row items-center justify-center gap-1 px-2"
        >
          <Icon name="chatbubble-outline" size={18} />
          {!narrow && (
            <Text variant="label" tone="soft">
              {t('reply')}
            </Text>
          )}
        </Tap>
        <MoreButton name={post.title} onPress={() => onMore(post)} />
      </View>
    </Card>
  );
});

import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Card, Footnote, RowGroup, Section, Skeleton, Text } from '@/components/ui';
import { refetchComments, useComments, useOnDraftCommentListed } from '@/hooks/board/useComments';
import { useDraftForm } from '@/hooks/board/useDraftForm';
import { useMember } from '@/hooks/board/useMember';
import { useUnblocked } from '@/hooks/board/useUnblocked';
import { useMessages } from '@/hooks/useMessages';
import { commentForm, missingStep, type Comment, type Post } from '@/lib/board';
import { boardMessages } from '@/locales/board';
import { ActionSheet } from './ActionSheet';
import { Byline } from './Byline';
import { FormField } from './FormField';
import { MoreButton } from './PostCard';
import { ReadFailed, WriteButton } from './Problem';

function CommentForm({ postId, comments }: { postId: string; comments?: Comment[] }): ReactElement {
  const t = useMessages(boardMessages);
  const step = missingStep(useMember());
  const { control, status, submit, discard, clearFailure } = useDraftForm({
    key: postId,
    schema: commentForm,
    blank: { comment: '' },
    send: ({ comments }, { comment }, id) => comments.create({ id, postId, body: comment }),
    onSent: () => refetchComments(postId),
    onNoResponse: () => void refetchComments(postId),
  });

  useOnDraftCommentListed(postId, comments, () => {
    discard();
    if (status.failure) clearFailure();
  });

  if (step) {
    const label = t(step === 'signIn' ? 'comments.join' : 'comments.finish');
    return (
      <WriteButton status={status} label={label} onPress={() => router.navigate('/sign-in')} />
    );
  }
  return (
    <Card className="gap-3 p-4">
      <FormField
        control={control}
        name="comment"
        counted
        multiline
        label={t('comments.label')}
        readOnly={status.isBusy}
        style={{ minHeight: 88 }}
      />
      <WriteButton status={status} label={t('comments.send')} onPress={submit} />
    </Card>
  );
}

function CommentRow({ comment }: { comment: Comment }): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View role="article" className="pb-3 pl-4 pr-1.5 pt-1">
      <View className="flex-row items-center">
        <Byline of={comment} />
        <MoreButton name={comment.authorNick} onPress={() => setIsMenuOpen(true)} />
      </View>
      <Text selectable face="system" className="pr-2.5">
        {comment.body}
      </Text>
      {isMenuOpen && <ActionSheet about={comment} onClose={() => setIsMenuOpen(false)} />}
    </View>
  );
}

export function Comments({ post }: { post: Post }): ReactElement {
  const t = useMessages(boardMessages);
  const { items, failure, more, ...list } = useComments(post.id);
  const comments = useUnblocked(items);
  return (
    <Section title={t('comments.title')}>
      {post.status === 'visible' && <CommentForm postId={post.id} comments={items} />}
      {failure && <ReadFailed {...list} failure={failure} />}
      {!items && !failure && <Skeleton />}
      {items && comments.length === 0 && !more && <Footnote>{t('comments.none')}</Footnote>}
      {comments.length > 0 && (
        <RowGroup>
          {comments.map((comment) => (
            <CommentRow key={comment.id} comment={comment} />
          ))}
        </RowGroup>
      )}
      {more && (
        <WriteButton status={more} kind="quiet" label={t('comments.older')} onPress={more.load} />
      )}
    </Section>
  );
}

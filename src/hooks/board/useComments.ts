import { useEffect, useEffectEvent } from 'react';
import { commentForm, type Comment } from '@/lib/board';
import { readDraft } from '@/stores/board/drafts';
import { queries } from './queries';
import { amendPages, usePaged, type Paged } from './usePaged';

export function useComments(postId: string): Paged<Comment> {
  return usePaged(['comments', postId], ({ comments }) => comments.list(postId));
}

export function refetchComments(postId: string): Promise<void> {
  return queries.invalidateQueries({ queryKey: ['comments', postId] });
}

/** Calls `listener` when `comments` contains the unchanged draft, as after a lost response. */
export function useOnDraftCommentListed(
  postId: string,
  comments: Comment[] | undefined,
  listener: () => void,
): void {
  const onListed = useEffectEvent(listener);
  useEffect(() => {
    const { id, fields } = readDraft(postId);
    const body = commentForm.safeParse(fields).data?.comment;
    if (comments?.some((comment) => comment.id === id && comment.body === body)) onListed();
  }, [postId, comments]);
}

export function dropComment({ id, postId }: Comment): void {
  amendPages<Comment>(['comments', postId], (all) => all.filter((comment) => comment.id !== id));
}

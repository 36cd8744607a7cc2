import type { IconName } from '@/components/ui';
import { dropComment } from '@/hooks/board/useComments';
import { dropPosts, refetchPosts } from '@/hooks/board/usePosts';
import type { Comment, Member, Post } from '@/lib/board';
import type { BoardClient } from '@/services/board';
import { setBlocked } from '@/stores/board/blocked';

export const ACTION_ICONS = {
  deletePost: 'trash-outline',
  deleteComment: 'trash-outline',
  report: 'flag-outline',
  block: 'ban-outline',
  hide: 'eye-off-outline',
  keepHidden: 'eye-off-outline',
  restore: 'eye-outline',
  dismiss: 'checkmark-circle-outline',
} as const satisfies Record<string, IconName>;

export type ActionName = keyof typeof ACTION_ICONS;

export interface BoardAction {
  name: ActionName;
  /** Absent when the action concerns this phone alone. */
  request?: (client: BoardClient) => Promise<void>;
  apply: () => void;
}

function moderation(post: Post): BoardAction[] {
  const decide = (name: ActionName, verdict: 'hide' | 'restore'): BoardAction => ({
    name,
    request: ({ posts }) => posts.moderate({ postId: post.id, verdict }),
    apply: () => {
      if (name === 'hide') dropPosts('id', post.id);
      refetchPosts();
    },
  });
  const [change, uphold] =
    post.status === 'hidden'
      ? [decide('restore', 'restore'), decide('keepHidden', 'hide')]
      : [decide('hide', 'hide'), decide('dismiss', 'restore')];
  return post.needsReview ? [change, uphold] : [change];
}

function block(writing: Post | Comment): BoardAction {
  return { name: 'block', apply: () => setBlocked(writing, true) };
}

export function postActions(post: Post, member: Member | null): BoardAction[] {
  const actions = member?.isModerator ? moderation(post) : [];
  if (member?.uid === post.authorId) {
    const apply = (): void => {
      dropPosts('id', post.id);
      refetchPosts();
    };
    return [
      ...actions,
      { name: 'deletePost', request: ({ posts }) => posts.delete(post.id), apply },
    ];
  }
  if (post.status === 'visible') {
    actions.push({
      name: 'report',
      request: ({ posts }) => posts.report(post.id),
      apply: refetchPosts,
    });
  }
  return [...actions, block(post)];
}

export function commentActions(comment: Comment, member: Member | null): BoardAction[] {
  if (member?.uid !== comment.authorId) return [block(comment)];
  return [
    {
      name: 'deleteComment',
      request: ({ comments }) => comments.delete(comment),
      apply: () => dropComment(comment),
    },
  ];
}

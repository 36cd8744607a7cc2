import type { Comment } from '@/lib/board';
import { queries } from './queries';
import { amendPages, usePaged, type Paged } from './usePaged';

export function useComments(postId: string): Paged<Comment> {
  return usePaged(['comments', postId], ({ comments }) => comments.list(postId));
}

export function refetchComments(postId: string): Promise<void> {
  return queries.invalidateQueries({ queryKey: ['comments', postId] });
}

export function dropComment({ id, postId }: Comment): void {
  amendPages<Comment>(['comments', postId], (all) => all.filter((comment) => comment.id !== id));
}

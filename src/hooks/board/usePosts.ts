import { useQuery } from '@tanstack/react-query';
import type { BoardErrorCode, Post } from '@/lib/board';
import type { Page, PostList } from '@/services/board';
import { amendPage, keepPage, lastPageStore } from '@/stores/board/lastPage';
import { reconcilePostDraft } from '@/stores/board/postRecovery';
import { useSaved } from '../useSaved';
import { queries, useServer } from './queries';
import { useMember } from './useMember';
import { amendPages, usePaged, type Paged } from './usePaged';

const FEED = ['posts', 'visible'];

/** The board itself. Until the server answers, and if it does not, this is the page last fetched. */
export function useFeed(): Paged<Post> & { fetchedAt: number | null } {
  const { posts: kept, fetchedAt } = useSaved(lastPageStore).value;
  const feed = usePaged(
    FEED,
    ({ posts }) => posts.list('visible'),
    (posts) => {
      keepPage(posts, Date.now());
      for (const post of posts) reconcilePostDraft(post);
    },
  );
  return { ...feed, fetchedAt, items: feed.items ?? (kept.length > 0 ? kept : undefined) };
}

export function usePostList(list: PostList): Paged<Post> {
  return usePaged(['posts', list, useMember()?.uid], ({ posts }) => posts.list(list));
}

function listedPost(id: string): Post | undefined {
  return queries
    .getQueriesData<{ pages: Page<Post>[] }>({ queryKey: ['posts'] })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .concat(lastPageStore.getState().value.posts)
    .find((post) => post.id === id);
}

export function dropPosts(field: 'id' | 'authorId', value: string): void {
  const without = (posts: Post[]): Post[] => posts.filter((post) => post[field] !== value);
  amendPage(without);
  amendPages(['posts'], without);
}

export function refetchPosts(): void {
  for (const name of ['posts', 'post']) void queries.invalidateQueries({ queryKey: [name] });
}

export function showNewPost(post: Post): void {
  dropPosts('id', post.id);
  amendPage((posts) => [post, ...posts]);
  amendPages<Post>(FEED, (posts, page) => (page === 0 ? [post, ...posts] : posts));
  refetchPosts();
}

interface OnePost {
  /** Undefined while unknown; null when deleted, or hidden from this reader. */
  post?: Post | null;
  failure?: BoardErrorCode;
  refresh: () => Promise<unknown>;
}

export function usePost(id: string): OnePost {
  const { read } = useServer();
  const { data, error, refetch } = useQuery(
    {
      queryKey: ['post', id, useMember()?.uid],
      initialData: () => listedPost(id),
      queryFn: async () => {
        const post = await read(({ posts }) => posts.get(id));
        if (!post) dropPosts('id', id);
        return post;
      },
    },
    queries,
  );
  return { post: data, failure: error?.code, refresh: () => refetch() };
}

import * as z from 'zod/mini';
import { PAGE_SIZE, postSchema, type Post } from '@/lib/board';
import { createSavedStore } from '../savedStore';

const schema = z.object({ posts: z.array(postSchema), fetchedAt: z.nullable(z.number()) });

/** The newest posts as the server last gave them. It paints first, and stays when a read fails. */
export const lastPageStore = createSavedStore<z.infer<typeof schema>>('boardPage', {
  version: 1,
  schema,
  initial: { posts: [], fetchedAt: null },
});

export function keepPage(posts: Post[], fetchedAt: number): void {
  void lastPageStore.update(() => ({ posts, fetchedAt }));
}

export function amendPage(amend: (posts: Post[]) => Post[]): void {
  void lastPageStore.update((page) => ({ ...page, posts: amend(page.posts).slice(0, PAGE_SIZE) }));
}

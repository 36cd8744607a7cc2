import * as z from 'zod/mini';
import { createSavedStore } from '../savedStore';

const author = z.object({ authorId: z.string(), authorNick: z.string() });

export type Author = z.infer<typeof author>;

export const blockedStore = createSavedStore<{ authors: Author[] }>('boardBlocked', {
  version: 1,
  schema: z.object({ authors: z.array(author) }),
  initial: { authors: [] },
});

export function setBlocked({ authorId, authorNick }: Author, isBlocked: boolean): void {
  void blockedStore.update(({ authors }) => {
    const others = authors.filter((other) => other.authorId !== authorId);
    return { authors: isBlocked ? [{ authorId, authorNick }, ...others] : others };
  });
}

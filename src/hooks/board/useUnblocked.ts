import { useMemo } from 'react';
import { blockedStore, type Author } from '@/stores/board/blocked';
import { useSaved } from '../useSaved';

/** Leaves out what blocked authors wrote. */
export function useUnblocked<Item extends Author>(items: readonly Item[] | undefined): Item[] {
  const { authors } = useSaved(blockedStore).value;
  return useMemo(() => {
    const blocked = new Set(authors.map(({ authorId }) => authorId));
    return items?.filter(({ authorId }) => !blocked.has(authorId)) ?? [];
  }, [items, authors]);
}

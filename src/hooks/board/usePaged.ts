import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { BoardErrorCode } from '@/lib/board';
import type { BoardClient, Page } from '@/services/board';
import { queries, useServer } from './queries';

export interface Paged<Item> {
  /** Absent until the first page has come. */
  items?: Item[];
  failure?: BoardErrorCode;
  isFetching: boolean;
  refresh: () => Promise<unknown>;
  /** Absent once the last page is in. */
  more?: { load: () => void; isBusy: boolean; failure?: BoardErrorCode };
}

export function usePaged<Item>(
  queryKey: QueryKey,
  first: (client: BoardClient) => Promise<Page<Item>>,
  onFirstPage?: (items: Item[]) => void,
): Paged<Item> {
  const { read } = useServer();
  const query = useInfiniteQuery(
    {
      queryKey,
      initialPageParam: undefined as Page<Item>['next'],
      getNextPageParam: (page: Page<Item>) => page.next,
      queryFn: async ({ pageParam: next, signal }): Promise<Page<Item>> => {
        const page = await read(next ?? first);
        if (!next && !signal.aborted) onFirstPage?.(page.items);
        return page;
      },
    },
    queries,
  );
  const { data, error, isFetching, isFetchNextPageError } = query;
  const more = {
    load: () => void query.fetchNextPage({ cancelRefetch: false }),
    isBusy: isFetching,
    failure: isFetchNextPageError ? error?.code : undefined,
  };
  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]),
    failure: isFetchNextPageError ? undefined : error?.code,
    isFetching,
    refresh: () => query.refetch(),
    more: query.hasNextPage ? more : undefined,
  };
}

/** Shows the result of a write at once, in every open list under `queryKey`. */
export function amendPages<Item>(
  queryKey: QueryKey,
  amend: (items: Item[], pageIndex: number) => Item[],
): void {
  queries.setQueriesData<{ pages: Page<Item>[] }>(
    { queryKey },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page, index) => ({ ...page, items: amend(page.items, index) })),
      },
  );
}

import type { Page } from '@tabelou/contract';
import {
  hashKey,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

export interface PagedQuery<Result extends Page<unknown>> {
  query: UseInfiniteQueryResult<InfiniteData<Result>>;
  /** Undefined until the first page has loaded. */
  items: Result['items'] | undefined;
  /** Changes when the list shows another query's results. */
  queryHash: string;
  loadNextPage(): Promise<UseInfiniteQueryResult<InfiniteData<Result>>>;
}

export function usePagedQuery<Result extends Page<unknown>>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Result>,
): PagedQuery<Result> {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return {
    query,
    items,
    queryHash: hashKey(queryKey),
    async loadNextPage() {
      // Cancelling a running refresh would leave the earlier pages outdated.
      if (query.isRefetching) await query.refetch({ cancelRefetch: false });
      return query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

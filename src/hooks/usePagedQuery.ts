import {
  hashKey,
  skipToken,
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Fetched, Page, PageCursor } from '../services/queries/fetched';
import {
  fetchValue,
  toCacheOptions,
  type PagedQueryDefinition,
} from '../services/queries/queryDefinition';
import { toQueryResult, type QueryResult } from './queryResult';
import { useRefetchOnScreenFocus } from './useRefetchOnScreenFocus';
import { useAccountRuntime } from './useServices';

export interface PagedQueryResult<Item> extends QueryResult<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  /** Safe to call repeatedly, as a list's `onEndReached` does. */
  loadMore: () => void;
}

function mergePages<Item>({ pages }: InfiniteData<Fetched<Page<Item>>>): Fetched<Item[]> {
  return { value: pages.flatMap(({ value }) => value.items), fetchedAt: pages[0]?.fetchedAt ?? 0 };
}

/** A refetch reads every cached page, so reopening a list must not depend on past scrolling. */
function dropLaterPages(queryClient: QueryClient, queryHash: string): void {
  const query = queryClient.getQueryCache().get<InfiniteData<unknown>>(queryHash);
  const data = query?.state.data;
  if (!data || data.pages.length <= 1 || query.getObserversCount() > 0) return;
  queryClient.setQueryData(
    query.queryKey,
    { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) },
    { updatedAt: query.state.dataUpdatedAt },
  );
}

/** `data` is the items of the pages loaded so far. */
export function usePagedQuery<Item>(
  definition: PagedQueryDefinition<Item> | null,
): PagedQueryResult<Item> {
  const runtime = useAccountRuntime();
  const queryClient = useQueryClient();
  const options = toCacheOptions(definition);
  const query = useInfiniteQuery({
    ...options,
    queryFn:
      runtime && definition
        ? ({ pageParam }: { pageParam: PageCursor | null }) =>
            fetchValue(runtime, (backend, connection) =>
              definition.fetchPage(backend, connection, pageParam),
            )
        : skipToken,
    initialPageParam: null,
    getNextPageParam: ({ value }) => value.nextCursor,
    select: mergePages<Item>,
  });
  const queryHash = hashKey(options.queryKey);
  useEffect(() => () => dropLaterPages(queryClient, queryHash), [queryClient, queryHash]);
  useRefetchOnScreenFocus(queryClient, [options.queryKey]);

  async function loadNextPage(): Promise<void> {
    // `fetchNextPage` would cancel a running refetch, and leave the first page outdated.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  return {
    ...toQueryResult(query, query.data),
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore() {
      if (query.hasNextPage) void loadNextPage();
    },
  };
}

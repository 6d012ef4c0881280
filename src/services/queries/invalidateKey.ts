import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Invalidates the queries under `queryKey`. TanStack Query does not restart a query's first fetch,
 * which may have read before the write, so such a query is invalidated again once that fetch ends.
 */
export async function invalidateKey(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const loadingQueries = queryClient.getQueryCache().findAll({
    queryKey,
    fetchStatus: 'fetching',
    predicate: ({ state }) => state.data === undefined,
  });
  await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

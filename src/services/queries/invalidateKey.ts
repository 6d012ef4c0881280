import type { QueryClient, QueryKey } from '@tanstack/react-query';

/**
 * Invalidates the queries under `queryKey` after a write. A running fetch may have read before it,
 * and `invalidateQueries` does not restart a query's first fetch, so the fetches are cancelled.
 */
export async function invalidateKey(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { ReviewDocument } from '../../../domain/account/documents';
import { COLLECTIONS } from '../../../domain/api/collections';
import { MINUTE_MS } from '../../../domain/api/time';
import { mergeReviews, type Review } from '../../../domain/practice/reviews';
import type { Fetched } from '../../services/queries/fetched';
import { useUnsyncedOperations } from '../useOutbox';
import { useServerQuery } from '../useServerQuery';

const QUERY_KEY = [COLLECTIONS.reviews];
const OPERATION_KINDS = ['review'] as const;

/**
 * Every review known to this device, waiting ones included, so that scheduling works offline.
 * A refetch reads only the documents that changed.
 */
export function useReviews(): Review[] {
  const queryClient = useQueryClient();
  const { data, fetchedAt } = useServerQuery({
    key: QUERY_KEY,
    staleTimeMs: MINUTE_MS,
    async fetch(backend, connection) {
      const cached = queryClient.getQueryData<Fetched<ReviewDocument[]>>(QUERY_KEY)?.value ?? [];
      const lastSyncedAt = Math.max(0, ...cached.map(({ syncedAt }) => syncedAt));
      const changed = await backend.fetchReviewsSyncedSince(connection, lastSyncedAt);
      return mergeReviews([...cached, ...changed]);
    },
  });
  const operations = useUnsyncedOperations(OPERATION_KINDS, fetchedAt);
  return useMemo(
    () => mergeReviews([...(data ?? []), ...operations.map(({ review }) => review)]),
    [data, operations],
  );
}

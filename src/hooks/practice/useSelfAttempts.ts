import { useMemo } from 'react';

import { COLLECTIONS, type WithId } from '../../../domain/api/collections';
import { MINUTE_MS } from '../../../domain/api/time';
import type { SelfAttempt } from '../../../domain/practice/scoring';
import type { QueryResult } from '../queryResult';
import { useUnsyncedOperations } from '../useOutbox';
import { usePagedQuery, type PagedQueryResult } from '../usePagedQuery';
import { useServerQuery } from '../useServerQuery';

export type SavedAttempt = WithId<SelfAttempt>;

const OPERATION_KINDS = ['selfAttempt'] as const;
const RECENT_ATTEMPT_COUNT = 3;
const PAGE_SIZE = 20;

/** Adds the attempts that `query` does not reflect yet. The result is newest first. */
function useMergedAttempts({
  data,
  fetchedAt,
}: QueryResult<SavedAttempt[]>): SavedAttempt[] | undefined {
  const operations = useUnsyncedOperations(OPERATION_KINDS, fetchedAt);
  return useMemo(() => {
    if (operations.length === 0) return data;
    const attempts = [
      ...(data ?? []),
      ...operations.map(({ id, attempt }) => ({ ...attempt, id })),
    ];
    const attemptsById = new Map(attempts.map((attempt) => [attempt.id, attempt]));
    return [...attemptsById.values()].sort((first, second) => second.takenAt - first.takenAt);
  }, [data, operations]);
}

export function useRecentSelfAttempts(): QueryResult<SavedAttempt[]> {
  const query = useServerQuery({
    key: [COLLECTIONS.selfAttempts, 'recent'],
    staleTimeMs: MINUTE_MS,
    fetch: async (backend, connection) =>
      (await backend.fetchSelfAttemptPage(connection, RECENT_ATTEMPT_COUNT, null)).items,
  });
  return { ...query, data: useMergedAttempts(query)?.slice(0, RECENT_ATTEMPT_COUNT) };
}

/** Until the first page is read, `data` is the recent attempts that the Practice tab cached. */
export function useSelfAttempts(): PagedQueryResult<SavedAttempt> {
  const recentQuery = useRecentSelfAttempts();
  const query = usePagedQuery({
    key: [COLLECTIONS.selfAttempts, 'all'],
    fetchPage: (backend, connection, cursor) =>
      backend.fetchSelfAttemptPage(connection, PAGE_SIZE, cursor),
  });
  return { ...query, data: useMergedAttempts(query.data ? query : recentQuery) };
}

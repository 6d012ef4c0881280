import type { QueryObserverResult } from '@tanstack/react-query';
import { waitAtMost } from '../services/concurrency';
import { isAccessLost, toErrorCode, type ErrorCode } from '../services/errors';
import { REFETCH_WAIT_MS } from '../services/queries/dataSource';
import type { Fetched } from '../services/queries/fetched';

export interface QueryResult<Value> {
  /** The latest result, from storage too. It is dropped when the user loses access to it. */
  data: Value | undefined;
  /** Why there is no `data`. A failed refresh of existing data is not an error. */
  error: ErrorCode | null;
  /** The first request is running, so there is neither `data` nor `error`. */
  isLoading: boolean;
  /** A request is running, so `data` may be about to change. */
  isFetching: boolean;
  /** When `data` was requested, or 0. Pass it to `useUnsyncedOperations`. */
  fetchedAt: number;
  /** Resolves within a few seconds, and never rejects. */
  refetch: () => Promise<void>;
}

type ObserverResult = Pick<QueryObserverResult, 'error' | 'fetchStatus' | 'isEnabled'> & {
  refetch: () => Promise<unknown>;
};

function getErrorCode({ error, fetchStatus }: ObserverResult): ErrorCode | null {
  if (error) return toErrorCode(error);
  return fetchStatus === 'paused' ? 'offline' : null;
}

export function toQueryResult<Value>(
  query: ObserverResult,
  cached: Fetched<Value> | undefined,
): QueryResult<Value> {
  const fetched = isAccessLost(query.error) ? undefined : cached;
  const error = fetched ? null : getErrorCode(query);
  const isFetching = query.fetchStatus === 'fetching';
  return {
    data: fetched?.value,
    error,
    isLoading: isFetching && !fetched && !error,
    isFetching,
    fetchedAt: fetched?.fetchedAt ?? 0,
    async refetch() {
      if (query.isEnabled) await waitAtMost(query.refetch(), REFETCH_WAIT_MS);
    },
  };
}

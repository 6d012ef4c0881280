import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Fetched } from '../services/queries/fetched';
import { toQueryOptions, type QueryDefinition } from '../services/queries/queryDefinition';
import { useAccountRuntime } from './useServices';

export interface QueryCache {
  /** Downloads and stores a result for later use offline, unless a fresh one is cached. */
  prefetch: <Value>(definition: QueryDefinition<Value>) => void;
  /** Changes a cached result of a fetched query at once, and cancels its running refetch. */
  updateValue: <Value>(key: QueryKey, updater: (value: Value) => Value) => void;
  /** Stores a value that is already known, such as a document that was just created. */
  setValue: <Value>(key: QueryKey, value: Value) => void;
  invalidate: (keys: readonly QueryKey[]) => Promise<void>;
}

export function useQueryCache(): QueryCache {
  const runtime = useAccountRuntime();
  const queryClient = useQueryClient();
  return useMemo(() => {
    function setFetched<Value>(queryKey: QueryKey, fetched: Fetched<Value>): void {
      void queryClient.cancelQueries({ queryKey, exact: true });
      queryClient.setQueryData(queryKey, fetched);
    }
    return {
      prefetch(definition) {
        if (runtime) void queryClient.prefetchQuery(toQueryOptions(runtime, definition));
      },
      updateValue<Value>(key: QueryKey, updater: (value: Value) => Value) {
        const cached = queryClient.getQueryData<Fetched<Value>>(key);
        if (cached) setFetched(key, { ...cached, value: updater(cached.value) });
      },
      setValue: (key, value) => setFetched(key, { value, fetchedAt: Date.now() }),
      invalidate: async (keys) => runtime?.invalidateQueries(keys),
    } satisfies QueryCache;
  }, [runtime, queryClient]);
}

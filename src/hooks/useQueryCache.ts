import { useQueryClient, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Fetched } from '../services/queries/fetched';
import { useAccountRuntime } from './useServices';

export interface QueryCache {
  /** Stores a value that is already known, such as a document that was just created. */
  setValue: <Value>(key: QueryKey, value: Value) => void;
  invalidate: (keys: readonly QueryKey[]) => Promise<void>;
}

export function useQueryCache(): QueryCache {
  const runtime = useAccountRuntime();
  const queryClient = useQueryClient();
  return useMemo<QueryCache>(
    () => ({
      setValue(queryKey, value) {
        void queryClient.cancelQueries({ queryKey, exact: true });
        queryClient.setQueryData<Fetched<unknown>>(queryKey, { value, fetchedAt: Date.now() });
      },
      invalidate: async (keys) => runtime?.invalidateQueries(keys),
    }),
    [runtime, queryClient],
  );
}

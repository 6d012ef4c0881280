import type { LiveQueryDefinition } from '../services/queries/queryDefinition';
import type { QueryResult } from './queryResult';
import { useServerQuery } from './useServerQuery';
import { requireRuntime, useAccountRuntime } from './useServices';

/** Follows the server while mounted. Components that use the same key share one listener. */
export function useLiveQuery<Value>(
  definition: LiveQueryDefinition<Value> | null,
): QueryResult<Value> {
  const runtime = useAccountRuntime();
  return useServerQuery(
    definition && {
      ...definition,
      fetch: (backend, connection) =>
        requireRuntime(runtime).liveQueries.readLatest<Value>(definition.key, (listener) =>
          definition.watch(backend, connection, listener),
        ),
    },
  );
}

import type { LiveQueryDefinition, QueryDefinition } from '../services/queries/queryDefinition';
import type { AccountRuntime } from '../services/session/accountRuntime';
import type { QueryResult } from './queryResult';
import { useServerQueries, useServerQuery } from './useServerQuery';
import { requireRuntime, useAccountRuntime } from './useServices';

function toQueryDefinition<Value>(
  runtime: AccountRuntime | null,
  definition: LiveQueryDefinition<Value>,
): QueryDefinition<Value> {
  return {
    ...definition,
    fetch: (backend, connection) =>
      requireRuntime(runtime).liveQueries.readLatest<Value>(definition.key, (listener) =>
        definition.watch(backend, connection, listener),
      ),
  };
}

/** Follows the server while mounted. Components that use the same key share one listener. */
export function useLiveQuery<Value>(
  definition: LiveQueryDefinition<Value> | null,
): QueryResult<Value> {
  const runtime = useAccountRuntime();
  return useServerQuery(definition && toQueryDefinition(runtime, definition));
}

/** `useLiveQuery` for a list of varying length, such as one query for each class. */
export function useLiveQueries<Value>(
  definitions: LiveQueryDefinition<Value>[],
): QueryResult<Value>[] {
  const runtime = useAccountRuntime();
  return useServerQueries(definitions.map((definition) => toQueryDefinition(runtime, definition)));
}

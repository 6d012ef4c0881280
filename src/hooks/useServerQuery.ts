import { useQueries, useQuery } from '@tanstack/react-query';
import type { Connection } from '../services/backend';
import type { DataSource } from '../services/queries/dataSource';
import { toQueryOptions, type QueryDefinition } from '../services/queries/queryDefinition';
import { toQueryResult, type QueryResult } from './queryResult';
import { useChangeFilter } from './useChangeFilter';
import { useRefetchOnScreenFocus } from './useRefetchOnScreenFocus';
import { useAccountRuntime, useServices } from './useServices';

export function useSourceQuery<Value, Target extends Connection>(
  source: DataSource<Target> | null,
  definition: QueryDefinition<Value, Target> | null,
): QueryResult<Value> {
  const options = toQueryOptions(source, definition);
  const notifyOnChangeProps = useChangeFilter(source?.queryClient, options.queryKey);
  const query = useQuery({ ...options, notifyOnChangeProps }, source?.queryClient);
  useRefetchOnScreenFocus(source?.queryClient, [options.queryKey]);
  return toQueryResult(query, query.data);
}

/** Reads as the active account. It is disabled for a guest, and when `definition` is `null`. */
export function useServerQuery<Value>(
  definition: QueryDefinition<Value> | null,
): QueryResult<Value> {
  return useSourceQuery(useAccountRuntime(), definition);
}

/** `useServerQuery` for a list of varying length, such as one query for each class. */
export function useServerQueries<Value>(
  definitions: QueryDefinition<Value>[],
): QueryResult<Value>[] {
  const runtime = useAccountRuntime();
  const options = definitions.map((definition) => toQueryOptions(runtime, definition));
  const queries = useQueries({ queries: options });
  useRefetchOnScreenFocus(
    runtime?.queryClient,
    options.map(({ queryKey }) => queryKey),
  );
  return queries.map((query) => toQueryResult(query, query.data));
}

/** Reads without a sign-in, into a cache that guests and all accounts share. It loads Firebase. */
export function usePublicQuery<Value>(
  definition: QueryDefinition<Value, Connection> | null,
): QueryResult<Value> {
  return useSourceQuery(useServices().publicSource, definition);
}

import { skipToken, type QueryKey, type SkipToken } from '@tanstack/react-query';
import type { AccountConnection, Connection } from '../backend';
import { yieldToRenderer } from '../concurrency';
import type { Backend } from '../loadBackend';
import type { BackendTask, DataSource } from './dataSource';
import type { Fetched, Page, PageCursor, Unsubscribe, ValueListener } from './fetched';

export interface QuerySettings {
  /** Starts with the name of the collection that is read, followed by every parameter. */
  key: QueryKey;
  /** For how long a result is used without refetching on mount or focus. Defaults to 0. */
  staleTimeMs?: number;
  /** `false` keeps the result in memory only. */
  isPersisted?: boolean;
}

/** `Value` must survive JSON. */
export interface QueryDefinition<Value, Target = AccountConnection> extends QuerySettings {
  fetch: BackendTask<Value, Target>;
}

export interface PagedQueryDefinition<Item> extends QuerySettings {
  fetchPage: (
    backend: Backend,
    connection: AccountConnection,
    cursor: PageCursor | null,
  ) => Promise<Page<Item>>;
}

export interface LiveQueryDefinition<Value> extends Omit<QuerySettings, 'staleTimeMs'> {
  watch: (
    backend: Backend,
    connection: AccountConnection,
    listener: ValueListener<Value>,
  ) => Unsubscribe;
}

interface CacheOptions {
  queryKey: QueryKey;
  staleTime: number;
  meta: { isPersisted: boolean };
}

export function toCacheOptions(settings: QuerySettings | null): CacheOptions {
  return {
    queryKey: settings?.key ?? ['disabled'],
    staleTime: settings?.staleTimeMs ?? 0,
    meta: { isPersisted: settings?.isPersisted ?? true },
  };
}

export async function fetchValue<Value, Target extends Connection>(
  source: DataSource<Target>,
  task: BackendTask<Value, Target>,
): Promise<Fetched<Value>> {
  // A request's synchronous start would delay the first frame of the screen that makes it.
  await yieldToRenderer();
  const fetchedAt = Date.now();
  return { value: await source.runRequest(task), fetchedAt };
}

/** The query is disabled when `source` or `definition` is `null`. */
export function toQueryOptions<Value, Target extends Connection>(
  source: DataSource<Target> | null,
  definition: QueryDefinition<Value, Target> | null,
): CacheOptions & { queryFn: (() => Promise<Fetched<Value>>) | SkipToken } {
  return {
    ...toCacheOptions(definition),
    queryFn: source && definition ? () => fetchValue(source, definition.fetch) : skipToken,
  };
}

import {
  experimental_createQueryPersister as createQueryPersister,
  type AsyncStorage as PersisterStorage,
} from '@tanstack/query-persist-client-core';
import type { Query, QueryClient } from '@tanstack/react-query';
import { DAY_MS } from '../../../domain/api/time';
import { isAccessLost, logError } from '../errors';
import { getOwnerPrefix } from '../storage/keys';
import { MAX_ROW_LENGTH, QUERY_ROW_NAME, type RowStorage } from '../storage/rowStorage';

export interface QueryPersistence {
  /** Loads the stored results into the client, then stores each new result. Never rejects. */
  start(): Promise<void>;
  stop(): void;
}

/** Raise when the shape of any query's result changes: stored results are then discarded. */
const CACHE_VERSION = '1';
const MAX_AGE_MS = 90 * DAY_MS;
/** Total length of one account's stored results. Android's database holds 6 MB by default. */
export const MAX_CACHE_LENGTH = 1_000_000;

export function createQueryPersistence(
  queryClient: QueryClient,
  rows: RowStorage,
  ownerId: string,
): QueryPersistence {
  const prefix = getOwnerPrefix('cache', ownerId) + QUERY_ROW_NAME;
  const queryCache = queryClient.getQueryCache();
  const rowLengths = new Map<string, number>();
  let unsubscribe: (() => void) | undefined;
  let isStopped = false;

  function getRowKey({ queryHash }: Query): string {
    return `${prefix}-${queryHash}`;
  }

  function removeRows(keys: string[]): Promise<void> {
    for (const key of keys) rowLengths.delete(key);
    return rows.removeRows(keys);
  }

  /** Keeps the results in use, then the most recently fetched, up to `MAX_CACHE_LENGTH`. */
  function findExcessKeys(): string[] {
    const rankedQueries = queryCache
      .getAll()
      .sort(
        (first, second) =>
          Number(second.isActive()) - Number(first.isActive()) ||
          second.state.dataUpdatedAt - first.state.dataUpdatedAt,
      );
    let totalLength = 0;
    return rankedQueries.map(getRowKey).filter((key) => {
      totalLength += rowLengths.get(key) ?? 0;
      return rowLengths.has(key) && totalLength > MAX_CACHE_LENGTH;
    });
  }

  const storage: PersisterStorage = {
    getItem: (key) => rows.readRow(key),
    removeItem: (key) => removeRows([key]),
    async setItem(key, text) {
      if (text.length > MAX_ROW_LENGTH) return removeRows([key]);
      rowLengths.set(key, text.length);
      await rows.writeRow(key, text);
      return removeRows(findExcessKeys());
    },
    async entries() {
      const entries = await rows.readRows(`${prefix}-`);
      for (const [key, text] of entries) rowLengths.set(key, text.length);
      return entries;
    },
  };
  const persister = createQueryPersister({
    storage,
    prefix,
    buster: CACHE_VERSION,
    maxAge: MAX_AGE_MS,
  });

  function logFailure(error: unknown): void {
    logError('Query persistence failed', error);
  }

  return {
    async start() {
      await persister.restoreQueries(queryClient).catch(logFailure);
      if (isStopped) return;
      unsubscribe = queryCache.subscribe((event) => {
        if (event.type !== 'updated' || event.query.meta?.isPersisted === false) return;
        if (event.action.type === 'success') {
          persister.persistQuery(event.query).catch(logFailure);
        } else if (event.action.type === 'error' && isAccessLost(event.action.error)) {
          removeRows([getRowKey(event.query)]).catch(logFailure);
        }
      });
    },
    stop() {
      isStopped = true;
      unsubscribe?.();
    },
  };
}

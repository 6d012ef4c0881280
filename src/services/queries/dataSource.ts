import { QueryClient, type QueryKey } from '@tanstack/react-query';
import type { Connection } from '../backend';
import { memoizeAsync, waitAtMost } from '../concurrency';
import type { Connectivity, RequestOptions } from '../connectivity/connectivity';
import { AppError, isTransientError, logError, toErrorCode } from '../errors';
import { loadBackend, type Backend } from '../loadBackend';
import type { RowStorage } from '../storage/rowStorage';
import { invalidateKey } from './invalidateKey';
import { createLiveQueries, type LiveQueries } from './liveQueries';
import { createQueryPersistence } from './queryPersistence';

export type BackendTask<Result, Target> = (backend: Backend, connection: Target) => Promise<Result>;

/** One Firebase app, opened on the first request, and the cache of what was read through it. */
export interface DataSource<Target extends Connection> {
  queryClient: QueryClient;
  liveQueries: LiveQueries;
  runRequest: <Result>(
    task: BackendTask<Result, Target>,
    options?: RequestOptions,
  ) => Promise<Result>;
  /** Marks the queries under `keys` stale, and waits briefly for the mounted ones to refetch. */
  invalidateQueries: (keys: readonly QueryKey[]) => Promise<void>;
  /** Restores the stored query results. Never rejects. */
  start: () => Promise<void>;
  /** Opens the connection ahead of the first request. It needs no network. */
  connect: () => Promise<unknown>;
  /** Clears the cache in memory, and rejects later requests. */
  stop: () => void;
  /** Closes the connection. `finalTask` runs first, opening the connection if it never was. */
  disconnect: (finalTask?: BackendTask<void, Target>) => Promise<void>;
}

export interface DataSourceOptions<Target> {
  ownerId: string;
  rows: RowStorage;
  connectivity: Connectivity;
  openConnection: (backend: Backend) => Promise<Target> | Target;
}

const RETRY_DELAY_MS = 500;
const FAILED_QUERY_POLL_MS = 10_000;
export const REFETCH_WAIT_MS = 3_000;

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount === 0 && toErrorCode(error) === 'unavailable',
        retryDelay: RETRY_DELAY_MS,
        refetchInterval: ({ state }) => isTransientError(state.error) && FAILED_QUERY_POLL_MS,
      },
      // Offline, a mutation fails at once. Its input, which may be a password, is not retained.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function createDataSource<Target extends Connection>({
  ownerId,
  rows,
  connectivity,
  openConnection,
}: DataSourceOptions<Target>): DataSource<Target> {
  const queryClient = createQueryClient();
  const persistence = createQueryPersistence(queryClient, rows, ownerId);
  const liveQueries = createLiveQueries(queryClient);
  let isConnectionRequested = false;
  let isStopped = false;

  const getConnection = memoizeAsync(async () => {
    isConnectionRequested = true;
    return openConnection(await loadBackend());
  });

  async function runTask<Result>(task: BackendTask<Result, Target>): Promise<Result> {
    if (isStopped) throw new AppError('session_ended');
    const connection = await getConnection();
    return task(await loadBackend(), connection);
  }

  function restartStreams(): void {
    runTask((backend, connection) => backend.restartStreams(connection)).catch((error: unknown) =>
      logError('Failed to restart the Firestore streams', error),
    );
  }

  async function runRequest<Result>(
    task: BackendTask<Result, Target>,
    options?: RequestOptions,
  ): Promise<Result> {
    try {
      return await connectivity.runRequest(() => runTask(task), options);
    } catch (error) {
      // Firestore joins a repeated read to the pending one, so a retry alone would hang as well.
      if (toErrorCode(error) === 'timeout' && !isStopped) restartStreams();
      throw error;
    }
  }

  const unsubscribeFromConnectivity = connectivity.subscribe(() => {
    if (connectivity.getState() && isConnectionRequested) restartStreams();
  });

  return {
    queryClient,
    liveQueries,
    runRequest,
    invalidateQueries(keys) {
      const refetches = keys.map((queryKey) => invalidateKey(queryClient, queryKey));
      return waitAtMost(Promise.all(refetches), REFETCH_WAIT_MS);
    },
    start() {
      queryClient.mount();
      return persistence.start();
    },
    connect: getConnection,
    stop() {
      isStopped = true;
      unsubscribeFromConnectivity();
      persistence.stop();
      liveQueries.stop();
      queryClient.unmount();
      queryClient.clear();
    },
    async disconnect(finalTask) {
      if (!finalTask && !isConnectionRequested) return;
      const connection = await getConnection();
      const backend = await loadBackend();
      try {
        await finalTask?.(backend, connection);
      } finally {
        await backend.closeConnection(connection);
      }
    },
  };
}

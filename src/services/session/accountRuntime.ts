import type { User } from 'firebase/auth';
import type { AccountConnection, AccountStatus } from '../backend';
import { deduplicateCalls, memoizeAsync } from '../concurrency';
import type { RequestOptions } from '../connectivity/connectivity';
import { cacheDraftDelivery } from '../drafts/draftCache';
import { AppError, isPossibleSessionError, logError, toErrorCode } from '../errors';
import { cacheMarksDelivery } from '../grading/marksCache';
import { getSendTimeout } from '../grading/marksQueue';
import { appendDelivery, DELIVERIES_STORE } from '../outbox/deliveries';
import {
  COLLECTIONS_BY_OPERATION_KIND,
  getReplacementKey,
  isUrgent,
  operationSchema,
  type Operation,
} from '../outbox/operations';
import { createOutbox, type Outbox, type SendResult } from '../outbox/outbox';
import { PROFILE_QUERY } from '../queries/accountQueries';
import { createDataSource, type BackendTask, type DataSource } from '../queries/dataSource';
import type { SessionEnvironment } from './environment';

/** Everything that one account owns while it is open on this device. */
export interface AccountRuntime extends DataSource<AccountConnection> {
  userId: string;
  outbox: Outbox<Operation>;
}

export interface AccountRuntimeOptions {
  userId: string;
  /** Set on sign-in. Without it, the persisted sign-in is used. */
  signedInUser?: User;
  onEnded: (status: Exclude<AccountStatus, 'active'>) => void;
}

export function createAccountRuntime(
  { config, storage, connectivity, createId }: SessionEnvironment,
  { userId, signedInUser, onEnded }: AccountRuntimeOptions,
): AccountRuntime {
  const deliveries = storage.getStore(DELIVERIES_STORE, userId);
  let isStopped = false;

  function reportEnded(status: Exclude<AccountStatus, 'active'>): void {
    if (!isStopped) onEnded(status);
  }

  const source = createDataSource({
    ownerId: userId,
    rows: storage.rows,
    connectivity,
    async openConnection(backend) {
      const connection = await backend.openAccountConnection(config, userId, signedInUser);
      backend.watchSignOut(connection, () => reportEnded('revoked'));
      return connection;
    },
  });

  const fetchStatus = deduplicateCalls(() =>
    source.runRequest((backend, connection) => backend.fetchAccountStatus(connection)),
  );

  /** Tells a refused request from an ended sign-in, which is the account's failure. */
  async function runRequest<Result>(
    task: BackendTask<Result, AccountConnection>,
    options?: RequestOptions,
  ): Promise<Result> {
    try {
      return await source.runRequest(task, options);
    } catch (error) {
      if (!isPossibleSessionError(error)) throw error;
      const status = toErrorCode(error) === 'session_ended' ? 'revoked' : await fetchStatus();
      if (status === 'active') throw error;
      reportEnded(status);
      throw new AppError(status === 'deleted' ? 'account_deleted' : 'session_ended', error);
    }
  }

  async function recordDelivery(operation: Operation, result: SendResult): Promise<void> {
    if (operation.kind === 'draftChanges') {
      return cacheDraftDelivery(source.queryClient, operation, result);
    }
    if (operation.kind === 'markChanges') return cacheMarksDelivery(source.queryClient, operation);
    await deliveries
      .update((current) => appendDelivery(current, { operation, deliveredAt: Date.now() }))
      .catch((error: unknown) => logError('Failed to record a delivery', error));
    // A run of operations of one kind causes a single refetch, after the last of them.
    const hasMoreOfKind = outbox
      .getState()
      .some((entry) => entry.status === 'waiting' && entry.operation.kind === operation.kind);
    if (hasMoreOfKind) return;
    const keys = COLLECTIONS_BY_OPERATION_KIND[operation.kind].map((collection) => [collection]);
    void source.invalidateQueries(keys);
  }

  const outbox = createOutbox<Operation>({
    rows: storage.rows,
    userId,
    operationSchema,
    getReplacementKey,
    isUrgent,
    isOnline: connectivity.getState,
    send: (operation) =>
      runRequest((backend, connection) => backend.sendOperation(connection, operation), {
        timeoutMs: getSendTimeout(operation),
      }),
    onDelivered: recordDelivery,
    createId,
    getNow: () => Date.now(),
  });

  return {
    ...source,
    userId,
    outbox,
    runRequest,
    start: memoizeAsync(async () => {
      await Promise.all([source.start(), outbox.load(), deliveries.load()]);
      // Another device may have changed the profile since it was stored.
      await source.invalidateQueries([PROFILE_QUERY.key]);
      void outbox.flush();
    }),
    stop() {
      isStopped = true;
      outbox.stop();
      source.stop();
    },
  };
}

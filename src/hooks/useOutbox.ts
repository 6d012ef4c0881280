import { useMemo } from 'react';
import { createObservable } from '../services/observable';
import { DELIVERIES_STORE, selectUnsyncedOperations } from '../services/outbox/deliveries';
import type { Operation, OperationKind, OperationOf } from '../services/outbox/operations';
import type { OutboxEntry } from '../services/outbox/outbox';
import { captureResult, type ActionResult } from './actionResult';
import { useObservable } from './useObservable';
import { requireRuntime, useAccountRuntime, useServices } from './useServices';
import { useStoredValue } from './useStoredValue';

export interface OutboxActions {
  /** Resolves once `operation` is stored on the device, with or without a connection. */
  enqueue: (operation: Operation) => Promise<ActionResult>;
  retry: (entryId: string) => Promise<ActionResult>;
  /** Removes a refused entry for good. */
  discard: (entryId: string) => Promise<ActionResult>;
}

const EMPTY_LIST = createObservable<never[]>([]);

function useOutboxEntries(): OutboxEntry<Operation>[] {
  return useObservable(useAccountRuntime()?.outbox ?? EMPTY_LIST);
}

/** Unlike `useOutbox`, it does not render again when the entries change. */
export function useOutboxActions(): OutboxActions {
  const runtime = useAccountRuntime();
  const { connectivity } = useServices();
  return useMemo<OutboxActions>(
    () => ({
      enqueue: (operation) =>
        captureResult(() => requireRuntime(runtime).outbox.enqueue(operation)),
      retry(entryId) {
        connectivity.recheckReachability();
        return captureResult(() => requireRuntime(runtime).outbox.retry(entryId));
      },
      discard: (entryId) => captureResult(() => requireRuntime(runtime).outbox.discard(entryId)),
    }),
    [runtime, connectivity],
  );
}

/** The active account's unacknowledged writes, oldest first. */
export function useOutbox(): OutboxActions & { entries: OutboxEntry<Operation>[] } {
  return { ...useOutboxActions(), entries: useOutboxEntries() };
}

/**
 * The operations to merge into a query's result, oldest first: those still waiting, and those
 * acknowledged since `fetchedAt`. The result may already reflect some. Keep `kinds` constant.
 */
export function useUnsyncedOperations<Kind extends OperationKind>(
  kinds: readonly Kind[],
  fetchedAt: number,
): OperationOf<Kind>[] {
  const entries = useOutboxEntries();
  const deliveries = useStoredValue(DELIVERIES_STORE).data;
  return useMemo(
    () =>
      selectUnsyncedOperations(deliveries ?? [], entries, fetchedAt).filter(
        (operation): operation is OperationOf<Kind> =>
          kinds.some((kind) => kind === operation.kind),
      ),
    [deliveries, entries, fetchedAt, kinds],
  );
}

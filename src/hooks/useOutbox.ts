import { useMemo } from 'react';
import { createObservable } from '../services/observable';
import { DELIVERIES_STORE } from '../services/outbox/deliveries';
import { observeEntries } from '../services/outbox/observeEntries';
import { observeUnsyncedOperations } from '../services/outbox/observeUnsyncedOperations';
import type { Operation, OperationKind, OperationOf } from '../services/outbox/operations';
import type { OutboxEntry } from '../services/outbox/outbox';
import { captureResult, type ActionResult } from './actionResult';
import { useObservable } from './useObservable';
import { requireRuntime, useAccountRuntime, useServices } from './useServices';
import { useStore } from './useStoredValue';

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

/** Renders again only when an entry of `kind` changes. */
export function useOutboxEntriesOfKind(kind: OperationKind): OutboxEntry<Operation>[] {
  const outbox = useAccountRuntime()?.outbox ?? EMPTY_LIST;
  return useObservable(useMemo(() => observeEntries(outbox, kind), [outbox, kind]));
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
  const outbox = useAccountRuntime()?.outbox ?? EMPTY_LIST;
  const deliveries = useStore(DELIVERIES_STORE);
  const operations = useMemo(
    () => observeUnsyncedOperations(outbox, deliveries, kinds, fetchedAt),
    [outbox, deliveries, kinds, fetchedAt],
  );
  return useObservable(operations);
}

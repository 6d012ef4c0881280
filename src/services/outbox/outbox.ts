import { replaceEqualDeep } from '@tanstack/react-query';
import { MINUTE_MS } from '../../../domain/api/time';
import { getBackoffDelay, yieldToRenderer } from '../concurrency';
import { isRefusal, logError, toErrorCode, type ErrorCode } from '../errors';
import { createObservable, type Observable } from '../observable';
import { createEntryStore, type EntryStoreOptions, type StoredEntry } from './entryStore';

export interface OutboxEntry<Operation> {
  id: string;
  createdAt: number;
  operation: Operation;
  status: 'waiting' | 'sending' | 'refused';
  /** Why the entry was refused, or why its last attempt failed. */
  error: ErrorCode | null;
}

export interface Outbox<Operation> extends Observable<OutboxEntry<Operation>[]> {
  /** Reads the stored entries. Never rejects. */
  load: () => Promise<void>;
  /** Resolves once `operation` is stored, and rejects when it could not be. */
  enqueue: (operation: Operation) => Promise<void>;
  /** Attempts every waiting entry once. Never rejects. */
  flush: () => Promise<void>;
  retry: (entryId: string) => Promise<void>;
  /** Removes a refused entry. Other entries are removed only on acknowledgement. */
  discard: (entryId: string) => Promise<void>;
  /** Stops sending. The stored entries stay. */
  stop: () => void;
}

/** `discarded` means that the operation was not applied, because its user deleted its target. */
export type SendResult = 'discarded' | void;

export interface OutboxOptions<Operation> extends EntryStoreOptions<Operation> {
  /** Resolves on the server's acknowledgement. It must time out, and be safe to repeat. */
  send: (operation: Operation) => Promise<SendResult>;
  /** Urgent operations are sent before all others. */
  isUrgent: (operation: Operation) => boolean;
  isOnline: () => boolean;
  /** Awaited between the acknowledgement and the entry's removal. */
  onDelivered: (operation: Operation, result: SendResult) => Promise<void>;
  createId: () => string;
  getNow: () => number;
}

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

export function createOutbox<Operation>(options: OutboxOptions<Operation>): Outbox<Operation> {
  const { send, isUrgent, isOnline, onDelivered, createId, getNow } = options;
  const store = createEntryStore(options);
  const { getState, setState, subscribe } = createObservable<OutboxEntry<Operation>[]>([]);
  /** Entries whose write is in progress: they are shown, but not sent. */
  const unstoredEntries = new Map<string, OutboxEntry<Operation>>();
  const lastErrors = new Map<string, ErrorCode>();
  let sendingId: string | null = null;
  let activeFlush: Promise<void> | null = null;
  let isFlushRequested = false;
  let failedPassCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  function describeEntry(entry: StoredEntry<Operation>): OutboxEntry<Operation> {
    const { id, createdAt, operation, refusal } = entry;
    if (refusal) return { id, createdAt, operation, status: 'refused', error: refusal };
    const status = id === sendingId ? 'sending' : 'waiting';
    return { id, createdAt, operation, status, error: lastErrors.get(id) ?? null };
  }

  function publishEntries(): void {
    const storedEntries = store.getState() ?? [];
    for (const { id } of storedEntries) unstoredEntries.delete(id);
    const entries = [...storedEntries.map(describeEntry), ...unstoredEntries.values()];
    // Storing or rereading an entry must not render its screen again.
    setState(replaceEqualDeep(getState(), entries));
  }

  function getWaitingEntries(): StoredEntry<Operation>[] {
    return (store.getState() ?? []).filter(({ refusal }) => refusal === null);
  }

  async function sendEntry(entry: StoredEntry<Operation>): Promise<void> {
    sendingId = entry.id;
    lastErrors.delete(entry.id);
    publishEntries();
    try {
      const result = await send(entry.operation);
      if (isStopped) return;
      await onDelivered(entry.operation, result);
      await store.remove(entry);
    } catch (error) {
      // Closing the account fails the request in flight, which is not the server's refusal.
      if (isStopped) return;
      if (isRefusal(error)) await store.setRefusal(entry.id, toErrorCode(error));
      else lastErrors.set(entry.id, toErrorCode(error));
    } finally {
      sendingId = null;
      publishEntries();
    }
  }

  /** Resolves to whether nothing is left waiting. */
  async function runPass(): Promise<boolean> {
    await store.reload();
    const attemptedIds = new Set<string>();
    while (!isStopped && isOnline()) {
      const candidates = getWaitingEntries().filter(({ id }) => !attemptedIds.has(id));
      const entry = candidates.find(({ operation }) => isUrgent(operation)) ?? candidates[0];
      if (!entry) break;
      attemptedIds.add(entry.id);
      await sendEntry(entry);
    }
    return getWaitingEntries().length === 0;
  }

  async function runRequestedPasses(): Promise<void> {
    clearTimeout(retryTimer);
    let isDrained: boolean;
    do {
      isFlushRequested = false;
      isDrained = await runPass().catch((error: unknown) => {
        logError('Outbox pass failed', error);
        return false;
      });
    } while (isFlushRequested && !isStopped);
    activeFlush = null;
    failedPassCount = isDrained ? 0 : failedPassCount + 1;
    if (isDrained || isStopped) return;
    const delay = getBackoffDelay(failedPassCount, INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(flush, delay);
  }

  async function flush(): Promise<void> {
    if (isStopped || !isOnline()) return;
    isFlushRequested = true;
    activeFlush ??= runRequestedPasses();
    await activeFlush;
  }

  async function enqueue(operation: Operation): Promise<void> {
    const entry = { id: createId(), createdAt: getNow(), operation };
    unstoredEntries.set(entry.id, { ...entry, status: 'waiting', error: null });
    publishEntries();
    try {
      await store.add(entry);
    } finally {
      if (unstoredEntries.delete(entry.id)) publishEntries();
    }
    // Android runs no timer in the background, so urgent work must not wait for one.
    if (isUrgent(operation)) void flush();
    else void yieldToRenderer().then(flush);
  }

  store.subscribe(publishEntries);

  return {
    getState,
    subscribe,
    enqueue,
    flush,
    load: () =>
      store.reload().catch((error: unknown) => logError('Failed to read the outbox', error)),
    async retry(entryId) {
      await store.setRefusal(entryId, null);
      void flush();
    },
    async discard(entryId) {
      const entry = store.getState()?.find(({ id }) => id === entryId);
      if (entry?.refusal) await store.remove(entry);
    },
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
    },
  };
}

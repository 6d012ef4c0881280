import { createSerialQueue, deduplicateCalls } from '../concurrency';
import { AppError, logError } from '../errors';
import { createObservable, type Observable } from '../observable';
import { decodeValue, encodeValue, type StoredFormat } from './format';
import type { StorageScope } from './keys';
import type { RowStorage } from './rowStorage';

export interface StoreDefinition<Value> extends StoredFormat<Value> {
  /** Last part of the storage key. It may carry an id, as in `answers/${quizId}`. */
  name: string;
  scope: StorageScope;
  defaultValue: Value;
}

export interface StoreState<Value> {
  /** `error` means that the read failed, so the row may still hold a value. */
  status: 'loading' | 'ready' | 'error';
  /** `defaultValue` unless `status` is `ready`. */
  value: Value;
}

export interface Store<Value> extends Observable<StoreState<Value>> {
  /** Reads the row unless `status` is already `ready`. Never rejects. */
  load: () => Promise<void>;
  /** Reads the row again, after another browser tab has changed it. Never rejects. */
  reload: () => Promise<void>;
  /**
   * Changes the value, synchronously once loaded, and resolves when it is stored. When the write
   * fails it rejects, and the new value stays in memory for the next write.
   */
  update: (updater: (value: Value) => Value) => Promise<void>;
  /** Restores `defaultValue` and removes the row. */
  remove: () => Promise<void>;
  /** Ignores later writes, so that they cannot recreate a wiped row. */
  dispose: () => void;
}

export function createStore<Value>(
  rows: RowStorage,
  key: string,
  definition: StoreDefinition<Value>,
): Store<Value> {
  const { defaultValue } = definition;
  const { getState, setState, subscribe } = createObservable<StoreState<Value>>({
    status: 'loading',
    value: defaultValue,
  });
  const runInOrder = createSerialQueue();
  let queuedWrite: Promise<void> | null = null;
  let isDisposed = false;

  function isReady(): boolean {
    return getState().status === 'ready';
  }

  async function readValue(): Promise<Value> {
    const text = await rows.readRow(key);
    if (text === null) return defaultValue;
    const decoded = decodeValue(definition, text);
    if (decoded) return decoded.value;
    await rows.quarantineRow(key, text);
    return defaultValue;
  }

  async function writeLatestValue(): Promise<void> {
    queuedWrite = null;
    if (isDisposed) return;
    const { value } = getState();
    if (value === defaultValue) await rows.removeRows([key]);
    else await rows.writeRow(key, encodeValue(definition, value));
  }

  function reload(): Promise<void> {
    return runInOrder(async () => {
      try {
        const value = await readValue();
        // A queued write holds a newer value than the row.
        if (!queuedWrite) setState({ status: 'ready', value });
      } catch (error) {
        logError(`Failed to read ${key}`, error);
        if (!isReady()) setState({ status: 'error', value: defaultValue });
      }
    });
  }

  const load = deduplicateCalls(async () => {
    if (!isReady()) await reload();
  });

  async function update(updater: (value: Value) => Value): Promise<void> {
    if (!isReady()) await load();
    // Writing after a failed read would overwrite a value that was never seen.
    if (!isReady()) throw new AppError('storage');
    setState({ status: 'ready', value: updater(getState().value) });
    // Updates made during a write share the next one.
    queuedWrite ??= runInOrder(writeLatestValue);
    return queuedWrite;
  }

  return {
    getState,
    subscribe,
    load,
    reload,
    update,
    remove: () => update(() => defaultValue),
    dispose() {
      isDisposed = true;
    },
  };
}

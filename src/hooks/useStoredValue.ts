import { useEffect, useMemo, useSyncExternalStore } from 'react';
import type { ErrorCode } from '../services/errors';
import { GUEST_ID } from '../services/storage/keys';
import type { Store, StoreDefinition } from '../services/storage/store';
import { captureResult, type ActionResult } from './actionResult';
import { useObservable } from './useObservable';
import { useAccountRuntime, useServices } from './useServices';

interface StoreActions<Value> {
  /** Changes `data` synchronously, then resolves with the outcome of the write. */
  update: (updater: (value: Value) => Value) => Promise<ActionResult>;
  /** Restores the default value and removes the row. */
  remove: () => Promise<ActionResult>;
  /** Reads again after a failed read. */
  refetch: () => Promise<void>;
}

export interface StoredValue<Value> extends StoreActions<Value> {
  /** `undefined` until the value is read. */
  data: Value | undefined;
  /** Set when the read failed. */
  error: ErrorCode | null;
}

/** The active account's store. Unlike `useStoredValue`, it does not subscribe to changes. */
export function useStore<Value>(definition: StoreDefinition<Value>): Store<Value> {
  const ownerId = useAccountRuntime()?.userId ?? GUEST_ID;
  return useServices().storage.getStore(definition, ownerId);
}

/** The default until the row is read. A read that finds no row causes no render. */
export function useStoreValue<Value>(store: Store<Value>): Value {
  return useSyncExternalStore(store.subscribe, () => store.getState().value);
}

/** A value stored for the active account. A guest's values are discarded at sign-in. */
export function useStoredValue<Value>(definition: StoreDefinition<Value>): StoredValue<Value> {
  const store = useStore(definition);
  const { status, value } = useObservable(store);
  useEffect(() => void store.load(), [store]);

  const actions = useMemo<StoreActions<Value>>(
    () => ({
      update: (updater) => captureResult(() => store.update(updater)),
      remove: () => captureResult(store.remove),
      refetch: store.load,
    }),
    [store],
  );

  return {
    ...actions,
    data: status === 'ready' ? value : undefined,
    error: status === 'error' ? 'storage' : null,
  };
}

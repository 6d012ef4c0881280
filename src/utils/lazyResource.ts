import { useEffect, useSyncExternalStore } from 'react';
import { createObservable, type Observable } from '../services/observable';

export interface LazyResourceState<Value> {
  value: Value | undefined;
  error: unknown;
}

export interface LazyResource<Value> extends Observable<LazyResourceState<Value>> {
  /** Starts loading unless the value is loaded or loading. Call again to retry after a failure. */
  load: () => void;
}

/**
 * Wraps a dynamic import. Unlike `React.lazy`, a preloaded value renders synchronously (Suspense
 * holds its fallback for 300 ms) and a failed import can be retried.
 */
export function createLazyResource<Value>(importValue: () => Promise<Value>): LazyResource<Value> {
  const { getState, setState, subscribe } = createObservable<LazyResourceState<Value>>({
    value: undefined,
    error: null,
  });
  let isRequested = false;

  return {
    load: () => {
      if (isRequested) return;
      isRequested = true;
      importValue().then(
        (value) => setState({ value, error: null }),
        (error: unknown) => {
          isRequested = false;
          setState({ value: undefined, error });
        },
      );
    },
    getState,
    subscribe,
  };
}

export function useLazyResource<Value>(
  resource: LazyResource<Value>,
  isNeeded = true,
): LazyResourceState<Value> {
  useEffect(() => {
    if (isNeeded) resource.load();
  }, [resource, isNeeded]);
  return useSyncExternalStore(resource.subscribe, resource.getState);
}

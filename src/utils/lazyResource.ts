import { useEffect, useSyncExternalStore } from 'react';

export interface LazyResourceState<Value> {
  value: Value | undefined;
  error: unknown;
}

export interface LazyResource<Value> {
  /** Starts loading unless the value is loaded or loading. Call again to retry after a failure. */
  load: () => void;
  getState: () => LazyResourceState<Value>;
  subscribe: (listener: () => void) => () => void;
}

/**
 * Wraps a dynamic import. Unlike `React.lazy`, a preloaded value renders synchronously (Suspense
 * holds its fallback for 300 ms) and a failed import can be retried.
 */
export function createLazyResource<Value>(importValue: () => Promise<Value>): LazyResource<Value> {
  const listeners = new Set<() => void>();
  let state: LazyResourceState<Value> = { value: undefined, error: null };
  let isRequested = false;

  function setState(nextState: LazyResourceState<Value>): void {
    state = nextState;
    listeners.forEach((listener) => listener());
  }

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
    getState: () => state,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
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

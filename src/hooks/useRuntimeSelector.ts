import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo } from 'react';
import type { Observable } from '../services/observable';
import type { AccountRuntime } from '../services/session/accountRuntime';
import { useFocusedObservable } from './useFocusedObservable';
import { requireRuntime, useAccountRuntime } from './useServices';

type Selector<Value> = (runtime: AccountRuntime) => Value;

/** The state keeps its identity until the selected value changes. */
function observeSelection<Value>(
  runtime: AccountRuntime,
  selector: Selector<Value>,
): Observable<Value> {
  let value: Value;
  return {
    getState() {
      value = replaceEqualDeep(value, selector(runtime));
      return value;
    },
    subscribe(listener) {
      const unsubscribeFromOutbox = runtime.outbox.subscribe(listener);
      const unsubscribeFromCache = runtime.queryClient.getQueryCache().subscribe((event) => {
        if (event.type === 'updated' && event.action.type === 'success') listener();
      });
      return () => {
        unsubscribeFromOutbox();
        unsubscribeFromCache();
      };
    },
  };
}

/**
 * A value derived from the active account's query cache and outbox. It starts no request and keeps
 * no listener open. `selector` must be memoized.
 */
export function useRuntimeSelector<Value>(selector: Selector<Value>): Value {
  const runtime = requireRuntime(useAccountRuntime());
  const selection = useMemo(() => observeSelection(runtime, selector), [runtime, selector]);
  return useFocusedObservable(selection);
}

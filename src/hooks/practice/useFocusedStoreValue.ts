import type { StoreDefinition } from '../../services/storage/store';
import { useFocusedObservable } from '../useFocusedObservable';
import { useStore } from '../useStoredValue';

/** Like `useStoreValue`. A change causes no render while the screen is covered by another. */
export function useFocusedStoreValue<Value>(definition: StoreDefinition<Value>): Value {
  const { subscribe, getState } = useStore(definition);
  return useFocusedObservable({ subscribe, getState: () => getState().value });
}

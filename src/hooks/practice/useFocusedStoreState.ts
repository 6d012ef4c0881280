import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { StoreDefinition, StoreState } from '../../services/storage/store';
import { useStore } from '../useStoredValue';

/** A store's state. A change causes no render while the screen is covered by another. */
export function useFocusedStoreState<Value>(definition: StoreDefinition<Value>): StoreState<Value> {
  const store = useStore(definition);
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromStore = store.subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromStore();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, store.getState);
}

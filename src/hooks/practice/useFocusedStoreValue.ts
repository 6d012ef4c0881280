import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';

import type { StoreDefinition } from '../../services/storage/store';
import { useStore } from '../useStoredValue';

/** Like `useStoreValue`. A change causes no render while the screen is covered by another. */
export function useFocusedStoreValue<Value>(definition: StoreDefinition<Value>): Value {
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
  return useSyncExternalStore(subscribe, () => store.getState().value);
}

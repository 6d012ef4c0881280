import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { Observable } from '../services/observable';

/** Like `useObservable`, but a change causes no render while the screen is covered by another. */
export function useFocusedObservable<State>({ subscribe, getState }: Observable<State>): State {
  const navigation = useNavigation();
  const subscribeWhileFocused = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromState = subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromState();
      };
    },
    [subscribe, navigation],
  );
  return useSyncExternalStore(subscribeWhileFocused, getState);
}

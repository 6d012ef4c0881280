import { useNavigation } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import type { Observable } from '../services/observable';

/** Like `useObservable`, but a change causes no render while the screen is covered by another. */
export function useFocusedObservable<State>(observable: Observable<State>): State {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener: () => void) => {
      const unsubscribeFromFocus = navigation.addListener('focus', listener);
      const unsubscribeFromState = observable.subscribe(() => {
        if (navigation.isFocused()) listener();
      });
      return () => {
        unsubscribeFromFocus();
        unsubscribeFromState();
      };
    },
    [observable, navigation],
  );
  return useSyncExternalStore(subscribe, observable.getState);
}

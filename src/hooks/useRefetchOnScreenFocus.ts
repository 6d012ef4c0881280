import { NavigationContext } from '@react-navigation/native';
import type { QueryClient, QueryKey } from '@tanstack/react-query';
import { useContext, useEffect, useEffectEvent } from 'react';

/** Navigators keep screens mounted, so returning to one does not refetch by itself. */
export function useRefetchOnScreenFocus(
  queryClient: QueryClient | undefined,
  keys: QueryKey[],
): void {
  // Unlike `useNavigation`, the context can be read outside a screen.
  const navigation = useContext(NavigationContext);
  const refetchStaleQueries = useEffectEvent(() => {
    for (const queryKey of keys) {
      void queryClient?.refetchQueries(
        { queryKey, exact: true, type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }
  });
  useEffect(() => navigation?.addListener('focus', () => refetchStaleQueries()), [navigation]);
}

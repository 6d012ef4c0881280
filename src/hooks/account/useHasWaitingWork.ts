import { useCallback, useContext, useSyncExternalStore } from 'react';
import { AccountsContext } from '../../context/dataContexts';

/** Whether any account that is open on this device has an unacknowledged write. */
export function useHasWaitingWork(): boolean {
  const { openAccounts } = useContext(AccountsContext);
  const subscribeToOutboxes = useCallback(
    (listener: () => void) => {
      const unsubscribers = openAccounts.map(({ runtime }) => runtime.outbox.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [openAccounts],
  );
  return useSyncExternalStore(subscribeToOutboxes, () =>
    openAccounts.some(({ runtime }) => runtime.outbox.getState().length > 0),
  );
}

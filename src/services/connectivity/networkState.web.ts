/**
 * Calls `listener` with the current state, then with each change. NetInfo is not used here: where
 * `navigator.connection` exists, it does not listen for the `online` and `offline` events.
 */
export function subscribeToNetworkState(listener: (hasNetwork: boolean) => void): () => void {
  function reportState(): void {
    listener(navigator.onLine);
  }
  reportState();
  window.addEventListener('online', reportState);
  window.addEventListener('offline', reportState);
  return () => {
    window.removeEventListener('online', reportState);
    window.removeEventListener('offline', reportState);
  };
}

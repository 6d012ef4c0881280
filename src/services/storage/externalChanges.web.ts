/** Calls `listener` with each key that another tab writes or removes. */
export function subscribeToExternalChanges(listener: (key: string) => void): () => void {
  function handleStorageEvent({ key }: StorageEvent): void {
    if (key !== null) listener(key);
  }
  window.addEventListener('storage', handleStorageEvent);
  return () => window.removeEventListener('storage', handleStorageEvent);
}

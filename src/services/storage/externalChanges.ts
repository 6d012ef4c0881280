/** On a phone only this process writes to AsyncStorage, so there is nothing to report. */
export function subscribeToExternalChanges(_listener: (key: string) => void): () => void {
  return () => undefined;
}

import { useObservable } from './useObservable';
import { useServices } from './useServices';

/** False with no network, and on a network that does not reach the server. */
export function useIsOnline(): boolean {
  return useObservable(useServices().connectivity);
}

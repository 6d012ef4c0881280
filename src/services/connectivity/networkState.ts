import { addEventListener, configure } from '@react-native-community/netinfo';

/** Calls `listener` with the current state, then with each change. */
export function subscribeToNetworkState(listener: (hasNetwork: boolean) => void): () => void {
  // NetInfo's own reachability check polls a third-party URL.
  configure({ reachabilityShouldRun: () => false });
  return addEventListener(({ isConnected }) => listener(isConnected !== false));
}

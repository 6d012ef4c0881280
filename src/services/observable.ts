/** The shape that React's `useSyncExternalStore` consumes. */
export interface Observable<State> {
  getState: () => State;
  subscribe: (listener: () => void) => () => void;
}

export interface MutableObservable<State> extends Observable<State> {
  setState: (state: State) => void;
}

export function createObservable<State>(initialState: State): MutableObservable<State> {
  let state = initialState;
  const listeners = new Set<() => void>();
  return {
    getState: () => state,
    setState(nextState) {
      if (Object.is(state, nextState)) return;
      state = nextState;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { AppError } from '../errors';
import type { Fetched, Unsubscribe, ValueListener } from './fetched';

type Subscribe<Value> = (listener: ValueListener<Value>) => Unsubscribe;

export interface LiveQueries {
  /**
   * Resolves with the latest value of the key's listener, which is started if there is none. The
   * listener writes later values to the query cache until the query has no observers.
   */
  readLatest<Value>(queryKey: QueryKey, subscribe: Subscribe<Value>): Promise<Value>;
  stop(): void;
}

interface Subscription {
  latestValue: Promise<unknown>;
  cancel: () => void;
}

export function createLiveQueries(queryClient: QueryClient): LiveQueries {
  const queryCache = queryClient.getQueryCache();
  const subscriptions = new Map<string, Subscription>();

  function cancelSubscription(queryHash: string): void {
    subscriptions.get(queryHash)?.cancel();
    subscriptions.delete(queryHash);
  }

  function cancelIfUnobserved(queryHash: string): void {
    if (!queryCache.get(queryHash)?.getObserversCount()) cancelSubscription(queryHash);
  }

  function startSubscription<Value>(queryKey: QueryKey, subscribe: Subscribe<Value>): Subscription {
    const queryHash = hashKey(queryKey);
    let hasValue = false;
    let cancel = (): void => undefined;
    const firstValue = new Promise<Value>((resolve, reject) => {
      const unsubscribe = subscribe({
        onValue(value) {
          subscription.latestValue = Promise.resolve(value);
          // The first value is cached here too, since the request for it may have timed out.
          queryClient.setQueryData<Fetched<Value>>(queryKey, { value, fetchedAt: Date.now() });
          hasValue = true;
          resolve(value);
          cancelIfUnobserved(queryHash);
        },
        onError(error) {
          reject(error);
          cancelSubscription(queryHash);
          // The refetch starts a new listener, whose failure becomes the query's error.
          if (hasValue) void queryClient.invalidateQueries({ queryKey, exact: true });
        },
      });
      cancel = () => {
        unsubscribe();
        reject(new AppError('unknown', new Error(`Listener ${queryHash} was cancelled`)));
      };
    });
    const subscription: Subscription = { latestValue: firstValue, cancel };
    subscriptions.set(queryHash, subscription);
    return subscription;
  }

  const unsubscribeFromCache = queryCache.subscribe(({ type, query }) => {
    if (type === 'observerRemoved') cancelIfUnobserved(query.queryHash);
  });

  return {
    readLatest<Value>(queryKey: QueryKey, subscribe: Subscribe<Value>): Promise<Value> {
      const subscription =
        subscriptions.get(hashKey(queryKey)) ?? startSubscription(queryKey, subscribe);
      return subscription.latestValue as Promise<Value>;
    },
    stop() {
      unsubscribeFromCache();
      for (const queryHash of [...subscriptions.keys()]) cancelSubscription(queryHash);
    },
  };
}

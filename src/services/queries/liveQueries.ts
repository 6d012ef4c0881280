import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { MINUTE_MS } from '../../../domain/api/time';
import type { Fetched, Unsubscribe, ValueListener } from './fetched';

type Subscribe<Value> = (listener: ValueListener<Value>) => Unsubscribe;

export interface LiveQueries {
  /**
   * Resolves with the latest value of the key's listener, which is started if there is none. The
   * listener writes later values to the query cache until the query has had no observers for
   * `LISTENER_IDLE_TIMEOUT_MS`.
   */
  readLatest<Value>(queryKey: QueryKey, subscribe: Subscribe<Value>): Promise<Value>;
  stop(): void;
}

interface Subscription {
  latestValue: Promise<unknown>;
  hasValue: boolean;
  unsubscribe: Unsubscribe;
  idleTimer?: ReturnType<typeof setTimeout>;
}

/** A screen that is reopened within this time does not read its documents again. */
export const LISTENER_IDLE_TIMEOUT_MS = 5 * MINUTE_MS;

export function createLiveQueries(queryClient: QueryClient): LiveQueries {
  const queryCache = queryClient.getQueryCache();
  const subscriptions = new Map<string, Subscription>();

  function cancelSubscription(queryHash: string): void {
    clearTimeout(subscriptions.get(queryHash)?.idleTimer);
    subscriptions.get(queryHash)?.unsubscribe();
    subscriptions.delete(queryHash);
  }

  /** A listener stays until its first value, which a pending request is waiting for. */
  function cancelIfUnused(queryHash: string): void {
    const isObserved = Boolean(queryCache.get(queryHash)?.getObserversCount());
    if (!isObserved && subscriptions.get(queryHash)?.hasValue) cancelSubscription(queryHash);
  }

  function restartIdleTimer(queryHash: string): void {
    const subscription = subscriptions.get(queryHash);
    if (!subscription) return;
    clearTimeout(subscription.idleTimer);
    subscription.idleTimer = setTimeout(() => cancelIfUnused(queryHash), LISTENER_IDLE_TIMEOUT_MS);
  }

  function startSubscription<Value>(queryKey: QueryKey, subscribe: Subscribe<Value>): Subscription {
    const queryHash = hashKey(queryKey);
    let unsubscribe: Unsubscribe = () => undefined;
    const firstValue = new Promise<Value>((resolve, reject) => {
      unsubscribe = subscribe({
        onValue(value) {
          if (!subscription.hasValue) restartIdleTimer(queryHash);
          subscription.latestValue = Promise.resolve(value);
          subscription.hasValue = true;
          // The first value is cached here too, since the request for it may have timed out.
          queryClient.setQueryData<Fetched<Value>>(queryKey, { value, fetchedAt: Date.now() });
          resolve(value);
        },
        onError(error) {
          reject(error);
          cancelSubscription(queryHash);
          // The refetch starts a new listener, whose failure becomes the query's error.
          if (subscription.hasValue) void queryClient.invalidateQueries({ queryKey, exact: true });
        },
      });
    });
    const subscription: Subscription = { latestValue: firstValue, hasValue: false, unsubscribe };
    subscriptions.set(queryHash, subscription);
    return subscription;
  }

  const unsubscribeFromCache = queryCache.subscribe(({ type, query }) => {
    if (type === 'observerRemoved') restartIdleTimer(query.queryHash);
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

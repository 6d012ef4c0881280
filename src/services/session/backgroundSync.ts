import type { PushReceiver } from '../../../domain/account/pushService';
import { MINUTE_MS } from '../../../domain/api/time';
import { createSerialQueue, getBackoffDelay } from '../concurrency';
import { logError } from '../errors';
import type { AccountRegistry } from './accountRegistry';
import type { AccountRuntime } from './accountRuntime';
import type { SessionEnvironment } from './environment';
import { syncChildSignIns } from './familyOperations';

export interface BackgroundSync {
  requestSync: () => void;
  stop: () => void;
}

const INITIAL_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 5 * MINUTE_MS;

/**
 * On sign-in and on reconnect: sends the waiting work of the whole family, closes former children's
 * accounts, and registers the device for the adult's pushes.
 */
export function startBackgroundSync(
  environment: SessionEnvironment,
  registry: AccountRegistry,
  push: PushReceiver | undefined,
): BackgroundSync {
  const { connectivity } = environment;
  const runInOrder = createSerialQueue();
  let currentAdult: AccountRuntime | undefined;
  let registeredAdult: AccountRuntime | undefined;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  async function registerDevice(adult: AccountRuntime): Promise<void> {
    if (!push || registeredAdult === adult) return;
    const registration = await push.register(adult.userId);
    if (registration) {
      const { tokenId } = await adult.runRequest((backend, connection) =>
        backend.callFunction(connection, 'registerDevice', registration),
      );
      await registry.updateAccount(adult.userId, { deviceTokenId: tokenId });
    }
    registeredAdult = adult;
  }

  async function runAdultTasks(): Promise<void> {
    clearTimeout(retryTimer);
    if (isStopped || !currentAdult || !connectivity.getState()) return;
    try {
      await Promise.all([syncChildSignIns(environment, registry), registerDevice(currentAdult)]);
      failureCount = 0;
    } catch (error) {
      logError('Background sync failed', error);
      failureCount += 1;
      const delay = getBackoffDelay(failureCount, INITIAL_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
      retryTimer = setTimeout(requestSync, delay);
    }
  }

  function requestSync(): void {
    for (const { runtime } of registry.getState().openAccounts) void runtime.outbox.flush();
    void runInOrder(runAdultTasks);
  }

  function handleRegistryChange(): void {
    const adult = registry.getState().adult?.runtime;
    if (adult === currentAdult) return;
    currentAdult = adult;
    void runInOrder(runAdultTasks);
  }

  const unsubscribeFromRegistry = registry.subscribe(handleRegistryChange);
  const unsubscribeFromConnectivity = connectivity.subscribe(requestSync);

  return {
    requestSync,
    stop() {
      isStopped = true;
      clearTimeout(retryTimer);
      unsubscribeFromRegistry();
      unsubscribeFromConnectivity();
    },
  };
}

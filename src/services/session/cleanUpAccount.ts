import { waitAtMost } from '../concurrency';
import { logError } from '../errors';
import type { AccountRuntime } from './accountRuntime';
import type { SessionEnvironment } from './environment';
import type { Cleanup } from './storedSession';

const TOKEN_DELETION_TIMEOUT_MS = 5_000;

/** Wipes the account's caches and reminders, and a deleted account's waiting work too. */
export async function wipeLocalData(
  { storage, cancelReminders }: SessionEnvironment,
  { userId, isDeleted }: Pick<Cleanup, 'userId' | 'isDeleted'>,
): Promise<void> {
  await Promise.all([
    storage.wipeScope('cache', userId),
    isDeleted && storage.wipeScope('durable', userId),
    cancelReminders(userId).catch((error: unknown) =>
      logError('Failed to cancel reminders', error),
    ),
  ]);
}

/** Removes what a closed account leaves on the device and, when online, its device token. */
export async function cleanUpAccount(
  environment: SessionEnvironment,
  runtime: AccountRuntime,
  cleanup: Cleanup,
): Promise<void> {
  const { deviceTokenId, isDeleted } = cleanup;
  runtime.stop();
  await Promise.all([
    wipeLocalData(environment, cleanup),
    runtime.disconnect(async (backend, connection) => {
      // `registerDevice` reassigns a token that is left behind.
      if (deviceTokenId && !isDeleted && environment.connectivity.getState()) {
        const deletion = backend.deleteDeviceToken(connection, deviceTokenId);
        await waitAtMost(deletion, TOKEN_DELETION_TIMEOUT_MS);
      }
      await backend.removeSignIn(connection);
    }),
  ]);
}

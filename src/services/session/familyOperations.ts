import type { FunctionInput } from '../../../domain/api/contract';
import { AppError } from '../errors';
import { loadBackend } from '../loadBackend';
import { listOutboxOwnerIds } from '../outbox/entryStore';
import { CHILDREN_QUERY } from '../queries/accountQueries';
import type { AccountRegistry } from './accountRegistry';
import type { AccountRuntime } from './accountRuntime';
import {
  cacheProfile,
  DELETION_TIMEOUT_MS,
  getActiveAdultRuntime,
  getAdultRuntime,
  type AuthOperations,
} from './authOperations';
import { wipeLocalData } from './cleanUpAccount';
import type { SessionEnvironment } from './environment';

export interface FamilyOperations {
  /** Needs a connection only the first time that the child is opened on this device. */
  openChild: (childId: string) => Promise<void>;
  returnToAdult: (password: string) => Promise<void>;
  deleteChild: (childId: string) => Promise<void>;
  handOverChild: (input: FunctionInput<'handOverChildAccount'>) => Promise<void>;
}

function findRuntime(registry: AccountRegistry, userId: string): AccountRuntime | undefined {
  return registry.getState().openAccounts.find(({ account }) => account.userId === userId)?.runtime;
}

async function signInChild(
  { config, connectivity }: SessionEnvironment,
  registry: AccountRegistry,
  childId: string,
): Promise<void> {
  const guardian = getAdultRuntime(registry);
  const { token } = await guardian.runRequest((backend, connection) =>
    backend.callFunction(connection, 'getChildToken', { childId }),
  );
  const { user, profile } = await connectivity.runRequest(async () =>
    (await loadBackend()).signInWithToken(config, token),
  );
  if (!profile) throw new AppError('profile_missing');
  if (getAdultRuntime(registry) !== guardian) throw new AppError('session_ended');
  await registry.addAccount(
    { userId: childId, kind: 'child', name: profile.name, email: null, deviceTokenId: null },
    user,
    (runtime) => cacheProfile(runtime, profile),
  );
}

/** Signs in, without activating them, the adult's children whose work outlived a sign-out. */
export async function signInChildrenWithWaitingWork(
  environment: SessionEnvironment,
  registry: AccountRegistry,
): Promise<void> {
  const ownerIds = await listOutboxOwnerIds(environment.storage.rows);
  const signedOutIds = ownerIds.filter((ownerId) => !findRuntime(registry, ownerId));
  if (signedOutIds.length === 0) return;
  for (const { childId } of await getAdultRuntime(registry).runRequest(CHILDREN_QUERY.fetch)) {
    if (signedOutIds.includes(childId)) await signInChild(environment, registry, childId);
  }
}

export function createFamilyOperations(
  environment: SessionEnvironment,
  registry: AccountRegistry,
  { confirmPassword }: AuthOperations,
): FamilyOperations {
  return {
    async openChild(childId) {
      if (childId === getAdultRuntime(registry).userId) throw new AppError('forbidden');
      if (!findRuntime(registry, childId)) await signInChild(environment, registry, childId);
      await registry.activateAccount(childId);
    },

    async returnToAdult(password) {
      const { userId } = getAdultRuntime(registry);
      await confirmPassword(password);
      await registry.activateAccount(userId);
    },

    async deleteChild(childId) {
      const guardian = getActiveAdultRuntime(registry);
      await guardian.runRequest(
        (backend, connection) => backend.callFunction(connection, 'deleteChild', { childId }),
        { timeoutMs: DELETION_TIMEOUT_MS },
      );
      await registry.closeAccount(childId, { isDeleted: true });
      await wipeLocalData(environment, { userId: childId, isDeleted: true });
      await guardian.invalidateQueries([CHILDREN_QUERY.key]);
    },

    async handOverChild(input) {
      const guardian = getActiveAdultRuntime(registry);
      // The handover ends the sign-in that sends the child's waiting work.
      await findRuntime(registry, input.childId)?.outbox.flush();
      await guardian.runRequest((backend, connection) =>
        backend.callFunction(connection, 'handOverChildAccount', input),
      );
      await registry.closeAccount(input.childId, { isDeleted: false });
      await guardian.invalidateQueries([CHILDREN_QUERY.key]);
    },
  };
}

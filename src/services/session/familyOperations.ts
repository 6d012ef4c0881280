import type { UserDocument } from '../../../domain/account/documents';
import { COLLECTIONS } from '../../../domain/api/collections';
import type { FunctionInput, FunctionOutput } from '../../../domain/api/contract';
import { AppError } from '../errors';
import { loadBackend } from '../loadBackend';
import { listOutboxOwnerIds } from '../outbox/entryStore';
import { CHILDREN_QUERY, getChildProgressKey, PROFILE_QUERY } from '../queries/accountQueries';
import type { Fetched } from '../queries/fetched';
import { fetchValue } from '../queries/queryDefinition';
import { runMutation } from '../queries/runMutation';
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

export interface JoinClassRequest {
  /** The active account, or any child of the family. */
  userId: string;
  code: string;
}

export interface FamilyOperations {
  /** Needs a connection only the first time that the child is opened on this device. */
  openChild: (childId: string) => Promise<void>;
  returnToAdult: (password: string) => Promise<void>;
  /** Joins as `userId` without changing the active account. */
  joinClass: (request: JoinClassRequest) => Promise<FunctionOutput<'joinClass'>>;
  renameChild: (input: FunctionInput<'renameChild'>) => Promise<void>;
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

/** Signs the child in on this device if necessary. Rejects the adult's id as `childId`. */
async function openChildRuntime(
  environment: SessionEnvironment,
  registry: AccountRegistry,
  childId: string,
): Promise<AccountRuntime> {
  const guardian = getAdultRuntime(registry);
  if (childId === guardian.userId) throw new AppError('forbidden');
  if (!findRuntime(registry, childId)) await signInChild(environment, registry, childId);
  // The child is about to change what the guardian has cached.
  await guardian.queryClient.invalidateQueries({
    queryKey: getChildProgressKey(childId),
    refetchType: 'none',
  });
  const runtime = findRuntime(registry, childId);
  if (!runtime) throw new AppError('session_ended');
  return runtime;
}

/**
 * Signs in, without activating them, the children whose waiting work outlived a sign-out, and
 * closes the children who were handed over or deleted on another device.
 */
export async function syncChildSignIns(
  environment: SessionEnvironment,
  registry: AccountRegistry,
): Promise<void> {
  const ownerIds = await listOutboxOwnerIds(environment.storage.rows);
  const signedOutIds = ownerIds.filter((ownerId) => !findRuntime(registry, ownerId));
  const openChildren = registry
    .getState()
    .openAccounts.filter(({ account }) => account.kind === 'child');
  if (signedOutIds.length === 0 && openChildren.length === 0) return;

  const guardian = getAdultRuntime(registry);
  const children = await fetchValue(guardian, CHILDREN_QUERY.fetch);
  guardian.queryClient.setQueryData(CHILDREN_QUERY.key, children);
  const childIds = children.value.map(({ childId }) => childId);
  for (const childId of childIds) {
    if (signedOutIds.includes(childId)) await signInChild(environment, registry, childId);
  }
  for (const { account } of openChildren) {
    if (!childIds.includes(account.userId)) await registry.closeAccount(account.userId, 'revoked');
  }
}

export function createFamilyOperations(
  environment: SessionEnvironment,
  registry: AccountRegistry,
  { confirmPassword }: AuthOperations,
): FamilyOperations {
  return {
    async openChild(childId) {
      await openChildRuntime(environment, registry, childId);
      await registry.activateAccount(childId);
    },

    async returnToAdult(password) {
      const { userId } = getAdultRuntime(registry);
      await confirmPassword(password);
      await registry.activateAccount(userId);
    },

    async joinClass({ userId, code }) {
      const { active } = registry.getState();
      const runtime =
        active?.account.userId === userId
          ? active.runtime
          : await openChildRuntime(environment, registry, userId);
      return runMutation(
        runtime,
        (backend, connection) => backend.callFunction(connection, 'joinClass', { code }),
        { invalidates: [[COLLECTIONS.classes], [COLLECTIONS.memberships]] },
      );
    },

    async renameChild({ childId, name }) {
      const guardian = getActiveAdultRuntime(registry);
      await guardian.runRequest((backend, connection) =>
        backend.callFunction(connection, 'renameChild', { childId, name }),
      );
      // The child's account may next be opened offline.
      findRuntime(registry, childId)?.queryClient.setQueryData<Fetched<UserDocument>>(
        PROFILE_QUERY.key,
        (profile) => profile && { ...profile, value: { ...profile.value, name } },
      );
      await registry.updateAccount(childId, { name });
      await guardian.invalidateQueries([CHILDREN_QUERY.key]);
    },

    async deleteChild(childId) {
      const guardian = getActiveAdultRuntime(registry);
      await guardian.runRequest(
        (backend, connection) => backend.callFunction(connection, 'deleteChild', { childId }),
        { timeoutMs: DELETION_TIMEOUT_MS },
      );
      await registry.closeAccount(childId, 'deleted');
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
      await registry.closeAccount(input.childId, 'revoked');
      await guardian.invalidateQueries([CHILDREN_QUERY.key]);
    },
  };
}

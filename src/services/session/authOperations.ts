import type { NewUser, UserDocument } from '../../../domain/account/documents';
import { ACCOUNT_LIMITS } from '../../../domain/account/limits';
import { createProfileEdit } from '../../../domain/account/profileEdit';
import { MINUTE_MS } from '../../../domain/api/time';
import type { Connection, Credentials, SignInResult } from '../backend';
import { waitAtMost } from '../concurrency';
import { AppError, logError } from '../errors';
import { loadBackend } from '../loadBackend';
import { PROFILE_QUERY } from '../queries/accountQueries';
import type { DataSource } from '../queries/dataSource';
import type { Fetched } from '../queries/fetched';
import { GUEST_ID } from '../storage/keys';
import type { AccountRegistry } from './accountRegistry';
import type { AccountRuntime } from './accountRuntime';
import { wipeLocalData } from './cleanUpAccount';
import type { SessionEnvironment } from './environment';
import { GUEST_LANGUAGE_STORE } from './guestLanguage';

export interface SignUpInput extends Credentials {
  name: string;
  institutionName?: string | null;
}

export interface AuthOperations {
  signUp: (input: SignUpInput) => Promise<void>;
  /** Rejects with `account_deleted` after finishing an interrupted deletion. */
  signIn: (credentials: Credentials) => Promise<void>;
  resetPassword: (email: string) => Promise<void>;
  /** Signs out the whole family, offline too. Waiting work stays stored. */
  signOut: () => Promise<void>;
  /** Checks the adult's password, and makes their sign-in recent. */
  confirmPassword: (password: string) => Promise<void>;
  /** Rejects with `recent_login_required` when the sign-in is stale: call `confirmPassword`. */
  deleteAccount: () => Promise<void>;
}

const PROFILE_CREATION_WAIT_MS = 5_000;
export const DELETION_TIMEOUT_MS = 5 * MINUTE_MS;

export function cacheProfile({ queryClient }: AccountRuntime, profile: UserDocument): void {
  const fetched: Fetched<UserDocument> = { value: profile, fetchedAt: Date.now() };
  queryClient.setQueryData(PROFILE_QUERY.key, fetched);
}

export function getAdultRuntime(registry: AccountRegistry): AccountRuntime {
  const { adult } = registry.getState();
  if (!adult) throw new AppError('unauthenticated');
  return adult.runtime;
}

/** For actions that a child must not take through the adult's connection. */
export function getActiveAdultRuntime(registry: AccountRegistry): AccountRuntime {
  if (registry.getState().active?.account.kind === 'child') throw new AppError('child_account');
  return getAdultRuntime(registry);
}

async function queueProfileCreation({ outbox }: AccountRuntime, user: NewUser): Promise<void> {
  if (!outbox.getState().some(({ operation }) => operation.kind === 'profileCreation')) {
    await outbox.enqueue({ kind: 'profileCreation', user, createdAt: Date.now() });
  }
  // Creating or joining a class needs the profile on the server.
  await waitAtMost(outbox.flush(), PROFILE_CREATION_WAIT_MS);
}

export function createAuthOperations(
  environment: SessionEnvironment,
  registry: AccountRegistry,
  publicSource: DataSource<Connection>,
): AuthOperations {
  const { config, connectivity, storage, getLanguage } = environment;

  async function adoptProfile(runtime: AccountRuntime, profile: UserDocument): Promise<void> {
    cacheProfile(runtime, profile);
    const guestLanguageStore = storage.getStore(GUEST_LANGUAGE_STORE, GUEST_ID);
    await guestLanguageStore.load();
    const language = guestLanguageStore.getState().value;
    if (language && language !== profile.language) {
      const edit = createProfileEdit(profile, { language }, Date.now());
      await runtime.outbox.enqueue({ kind: 'profileChange', ...edit });
    }
  }

  async function openAdult(
    { user, profile }: SignInResult,
    details: Pick<NewUser, 'name' | 'institutionName'>,
  ): Promise<void> {
    const { uid: userId, email } = user;
    const name = profile?.name ?? details.name;
    await registry.addAccount(
      { userId, kind: 'adult', name, email, deviceTokenId: null },
      user,
      (runtime) =>
        profile
          ? adoptProfile(runtime, profile)
          : queueProfileCreation(runtime, { ...details, email, language: getLanguage() }),
    );
    await wipeLocalData(environment, { userId: GUEST_ID, isDeleted: true }).catch(
      (error: unknown) => logError("Failed to discard the guest's data", error),
    );
  }

  async function confirmPassword(password: string): Promise<void> {
    await getAdultRuntime(registry).runRequest((backend, connection) =>
      backend.confirmPassword(connection, password),
    );
  }

  return {
    confirmPassword,

    async signUp({ email, password, name, institutionName = null }) {
      const result = await connectivity.runRequest(async () =>
        (await loadBackend()).signUp(config, { email, password }, name),
      );
      await openAdult(result, { name, institutionName });
    },

    async signIn(credentials) {
      const result = await connectivity.runRequest(async () =>
        (await loadBackend()).signInWithPassword(config, credentials),
      );
      const { uid: userId, displayName } = result.user;
      if (result.isDeleted) {
        await wipeLocalData(environment, { userId, isDeleted: true });
        throw new AppError('account_deleted');
      }
      // Used only when an interrupted sign-up left the account without a profile.
      const name = displayName ?? credentials.email.replace(/@.*/, '');
      await openAdult(result, {
        name: name.slice(0, ACCOUNT_LIMITS.nameLength),
        institutionName: null,
      });
    },

    resetPassword: (email) =>
      publicSource.runRequest((backend, connection) =>
        backend.sendPasswordReset(connection, email, getLanguage()),
      ),

    async signOut() {
      const { adult } = registry.getState();
      if (adult) await registry.closeAccount(adult.account.userId, 'signedOut');
    },

    async deleteAccount() {
      const { userId, runRequest } = getActiveAdultRuntime(registry);
      // A child who is not open now may have left work here before an earlier sign-out.
      const children = await runRequest((backend, connection) => backend.fetchChildren(connection));
      await runRequest((backend, connection) => backend.deleteAccount(connection), {
        timeoutMs: DELETION_TIMEOUT_MS,
      });
      await registry.closeAccount(userId, 'deleted');
      for (const deletedId of [userId, ...children.map(({ childId }) => childId)]) {
        await wipeLocalData(environment, { userId: deletedId, isDeleted: true });
      }
    },
  };
}

import type { User } from 'firebase/auth';
import { createSerialQueue } from '../concurrency';
import { AppError, logError } from '../errors';
import { createObservable, type Observable } from '../observable';
import { SHARED_ID } from '../storage/keys';
import { createAccountRuntime, type AccountRuntime } from './accountRuntime';
import { cleanUpAccount } from './cleanUpAccount';
import type { SessionEnvironment } from './environment';
import {
  addAccount,
  canAddAccount,
  removeAccount,
  removeCleanup,
  SESSION_STORE,
  updateAccount,
  type Account,
  type Cleanup,
  type StoredSession,
} from './storedSession';

export interface OpenAccount {
  account: Account;
  runtime: AccountRuntime;
}

export type CloseReason = 'signedOut' | 'revoked' | 'deleted';

export interface RegistryState {
  isLoaded: boolean;
  openAccounts: OpenAccount[];
  active: OpenAccount | null;
  adult: OpenAccount | null;
  /** Kept in memory only. */
  lastCloseReason: CloseReason | null;
}

/** Keeps one runtime for each account of the stored session. Changes are applied in call order. */
export interface AccountRegistry extends Observable<RegistryState> {
  /** Reads the stored session, at start-up and after another browser tab has changed it. */
  reload(): Promise<void>;
  /** Finishes the cleanups that a restart interrupted. */
  resumeCleanups(): Promise<void>;
  /** `prepare` runs before the account becomes visible. An adult becomes the active account. */
  addAccount(
    account: Account,
    signedInUser: User,
    prepare: (runtime: AccountRuntime) => Promise<void> | void,
  ): Promise<void>;
  activateAccount(userId: string): Promise<void>;
  updateAccount(
    userId: string,
    changes: Partial<Pick<Account, 'name' | 'deviceTokenId'>>,
  ): Promise<void>;
  /** Resolves once the account is closed. Its cleanup continues in the background. */
  closeAccount(userId: string, reason: CloseReason): Promise<void>;
  /** Closes the connections. The accounts stay signed in. */
  stop(): Promise<void>;
}

export function createAccountRegistry(environment: SessionEnvironment): AccountRegistry {
  const store = environment.storage.getStore(SESSION_STORE, SHARED_ID);
  const { getState, setState, subscribe } = createObservable<RegistryState>({
    isLoaded: false,
    openAccounts: [],
    active: null,
    adult: null,
    lastCloseReason: null,
  });
  const runInOrder = createSerialQueue();
  const runtimes = new Map<string, AccountRuntime>();
  /** An account's Firebase app must be closed before another of the same name is opened. */
  const shutdowns = new Map<string, Promise<void>>();
  let lastCloseReason: CloseReason | null = null;

  function getSession(): StoredSession {
    return store.getState().value;
  }

  function hasAccount(userId: string): boolean {
    return getSession().accounts.some((account) => account.userId === userId);
  }

  function createRuntime(userId: string, signedInUser?: User): AccountRuntime {
    return createAccountRuntime(environment, {
      userId,
      signedInUser,
      onEnded(status) {
        closeAccount(userId, status).catch((error: unknown) =>
          logError(`Failed to close a ${status} account`, error),
        );
      },
    });
  }

  function trackShutdown(userId: string, shutdown: Promise<void>): void {
    runtimes.delete(userId);
    const settled = shutdown
      .catch((error: unknown) => logError('Account shutdown failed', error))
      .finally(() => shutdowns.delete(userId));
    shutdowns.set(userId, settled);
  }

  function stopRuntime(runtime: AccountRuntime): void {
    runtime.stop();
    trackShutdown(runtime.userId, runtime.disconnect());
  }

  async function runCleanup(cleanup: Cleanup): Promise<void> {
    const { userId } = cleanup;
    await cleanUpAccount(environment, runtimes.get(userId) ?? createRuntime(userId), cleanup);
    await store.update((session) => removeCleanup(session, userId));
  }

  function startCleanups(): void {
    for (const cleanup of getSession().cleanups) {
      if (!shutdowns.has(cleanup.userId)) trackShutdown(cleanup.userId, runCleanup(cleanup));
    }
  }

  async function openAccount(account: Account): Promise<OpenAccount> {
    await shutdowns.get(account.userId);
    const runtime = runtimes.get(account.userId) ?? createRuntime(account.userId);
    runtimes.set(account.userId, runtime);
    await runtime.start();
    return { account, runtime };
  }

  async function publishSession(): Promise<void> {
    const { accounts, activeUserId } = getSession();
    const openAccounts = await Promise.all(accounts.map(openAccount));
    setState({
      isLoaded: true,
      openAccounts,
      active: openAccounts.find(({ account }) => account.userId === activeUserId) ?? null,
      adult: openAccounts.find(({ account }) => account.kind === 'adult') ?? null,
      lastCloseReason,
    });
  }

  async function updateSession(updater: (session: StoredSession) => StoredSession): Promise<void> {
    await store.update(updater).finally(publishSession);
  }

  function closeAccount(userId: string, reason: CloseReason): Promise<void> {
    const isDeleted = reason === 'deleted';
    lastCloseReason = reason;
    return runInOrder(() =>
      updateSession((session) => removeAccount(session, userId, isDeleted)).finally(startCleanups),
    );
  }

  return {
    getState,
    subscribe,
    closeAccount,
    reload: () =>
      runInOrder(async () => {
        await store.reload();
        await publishSession();
        [...runtimes.values()].filter(({ userId }) => !hasAccount(userId)).forEach(stopRuntime);
      }),
    resumeCleanups: () => runInOrder(async () => startCleanups()),
    addAccount: (account, signedInUser, prepare) =>
      runInOrder(async () => {
        const { userId } = account;
        if (hasAccount(userId)) return;
        // The session changed while the sign-in was in flight.
        if (!canAddAccount(getSession(), account)) throw new AppError('session_ended');
        await shutdowns.get(userId);
        const runtime = createRuntime(userId, signedInUser);
        runtimes.set(userId, runtime);
        try {
          await Promise.all([runtime.start(), runtime.connect()]);
          await prepare(runtime);
          await updateSession((session) => addAccount(session, account));
        } finally {
          if (!hasAccount(userId)) stopRuntime(runtime);
        }
      }),
    activateAccount: (userId) =>
      runInOrder(async () => {
        if (!hasAccount(userId)) throw new AppError('session_ended');
        await updateSession((session) => ({ ...session, activeUserId: userId }));
      }),
    updateAccount: (userId, changes) =>
      runInOrder(() => updateSession((session) => updateAccount(session, userId, changes))),
    stop: () =>
      runInOrder(async () => {
        [...runtimes.values()].forEach(stopRuntime);
        await Promise.all(shutdowns.values());
      }),
  };
}

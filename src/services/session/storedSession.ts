import { z } from 'zod/v3';
import type { StoreDefinition } from '../storage/store';

const accountSchema = z.object({
  userId: z.string(),
  kind: z.enum(['adult', 'child']),
  name: z.string(),
  email: z.string().nullable(),
  /** Id of this device's `deviceTokens` document. */
  deviceTokenId: z.string().nullable(),
});

/** What remains to be removed of a closed account. It is stored so that a restart resumes it. */
const cleanupSchema = z.object({
  userId: z.string(),
  deviceTokenId: z.string().nullable(),
  isDeleted: z.boolean(),
});

const sessionSchema = z.object({
  /** One adult and the children opened on this device, or nobody. */
  accounts: z.array(accountSchema),
  activeUserId: z.string().nullable(),
  cleanups: z.array(cleanupSchema),
});

export type Account = z.infer<typeof accountSchema>;
export type Cleanup = z.infer<typeof cleanupSchema>;
export type StoredSession = z.infer<typeof sessionSchema>;

export const SESSION_STORE: StoreDefinition<StoredSession> = {
  name: 'session',
  scope: 'device',
  version: 1,
  schema: sessionSchema,
  defaultValue: { accounts: [], activeUserId: null, cleanups: [] },
};

/** An adult signs in only when nobody is signed in, and a child only beside an adult. */
export function canAddAccount({ accounts }: StoredSession, { kind }: Account): boolean {
  return kind === 'adult' ? accounts.length === 0 : accounts.length > 0;
}

export function removeCleanup(session: StoredSession, userId: string): StoredSession {
  return { ...session, cleanups: session.cleanups.filter((cleanup) => cleanup.userId !== userId) };
}

export function addAccount(session: StoredSession, account: Account): StoredSession {
  // A cleanup that failed earlier would otherwise sign the account out at the next start.
  const { accounts, activeUserId, cleanups } = removeCleanup(session, account.userId);
  return account.kind === 'adult'
    ? { accounts: [account], activeUserId: account.userId, cleanups }
    : { accounts: [...accounts, account], activeUserId, cleanups };
}

export function updateAccount(
  session: StoredSession,
  userId: string,
  changes: Partial<Account>,
): StoredSession {
  const accounts = session.accounts.map((account) =>
    account.userId === userId ? { ...account, ...changes } : account,
  );
  return { ...session, accounts };
}

/**
 * Removing the adult signs out the family. So does removing the active child, because falling
 * back to the adult's account would bypass its password.
 */
export function removeAccount(
  session: StoredSession,
  userId: string,
  isDeleted: boolean,
): StoredSession {
  const account = session.accounts.find((candidate) => candidate.userId === userId);
  if (!account) return session;
  const isAdult = account.kind === 'adult';
  const isFamilyClosed = isAdult || userId === session.activeUserId;
  const closedAccounts = isFamilyClosed ? session.accounts : [account];
  const cleanups = closedAccounts.map((closed) => ({
    userId: closed.userId,
    deviceTokenId: closed.deviceTokenId,
    isDeleted: isDeleted && (isAdult || closed === account),
  }));
  return {
    accounts: session.accounts.filter((candidate) => !closedAccounts.includes(candidate)),
    activeUserId: isFamilyClosed ? null : session.activeUserId,
    cleanups: [...session.cleanups, ...cleanups],
  };
}

import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  updateProfile,
  type User,
} from 'firebase/auth';
import type { UserDocument } from '../../../domain/account/documents';
import type { Language } from '../../../domain/language';
import type { BackendConfig } from '../../config/dependencies';
import { AppError, logError, toErrorCode } from '../errors';
import { deleteAccount, hasTombstone } from './account';
import { closeConnection, openConnection, type Connection } from './connection';
import { findProfile } from './profile';

export interface Credentials {
  email: string;
  password: string;
}

export interface SignInResult {
  user: User;
  /** `null` until the profile is created. */
  profile: UserDocument | null;
  /** The account had a tombstone, and its deletion is now finished. */
  isDeleted: boolean;
}

let temporaryAppCount = 0;

/**
 * An account's app is named after its uid, which is unknown before signing in. The temporary app
 * persists nothing, so a sign-in that completes after its timeout leaves nothing on the device.
 */
async function runInTemporaryApp(
  config: BackendConfig,
  signIn: (connection: Connection) => Promise<SignInResult>,
): Promise<SignInResult> {
  temporaryAppCount += 1;
  const connection = openConnection(config, `sign-in-${temporaryAppCount}`);
  try {
    return await signIn(connection);
  } finally {
    await closeConnection(connection);
  }
}

async function completeSignIn(temporaryConnection: Connection, user: User): Promise<SignInResult> {
  const connection = { ...temporaryConnection, userId: user.uid };
  const [tombstoneRead, profileRead] = [hasTombstone(connection), findProfile(connection)];
  await Promise.allSettled([tombstoneRead, profileRead]);
  if (!(await tombstoneRead)) return { user, profile: await profileRead, isDeleted: false };
  await deleteAccount(connection);
  return { user, profile: null, isDeleted: true };
}

export function signInWithPassword(
  config: BackendConfig,
  { email, password }: Credentials,
): Promise<SignInResult> {
  return runInTemporaryApp(config, async (connection) => {
    const { user } = await signInWithEmailAndPassword(connection.auth, email, password);
    return completeSignIn(connection, user);
  });
}

export function signInWithToken(config: BackendConfig, token: string): Promise<SignInResult> {
  return runInTemporaryApp(config, async (connection) => {
    const { user } = await signInWithCustomToken(connection.auth, token);
    const profile = await findProfile({ ...connection, userId: user.uid });
    return { user, profile, isDeleted: false };
  });
}

function createUser(
  config: BackendConfig,
  { email, password }: Credentials,
  name: string,
): Promise<SignInResult> {
  return runInTemporaryApp(config, async ({ auth }) => {
    const { user } = await createUserWithEmailAndPassword(auth, email, password);
    await updateProfile(user, { displayName: name }).catch((error: unknown) =>
      logError('Failed to set displayName', error),
    );
    return { user, profile: null, isDeleted: false };
  });
}

/** Creates the Auth user, or resumes a sign-up that created the user but not the profile. */
export async function signUp(
  config: BackendConfig,
  credentials: Credentials,
  name: string,
): Promise<SignInResult> {
  try {
    return await createUser(config, credentials, name);
  } catch (error) {
    if (toErrorCode(error) !== 'email_in_use') throw error;
  }
  const existing = await signInWithPassword(config, credentials).catch((error: unknown) => {
    throw toErrorCode(error) === 'wrong_credentials' ? new AppError('email_in_use') : error;
  });
  if (existing.profile) throw new AppError('email_in_use');
  return existing.isDeleted ? createUser(config, credentials, name) : existing;
}

/** Succeeds for an unknown `email` too, so that it does not reveal who has an account. */
export async function sendPasswordReset(
  { auth }: Connection,
  email: string,
  language: Language,
): Promise<void> {
  auth.languageCode = language;
  try {
    await sendPasswordResetEmail(auth, email);
  } catch (error) {
    if (toErrorCode(error) !== 'wrong_credentials') throw error;
  }
}

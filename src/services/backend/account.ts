import {
  deleteUser,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  reload,
  signOut,
  updateCurrentUser,
  type User,
} from 'firebase/auth';
import { deleteDoc, doc } from 'firebase/firestore';
import { COLLECTIONS } from '../../../domain/api/collections';
import type { BackendConfig } from '../../config/dependencies';
import { AppError, logError, toErrorCode } from '../errors';
import type { Unsubscribe } from '../queries/fetched';
import { callFunction } from './callFunction';
import { closeConnection, openConnection, type AccountConnection } from './connection';
import { authPersistence } from './persistence';
import { findProfile } from './profile';
import { readDocument } from './reads';

export type AccountStatus = 'active' | 'revoked' | 'deleted';

function getCurrentUser({ auth }: AccountConnection): User {
  if (!auth.currentUser) throw new AppError('session_ended');
  return auth.currentUser;
}

/** Opens the account's own Firebase app with its persisted sign-in, or persists `signedInUser`. */
export async function openAccountConnection(
  config: BackendConfig,
  userId: string,
  signedInUser?: User,
): Promise<AccountConnection> {
  const connection = openConnection(config, `account-${userId}`, authPersistence);
  try {
    if (signedInUser) await updateCurrentUser(connection.auth, signedInUser);
    await connection.auth.authStateReady();
    return { ...connection, userId };
  } catch (error) {
    await closeConnection(connection);
    throw new AppError('storage', error);
  }
}

/** Auth signs the user out by itself when it learns that their sign-in was revoked. */
export function watchSignOut({ auth }: AccountConnection, onSignOut: () => void): Unsubscribe {
  return onAuthStateChanged(auth, (user) => {
    if (!user) onSignOut();
  });
}

export async function hasTombstone(connection: AccountConnection): Promise<boolean> {
  const reference = doc(connection.db, COLLECTIONS.deletions, connection.userId);
  return (await readDocument(connection, reference)) !== null;
}

export async function fetchAccountStatus(connection: AccountConnection): Promise<AccountStatus> {
  try {
    if (await hasTombstone(connection)) return 'deleted';
    // The rules deny a child their own profile once the guardianship has ended.
    await Promise.all([reload(getCurrentUser(connection)), findProfile(connection)]);
    return 'active';
  } catch (error) {
    const code = toErrorCode(error);
    if (code === 'session_ended' || code === 'account_disabled' || code === 'forbidden') {
      return 'revoked';
    }
    throw error;
  }
}

/** Also renews the sign-in time that irreversible actions check. */
export async function confirmPassword(
  connection: AccountConnection,
  password: string,
): Promise<void> {
  const user = getCurrentUser(connection);
  const credential = EmailAuthProvider.credential(user.email ?? '', password);
  try {
    await reauthenticateWithCredential(user, credential);
  } catch (error) {
    throw toErrorCode(error) === 'wrong_credentials' ? new AppError('wrong_password') : error;
  }
}

export async function deleteAccount(connection: AccountConnection): Promise<void> {
  const user = getCurrentUser(connection);
  await callFunction(connection, 'deleteAccount', {});
  // The data is gone by now. The server's sweep, or the next sign-in, removes a leftover user.
  await deleteUser(user).catch((error: unknown) => logError('deleteUser failed', error));
}

export function deleteDeviceToken({ db }: AccountConnection, tokenId: string): Promise<void> {
  return deleteDoc(doc(db, COLLECTIONS.deviceTokens, tokenId));
}

export function removeSignIn({ auth }: AccountConnection): Promise<void> {
  return signOut(auth);
}

import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  initializeAuth,
  inMemoryPersistence,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import {
  connectFirestoreEmulator,
  disableNetwork,
  enableNetwork,
  initializeFirestore,
  terminate,
  type Firestore,
} from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, type Functions } from 'firebase/functions';
import type { BackendConfig } from '../../config/dependencies';

/** The services of one named Firebase app. */
export interface Connection extends Pick<BackendConfig, 'onDocumentsRead'> {
  auth: Auth;
  db: Firestore;
  functions: Functions;
}

/** A connection that is only ever signed in as `userId`. */
export interface AccountConnection extends Connection {
  userId: string;
}

export function openConnection(
  { firebase, emulators, onDocumentsRead }: BackendConfig,
  appName: string,
  persistence: Persistence = inMemoryPersistence,
): Connection {
  const app = initializeApp(firebase, { name: appName, automaticDataCollectionEnabled: false });
  const auth = initializeAuth(app, { persistence });
  const db = initializeFirestore(app, { ignoreUndefinedProperties: true });
  const functions = getFunctions(app);
  if (emulators) {
    const { host, authPort, firestorePort, functionsPort } = emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
    connectFirestoreEmulator(db, host, firestorePort);
    connectFunctionsEmulator(functions, host, functionsPort);
  }
  return { auth, db, functions, onDocumentsRead };
}

/** Drops Firestore's cache, listeners and unsent writes. A persisted sign-in stays. */
export async function closeConnection({ auth, db }: Connection): Promise<void> {
  await terminate(db);
  await deleteApp(auth.app);
}

/** On phones Firestore does not watch the network, and would wait out a backoff of up to a minute. */
export async function restartStreams({ db }: Connection): Promise<void> {
  // Both are queued at once, so that no read runs between them and fails as offline.
  await Promise.all([disableNetwork(db), enableNetwork(db)]);
}

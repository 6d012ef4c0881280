export const inMemoryPersistence = {};

export function getReactNativePersistence(storage) {
  return { storage };
}

export const initializeAuth = jest.fn((app) => ({
  app,
  currentUser: null,
  authStateReady: async () => undefined,
}));

/** Accepts any password. The uid is the local part of `email`. */
export async function signInWithEmailAndPassword(auth, email) {
  auth.currentUser = { uid: email.split('@')[0], email };
  return { user: auth.currentUser };
}

export async function updateCurrentUser(auth, user) {
  auth.currentUser = user;
}

export async function signOut(auth) {
  auth.currentUser = null;
}

export function onAuthStateChanged() {
  return () => undefined;
}

export async function reload() {}

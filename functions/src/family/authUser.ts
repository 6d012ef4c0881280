import type { Auth } from 'firebase-admin/auth';

import { hasErrorCode } from '../core/firestore';

/** Creates the child's Auth user, with no name or email, unless it exists. */
export async function ensureAuthUser(auth: Auth, childId: string): Promise<void> {
  try {
    await auth.createUser({ uid: childId });
  } catch (error) {
    if (!hasErrorCode(error, 'auth/uid-already-exists')) throw error;
  }
}

import { Timestamp, type Firestore } from 'firebase-admin/firestore';

/** Backdates the child's custom token, since a test cannot set the Functions emulator's clock. */
export async function expireChildToken(firestore: Firestore, childId: string): Promise<void> {
  await firestore
    .doc(`guardianships/${childId}`)
    .update({ tokenIssuedAt: Timestamp.fromMillis(0) });
}

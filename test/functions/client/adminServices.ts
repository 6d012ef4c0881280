import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

const app = initializeApp({ projectId: process.env.GCLOUD_PROJECT }, 'client-tests');

export const adminAuth = getAuth(app);
export const adminDb = getFirestore(app);

export async function readServerDocument(path) {
  return (await adminDb.doc(path).get()).data();
}

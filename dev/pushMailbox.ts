import type { PushTarget } from '../domain/account/pushService';

/** The fake push service keeps its messages in a project of its own on the Firestore emulator. */
export const PUSH_PROJECT_ID = 'demo-shaddah-push';
export const PUSH_COLLECTION = 'pushes';

/** One message for one device. The receiver deletes it after showing it. */
export interface PushMessage {
  token: string;
  text: string;
  target: PushTarget;
  /** Epoch milliseconds. */
  sentAt: number;
}

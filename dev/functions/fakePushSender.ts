import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import type { PushSender } from '../../domain/account/pushService';
import { Database } from '../../functions/src/core/database';
import { queryDocuments } from '../../functions/src/core/firestore';
import { PUSH_COLLECTION, PUSH_PROJECT_ID, type PushMessage } from '../pushMailbox';

/** Records a message for each of the user's devices, where the app's dev entry receives it. */
export function createFakePushSender(): PushSender {
  const pushApp = initializeApp({ projectId: PUSH_PROJECT_ID }, PUSH_PROJECT_ID);
  return {
    async send(userId, text, target): Promise<void> {
      const { deviceTokens } = new Database(getFirestore());
      const devices = await queryDocuments(deviceTokens.where('userId', '==', userId));
      for (const { token } of devices) {
        const message: PushMessage = { token, text, target, sentAt: Date.now() };
        await getFirestore(pushApp).collection(PUSH_COLLECTION).add(message);
      }
    },
  };
}

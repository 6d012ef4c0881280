import * as Notifications from 'expo-notifications';
import { z } from 'zod/v3';
import type { PushTarget } from '../../domain/account/pushService';
import {
  createChannel,
  subscribeToResponses,
} from '../../src/services/reminders/localNotifications';
import type { PushMessage } from '../pushMailbox';

const CHANNEL_ID = 'classes';

const targetSchema = z.object({
  targetType: z.enum(['quiz', 'submission', 'class', 'classes']),
  targetId: z.string(),
  accountId: z.string(),
  notificationId: z.string(),
});

export async function requestPermission(): Promise<boolean> {
  await createChannel(CHANNEL_ID, 'Classes');
  return (await Notifications.requestPermissionsAsync()).granted;
}

export async function showPush({ text, target }: PushMessage): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { body: text, data: { push: target } },
    trigger: { channelId: CHANNEL_ID },
  });
}

export function subscribeToPushTaps(listener: (target: PushTarget) => void): () => void {
  return subscribeToResponses('push', targetSchema, listener);
}

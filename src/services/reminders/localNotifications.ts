import * as Notifications from 'expo-notifications';
import type { z } from 'zod/v3';

export async function createChannel(channelId: string, title: string): Promise<void> {
  // It has no effect on iOS.
  await Notifications.setNotificationChannelAsync(channelId, {
    name: title,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

export function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });
}

/** Reports taps on notifications whose `data[field]` matches `schema`, from a cold start too. */
export function subscribeToResponses<Payload>(
  field: string,
  schema: z.ZodType<Payload, z.ZodTypeDef, unknown>,
  listener: (payload: Payload) => void,
): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const payload = schema.safeParse(response?.notification.request.content.data?.[field]);
    if (!payload.success) return;
    // Otherwise the tap is reported again after the JavaScript bundle reloads.
    Notifications.clearLastNotificationResponse();
    listener(payload.data);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

import type { NotificationTarget } from '../../domain/account/notification';
import type { PushReceiver } from '../../domain/account/pushService';
import type { ReminderTarget } from './reminders/reminder';
import { reminderScheduler } from './reminders/reminderScheduler';

export type TapTarget = NotificationTarget | ReminderTarget;

export interface NotificationTap {
  /** The account that opens the target. `null` for a guest's reminder. */
  accountId: string | null;
  target: TapTarget;
  /** The Inbox row to mark as read. A reminder has none. */
  notificationId?: string;
}

/** Reports taps on pushes and on reminders, including the one that started the app. */
export function subscribeToNotificationTaps(
  push: PushReceiver | undefined,
  listener: (tap: NotificationTap) => void,
): () => void {
  const unsubscribeFromReminders = reminderScheduler.subscribeToTaps(listener);
  const unsubscribeFromPushes = push?.onOpen(({ accountId, notificationId, ...target }) =>
    listener({ accountId, notificationId, target }),
  );
  return () => {
    unsubscribeFromReminders();
    unsubscribeFromPushes?.();
  };
}

import type { DevicePlatform } from './documents';
import type { NotificationTarget } from './notification';

export interface PushTarget extends NotificationTarget {
  /** The account that opens the target: the child's uid when a guardian receives the push. */
  accountId: string;
  notificationId: string;
}

export interface DeviceRegistration {
  token: string;
  platform: DevicePlatform;
}

export interface PushService {
  /** Returns the input for the `registerDevice` callable, or `null` if permission is denied. */
  register(userId: string): Promise<DeviceRegistration | null>;
  /** Delivers `text` to every device that `userId` has in `deviceTokens`. */
  send(userId: string, text: string, target: PushTarget): Promise<void>;
  /** Calls `handler` for each tapped push, including one that launched the app. */
  onOpen(handler: (target: PushTarget) => void): () => void;
}

/** The app's part. */
export type PushReceiver = Pick<PushService, 'register' | 'onOpen'>;

/** The server's part. */
export type PushSender = Pick<PushService, 'send'>;

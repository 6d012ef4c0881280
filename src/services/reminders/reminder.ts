import { z } from 'zod/v3';

const reminderTargetSchema = z.discriminatedUnion('targetType', [
  z.object({ targetType: z.literal('practice') }),
  z.object({ targetType: z.literal('quiz'), targetId: z.string() }),
]);

export const reminderTapSchema = z.object({
  accountId: z.string().nullable(),
  target: reminderTargetSchema,
});

export type ReminderTarget = z.infer<typeof reminderTargetSchema>;
export type ReminderTap = z.infer<typeof reminderTapSchema>;

export type ReminderSchedule =
  { type: 'daily'; hour: number; minute: number } | { type: 'date'; time: number };

export interface Reminder {
  title: string;
  body: string;
  schedule: ReminderSchedule;
  target: ReminderTarget;
}

export interface ReminderGroup {
  /** `null` for a guest. */
  userId: string | null;
  /** Also the id of the group's Android channel. */
  name: string;
  /** Shown in Android's notification settings, in the user's language. */
  channelTitle: string;
}

/** `blocked` can be changed only in the system settings. */
export type ReminderPermission = 'granted' | 'requestable' | 'blocked' | 'unsupported';

export interface ReminderScheduler {
  isSupported: boolean;
  getPermission: () => Promise<ReminderPermission>;
  requestPermission: (group: ReminderGroup) => Promise<ReminderPermission>;
  /** Replaces the group's scheduled reminders. Without permission, it only cancels the old ones. */
  replaceReminders: (group: ReminderGroup, reminders: Reminder[]) => Promise<void>;
  cancelAccountReminders: (ownerId: string) => Promise<void>;
  /** Also reports the tap that started the app. */
  subscribeToTaps: (listener: (tap: ReminderTap) => void) => () => void;
}

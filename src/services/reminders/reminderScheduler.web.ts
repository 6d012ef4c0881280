import type { ReminderScheduler } from './reminder';

/** A browser cannot schedule a notification for a time at which the page is closed. */
export const reminderScheduler: ReminderScheduler = {
  isSupported: false,
  getPermission: async () => 'unsupported',
  requestPermission: async () => 'unsupported',
  replaceReminders: async () => undefined,
  cancelAccountReminders: async () => undefined,
  subscribeToTaps: () => () => undefined,
};

import * as Notifications from 'expo-notifications';
import { createSerialQueue } from '../concurrency';
import { GUEST_ID } from '../storage/keys';
import {
  createChannel,
  enableForegroundNotifications,
  subscribeToResponses,
} from './localNotifications';
import {
  reminderTapSchema,
  type Reminder,
  type ReminderGroup,
  type ReminderPermission,
  type ReminderSchedule,
  type ReminderScheduler,
} from './reminder';

/** iOS keeps at most 64 pending notifications for an app, across all accounts and groups. */
const MAX_GROUP_SIZE = 16;

const runInOrder = createSerialQueue();

function getAccountPrefix(ownerId: string): string {
  return `reminder/${ownerId}/`;
}

function toPermission(status: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'requestable' : 'blocked';
}

function toTrigger(
  schedule: ReminderSchedule,
  channelId: string,
): Notifications.SchedulableNotificationTriggerInput {
  const { DAILY, DATE } = Notifications.SchedulableTriggerInputTypes;
  return schedule.type === 'daily'
    ? { type: DAILY, hour: schedule.hour, minute: schedule.minute, channelId }
    : { type: DATE, date: schedule.time, channelId };
}

/** Daily reminders, then the nearest future dates, up to `MAX_GROUP_SIZE`. */
function selectUpcoming(reminders: Reminder[], now: number): Reminder[] {
  function getTime({ schedule }: Reminder): number {
    return schedule.type === 'date' ? schedule.time : now;
  }
  return reminders
    .filter((reminder) => getTime(reminder) >= now)
    .sort((first, second) => getTime(first) - getTime(second))
    .slice(0, MAX_GROUP_SIZE);
}

async function getPermission(): Promise<ReminderPermission> {
  return toPermission(await Notifications.getPermissionsAsync());
}

async function cancelByPrefix(prefix: string): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(prefix)) {
      await Notifications.cancelScheduledNotificationAsync(identifier);
    }
  }
}

async function replaceGroup(group: ReminderGroup, reminders: Reminder[]): Promise<void> {
  const prefix = `${getAccountPrefix(group.userId ?? GUEST_ID)}${group.name}/`;
  await cancelByPrefix(prefix);
  if (reminders.length === 0 || (await getPermission()) !== 'granted') return;
  await createChannel(group.name, group.channelTitle);
  for (const [index, reminder] of selectUpcoming(reminders, Date.now()).entries()) {
    const { title, body, schedule, target } = reminder;
    await Notifications.scheduleNotificationAsync({
      identifier: `${prefix}${index}`,
      content: { title, body, data: { reminder: { accountId: group.userId, target } } },
      trigger: toTrigger(schedule, group.name),
    });
  }
}

export const reminderScheduler: ReminderScheduler = {
  isSupported: true,
  getPermission,
  async requestPermission(group) {
    // Android 13 shows the permission prompt only once a channel exists.
    await createChannel(group.name, group.channelTitle);
    return toPermission(await Notifications.requestPermissionsAsync());
  },
  replaceReminders: (group, reminders) => runInOrder(() => replaceGroup(group, reminders)),
  cancelAccountReminders: (ownerId) => runInOrder(() => cancelByPrefix(getAccountPrefix(ownerId))),
  subscribeToTaps(listener) {
    enableForegroundNotifications();
    return subscribeToResponses('reminder', reminderTapSchema, listener);
  },
};

import * as Notifications from 'expo-notifications';
import { HOUR_MS } from '../../domain/api/time';
import { reminderScheduler } from '../../src/services/reminders/reminderScheduler';
import { tapNotification } from './support/notifications';

const GROUP = { userId: 'maryam', name: 'dueDates', channelTitle: 'Quiz due dates' };
const TAP = { accountId: 'maryam', target: { targetType: 'practice' } };

function buildReminder(schedule) {
  return { title: 'Title', body: 'Body', schedule, target: TAP.target };
}

function buildDatedReminder(hourOffset) {
  return buildReminder({ type: 'date', time: Date.now() + hourOffset * HOUR_MS });
}

async function listScheduledHourOffsets() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ trigger }) => (trigger.date - Date.now()) / HOUR_MS);
}

beforeEach(() => Notifications.cancelAllScheduledNotificationsAsync());

it('schedules a daily reminder on the channel of its group', async () => {
  const schedule = { type: 'daily', hour: 17, minute: 30 };
  await reminderScheduler.replaceReminders(GROUP, [buildReminder(schedule)]);
  expect(await Notifications.getAllScheduledNotificationsAsync()).toMatchObject([
    { content: { data: { reminder: TAP } }, trigger: { ...schedule, channelId: 'dueDates' } },
  ]);
});

it('replaces the earlier reminders of the group', async () => {
  await reminderScheduler.replaceReminders(GROUP, [1, 2].map(buildDatedReminder));
  await reminderScheduler.replaceReminders(GROUP, [buildDatedReminder(3)]);
  expect(await listScheduledHourOffsets()).toEqual([3]);
});

it('schedules only the 16 nearest future reminders', async () => {
  const hourOffsets = Array.from({ length: 20 }, (_, index) => index + 1);
  const reminders = [-1, ...hourOffsets].reverse().map(buildDatedReminder);
  await reminderScheduler.replaceReminders(GROUP, reminders);
  expect(await listScheduledHourOffsets()).toEqual(hourOffsets.slice(0, 16));
});

it('cancels the reminders of one account only', async () => {
  await reminderScheduler.replaceReminders(GROUP, [buildDatedReminder(1)]);
  await reminderScheduler.replaceReminders({ ...GROUP, userId: 'idris' }, [buildDatedReminder(2)]);
  await reminderScheduler.cancelAccountReminders('maryam');
  expect(await listScheduledHourOffsets()).toEqual([2]);
});

it('schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  await reminderScheduler.replaceReminders(GROUP, [buildDatedReminder(1)]);
  expect(await listScheduledHourOffsets()).toEqual([]);
});

it('creates the channel before it requests permission', async () => {
  await reminderScheduler.requestPermission(GROUP);
  const [channelCallIndex] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  const [requestCallIndex] = Notifications.requestPermissionsAsync.mock.invocationCallOrder;
  expect(channelCallIndex).toBeLessThan(requestCallIndex);
});

it('reports a permission that cannot be requested again as blocked', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: false });
  expect(await reminderScheduler.getPermission()).toBe('blocked');
});

it('reports the tap that started the app exactly once', () => {
  const listener = jest.fn();
  tapNotification({ reminder: TAP });
  reminderScheduler.subscribeToTaps(listener);
  reminderScheduler.subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[TAP]]);
});

it('shows a banner while the app is in the foreground', async () => {
  reminderScheduler.subscribeToTaps(jest.fn());
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

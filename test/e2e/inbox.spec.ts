import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import type { ServerContext } from '../../functions/src/core/context';
import { notifyUsers } from '../../functions/src/notifications/notifyUsers';
import {
  getPushBanner,
  openTab,
  readProfile,
  waitForDeviceRegistration,
  waitForStoredText,
} from './support/account';
import {
  getButton,
  getRow,
  getVisibleText,
  openClass,
  publishClassQuiz,
  QUIZ_TITLE,
} from './support/classroom';
import { expect, test } from './support/fixtures';
import type { School } from './support/school';

/** Announces "Quiz 1" to "Quiz `count`", oldest first. The quizzes do not exist. */
async function createNotifications(server: ServerContext, school: School, count: number) {
  for (let number = 1; number <= count; number += 1) {
    await notifyUsers(server, [school.student.id], {
      kind: 'quiz_published',
      eventId: `quiz${number}`,
      classId: school.classId,
      target: { targetType: 'quiz', targetId: `quiz${number}` },
      params: { className: school.className, quizTitle: `Quiz ${number}` },
    });
  }
}

test('acceptance 6: a draft is not listed, and publishing it sends a push that opens it', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await driver.createDraft(school.teacher, school.classId, {
    title: QUIZ_TITLE,
    questions: [SAMPLE_QUESTIONS.mcq],
  });
  await device.signIn(school.student);
  await openClass(page, school.className);
  await expect(getVisibleText(page, 'No quizzes yet')).toBeVisible();
  await expect(page.getByText(QUIZ_TITLE)).toHaveCount(0);
  await waitForDeviceRegistration(driver, school.student);

  await driver.call(school.teacher, 'publishQuiz', { quizId });
  await expect(getPushBanner(page)).toHaveAccessibleDescription(
    `New quiz in Year 3: ${QUIZ_TITLE}`,
  );
  await getPushBanner(page).click();

  await expect(getVisibleText(page, SAMPLE_QUESTIONS.mcq.prompt)).toBeVisible();
});

test('acceptance 10: Clear all empties the Inbox on two devices', async ({
  device,
  page,
  openDevice,
  driver,
  school,
}) => {
  await createNotifications(driver.server, school, 3);
  const devices = [device, await openDevice()];
  for (const currentDevice of devices) {
    await currentDevice.signIn(school.student);
    await openTab(currentDevice.page, 'Inbox, 3 unread');
    await expect(getRow(currentDevice.page, 'New quiz')).toHaveCount(3);
  }

  await getButton(page, 'Clear all').click();

  for (const currentDevice of devices) {
    await expect(getVisibleText(currentDevice.page, 'Nothing here')).toBeVisible();
    await expect(currentDevice.page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
  }
});

test('offline: Clear all survives a restart', async ({ device, page, driver, school }) => {
  await createNotifications(driver.server, school, 1);
  await device.signIn(school.student);
  await openTab(page, 'Inbox');
  await getRow(page, 'Quiz 1').waitFor();
  await device.goOffline();
  await getButton(page, 'Clear all').click();
  await waitForStoredText(page, school.student, '"profileChange"');

  await device.restartApp('/inbox');
  await device.goOnline();

  await expect(getVisibleText(page, 'Nothing here')).toBeVisible();
  await expect
    .poll(async () => (await readProfile(driver, school.student))?.inboxClearedAt)
    .toBeTruthy();
});

test('opening a quiz from Home marks its notification as read', async ({
  device,
  page,
  driver,
  school,
}) => {
  await publishClassQuiz(driver, school);
  await device.signIn(school.student);
  await page.getByRole('tab', { name: 'Inbox, 1 unread' }).waitFor();

  await getRow(page, QUIZ_TITLE).click();
  await getVisibleText(page, SAMPLE_QUESTIONS.mcq.prompt).waitFor();
  await getButton(page, 'Close').click();

  await expect(page.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('the Inbox lists the newest first and loads older rows on demand', async ({
  device,
  page,
  driver,
  school,
}) => {
  await page.setViewportSize({ width: 390, height: 2200 });
  await createNotifications(driver.server, school, 22);
  await device.signIn(school.student);
  await openTab(page, 'Inbox, 9+ unread');
  await expect(getRow(page, 'New quiz')).toHaveCount(20);
  await expect(getRow(page, 'New quiz').first()).toContainText('Quiz 22');

  await getButton(page, 'Show older').click();

  await expect(getRow(page, 'New quiz')).toHaveCount(22);
  await expect(getButton(page, 'Show older')).toBeHidden();
});

test('a row whose quiz is deleted says so and becomes read', async ({
  device,
  page,
  driver,
  school,
}) => {
  await createNotifications(driver.server, school, 2);
  await device.signIn(school.student);
  await openTab(page, 'Inbox, 2 unread');

  await getRow(page, 'Quiz 1').click();

  await expect(getVisibleText(page, 'This quiz is gone')).toBeVisible();
  await getButton(page, 'Go back').click();
  await expect(page.getByRole('tab', { name: 'Inbox, 1 unread' })).toBeVisible();
  await expect(getRow(page, 'Unread')).toContainText('Quiz 2');
});

test('rows are worded in the language chosen after they arrived', async ({
  device,
  page,
  driver,
  school,
}) => {
  await createNotifications(driver.server, school, 1);
  await device.signIn(school.student);
  await openTab(page, 'Profile');

  await page.getByRole('radio', { name: 'العربية' }).click();
  await openTab(page, 'الإشعارات');

  await expect(getRow(page, 'اختبار جديد في')).toContainText('Quiz 1');
});

test('the notifications switch stops pushes but not Inbox rows', async ({
  device,
  page,
  driver,
  school,
}) => {
  const pushTexts: string[] = [];
  const server = {
    ...driver.server,
    push: { send: async (_userId, text) => void pushTexts.push(text) },
  };
  await device.signIn(school.student);
  await openTab(page, 'Profile');
  await createNotifications(server, school, 1);

  await page.getByRole('switch', { name: 'Notifications' }).click();
  await expect
    .poll(() => readProfile(driver, school.student))
    .toMatchObject({ notificationsEnabled: false });
  await openTab(page, 'Inbox');
  await createNotifications(server, school, 2);

  await expect(getRow(page, 'Quiz 2')).toBeVisible();
  expect(pushTexts).toEqual(['New quiz in Year 3: Quiz 1']);
});

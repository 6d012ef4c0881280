import { randomUUID } from 'node:crypto';
import { expireChildToken } from '../support/expireChildToken';
import type { Page } from '@playwright/test';
import { getField, openTab, readProfile, submitSignIn, switchToChild } from './support/account';
import {
  confirmDialog,
  getButton,
  getHeading,
  getRow,
  getVisibleText,
  publishClassQuiz,
  QUIZ_TITLE,
} from './support/classroom';
import { expect, test } from './support/fixtures';

test.use({ deviceOptions: { timeZone: 'UTC' } });

async function openFamily(page: Page) {
  await openTab(page, 'Profile');
  await getRow(page, 'Family').click();
  await getButton(page, 'Add a child').waitFor();
}

test('family: the avatar opens Profile until a child is added', async ({
  device,
  page,
  driver,
}) => {
  await device.signIn(await driver.createUser('Amina Rahman'));
  await getButton(page, 'Profile').click();
  await getRow(page, 'Family').click();

  await getButton(page, 'Add a child').click();
  await getField(page, 'Child’s name').fill('Maryam');
  await confirmDialog(page, 'Add');

  await getButton(page, 'Go back').click();
  await openTab(page, 'Home');
  await getButton(page, 'Switch account').click();
  await expect(getHeading(page, 'Who is practising?')).toBeVisible();
  await expect(getButton(page, 'Maryam')).toBeVisible();
});

test('family: the guardian sees a child’s due work, grade and streak', async ({
  device,
  page,
  driver,
  school,
}) => {
  const guardian = await driver.createUser('Amina Rahman');
  const child = await driver.addChild(guardian, 'Maryam');
  await driver.call(child, 'joinClass', { code: school.joinCode });
  await publishClassQuiz(driver, school);
  const quizId = await publishClassQuiz(driver, school, { title: 'Week 3 homework' });
  await driver.submitQuiz(child, quizId, ['Ikhfa']);
  await driver.call(school.teacher, 'gradeSubmissions', {
    quizId,
    grades: [{ userId: child.id, attempt: 1 }],
    release: true,
  });
  await driver.db.users
    .doc(child.id)
    .update({ practiceDays: [new Date().toISOString().slice(0, 10)] });
  await device.signIn(guardian);
  await openFamily(page);

  await getRow(page, '1 quiz due').click();

  for (const expectedText of [QUIZ_TITLE, '100%', '1-day streak']) {
    await expect(getVisibleText(page, expectedText)).toBeVisible();
  }
});

test('family: a renamed child opens under the new name offline', async ({
  device,
  page,
  driver,
}) => {
  const guardian = await driver.createUser('Amina Rahman');
  await driver.addChild(guardian, 'Maryam');
  await device.signIn(guardian);
  await switchToChild(page, 'Maryam');
  await getButton(page, 'Switch account').click();
  await getRow(page, guardian.name).click();
  await getField(page, 'Password').fill(guardian.password);
  await confirmDialog(page, 'Continue');
  await getHeading(page, guardian.name).waitFor();
  await openFamily(page);
  await getRow(page, 'Maryam').click();

  await getRow(page, 'Rename').click();
  await getField(page, 'Child’s name').fill('Maryam R.');
  await confirmDialog(page, 'Save');
  await getHeading(page, 'Maryam R.').waitFor();
  await device.goOffline();
  await getButton(page, 'Practise as Maryam R.').click();

  await getButton(page, 'Switch account').waitFor();
  await expect(getHeading(page, 'Maryam R.')).toBeVisible();
});

test('family: deleting a child leaves their sibling', async ({ device, page, driver }) => {
  const guardian = await driver.createUser('Amina Rahman');
  const child = await driver.addChild(guardian, 'Maryam');
  await driver.addChild(guardian, 'Yusuf');
  await device.signIn(guardian);
  await openFamily(page);
  await getRow(page, 'Maryam').click();

  await getRow(page, 'Delete this child’s account').click();
  await confirmDialog(page, 'Delete');

  await expect(getRow(page, 'Yusuf')).toBeVisible();
  await expect(getRow(page, 'Maryam')).toBeHidden();
  expect(await readProfile(driver, child)).toBeUndefined();
});

test('family: a handover ends the sign-in on a second device and keeps the child’s classes', async ({
  device,
  page,
  openDevice,
  driver,
  school,
}) => {
  const guardian = await driver.createUser('Amina Rahman');
  const child = await driver.addChild(guardian, 'Maryam');
  await driver.call(child, 'joinClass', { code: school.joinCode });
  const [email, password] = [`${randomUUID()}@shaddah.test`, randomUUID()];
  const childDevice = await openDevice();
  await childDevice.signIn(guardian);
  await switchToChild(childDevice.page, 'Maryam');
  await expireChildToken(driver.db.firestore, child.id);
  await device.signIn(guardian);
  await openFamily(page);
  await getRow(page, 'Maryam').click();

  await getRow(page, 'Give them their own sign-in').click();
  await getField(page, 'Their email').fill(email);
  await getField(page, 'Their new password').fill(password);
  await confirmDialog(page, 'Hand over the account');
  await expect(getVisibleText(page, 'Maryam has their own account')).toBeVisible();

  await childDevice.restartApp();
  await getButton(childDevice.page, 'Sign in').click();
  await submitSignIn(childDevice.page, email, password);
  await expect(getHeading(childDevice.page, 'Maryam')).toBeVisible();
  await expect(getVisibleText(childDevice.page, school.className)).toBeVisible();
});

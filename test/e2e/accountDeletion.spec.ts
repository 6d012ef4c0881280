import {
  confirmAccountDeletion,
  getField,
  openAccountDeletion,
  readProfile,
  submitSignIn,
} from './support/account';
import { getButton, getHeading, getRow, getVisibleText } from './support/classroom';
import { expect, test } from './support/fixtures';

test('acceptance 12: a deleted account cannot sign in and is gone from its class', async ({
  device,
  page,
  school,
}) => {
  await device.signIn(school.student);
  await openAccountDeletion(page);
  await getField(page, 'Type DELETE to confirm').fill('DELET');
  await expect(getButton(page, 'Delete my account')).toBeDisabled();

  await confirmAccountDeletion(page);

  await getButton(page, 'Sign in').click();
  await submitSignIn(page, school.student.email, school.student.password);
  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  await device.signIn(school.teacher);
  await page.goto(`/classes/${school.classId}/members`);
  await expect(getRow(page, school.teacher.name)).toBeVisible();
  await expect(page.getByText(school.student.name)).toHaveCount(0);
});

test('the next account to sign in after a deletion starts on Home', async ({
  device,
  page,
  school,
}) => {
  await device.signIn(school.student);
  await openAccountDeletion(page);
  await confirmAccountDeletion(page);

  await getButton(page, 'Sign in').click();
  await submitSignIn(page, school.teacher.email, school.teacher.password);

  await expect(getHeading(page, school.teacher.name)).toBeVisible();
});

test('a teacher is told of the classes that have no other teacher', async ({
  device,
  page,
  driver,
  school,
}) => {
  const { classId } = await driver.createClass(school.teacher, 'Shared class', [school.student]);
  await driver.call(school.teacher, 'setMember', {
    classId,
    userId: school.student.id,
    role: 'teacher',
    status: 'active',
  });
  await device.signIn(school.teacher);

  await openAccountDeletion(page);

  await expect(getHeading(page, 'These classes will be deleted')).toBeVisible();
  await expect(getRow(page, school.className)).toBeVisible();
  await expect(getRow(page, 'Shared class')).toBeHidden();
});

test('a stale sign-in needs the password before deletion', async ({
  device,
  page,
  driver,
  school,
}) => {
  // The emulator's clock cannot be advanced, so its refusal of a stale sign-in is mocked once.
  await page.route(
    '**/deleteAccount',
    (route) =>
      route.fulfill({
        status: 400,
        json: {
          error: { status: 'FAILED_PRECONDITION', details: { code: 'recent_login_required' } },
        },
      }),
    { times: 1 },
  );
  await device.signIn(school.student);
  await openAccountDeletion(page);
  await confirmAccountDeletion(page);
  await getField(page, 'Your password').fill('mistyped');
  await getButton(page, 'Delete my account').click();
  await expect(getVisibleText(page, 'Wrong password.')).toBeVisible();

  await getField(page, 'Your password').fill(school.student.password);
  await getButton(page, 'Delete my account').click();

  await expect(getButton(page, 'Sign up')).toBeVisible();
  expect(await readProfile(driver, school.student)).toBeUndefined();
});

test('a deletion whose reply is lost ends signed out after a restart', async ({
  device,
  page,
  driver,
  school,
}) => {
  await page.route('**/deleteAccount', () => driver.call(school.student, 'deleteAccount', {}));
  await device.signIn(school.student);
  await openAccountDeletion(page);
  await confirmAccountDeletion(page);
  await expect.poll(() => readProfile(driver, school.student)).toBeUndefined();

  await device.restartApp();

  await expect(getButton(page, 'Sign up')).toBeVisible();
});

test('family: deleting a guardian names the children, then deletes them too', async ({
  device,
  page,
  driver,
}) => {
  const guardian = await driver.createUser('Amina Rahman');
  const children = [
    await driver.addChild(guardian, 'Maryam'),
    await driver.addChild(guardian, 'Yusuf'),
  ];
  await device.signIn(guardian);
  await openAccountDeletion(page);
  await expect(getHeading(page, 'These children’s accounts will be deleted')).toBeVisible();
  for (const { name } of children) await expect(getButton(page, name)).toBeVisible();

  await confirmAccountDeletion(page);

  await expect(getButton(page, 'Sign up')).toBeVisible();
  for (const user of [guardian, ...children])
    expect(await readProfile(driver, user)).toBeUndefined();
});

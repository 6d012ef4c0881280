import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import {
  getField,
  getPushBanner,
  openTab,
  switchToChild,
  waitForDeviceRegistration,
  waitForStoredText,
} from './support/account';
import {
  chooseOption,
  confirmDialog,
  getButton,
  getHeading,
  getRow,
  getVisibleText,
  openClass,
  publishClassQuiz,
  QUIZ_TITLE,
  readSubmission,
} from './support/classroom';
import { expect, test } from './support/fixtures';

const ANSWERS_BY_CHILD_NAME = { Maryam: 'Ikhfa', Yusuf: 'Iqlab' };

test('family: two children join a class, take its quiz offline on one device, and each reaches the teacher', async ({
  device,
  page,
  openDevice,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school);
  const guardian = await driver.createUser('Amina Rahman');
  const children = [
    await driver.addChild(guardian, 'Maryam'),
    await driver.addChild(guardian, 'Yusuf'),
  ];
  await device.signIn(guardian);
  for (const child of children) {
    await switchToChild(page, child.name);
    await openTab(page, 'Classes');
    await getButton(page, 'Join class').click();
    await page.getByRole('textbox').fill(school.joinCode);
    await getButton(page, 'Join class').click();
    await getRow(page, QUIZ_TITLE).waitFor();
    await waitForStoredText(page, child, SAMPLE_QUESTIONS.mcq.prompt);
    await getButton(page, 'Go back').click();
    await openTab(page, 'Home');
  }
  await device.goOffline();

  for (const { name } of children) {
    await switchToChild(page, name);
    await getRow(page, QUIZ_TITLE).click();
    await expect(page.getByRole('radio', { checked: false })).toHaveCount(4);
    await chooseOption(page, ANSWERS_BY_CHILD_NAME[name]);
    await getButton(page, 'Submit').click();
    await expect(getHeading(page, `Submit as ${name}?`)).toBeVisible();
    await confirmDialog(page, 'Submit answers');
    await getHeading(page, 'Waiting to send').waitFor();
    await getButton(page, 'Close').click();
  }
  await device.goOnline();

  const teacherDevice = await openDevice();
  await teacherDevice.signIn(school.teacher);
  await teacherDevice.page.goto(`/quizzes/${quizId}/submissions`);
  for (const { id, name } of children) {
    await expect(getRow(teacherDevice.page, name)).toContainText('Pending');
    expect(await readSubmission(driver, quizId, id)).toMatchObject({
      answers: [{ response: ANSWERS_BY_CHILD_NAME[name] }],
    });
  }
});

test('family: a join link in a guardian’s account joins only the chosen child', async ({
  device,
  page,
  driver,
  school,
}) => {
  const guardian = await driver.createUser('Amina Rahman');
  const child = await driver.addChild(guardian, 'Maryam');
  await device.signIn(guardian);
  await page.goto(`/join/${school.joinCode}`);
  await getButton(page, 'Join class').click();
  await expect(getVisibleText(page, 'Choose who is joining.')).toBeVisible();

  await chooseOption(page, 'Maryam');
  await getButton(page, 'Join class').click();

  await expect(getHeading(page, `Maryam is now in ${school.className}`)).toBeVisible();
  const { docs } = await driver.db.memberships.where('userId', 'in', [guardian.id, child.id]).get();
  expect(docs.map((membership) => membership.data().userId)).toEqual([child.id]);
});

test('family: a quiz published while a sibling is active can be opened offline', async ({
  device,
  page,
  driver,
  school,
}) => {
  const guardian = await driver.createUser('Amina Rahman');
  const child = await driver.addChild(guardian, 'Maryam');
  await driver.addChild(guardian, 'Yusuf');
  await driver.call(child, 'joinClass', { code: school.joinCode });
  await device.signIn(guardian);
  await switchToChild(page, 'Maryam');
  await switchToChild(page, 'Yusuf');
  await publishClassQuiz(driver, school);
  await waitForStoredText(page, child, SAMPLE_QUESTIONS.mcq.prompt);
  await device.goOffline();

  await switchToChild(page, 'Maryam');
  await openClass(page, school.className);
  await getRow(page, QUIZ_TITLE).click();

  await expect(getVisibleText(page, SAMPLE_QUESTIONS.mcq.prompt)).toBeVisible();
});

test('family: the adult’s account needs its password after a restart', async ({
  device,
  page,
  driver,
  school,
}) => {
  await driver.addChild(school.teacher, 'Maryam');
  await device.signIn(school.teacher);
  await switchToChild(page, 'Maryam');
  await device.restartApp();
  await getButton(page, 'Switch account').click();
  await getRow(page, school.teacher.name).click();
  await getField(page, 'Password').fill('mistyped');
  await confirmDialog(page, 'Continue');
  await expect(getVisibleText(page, 'Wrong password.')).toBeVisible();

  await getField(page, 'Password').fill(school.teacher.password);
  await confirmDialog(page, 'Continue');

  await expect(getHeading(page, school.teacher.name)).toBeVisible();
});

test('family: links do not open the parent’s screens in a child’s account', async ({
  device,
  page,
  driver,
  school,
}) => {
  const quizId = await publishClassQuiz(driver, school);
  await driver.submitQuiz(school.student, quizId, ['Ikhfa']);
  const child = await driver.addChild(school.teacher, 'Maryam');
  await driver.call(child, 'joinClass', { code: school.joinCode });
  await device.signIn(school.teacher);
  await switchToChild(page, 'Maryam');
  await expect(page.getByText('Teacher tools')).toHaveCount(0);

  for (const [path, expectedMessage] of [
    [`/quizzes/${quizId}/grading`, 'Only a teacher of this class can do this.'],
    ['/family', 'Ask your parent or guardian to do this.'],
    ['/profile/delete', 'Ask your parent or guardian to do this.'],
  ] as const) {
    await page.goto(path);

    await expect(getVisibleText(page, expectedMessage)).toBeVisible();
  }
});

test('family: a child’s push names the child and opens in their account', async ({
  device,
  page,
  driver,
  school,
}) => {
  const guardian = await driver.createUser('Amina Rahman');
  await driver.call(await driver.addChild(guardian, 'Maryam'), 'joinClass', {
    code: school.joinCode,
  });
  await device.signIn(guardian);
  await waitForDeviceRegistration(driver, guardian);
  await publishClassQuiz(driver, school);
  await expect(getPushBanner(page)).toHaveAccessibleDescription(
    `Maryam · New quiz in Year 3: ${QUIZ_TITLE}`,
  );

  await getPushBanner(page).click();

  await getButton(page, 'Submit').click();
  await expect(getHeading(page, 'Submit as Maryam?')).toBeVisible();
});

test('family: the adult’s push needs their password while a child is active', async ({
  device,
  page,
  driver,
  school,
}) => {
  const guardian = school.student;
  await driver.addChild(guardian, 'Maryam');
  await device.signIn(guardian);
  await switchToChild(page, 'Maryam');
  await waitForDeviceRegistration(driver, guardian);
  await publishClassQuiz(driver, school);

  await getPushBanner(page).click();
  await getField(page, 'Password').fill(guardian.password);
  await expect(page.getByText(SAMPLE_QUESTIONS.mcq.prompt)).toHaveCount(0);
  await confirmDialog(page, 'Continue');

  await expect(getVisibleText(page, SAMPLE_QUESTIONS.mcq.prompt)).toBeVisible();
});

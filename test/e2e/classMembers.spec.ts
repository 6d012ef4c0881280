import {
  confirmDialog,
  getButton,
  getHeading,
  getRow,
  getVisibleText,
  openClass,
  publishClassQuiz,
  releaseGrade,
} from './support/classroom';
import { expect, test } from './support/fixtures';

test('acceptance 11: the member page shows the name that a student has edited', async ({
  device,
  page,
  school,
  openDevice,
}) => {
  const studentDevice = await openDevice();
  const studentPage = studentDevice.page;
  await studentDevice.signIn(school.student);
  await device.signIn(school.teacher);
  await openClass(page, school.className);

  await studentPage.getByRole('tab', { name: 'Profile' }).click();
  await getRow(studentPage, 'Name').click();
  await studentPage.getByRole('textbox', { name: 'Name' }).fill('Yusra K.');
  await getButton(studentPage, 'Save').click();

  await getRow(page, 'Yusra K.').click();
  await expect(getHeading(page, 'Yusra K.')).toBeVisible();
});

test('the member page lists scores and the quizzes not handed in', async ({
  device,
  page,
  driver,
  school,
}) => {
  const gradedQuizId = await publishClassQuiz(driver, school, { title: 'Week 1' });
  await driver.submitQuiz(school.student, gradedQuizId, ['Ikhfa']);
  await releaseGrade(driver, school, gradedQuizId);
  const missedQuizId = await publishClassQuiz(driver, school, { title: 'Week 2' });
  await driver.call(school.teacher, 'updateQuiz', { action: 'close', quizId: missedQuizId });
  await device.signIn(school.teacher);
  await openClass(page, school.className);

  await getRow(page, school.student.name).click();

  await expect(getRow(page, 'Week 2')).toContainText('Not handed in');
  await expect(getRow(page, 'Week 1')).toContainText('100%');
});

test('a teacher removes a student and readmits them', async ({ device, page, school }) => {
  await device.signIn(school.teacher);
  await openClass(page, school.className);
  await getRow(page, school.student.name).click();
  await getButton(page, 'Remove from class').click();
  await confirmDialog(page, 'Remove from class');
  await getButton(page, 'Go back').click();
  await expect(getVisibleText(page, 'No students yet')).toBeVisible();

  await getButton(page, 'See all').click();
  await page.getByRole('radio', { name: 'Removed' }).click();
  await getRow(page, school.student.name).click();
  await getButton(page, 'Readmit').click();
  await confirmDialog(page, 'Readmit');

  await expect(getButton(page, 'Remove from class')).toBeVisible();
});

test('the count to grade on Home excludes the work of a removed student', async ({
  device,
  page,
  driver,
  school,
}) => {
  const { teacher, classId } = school;
  const removedStudent = await driver.createUser('Bilal Hasan');
  await driver.call(removedStudent, 'joinClass', { code: school.joinCode });
  const quizId = await publishClassQuiz(driver, school);
  await driver.submitQuiz(school.student, quizId, ['Ikhfa']);
  await driver.submitQuiz(removedStudent, quizId, ['Ikhfa']);
  await driver.call(teacher, 'setMember', {
    classId,
    userId: removedStudent.id,
    status: 'removed',
  });

  await device.signIn(teacher);

  await expect(getRow(page, 'to grade')).toContainText('1 to grade');
});

test('a student leaves a class', async ({ device, page, school }) => {
  await device.signIn(school.student);
  await openClass(page, school.className);

  await getButton(page, 'Leave class').click();
  await confirmDialog(page, 'Leave class');

  await expect(getHeading(page, 'Classes')).toBeVisible();
  await expect(getRow(page, school.className)).toBeHidden();
});

test('term: a teacher renames a class', async ({ device, page, school }) => {
  await device.signIn(school.teacher);
  await openClass(page, school.className);
  await getButton(page, 'Class settings').click();

  await page.getByRole('textbox', { name: 'Class name' }).fill('Year 4');
  await getButton(page, 'Save name').click();
  await expect(getVisibleText(page, 'Name saved.')).toBeVisible();
  await getButton(page, 'Go back').click();

  await expect(getHeading(page, 'Year 4')).toBeVisible();
});

test('term: an archived class is read-only until it is restored', async ({
  device,
  page,
  school,
}) => {
  await device.signIn(school.teacher);
  await openClass(page, school.className);
  await getButton(page, 'Class settings').click();
  await getButton(page, 'Archive class').click();
  await confirmDialog(page, 'Archive class');
  await getButton(page, 'Go back').click();
  await expect(getHeading(page, 'Quizzes')).toBeVisible();
  await expect(getVisibleText(page, 'This class is archived')).toBeVisible();
  await expect(getButton(page, 'New quiz')).toBeHidden();

  await getButton(page, 'Class settings').click();
  await getButton(page, 'Restore class').click();
  await getButton(page, 'Archive class').waitFor();
  await getButton(page, 'Go back').click();

  await expect(getButton(page, 'New quiz')).toBeVisible();
});

test('term: the owner makes a member a co-teacher', async ({
  device,
  page,
  school,
  openDevice,
}) => {
  await device.signIn(school.teacher);
  await openClass(page, school.className);
  await getRow(page, school.student.name).click();

  await getButton(page, 'Make co-teacher').click();
  await confirmDialog(page, 'Make co-teacher');

  await expect(getButton(page, 'Make student')).toBeVisible();
  const coTeacherDevice = await openDevice();
  await coTeacherDevice.signIn(school.student);
  await openClass(coTeacherDevice.page, school.className);
  await expect(getVisibleText(coTeacherDevice.page, school.joinCode)).toBeVisible();
});

import { DAY_MS } from '../../domain/api/time';
import { getButton, getRow, getVisibleText } from './support/classroom';
import { expect, test } from './support/fixtures';
import {
  addStudent,
  closeQuiz,
  getClassGridRow,
  getStudentGridRow,
  gradeFirstQuiz,
  publishTopicQuiz,
  submitAndRelease,
} from './support/insights';

test("term: the heat map shows each student's score in each topic", async ({
  page,
  device,
  driver,
  school,
}) => {
  await gradeFirstQuiz(driver, school);
  await addStudent(driver, school, 'Hamza');
  await device.signIn(school.teacher);

  await page.goto(`/classes/${school.classId}/insights`);

  await expect(getButton(page, 'Yusra Karim: Iqlab 100%, Madd 50%')).toHaveText(/100\s*50$/);
  await expect(getButton(page, 'Bilal: Iqlab 50%, Madd 0%')).toBeVisible();
  await expect(getStudentGridRow(page, 'Hamza')).toHaveText(/—\s*—$/);
  await expect(getClassGridRow(page)).toHaveAccessibleName('Class: Iqlab 75%, Madd 25%');
});

test('term: the full heat map sorts students by a topic', async ({
  page,
  device,
  driver,
  school,
}) => {
  await gradeFirstQuiz(driver, school);
  await addStudent(driver, school, 'Amina');
  await device.signIn(school.teacher);
  await page.goto(`/classes/${school.classId}/insights`);
  await getButton(page, 'See each topic').click();

  await getButton(page, 'Madd: show lowest first').click();

  // The list recycles its rows, so their order in the DOM is not their order on screen.
  async function getRowTop(name) {
    return (await getStudentGridRow(page, name).boundingBox()).y;
  }
  await expect
    .poll(async () => (await getRowTop('Amina')) - (await getRowTop('Yusra Karim')))
    .toBeGreaterThan(0);
  expect(await getRowTop('Bilal')).toBeLessThan(await getRowTop('Yusra Karim'));
});

test('term: insights say who is falling behind and why', async ({
  page,
  device,
  driver,
  school,
}) => {
  await addStudent(driver, school, 'Hamza');
  const { quizId } = await gradeFirstQuiz(driver, school);
  await closeQuiz(driver, school, quizId);
  await closeQuiz(driver, school, await publishTopicQuiz(driver, school, 'Week 2'));
  await addStudent(driver, school, 'Late joiner');
  await device.signIn(school.teacher);

  await page.goto(`/classes/${school.classId}/insights`);

  await expect(page.getByRole('button', { name: /Average under|Missed/ })).toHaveText([
    /Hamza\s*Missed 2 recent quizzes/,
    /Bilal\s*Average under 60%\s*25%/,
  ]);
});

test('term: one tap drafts a quiz on the weakest topic', async ({
  page,
  device,
  driver,
  school,
}) => {
  await gradeFirstQuiz(driver, school);
  await device.signIn(school.teacher);
  await page.goto(`/classes/${school.classId}/insights`);
  await expect(page.getByText('Revisit Madd')).toBeVisible();

  await getButton(page, 'Draft a quiz').click();

  await expect(page.getByText('5 left to review')).toBeVisible();
  const drafts = driver.db.quizzes
    .where('classId', '==', school.classId)
    .where('state', '==', 'draft');
  await expect
    .poll(async () => (await drafts.get()).docs.map((draft) => draft.data()))
    .toMatchObject([{ topicId: 'madd', title: 'Madd revision' }]);
});

test('term: a recent quiz opens its question analysis', async ({
  page,
  device,
  driver,
  school,
}) => {
  const { quizId } = await gradeFirstQuiz(driver, school);
  await device.signIn(school.teacher);
  await page.goto(`/classes/${school.classId}/insights`);

  await getRow(page, 'Week 1 2 of 2 handed in 50%').click();

  await expect(page).toHaveURL(`/quizzes/${quizId}/analysis`);
});

test('term: insights, gradebook and Member Page agree after a correction, a retry and a removal', async ({
  page,
  device,
  driver,
  school,
}) => {
  const { teacher, student, classId } = school;
  const { quizId, classmate } = await gradeFirstQuiz(driver, school);
  const retriedQuizId = await publishTopicQuiz(driver, school, 'Week 2');
  await submitAndRelease(driver, school, { quizId: retriedQuizId, student, score: 25 });
  await device.signIn(teacher);
  await page.goto(`/classes/${classId}/insights`);
  await expect(getVisibleText(page, /^38%\s*Class average$/)).toBeVisible();

  // Yusra's 75 becomes 50 by the correction, and her 25 becomes 100 by the retry.
  await driver.call(teacher, 'correctKey', { quizId, questionId: 'q3', answerKeys: ['false'] });
  await driver.call(teacher, 'grantRetry', {
    quizId: retriedQuizId,
    userId: student.id,
    dueAt: Date.now() + DAY_MS,
  });
  await submitAndRelease(driver, school, {
    quizId: retriedQuizId,
    student,
    score: 100,
    attempt: 2,
  });
  await driver.call(teacher, 'setMember', { classId, userId: classmate.id, status: 'removed' });

  await getButton(page, 'Gradebook').click();
  await expect(getClassGridRow(page)).toHaveAccessibleName(/^Class: average 75%/);
  await expect(getStudentGridRow(page, 'Bilal')).toBeHidden();
  await getButton(
    page,
    'Yusra Karim: average 75%, 2 of 2 handed in, Week 2 100%, Week 1 50%',
  ).click();
  await expect(getVisibleText(page, /^75%\s*Average$/)).toBeVisible();
  await getButton(page, 'Go back').click();
  await getButton(page, 'Export CSV').waitFor();
  await getButton(page, 'Go back').click();
  await expect(getVisibleText(page, /^75%\s*Class average$/)).toBeVisible();
  await expect(getClassGridRow(page)).toHaveAccessibleName('Class: Iqlab 100%, Madd 50%');
});

test("a student who follows a link to the gradebook is told that it is the teacher's", async ({
  page,
  device,
  school,
}) => {
  await device.signIn(school.student);

  await page.goto(`/classes/${school.classId}/gradebook`);

  await expect(page.getByText('Only a teacher of this class can do this.')).toBeVisible();
});

import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import {
  confirmDialog,
  getButton,
  getRow,
  getVisibleText,
  openClass,
  publishClassQuiz,
  QUIZ_TITLE,
  readSubmission,
} from './support/classroom';
import { expect, test } from './support/fixtures';
import { addStudent, getMarkButton } from './support/grading';

const STUDENT_COUNT = 25;
const CHOICE_QUESTION_COUNT = 7;
const MAX_TAP_COUNT = 20;

/** The matcher suggests no mark for a `paraphrase`, and the teacher accepts it. */
const SHORT_QUESTIONS = [
  {
    prompt: 'Name the rule for a noon sakinah before ba.',
    key: 'Iqlab',
    paraphrase: 'The noon is swapped for a meem',
    wrongAnswers: ['Ikhfa', 'Izhar', 'Idgham'],
  },
  {
    prompt: 'Name the rule for a dal with sukoon.',
    key: 'Qalqalah',
    paraphrase: 'The sound jumps back a little',
    wrongAnswers: ['Ghunnah', 'Madd', 'تفخيم'],
  },
  {
    prompt: 'How long is madd lazim?',
    key: '6 counts',
    paraphrase: 'Three times as long as a natural madd',
    wrongAnswers: ['2 counts', '4 counts', '5 counts'],
  },
];

const QUESTIONS = [
  ...Array.from({ length: CHOICE_QUESTION_COUNT }, () => SAMPLE_QUESTIONS.mcq),
  ...SHORT_QUESTIONS.map(({ prompt, key }) => ({
    ...SAMPLE_QUESTIONS.short,
    prompt,
    answerKeys: [key],
  })),
];

function buildAnswers(studentIndex: number) {
  const correctChoiceCount = studentIndex % (CHOICE_QUESTION_COUNT + 1);
  const choiceAnswers = Array.from({ length: CHOICE_QUESTION_COUNT }, (_, questionIndex) => {
    const isCorrect = questionIndex < correctChoiceCount;
    return { response: isCorrect ? 'Ikhfa' : 'Izhar', isCorrect };
  });
  const shortAnswers = SHORT_QUESTIONS.map(({ key, paraphrase, wrongAnswers }, questionIndex) => {
    const responses = [key, paraphrase, ...wrongAnswers];
    const response = responses[(studentIndex + questionIndex) % responses.length];
    return { response, isCorrect: !wrongAnswers.includes(response) };
  });
  return [...choiceAnswers, ...shortAnswers];
}

function getExpectedScore(studentIndex: number) {
  return 10 * buildAnswers(studentIndex).filter(({ isCorrect }) => isCorrect).length;
}

test('term: 25 submissions of ten questions are marked and released in at most 20 taps', async ({
  device,
  page,
  driver,
  school,
}) => {
  const classmates = await Promise.all(
    Array.from({ length: STUDENT_COUNT - 1 }, (_, index) =>
      addStudent(driver, school, `Student ${index + 1}`),
    ),
  );
  const students = [school.student, ...classmates];
  const quizId = await publishClassQuiz(driver, school, { questions: QUESTIONS });
  await Promise.all(
    students.map((student, index) => {
      const responses = buildAnswers(index).map(({ response }) => response);
      return driver.submitQuiz(student, quizId, responses);
    }),
  );
  await device.signIn(school.teacher);
  await openClass(page, school.className);
  await page.evaluate(() =>
    addEventListener('pointerdown', () => performance.mark('tap'), { capture: true }),
  );

  await getRow(page, QUIZ_TITLE).click();
  await getButton(page, 'Grade 25 submissions').click();
  for (const { paraphrase } of SHORT_QUESTIONS) {
    await expect(getVisibleText(page, 'Suggested: incorrect')).toHaveCount(3);
    await expect(getVisibleText(page, /^To mark$/)).toHaveCount(1);
    await getMarkButton(page, paraphrase, 'Correct').click();
    await getButton(page, 'Confirm 4 suggestions').click();
    await page.getByRole('button', { name: /^(Next|Review grades)$/ }).click();
  }
  await getButton(page, 'Release all').click();
  await confirmDialog(page, 'Release now');
  await expect(getVisibleText(page, '25 grades released.')).toBeVisible();

  const tapCount = await page.evaluate(() => performance.getEntriesByName('tap').length);
  test.info().annotations.push({ type: 'taps', description: String(tapCount) });
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  const submissions = await Promise.all(
    students.map(({ id }) => readSubmission(driver, quizId, id)),
  );
  expect(submissions.map((submission) => submission?.score)).toEqual(
    students.map((_, index) => getExpectedScore(index)),
  );
});

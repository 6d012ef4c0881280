import { describe, expect, it } from 'vitest';

import { DAY_MS } from '../../domain/api/time';
import { getQuizProgress } from '../../domain/classroom/quizProgress';
import { sumTopicStats } from '../../domain/classroom/scores';
import { countDocuments, queryDocuments } from '../../functions/src/core/firestore';
import { injectWriteFailure } from './support/injectWriteFailure';
import { CORRECT_RESPONSES, createSchoolWithQuiz, DUE_AT, expectRefusal } from './support/school';

/** The student has `q1` wrong and the rest right. */
async function createSubmission() {
  const school = await createSchoolWithQuiz();
  const responses = ['Izhar', ...CORRECT_RESPONSES.slice(1)];
  await school.driver.submitQuiz(school.student, school.quizId, responses, { attemptId: 'first' });
  return school;
}

async function createReleasedSubmission() {
  const school = await createSubmission();
  await school.releaseGrade(school.quizId, school.student);
  return school;
}

/** Asserts the student's score, and that their membership is the sum of their submissions. */
async function expectScore({ db, student, quizId, readMembership }, expectedScore: number) {
  const submissions = await queryDocuments(db.submissions.where('userId', '==', student.id));
  const { scores, topicStats } = await readMembership(student);
  expect(scores[quizId]).toBe(expectedScore);
  expect(scores).toEqual(
    Object.fromEntries(submissions.map((submission) => [submission.quizId, submission.score])),
  );
  expect(topicStats).toEqual(sumTopicStats(submissions.map((submission) => submission.topicStats)));
}

describe('gradeSubmissions', () => {
  it("keeps saved marks off the student's submission", async () => {
    const { driver, teacher, student, quizId, readSubmission } = await createSubmission();
    const submitted = await readSubmission(quizId, student);
    const grades = [{ userId: student.id, attempt: 1, marks: { q3: true }, comment: 'Good' }];
    await driver.call(teacher, 'gradeSubmissions', { quizId, grades });
    expect(await readSubmission(quizId, student)).toEqual(submitted);
  });

  it('releases saved marks with the comment and the keys', async () => {
    const { driver, db, teacher, student, quizId, releaseGrade, readSubmission } =
      await createSubmission();
    const grades = [{ userId: student.id, attempt: 1, marks: { q3: false }, comment: 'Good' }];
    await driver.call(teacher, 'gradeSubmissions', { quizId, grades });
    await releaseGrade(quizId, student, { marks: {} });
    expect(await readSubmission(quizId, student)).toMatchObject({
      state: 'graded',
      score: 50,
      comment: 'Good',
      keys: { q1: { answerKeys: ['Ikhfa'] }, q2: { topicId: 'noon' } },
    });
    expect(await countDocuments(db.marks)).toBe(0);
  });

  it('skips a submission with an unmarked short answer', async () => {
    const { student, quizId, releaseGrade, readQuiz } = await createSubmission();
    const result = await releaseGrade(quizId, student, { marks: {} });
    expect(result.skipped).toEqual([{ userId: student.id, reason: 'unmarked' }]);
    expect((await readQuiz(quizId))?.firstReleasedAt).toBeNull();
  });

  it('changes nothing when a release is repeated', async () => {
    const school = await createReleasedSubmission();
    await school.releaseGrade(school.quizId, school.student, { marks: {} });
    expect((await school.readSubmission(school.quizId, school.student))?.gradeVersion).toBe(1);
    await expectScore(school, 75);
  });

  it("replaces only that quiz's share of the totals when a mark changes", async () => {
    const school = await createReleasedSubmission();
    const otherQuizId = await school.publishQuiz();
    await school.driver.submitQuiz(school.student, otherQuizId, CORRECT_RESPONSES);
    await school.releaseGrade(otherQuizId, school.student);
    await school.releaseGrade(school.quizId, school.student, { marks: { q3: false } });
    await expectScore(school, 50);
  });

  it.each([
    ['saved', false],
    ['released', true],
  ])('keeps a %s mark when an older save arrives after it', async (_title, release) => {
    const school = await createSubmission();
    const { driver, teacher, student, quizId } = school;
    const newer = { userId: student.id, attempt: 1, marks: { q3: false }, editTimes: { q3: 2 } };
    const older = { ...newer, marks: { q3: true }, editTimes: { q3: 1 } };
    await driver.call(teacher, 'gradeSubmissions', { quizId, grades: [newer], release });
    await driver.call(teacher, 'gradeSubmissions', { quizId, grades: [older] });
    await school.releaseGrade(quizId, student, { marks: {} });
    await expectScore(school, 50);
  });

  it('closes the quiz with closeQuiz', async () => {
    const { driver, teacher, quizId, readQuiz } = await createSubmission();
    await driver.call(teacher, 'gradeSubmissions', {
      quizId,
      grades: [],
      release: true,
      closeQuiz: true,
    });
    expect((await readQuiz(quizId))?.state).toBe('closed');
  });

  it("leaves a removed student out of the class's figures and keeps their own", async () => {
    const school = await createReleasedSubmission();
    await school.removeMember(school.student);
    const progress = getQuizProgress(school.quizId, await queryDocuments(school.db.memberships));
    expect(progress).toMatchObject({ handedInCount: 0, average: null });
    await expectScore(school, 75);
  });
});

describe('correctKey', () => {
  function correctKey({ driver, teacher, quizId }, correction) {
    return driver.call(teacher, 'correctKey', { quizId, ...correction });
  }
  const NEW_KEY = { questionId: 'q1', answerKeys: ['Izhar'] };

  it('rescores released work once', async () => {
    const school = await createReleasedSubmission();
    expect(await correctKey(school, NEW_KEY)).toEqual({ rescoredCount: 1 });
    expect(await correctKey(school, NEW_KEY)).toEqual({ rescoredCount: 0 });
    await expectScore(school, 100);
  });

  it.each([
    ['reverses an unreleased mark whose verdict changes', ['Ikhfa'], false],
    ['keeps an unreleased mark whose verdict stays', ['Iqlab', 'Qalb'], true],
  ])('%s', async (_title, answerKeys, expectedMark) => {
    const school = await createSubmission();
    const { driver, db, teacher, student, quizId } = school;
    const grades = [{ userId: student.id, attempt: 1, marks: { q3: true } }];
    await driver.call(teacher, 'gradeSubmissions', { quizId, grades });
    await correctKey(school, { questionId: 'q3', answerKeys });
    expect((await db.getMarksRef(quizId, student.id).get()).get('marks')).toEqual({
      q3: expectedMark,
    });
  });

  it('keeps a corrected mark when a save from before the correction arrives', async () => {
    const school = await createSubmission();
    const { quizId, student } = school;
    await school.releaseGrade(quizId, student, { editTimes: { q3: 1 } });
    await correctKey(school, { questionId: 'q3', answerKeys: ['Ikhfa'] });
    await school.releaseGrade(quizId, student, { editTimes: { q3: 1 } });
    await expectScore(school, 50);
  });

  it("overrides a student's first mark that was made before the correction and sent after it", async () => {
    const school = await createSubmission();
    await correctKey(school, { questionId: 'q3', answerKeys: ['Ikhfa'] });
    await school.releaseGrade(school.quizId, school.student, { editTimes: { q3: 1 } });
    await expectScore(school, 50);
  });

  it('reveals nothing on unreleased work', async () => {
    const school = await createSubmission();
    await correctKey(school, NEW_KEY);
    expect(await school.readSubmission(school.quizId, school.student)).toMatchObject({
      keys: null,
      score: null,
    });
  });

  it('drops a voided question from the total', async () => {
    const school = await createReleasedSubmission();
    await correctKey(school, { questionId: 'q4', voided: true });
    await expectScore(school, 67);
  });

  it('returns work to the teacher when an unmarked short answer is restored', async () => {
    const school = await createSubmission();
    await correctKey(school, { questionId: 'q3', voided: true });
    await school.releaseGrade(school.quizId, school.student, { marks: {} });
    await correctKey(school, { questionId: 'q3', voided: false });
    expect((await school.readSubmission(school.quizId, school.student))?.state).toBe('submitted');
    await expectScore(school, 67);
  });

  it('keeps regrading set until an interrupted correction is resumed', async () => {
    const school = await createReleasedSubmission();
    const keyRef = school.db.getKeyRef(school.quizId);
    const failure = injectWriteFailure(school.driver, 1);
    await expect(correctKey(school, NEW_KEY)).rejects.toThrow('Injected failure');
    failure.restore();
    expect((await keyRef.get()).get('regrading')).toBe(true);
    await correctKey(school, { questionId: 'q2' });
    expect((await keyRef.get()).get('regrading')).toBe(false);
    await expectScore(school, 100);
  });

  it('refuses a key that is not an option', async () => {
    await expectRefusal(
      correctKey(await createSchoolWithQuiz(), { questionId: 'q1', answerKeys: ['Madd'] }),
      'answer_key_invalid',
    );
  });

  it('refuses to void the last question', async () => {
    const school = await createSchoolWithQuiz();
    for (const questionId of ['q1', 'q2', 'q3'])
      await correctKey(school, { questionId, voided: true });
    await expectRefusal(correctKey(school, { questionId: 'q4', voided: true }), 'last_question');
  });
});

describe('grantRetry', () => {
  const RETRY_DUE_AT = DUE_AT + 3 * DAY_MS;

  async function createRetry() {
    const school = await createReleasedSubmission();
    const { driver, teacher, student, quizId } = school;
    driver.setNow(DUE_AT + DAY_MS);
    await driver.call(teacher, 'grantRetry', { quizId, userId: student.id, dueAt: RETRY_DUE_AT });
    return {
      ...school,
      resubmit: (overrides = {}) =>
        driver.submitQuiz(student, quizId, CORRECT_RESPONSES, overrides),
    };
  }

  it('is not used up by a first attempt that waited on another device', async () => {
    const school = await createRetry();
    await expectRefusal(school.resubmit({ isFirstAttempt: true }), 'already_submitted');
  });

  it('is not used up by an earlier retry that waited on another device', async () => {
    const { driver, teacher, student, quizId, resubmit } = await createRetry();
    await resubmit({ attempt: 2 });
    await driver.call(teacher, 'grantRetry', { quizId, userId: student.id, dueAt: RETRY_DUE_AT });
    await expectRefusal(resubmit({ attempt: 2 }), 'already_submitted');
  });

  it("puts the retry's attempt number on the membership", async () => {
    const { student, quizId, readMembership } = await createRetry();
    expect((await readMembership(student))?.retryAttempts).toEqual({ [quizId]: 2 });
  });

  it('keeps the old score until the retry is released', async () => {
    const school = await createRetry();
    await school.resubmit();
    await expectScore(school, 75);
    await school.releaseGrade(school.quizId, school.student, { attempt: 2 });
    await expectScore(school, 100);
    expect((await school.readSubmission(school.quizId, school.student))?.gradeVersion).toBe(2);
  });

  it('allows only one more attempt', async () => {
    const { resubmit } = await createRetry();
    await resubmit();
    await expectRefusal(resubmit(), 'already_submitted');
  });

  it('ignores a resent first attempt', async () => {
    const { resubmit, quizId, student, readSubmission } = await createRetry();
    await resubmit({ attemptId: 'first' });
    expect(await readSubmission(quizId, student)).toMatchObject({ attempt: 1, state: 'graded' });
  });

  it('skips marks made for the earlier attempt', async () => {
    const { resubmit, quizId, student, releaseGrade } = await createRetry();
    await resubmit();
    expect((await releaseGrade(quizId, student)).skipped).toEqual([
      { userId: student.id, reason: 'stale_attempt' },
    ]);
  });
});

describe('grantRetry for a student who has not handed in', () => {
  const EXTENDED_DUE_AT = DUE_AT + 3 * DAY_MS;

  async function createExtension() {
    const school = await createSchoolWithQuiz();
    const { driver, teacher, student, quizId } = school;
    driver.setNow(DUE_AT + DAY_MS);
    await driver.call(teacher, 'grantRetry', {
      quizId,
      userId: student.id,
      dueAt: EXTENDED_DUE_AT,
    });
    return {
      ...school,
      submitAnswers: () =>
        driver.submitQuiz(student, quizId, CORRECT_RESPONSES, { isFirstAttempt: true }),
    };
  }

  it('admits their first attempt after closing as on time', async () => {
    const { submitAnswers } = await createExtension();
    expect(await submitAnswers()).toMatchObject({ arrivedLate: false, held: null });
  });

  it('refuses work stamped after the extension', async () => {
    const { driver, submitAnswers } = await createExtension();
    driver.setNow(EXTENDED_DUE_AT + 1);
    await expectRefusal(submitAnswers(), 'quiz_closed');
  });
});

import { describe, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/api/time';
import { queryDocuments } from '../../functions/src/core/firestore';
import {
  collectOutcomes,
  CORRECT_RESPONSES,
  createSchoolWithQuiz,
  DUE_AT,
  expectRefusal,
  START,
} from './support/school';

describe('submitQuiz', () => {
  it('stores responses without a mark or a key', async () => {
    const { driver, student, quizId, readSubmission } = await createSchoolWithQuiz();
    await driver.submitQuiz(student, quizId, ['Ikhfa']);
    const unmarked = { autoCorrect: null, teacherMark: null };
    expect(await readSubmission(quizId, student)).toMatchObject({
      score: null,
      keys: null,
      answers: ['Ikhfa', '', '', []].map((response) => ({ response, ...unmarked })),
    });
  });

  it('stores one submission each when a class joins and submits twice at once', async () => {
    const { driver, db, joinCode, quizId } = await createSchoolWithQuiz();
    const students = await Promise.all(
      Array.from({ length: 8 }, () => driver.createUser('Student')),
    );
    await Promise.all(
      students.map((student) => driver.call(student, 'joinClass', { code: joinCode })),
    );
    await Promise.all(
      [...students, ...students].map((student) =>
        driver.submitQuiz(student, quizId, [], { attemptId: 'attempt' }),
      ),
    );
    const submissions = await queryDocuments(db.submissions);
    expect(submissions.map((submission) => submission.attempt)).toEqual(students.map(() => 1));
  });

  it('accepts only one of two different attempts', async () => {
    const { driver, student, quizId } = await createSchoolWithQuiz();
    const outcomes = await collectOutcomes([
      driver.submitQuiz(student, quizId, []),
      driver.submitQuiz(student, quizId, []),
    ]);
    expect(outcomes.sort()).toEqual(['already_submitted', 'ok']);
  });

  it("refuses another account's queue entry", async () => {
    const { driver, student, classmate, quizId } = await createSchoolWithQuiz();
    await expectRefusal(
      driver.submitQuiz(student, quizId, [], { userId: classmate.id }),
      'wrong_account',
    );
  });

  it('refuses a removed student', async () => {
    const { driver, student, quizId, removeMember } = await createSchoolWithQuiz();
    await removeMember(student);
    await expectRefusal(driver.submitQuiz(student, quizId, []), 'not_student');
  });

  it('refuses a draft', async () => {
    const { driver, student, createDraft } = await createSchoolWithQuiz();
    await expectRefusal(driver.submitQuiz(student, await createDraft(), []), 'quiz_not_found');
  });

  it('refuses an oversize request', async () => {
    const { driver, student, quizId } = await createSchoolWithQuiz();
    await expectRefusal(
      driver.submitQuiz(student, quizId, Array(60).fill('م'.repeat(1000))),
      'submission_too_large',
    );
  });

  it('refuses a stamp after the due time', async () => {
    const { driver, student, quizId } = await createSchoolWithQuiz();
    driver.setNow(DUE_AT + 1);
    await expectRefusal(driver.submitQuiz(student, quizId, []), 'quiz_closed');
  });

  it('accepts and flags an early stamp that arrives late, once', async () => {
    const { driver, student, quizId } = await createSchoolWithQuiz();
    const entry = { attemptId: 'attempt', submittedAt: DUE_AT - 2 * MINUTE_MS };
    driver.setNow(DUE_AT + 90 * MINUTE_MS);
    const receipt = await driver.submitQuiz(student, quizId, [], entry);
    expect(receipt).toMatchObject({ arrivedLate: true, held: null });
    driver.setNow(DUE_AT + DAY_MS);
    expect(await driver.submitQuiz(student, quizId, [], entry)).toEqual(receipt);
  });

  it('holds work stamped before a due time that was since brought forward', async () => {
    const { driver, teacher, student, quizId } = await createSchoolWithQuiz();
    await driver.call(teacher, 'updateQuiz', {
      quizId,
      action: 'setDueAt',
      dueAt: START + HOUR_MS,
    });
    driver.setNow(START + DAY_MS);
    expect((await driver.submitQuiz(student, quizId, [])).held).toBe('closed_by_teacher');
  });

  it('stores queued work for an archived class', async () => {
    const { driver, teacher, student, classId, quizId, readSubmission } =
      await createSchoolWithQuiz();
    await driver.call(teacher, 'updateClass', { classId, archived: true });
    await driver.submitQuiz(student, quizId, []);
    expect((await readSubmission(quizId, student))?.state).toBe('submitted');
  });
});

describe('work that arrives after closing with keys out', () => {
  async function createHeldWork() {
    const school = await createSchoolWithQuiz();
    const { driver, student, classmate, quizId } = school;
    await driver.submitQuiz(classmate, quizId, CORRECT_RESPONSES);
    await school.releaseGrade(quizId, classmate);
    driver.setNow(DUE_AT + HOUR_MS);
    await driver.submitQuiz(student, quizId, CORRECT_RESPONSES, { submittedAt: START });
    return school;
  }

  it('is left out of a release', async () => {
    const { student, quizId, releaseGrade, readMembership } = await createHeldWork();
    expect((await releaseGrade(quizId, student)).skipped).toEqual([
      { userId: student.id, reason: 'held' },
    ]);
    expect((await readMembership(student))?.scores).toEqual({});
  });

  it('can be released once a teacher accepts it', async () => {
    const { driver, teacher, student, quizId, releaseGrade } = await createHeldWork();
    await driver.call(teacher, 'acceptHeldWork', { quizId, userId: student.id });
    expect((await releaseGrade(quizId, student)).releasedUserIds).toEqual([student.id]);
  });
});

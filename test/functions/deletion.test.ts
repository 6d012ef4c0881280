import { describe, expect, it } from 'vitest';

import { runWithTriggers } from '../../dev/driver/triggers';
import { HOUR_MS, MINUTE_MS } from '../../domain/api/time';
import { sweepDeletions } from '../../functions/src/deletion/sweepDeletions';
import { dumpDatabase, findTraces } from './support/dumpDatabase';
import { injectWriteFailure } from './support/injectWriteFailure';
import {
  collectOutcomes,
  CORRECT_RESPONSES,
  createSchool,
  createSchoolWithQuiz,
  expectRefusal,
  START,
} from './support/school';

/** A school whose student has a submission with unreleased marks. */
async function createSchoolWithWork() {
  const school = await createSchoolWithQuiz();
  const { driver, teacher, student, quizId } = school;
  await driver.submitQuiz(student, quizId, CORRECT_RESPONSES);
  await driver.call(teacher, 'gradeSubmissions', {
    quizId,
    grades: [{ userId: student.id, attempt: 1 }],
  });
  return school;
}

async function expectOnlyTombstone({ db }, user) {
  expect(await findTraces(db.firestore, user)).toEqual([`deletions/${user.id}`]);
}

/** Asserts that only the students' notifications name the class, and only a tombstone its teacher. */
async function expectClassDeleted({ db, classId, teacher, student, readInbox }) {
  const documents = await dumpDatabase(db.firestore);
  const remaining = documents.filter(
    ({ path, json }) =>
      (path + json).includes(teacher.id) ||
      path.startsWith('quizzes/') ||
      ((path + json).includes(classId) && !path.includes('_class_deleted_')),
  );
  expect(remaining.map(({ path }) => path)).toEqual([`deletions/${teacher.id}`]);
  expect(await readInbox(student)).toMatchObject([{ text: 'The class Year 3 was deleted' }]);
}

describe('deleteAccount', () => {
  it('refuses a stale login', async () => {
    const { driver, student } = await createSchool();
    await expectRefusal(
      driver.call({ ...student, signedInAt: START - 6 * MINUTE_MS }, 'deleteAccount', {}),
      'recent_login_required',
    );
  });

  it("leaves a student's id, name and email only in the tombstone", async () => {
    const school = await createSchoolWithWork();
    const { driver, db, teacher, student, quizId } = school;
    await runWithTriggers(driver, quizId, () => school.releaseGrade(quizId, student));
    await driver.call(teacher, 'gradeSubmissions', {
      quizId,
      grades: [{ userId: student.id, attempt: 1 }],
    });
    await driver.call(student, 'registerDevice', { token: 'token', platform: 'ios' });
    for (const collection of [
      db.selfAttempts,
      db.flashcardSessions,
      db.getReviewsRef(student.id),
    ]) {
      await collection.add({ userId: student.id });
    }
    await driver.call(student, 'deleteAccount', {});
    await expectOnlyTombstone(school, student);
  });

  it('deletes 1,200 notifications', async () => {
    const { driver, db, student, readInbox } = await createSchool();
    const batch = db.firestore.batch();
    for (let count = 0; count < 1200; count++)
      batch.set(db.notifications.doc(), { userId: student.id });
    await batch.commit();
    await driver.call(student, 'deleteAccount', {});
    expect(await readInbox(student)).toEqual([]);
  });

  it("keeps a classmate's work", async () => {
    const { driver, student, classmate, quizId, readSubmission } = await createSchoolWithWork();
    await driver.call(classmate, 'deleteAccount', {});
    expect((await readSubmission(quizId, student))?.state).toBe('submitted');
  });

  it("passes an owner's class and quizzes to a co-teacher", async () => {
    const school = await createSchoolWithQuiz();
    const { driver, teacher, classmate, quizId } = school;
    await school.promoteMember(classmate);
    await driver.call(teacher, 'deleteAccount', {});
    expect(await school.readClass()).toMatchObject({ ownerId: classmate.id, deleting: false });
    expect((await school.readQuiz(quizId))?.authorId).toBe(classmate.id);
    await expectOnlyTombstone(school, teacher);
  });

  it('deletes the class when both of its teachers go at once', async () => {
    const school = await createSchoolWithWork();
    await school.promoteMember(school.classmate);
    await Promise.all(
      [school.teacher, school.classmate].map((user) =>
        school.driver.call(user, 'deleteAccount', {}),
      ),
    );
    await expectClassDeleted(school);
  });

  it("leaves nothing of a join or a submission that races a class's deletion", async () => {
    const school = await createSchoolWithQuiz();
    const { driver, teacher, student, quizId, joinCode } = school;
    const newStudent = await driver.createUser('Hamza Ali');
    await Promise.all([
      driver.call(teacher, 'deleteAccount', {}),
      collectOutcomes([
        driver.call(newStudent, 'joinClass', { code: joinCode }),
        driver.submitQuiz(student, quizId, []),
      ]),
    ]);
    await sweepDeletions(driver.server);
    await expectClassDeleted(school);
  });

  it("resumes a last teacher's deletion after a crash at each write, even with a stale login", async () => {
    const reference = await createSchoolWithWork();
    const counter = injectWriteFailure(reference.driver, Infinity);
    await reference.driver.call(reference.teacher, 'deleteAccount', {});
    expect(counter.getWriteCount()).toBeGreaterThan(10);

    await Promise.all(
      Array.from({ length: counter.getWriteCount() }, async (_, allowedCount) => {
        const school = await createSchoolWithWork();
        const { driver, teacher } = school;
        const failure = injectWriteFailure(driver, allowedCount);
        await expect(driver.call(teacher, 'deleteAccount', {})).rejects.toThrow('Injected failure');
        failure.restore();
        await driver.call({ ...teacher, signedInAt: START - HOUR_MS }, 'deleteAccount', {});
        await expectClassDeleted(school);
      }),
    );
  });
});

describe('sweepDeletions', () => {
  it('finishes a class that was left marked as deleting', async () => {
    const school = await createSchoolWithWork();
    const failure = injectWriteFailure(school.driver, 1);
    await expect(school.driver.call(school.teacher, 'deleteAccount', {})).rejects.toThrow(
      'Injected failure',
    );
    failure.restore();
    expect((await school.readClass())?.deleting).toBe(true);
    await sweepDeletions(school.driver.server);
    await expectClassDeleted(school);
  });

  it('deletes an Auth user that the app left behind', async () => {
    const { driver, student } = await createSchool();
    await driver.call(student, 'deleteAccount', {});
    await sweepDeletions(driver.server);
    await expect(driver.server.auth.getUser(student.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('drops the tombstone two hours after the Auth user', async () => {
    const { driver, db, student } = await createSchool();
    await driver.call(student, 'deleteAccount', {});
    const existsByHour = [];
    for (const hour of [5, 6, 7]) {
      driver.setNow(START + hour * HOUR_MS);
      await sweepDeletions(driver.server);
      existsByHour.push((await db.deletions.doc(student.id).get()).exists);
    }
    expect(existsByHour).toEqual([true, true, false]);
  });
});

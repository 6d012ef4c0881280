import { randomUUID } from 'node:crypto';

import { expect, onTestFinished, vi } from 'vitest';

import { Driver, type DraftOptions, type DriverUser } from '../../../dev/driver/driver';
import { SAMPLE_QUESTIONS } from '../../../dev/driver/sampleQuestions';
import type { PushSender } from '../../../domain/account/pushService';
import type { ApiErrorCode } from '../../../domain/api/apiErrors';
import { DAY_MS } from '../../../domain/api/time';
import { queryDocuments } from '../../../functions/src/core/firestore';

export const START = Date.UTC(2027, 0, 11, 9);
export const DUE_AT = START + 5 * DAY_MS;

/** In order: `q1` mcq, `q2` truefalse, `q3` short, `q4` multi. */
export const QUESTIONS = Object.values(SAMPLE_QUESTIONS);
export const CORRECT_RESPONSES = ['Ikhfa', 'true', 'Iqlab', ['ط', 'ق']];

/** A driver for an empty project, with the clock fixed at `START`. It closes with the test. */
export function createDriver(push?: PushSender) {
  const driver = new Driver({ projectId: `demo-${randomUUID().slice(0, 18)}`, push });
  onTestFinished(() => driver.close());
  driver.setNow(START);
  return driver;
}

/** Runs the handlers once for each test file. Copying their documents is much faster. */
async function createTemplate() {
  const driver = createDriver();
  const [teacher, student, classmate] = await Promise.all([
    driver.createUser('Khadijah Salim'),
    driver.createUser('Yusra Karim'),
    driver.createUser('Bilal Hassan', { language: 'ar' }),
  ]);
  const classroom = await driver.createClass(teacher, 'Year 3', [student, classmate]);
  const collections = await driver.db.firestore.listCollections();
  const snapshots = await Promise.all(collections.map((collection) => collection.get()));
  return {
    teacher,
    student,
    classmate,
    ...classroom,
    documents: snapshots.flatMap(({ docs }) => docs),
  };
}

let template: ReturnType<typeof createTemplate> | undefined;

/** A teacher with a class of two students, in a project of its own. */
export async function createSchool() {
  template ??= createTemplate();
  const { teacher, student, classmate, classId, joinCode, documents } = await template;
  const sendPush = vi.fn<PushSender['send']>(async () => {});
  const driver = createDriver({ send: sendPush });
  const { db } = driver;
  const batch = db.firestore.batch();
  for (const snapshot of documents) batch.set(db.firestore.doc(snapshot.ref.path), snapshot.data());
  const authUsers = [teacher, student, classmate].map(({ id, email }) => ({ uid: id, email }));
  await Promise.all([batch.commit(), driver.server.auth.importUsers(authUsers)]);

  return {
    driver,
    db,
    sendPush,
    teacher,
    student,
    classmate,
    classId,
    joinCode,
    createDraft: (options: Partial<DraftOptions> = {}) =>
      driver.createDraft(teacher, classId, { questions: QUESTIONS, dueAt: DUE_AT, ...options }),
    publishQuiz: (options: Partial<DraftOptions> = {}) =>
      driver.publishQuiz(teacher, classId, { questions: QUESTIONS, dueAt: DUE_AT, ...options }),
    /** Marks the short answer right and releases. */
    releaseGrade: (quizId: string, user: DriverUser, overrides = {}) =>
      driver.call(teacher, 'gradeSubmissions', {
        quizId,
        grades: [{ userId: user.id, attempt: 1, marks: { q3: true }, ...overrides }],
        release: true,
      }),
    promoteMember: (user: DriverUser) =>
      driver.call(teacher, 'setMember', { classId, userId: user.id, role: 'teacher' }),
    removeMember: (user: DriverUser) =>
      driver.call(teacher, 'setMember', { classId, userId: user.id, status: 'removed' }),
    readClass: async () => (await db.classes.doc(classId).get()).data(),
    readQuiz: async (quizId: string) => (await db.quizzes.doc(quizId).get()).data(),
    readMembership: async (user: DriverUser) =>
      (await db.getMembershipRef(classId, user.id).get()).data(),
    readSubmission: async (quizId: string, user: DriverUser) =>
      (await db.getSubmissionRef(quizId, user.id).get()).data(),
    readInbox: (user: DriverUser) =>
      queryDocuments(db.notifications.where('userId', '==', user.id)),
  };
}

/** `createSchool`, with a published quiz. */
export async function createSchoolWithQuiz() {
  const school = await createSchool();
  return { ...school, quizId: await school.publishQuiz() };
}

export function expectRefusal(call: Promise<unknown>, code: ApiErrorCode) {
  return expect(call).rejects.toMatchObject({ name: 'ApiError', code });
}

/** Each call's error code, or `ok`. */
export function collectOutcomes(calls: Promise<unknown>[]) {
  return Promise.all(
    calls.map((call) =>
      call.then(
        () => 'ok',
        (error) => error.code,
      ),
    ),
  );
}

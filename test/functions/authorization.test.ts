import { describe, expect, it } from 'vitest';

import { API_CONTRACT, type FunctionInput, type FunctionName } from '../../domain/api/contract';
import { DAY_MS } from '../../domain/api/time';
import { AI_LIMITS } from '../../domain/classroom/limits';
import { spendAiQuota } from '../../functions/src/drafting/aiQuota';
import { invokeFunction } from '../../functions/src/invokeFunction';
import {
  collectOutcomes,
  createSchool,
  createSchoolWithQuiz,
  DUE_AT,
  expectRefusal,
  START,
} from './support/school';

type Inputs = { [Name in FunctionName]?: FunctionInput<Name> };

function getClassTeacherInputs(classId: string, quizId: string, userId: string): Inputs {
  return {
    regenerateCode: { classId, requestId: 'request' },
    updateClass: { classId, name: 'Renamed' },
    setMember: { classId, userId, role: 'teacher' },
    publishQuiz: { quizId },
    updateQuiz: { quizId, action: 'close' },
    copyQuiz: { quizId, classId, requestId: 'request' },
    sendReminders: { quizId },
    gradeSubmissions: { quizId, grades: [] },
    acceptHeldWork: { quizId, userId },
    correctKey: { quizId, questionId: 'q1', voided: true },
    grantRetry: { quizId, userId, dueAt: DUE_AT },
  };
}

const AI_INPUTS: Inputs = {
  draftQuiz: { topicId: 'madd', difficulty: 'easy', count: 3, language: 'en' },
  extractWorksheet: { image: 'AAAA' },
};

/** Every function except `reportCrash` and `deleteAccount`. */
const ACCOUNT_INPUTS: Inputs = {
  ...getClassTeacherInputs('class', 'quiz', 'user'),
  ...AI_INPUTS,
  setName: { name: 'Yusra' },
  registerDevice: { token: 'token', platform: 'ios' },
  addChild: { requestId: 'request', name: 'Maryam' },
  getChildToken: { childId: 'child' },
  getChildProgress: { childId: 'child' },
  renameChild: { childId: 'child', name: 'Maryam' },
  deleteChild: { childId: 'child' },
  handOverChildAccount: {
    childId: 'child',
    email: 'maryam@shaddah.test',
    password: 'new password',
  },
  createClass: { requestId: 'request', name: 'Year 4' },
  joinClass: { code: 'ABC234' },
  leaveClass: { classId: 'class' },
  submitQuiz: {
    quizId: 'quiz',
    userId: 'user',
    attemptId: 'attempt',
    submittedAt: START,
    responses: {},
  },
};

async function expectAllRefused(
  inputs: Inputs,
  call: (name, input) => Promise<unknown>,
  code: string,
) {
  const names = Object.keys(inputs);
  const outcomes = await collectOutcomes(
    Object.entries(inputs).map(([name, input]) => call(name, input)),
  );
  expect(names.map((name, index) => [name, outcomes[index]])).toEqual(
    names.map((name) => [name, code]),
  );
}

it('covers every function', () => {
  const names = [...Object.keys(ACCOUNT_INPUTS), 'reportCrash', 'deleteAccount'];
  expect(names.sort()).toEqual(Object.keys(API_CONTRACT).sort());
});

it('refuses a signed-out caller', async () => {
  const { driver } = await createSchool();
  await expectAllRefused(
    { ...ACCOUNT_INPUTS, deleteAccount: {} },
    (name, input) => invokeFunction({ ...driver.server, token: undefined }, name, input),
    'unauthenticated',
  );
});

it("refuses a deleted account's token", async () => {
  const { driver, student } = await createSchool();
  await driver.call(student, 'deleteAccount', {});
  await expectAllRefused(
    ACCOUNT_INPUTS,
    (name, input) => driver.call(student, name, input),
    'account_deleted',
  );
});

it('refuses a custom token without a guardianship', async () => {
  const { driver, teacher } = await createSchool();
  await expectAllRefused(
    { ...ACCOUNT_INPUTS, deleteAccount: {} },
    (name, input) => driver.call({ ...teacher, email: null }, name, input),
    'session_ended',
  );
});

describe('teacher functions', () => {
  it('refuse a student', async () => {
    const { driver, student, classId, quizId } = await createSchoolWithQuiz();
    const inputs = { ...getClassTeacherInputs(classId, quizId, student.id), ...AI_INPUTS };
    await expectAllRefused(
      inputs,
      (name, input) => driver.call(student, name, input),
      'not_teacher',
    );
  });

  it("refuse another class's teacher", async () => {
    const { driver, student, classId, quizId } = await createSchoolWithQuiz();
    const ownClass = await driver.createClass(student, 'Own class');
    const inputs = {
      ...getClassTeacherInputs(classId, quizId, student.id),
      copyQuiz: { quizId, classId: ownClass.classId, requestId: 'request' },
    };
    await expectAllRefused(
      inputs,
      (name, input) => driver.call(student, name, input),
      'not_teacher',
    );
  });

  it('refuse a co-teacher who left', async () => {
    const { driver, student, classId, quizId, promoteMember } = await createSchoolWithQuiz();
    await promoteMember(student);
    await driver.call(student, 'leaveClass', { classId });
    const inputs = getClassTeacherInputs(classId, quizId, student.id);
    await expectAllRefused(
      inputs,
      (name, input) => driver.call(student, name, input),
      'not_teacher',
    );
  });
});

describe('AI quota', () => {
  async function createContextWithUsage(owner: 'user' | 'project', count: number) {
    const { driver, db, teacher } = await createSchool();
    const caller = { userId: teacher.id, signedInAt: START, isChild: false, hasTombstone: false };
    const context = { ...driver.server, caller };
    await spendAiQuota(context);
    const counters = await db.rateLimits
      .where('userId', '==', owner === 'user' ? teacher.id : null)
      .get();
    await Promise.all(counters.docs.map((counter) => counter.ref.update({ count })));
    return { driver, context };
  }

  it('admits no parallel calls beyond the limit', async () => {
    const { context } = await createContextWithUsage('user', AI_LIMITS.callsPerUserPerDay - 2);
    const outcomes = await collectOutcomes(Array.from({ length: 10 }, () => spendAiQuota(context)));
    expect(outcomes.filter((code) => code === 'ai_quota_exceeded').length).toBeGreaterThanOrEqual(
      8,
    );
  });

  it("stops at the project's limit until the next day", async () => {
    const { driver, context } = await createContextWithUsage(
      'project',
      AI_LIMITS.callsPerProjectPerDay,
    );
    await expectRefusal(spendAiQuota(context), 'ai_quota_exceeded');
    driver.setNow(START + DAY_MS);
    await expect(spendAiQuota(context)).resolves.toBeUndefined();
  });
});

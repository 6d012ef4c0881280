import { describe, expect, it, vi } from 'vitest';

import { ACCOUNT_LIMITS } from '../../domain/account/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/api/time';
import { findTraces } from './support/dumpDatabase';
import {
  collectOutcomes,
  CORRECT_RESPONSES,
  createSchool,
  DUE_AT,
  expectRefusal,
  START,
} from './support/school';

const CREDENTIALS = { email: 'maryam@shaddah.test', password: 'new password' };

async function createFamily() {
  const school = await createSchool();
  const { driver, classmate: guardian } = school;
  const { childId } = await driver.call(guardian, 'addChild', {
    requestId: 'request',
    name: 'Maryam',
  });
  const child = { id: childId, name: 'Maryam', email: null };
  await driver.call(child, 'joinClass', { code: school.joinCode });
  const handOverChild = () =>
    driver.call(guardian, 'handOverChildAccount', { childId, ...CREDENTIALS });
  return { ...school, guardian, child, childId, handOverChild };
}

async function expectNoGuardianAccess({ driver, childId }, caller) {
  const names = [
    'getChildToken',
    'getChildProgress',
    'renameChild',
    'deleteChild',
    'handOverChildAccount',
  ];
  const outcomes = await collectOutcomes(
    names.map((name) => driver.call(caller, name, { childId, name: 'Renamed', ...CREDENTIALS })),
  );
  expect(outcomes).toEqual(names.map(() => 'not_guardian'));
}

describe("a child's token and data", () => {
  it("are denied to another guardian, even the child's teacher", async () => {
    const family = await createFamily();
    await family.driver.addChild(family.teacher, 'Idris');
    await expectNoGuardianAccess(family, family.teacher);
  });

  it('are denied to a sibling', async () => {
    const family = await createFamily();
    await expectNoGuardianAccess(family, await family.driver.addChild(family.guardian, 'Yahya'));
  });

  it('are denied to a former guardian, even one who repeats the addChild request', async () => {
    const family = await createFamily();
    await family.handOverChild();
    await expectRefusal(
      family.driver.call(family.guardian, 'addChild', { requestId: 'request', name: 'Maryam' }),
      'not_guardian',
    );
    await expectNoGuardianAccess(family, family.guardian);
  });
});

describe('a child', () => {
  it('cannot act as an adult', async () => {
    const { driver, child } = await createFamily();
    const outcomes = await collectOutcomes([
      driver.call(child, 'createClass', { requestId: 'request', name: 'Own class' }),
      driver.addChild(child, 'Yahya'),
      driver.call(child, 'deleteAccount', {}),
      driver.call(child, 'registerDevice', { token: 'token', platform: 'ios' }),
    ]);
    expect(outcomes).toEqual(Array(4).fill('child_account'));
  });

  it('cannot act as their own guardian', async () => {
    const family = await createFamily();
    await expectNoGuardianAccess(family, family.child);
  });

  it('cannot become a co-teacher', async () => {
    const { child, promoteMember } = await createFamily();
    await expectRefusal(promoteMember(child), 'child_account');
  });
});

describe('addChild', () => {
  it('returns the same child for a repeated requestId', async () => {
    const { driver, guardian, childId } = await createFamily();
    expect(
      await driver.call(guardian, 'addChild', { requestId: 'request', name: 'Maryam' }),
    ).toEqual({ childId });
  });

  it('refuses an eleventh child', async () => {
    const { driver, teacher } = await createSchool();
    for (let count = 0; count < ACCOUNT_LIMITS.childCount; count++)
      await driver.addChild(teacher, 'Child');
    await expectRefusal(driver.addChild(teacher, 'Child'), 'child_limit_reached');
  });
});

it('renameChild updates the guardianship and the memberships', async () => {
  const { driver, db, guardian, child, childId, readMembership } = await createFamily();
  await driver.call(guardian, 'renameChild', { childId, name: 'Maryam O.' });
  expect((await db.guardianships.doc(childId).get()).get('name')).toBe('Maryam O.');
  expect((await readMembership(child))?.name).toBe('Maryam O.');
});

describe('getChildProgress', () => {
  async function createGradedQuiz() {
    const family = await createFamily();
    const quizId = await family.publishQuiz({ title: 'Graded' });
    await family.driver.submitQuiz(family.child, quizId, CORRECT_RESPONSES);
    await family.releaseGrade(quizId, family.child);
    return { ...family, quizId };
  }

  it('lists due work and released grades', async () => {
    const { driver, guardian, childId, publishQuiz } = await createGradedQuiz();
    await publishQuiz({ title: 'Due' });
    expect(await driver.call(guardian, 'getChildProgress', { childId })).toMatchObject({
      dueQuizzes: [{ title: 'Due', className: 'Year 3', dueAt: DUE_AT }],
      grades: [{ title: 'Graded', score: 100 }],
    });
  });

  it('lists a retry of a closed quiz as due', async () => {
    const { driver, teacher, guardian, childId, quizId } = await createGradedQuiz();
    const dueAt = DUE_AT + DAY_MS;
    await driver.call(teacher, 'updateQuiz', { quizId, action: 'close' });
    await driver.call(teacher, 'grantRetry', { quizId, userId: childId, dueAt });
    expect((await driver.call(guardian, 'getChildProgress', { childId })).dueQuizzes).toMatchObject(
      [{ quizId, dueAt }],
    );
  });
});

describe('handOverChildAccount', () => {
  it('keeps the guardianship when the email is taken', async () => {
    const { driver, db, teacher, guardian, childId } = await createFamily();
    await expectRefusal(
      driver.call(guardian, 'handOverChildAccount', {
        childId,
        ...CREDENTIALS,
        email: teacher.email,
      }),
      'email_in_use',
    );
    expect((await db.guardianships.doc(childId).get()).exists).toBe(true);
  });

  it("sets no credentials while the guardian's custom token is valid", async () => {
    const { driver, guardian, childId, handOverChild } = await createFamily();
    await driver.call(guardian, 'getChildToken', { childId });
    driver.setNow(START + HOUR_MS);
    await expectRefusal(handOverChild(), 'child_token_active');
    expect((await driver.server.auth.getUser(childId)).email).toBeUndefined();
  });

  it('succeeds once that token has expired', async () => {
    const { driver, db, guardian, childId, handOverChild } = await createFamily();
    await driver.call(guardian, 'getChildToken', { childId });
    driver.setNow(START + 65 * MINUTE_MS);
    await handOverChild();
    expect((await db.guardianships.doc(childId).get()).exists).toBe(false);
  });

  it('is refused if a token is issued while it runs', async () => {
    const { driver, guardian, childId, handOverChild } = await createFamily();
    vi.spyOn(driver.server.auth, 'revokeRefreshTokens').mockImplementation(async () => {
      await driver.call(guardian, 'getChildToken', { childId });
    });
    await expectRefusal(handOverChild(), 'child_token_active');
  });

  it('leaves the new password as the only sign-in provider', async () => {
    const { driver, childId, handOverChild } = await createFamily();
    const { auth } = driver.server;
    await auth.updateUser(childId, {
      providerToLink: { providerId: 'google.com', uid: 'guardian' },
    });
    await handOverChild();
    expect((await auth.getUser(childId)).providerData).toMatchObject([{ providerId: 'password' }]);
  });

  it("spares the account when the former guardian's is deleted", async () => {
    const { driver, guardian, child, handOverChild, readMembership } = await createFamily();
    await handOverChild();
    await driver.call(guardian, 'deleteAccount', {});
    expect((await readMembership(child))?.status).toBe('active');
  });
});

it.each(['deleteChild', 'handOverChildAccount'])('%s refuses a stale login', async (name) => {
  const { driver, guardian, childId } = await createFamily();
  const caller = { ...guardian, signedInAt: START - HOUR_MS };
  await expectRefusal(
    driver.call(caller, name, { childId, ...CREDENTIALS }),
    'recent_login_required',
  );
});

it.each(['deleteChild', 'deleteAccount'])(
  "a guardian's %s leaves only the child's tombstone",
  async (name) => {
    const { driver, db, guardian, child, childId } = await createFamily();
    await driver.call(guardian, name, { childId });
    expect(await findTraces(db.firestore, child)).toEqual([`deletions/${childId}`]);
    await expect(driver.server.auth.getUser(childId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  },
);

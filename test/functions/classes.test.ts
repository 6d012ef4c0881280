import { describe, expect, it } from 'vitest';

import { DAY_MS, HOUR_MS } from '../../domain/api/time';
import { CLASSROOM_LIMITS } from '../../domain/classroom/limits';
import { convertTimestamps, countDocuments } from '../../functions/src/core/firestore';
import { collectOutcomes, createSchool, expectRefusal, START } from './support/school';

const WRONG_CODE = { code: '000000' };

describe('createClass', () => {
  it('returns the same class for a repeated requestId', async () => {
    const { driver, teacher } = await createSchool();
    const input = { requestId: 'request', name: 'Year 4' };
    const created = await driver.call(teacher, 'createClass', input);
    expect(await driver.call(teacher, 'createClass', input)).toEqual(created);
  });

  it('refuses an over-long name', async () => {
    const { driver, teacher } = await createSchool();
    await expectRefusal(
      driver.call(teacher, 'createClass', { requestId: 'request', name: 'a'.repeat(81) }),
      'invalid_input',
    );
  });
});

describe('joinClass', () => {
  it("keeps an existing member's role", async () => {
    const { driver, teacher, joinCode } = await createSchool();
    const result = await driver.call(teacher, 'joinClass', { code: joinCode.toLowerCase() });
    expect(result.role).toBe('teacher');
  });

  it('notifies the teacher without a push', async () => {
    const { teacher, readInbox, sendPush } = await createSchool();
    const texts = (await readInbox(teacher)).map((notification) => notification.text);
    expect(texts.sort()).toEqual(['Bilal Hassan joined Year 3', 'Yusra Karim joined Year 3']);
    expect(sendPush).not.toHaveBeenCalled();
  });

  it('refuses even the right code after 15 wrong ones, until the next hour', async () => {
    const { driver, student, joinCode } = await createSchool();
    for (let count = 0; count < CLASSROOM_LIMITS.wrongCodesPerHour; count++) {
      await expectRefusal(driver.call(student, 'joinClass', WRONG_CODE), 'code_not_found');
    }
    await expectRefusal(driver.call(student, 'joinClass', { code: joinCode }), 'too_many_guesses');
    driver.setNow(START + HOUR_MS);
    await expect(driver.call(student, 'joinClass', { code: joinCode })).resolves.toMatchObject({
      role: 'student',
    });
  });

  it('looks up no more than 15 parallel guesses', async () => {
    const { driver, student } = await createSchool();
    const outcomes = await collectOutcomes(
      Array.from({ length: 25 }, () => driver.call(student, 'joinClass', WRONG_CODE)),
    );
    expect(outcomes.filter((code) => code === 'too_many_guesses').length).toBeGreaterThanOrEqual(
      10,
    );
  });

  it('refuses a full class', async () => {
    const { driver, db, classId, joinCode, student, readMembership } = await createSchool();
    const membership = await readMembership(student);
    const batch = db.firestore.batch();
    for (let index = 3; index < CLASSROOM_LIMITS.membersPerClass; index++) {
      batch.set(db.getMembershipRef(classId, `user${index}`), {
        ...membership,
        userId: `user${index}`,
      });
    }
    await batch.commit();
    await expectRefusal(
      driver.call(await driver.createUser('Hamza'), 'joinClass', { code: joinCode }),
      'class_full',
    );
  });

  it('readmits a student who left', async () => {
    const { driver, student, classId, joinCode, readMembership } = await createSchool();
    await driver.call(student, 'leaveClass', { classId });
    expect((await readMembership(student))?.status).toBe('left');
    await driver.call(student, 'joinClass', { code: joinCode });
    expect((await readMembership(student))?.status).toBe('active');
  });

  it('records the absence of a student who rejoins', async () => {
    const { driver, student, classId, joinCode, readMembership } = await createSchool();
    await driver.call(student, 'leaveClass', { classId });
    driver.setNow(START + DAY_MS);
    await driver.call(student, 'joinClass', { code: joinCode });
    expect(convertTimestamps(await readMembership(student))?.absences).toEqual([
      { startedAt: START, endedAt: START + DAY_MS },
    ]);
  });

  it('refuses a removed student, even after they leave', async () => {
    const { driver, student, classId, joinCode, removeMember } = await createSchool();
    await removeMember(student);
    await driver.call(student, 'leaveClass', { classId });
    await expectRefusal(
      driver.call(student, 'joinClass', { code: joinCode }),
      'removed_from_class',
    );
  });
});

describe('regenerateCode', () => {
  it('invalidates the old code', async () => {
    const { driver, teacher, student, classId, joinCode } = await createSchool();
    await driver.call(teacher, 'regenerateCode', { classId, requestId: 'request' });
    await expectRefusal(driver.call(student, 'joinClass', { code: joinCode }), 'code_not_found');
  });

  it('returns the same code for a repeated requestId', async () => {
    const { driver, teacher, classId } = await createSchool();
    const input = { classId, requestId: 'request' };
    const regenerated = await driver.call(teacher, 'regenerateCode', input);
    expect(await driver.call(teacher, 'regenerateCode', input)).toEqual(regenerated);
  });
});

describe('setMember', () => {
  it('readmits a removed student', async () => {
    const { driver, teacher, student, classId, removeMember, readMembership } =
      await createSchool();
    await removeMember(student);
    await driver.call(teacher, 'setMember', { classId, userId: student.id, status: 'active' });
    expect((await readMembership(student))?.status).toBe('active');
  });

  it('refuses a co-teacher who removes the owner', async () => {
    const { driver, teacher, student, classId, promoteMember } = await createSchool();
    await promoteMember(student);
    await expectRefusal(
      driver.call(student, 'setMember', { classId, userId: teacher.id, status: 'removed' }),
      'owner_must_stay',
    );
  });

  it('refuses a co-teacher who promotes a student', async () => {
    const { driver, student, classmate, classId, promoteMember } = await createSchool();
    await promoteMember(student);
    await expectRefusal(
      driver.call(student, 'setMember', { classId, userId: classmate.id, role: 'teacher' }),
      'not_owner',
    );
  });

  it("passes a removed co-teacher's role and drafts to the owner", async () => {
    const school = await createSchool();
    const { driver, teacher, student, classId } = school;
    await school.promoteMember(student);
    const quizId = await driver.createDraft(student, classId, { questions: [] });
    await school.removeMember(student);
    expect((await school.readClass())?.teacherIds).toEqual([teacher.id]);
    expect((await school.readMembership(student))?.role).toBe('student');
    expect((await school.readQuiz(quizId))?.authorId).toBe(teacher.id);
  });
});

it('leaveClass refuses the owner', async () => {
  const { driver, teacher, classId } = await createSchool();
  await expectRefusal(driver.call(teacher, 'leaveClass', { classId }), 'owner_must_stay');
});

describe('updateClass', () => {
  it('renames the class on its memberships', async () => {
    const { driver, teacher, student, classId, readMembership } = await createSchool();
    await driver.call(teacher, 'updateClass', { classId, name: ' Year 4 ' });
    expect((await readMembership(student))?.className).toBe('Year 4');
  });

  it('makes an archived class read-only and drops its code', async () => {
    const { driver, db, teacher, classId, publishQuiz } = await createSchool();
    await driver.call(teacher, 'updateClass', { classId, archived: true });
    expect(await countDocuments(db.joinCodes)).toBe(0);
    await expectRefusal(publishQuiz(), 'class_archived');
  });

  it('gives a restored class a working code', async () => {
    const { driver, teacher, student, classId, readClass } = await createSchool();
    await driver.call(teacher, 'updateClass', { classId, archived: true });
    await driver.call(teacher, 'updateClass', { classId, archived: false });
    const code = (await readClass())!.joinCode!;
    expect(await driver.call(student, 'joinClass', { code })).toMatchObject({ classId });
  });
});

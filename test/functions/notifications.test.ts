import * as logger from 'firebase-functions/logger';
import { describe, expect, it, vi } from 'vitest';

import { runWithTriggers } from '../../dev/driver/triggers';
import { DAY_MS } from '../../domain/api/time';
import {
  CORRECT_RESPONSES,
  createSchool,
  createSchoolWithQuiz,
  expectRefusal,
  START,
} from './support/school';

vi.mock('firebase-functions/logger');

async function publishWithTriggers({ driver, teacher, createDraft }) {
  const quizId = await createDraft({ title: 'Ikhfa' });
  const redeliver = await runWithTriggers(driver, quizId, () =>
    driver.call(teacher, 'publishQuiz', { quizId }),
  );
  return { quizId, redeliver };
}

describe('onQuizPublished', () => {
  it('notifies each student in their language', async () => {
    const school = await createSchool();
    const { quizId } = await publishWithTriggers(school);
    expect(await school.readInbox(school.student)).toMatchObject([
      {
        text: 'New quiz in Year 3: Ikhfa',
        targetType: 'quiz',
        targetId: quizId,
        params: { quizTitle: 'Ikhfa' },
      },
    ]);
    expect((await school.readInbox(school.classmate))[0].text).toMatch(/^اختبار جديد/);
  });

  it('neither pushes again nor refills a cleared inbox when redelivered', async () => {
    const school = await createSchool();
    const { redeliver } = await publishWithTriggers(school);
    school.driver.setNow(START + DAY_MS);
    await redeliver();
    const inbox = await school.readInbox(school.student);
    expect(inbox.map((notification) => notification.createdAt.toMillis())).toEqual([START]);
    expect(school.sendPush).toHaveBeenCalledTimes(2);
  });

  it('skips a removed student', async () => {
    const school = await createSchool();
    await school.removeMember(school.student);
    await publishWithTriggers(school);
    expect(await school.readInbox(school.student)).toEqual([]);
  });

  it('fills the inbox without a push when notifications are off', async () => {
    const school = await createSchool();
    await school.db.users.doc(school.student.id).update({ notificationsEnabled: false });
    await publishWithTriggers(school);
    expect(await school.readInbox(school.student)).toHaveLength(1);
    expect(school.sendPush.mock.calls.map(([userId]) => userId)).toEqual([school.classmate.id]);
  });

  it('logs a failed push and still fills the inbox', async () => {
    const school = await createSchool();
    const error = new Error('Push service is down');
    school.sendPush.mockRejectedValue(error);
    await publishWithTriggers(school);
    expect(await school.readInbox(school.student)).toHaveLength(1);
    expect(logger.error).toHaveBeenCalledWith(expect.any(String), error);
  });

  it("sends a child's push to the guardian, with the child's name and uid", async () => {
    const school = await createSchool();
    const guardian = await school.driver.createUser('Ibrahim');
    const child = await school.driver.addChild(guardian, 'Maryam');
    await school.driver.call(child, 'joinClass', { code: school.joinCode });
    const { quizId } = await publishWithTriggers(school);
    expect(school.sendPush).toHaveBeenCalledWith(
      guardian.id,
      'Maryam · New quiz in Year 3: Ikhfa',
      expect.objectContaining({ accountId: child.id, targetId: quizId }),
    );
  });
});

it('onGradeReleased notifies once for each changed grade', async () => {
  const { driver, student, quizId, releaseGrade, readInbox, sendPush } =
    await createSchoolWithQuiz();
  await driver.submitQuiz(student, quizId, CORRECT_RESPONSES);
  for (const mark of [true, true, false]) {
    const redeliver = await runWithTriggers(driver, quizId, () =>
      releaseGrade(quizId, student, { marks: { q3: mark } }),
    );
    await redeliver();
  }
  expect((await readInbox(student)).map(({ kind }) => kind)).toEqual([
    'grade_released',
    'grade_released',
  ]);
  expect(sendPush).toHaveBeenCalledTimes(2);
});

describe('sendReminders', () => {
  it('reaches only students who have not handed in', async () => {
    const { driver, teacher, student, classmate, quizId, sendPush } = await createSchoolWithQuiz();
    await driver.submitQuiz(student, quizId, []);
    expect(await driver.call(teacher, 'sendReminders', { quizId })).toEqual({ remindedCount: 1 });
    expect(sendPush.mock.calls.map(([userId]) => userId)).toEqual([classmate.id]);
  });

  it('works once in 24 hours', async () => {
    const { driver, teacher, student, quizId, readInbox } = await createSchoolWithQuiz();
    await driver.call(teacher, 'sendReminders', { quizId });
    await expectRefusal(driver.call(teacher, 'sendReminders', { quizId }), 'already_reminded');
    driver.setNow(START + DAY_MS);
    await driver.call(teacher, 'sendReminders', { quizId });
    expect(await readInbox(student)).toHaveLength(2);
  });
});

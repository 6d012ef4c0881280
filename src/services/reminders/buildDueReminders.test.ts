import { expect, test } from 'vitest';
import { buildAssignment } from '../../../domain/classroom/assignments';
import { listReminderTimes } from '../../../domain/classroom/dueReminders';
import { buildMembership, buildPublishedQuiz } from '../../../test/support/classroomDocuments';
import { buildDueReminders } from './buildDueReminders';

const DUE_AT = new Date(2027, 0, 16, 18).getTime();
const quiz = buildPublishedQuiz('Madd', DUE_AT);
const openAssignment = buildAssignment(quiz, buildMembership(), undefined, 0);
const profile = { name: 'Yusra', language: 'en', notificationsEnabled: true } as const;

test('a reminder names the student and opens the quiz', () => {
  expect(buildDueReminders([openAssignment], profile, 0)[0]).toMatchObject({
    title: 'Madd is due soon',
    body: expect.stringMatching(/^Yusra, .*Year 3.*18:00/),
    target: { targetType: 'quiz', targetId: quiz.id },
  });
});

test('reminders follow a moved due time', () => {
  const dueAt = new Date(2027, 0, 23, 18).getTime();
  const reminders = buildDueReminders([{ ...openAssignment, dueAt }], profile, 0);
  expect(reminders.map(({ schedule }) => schedule)).toEqual(
    listReminderTimes(dueAt, 0).map((time) => ({ type: 'date', time })),
  );
});

test('a submission in the outbox stops the reminders', () => {
  const assignment = buildAssignment(quiz, buildMembership(), 'waiting', 0);
  expect(buildDueReminders([assignment], profile, 0)).toEqual([]);
});

test('a quiz with no due time has no reminder', () => {
  expect(buildDueReminders([{ ...openAssignment, dueAt: null }], profile, 0)).toEqual([]);
});

test('disabling notifications stops the reminders', () => {
  const mutedProfile = { ...profile, notificationsEnabled: false };
  expect(buildDueReminders([openAssignment], mutedProfile, 0)).toEqual([]);
});

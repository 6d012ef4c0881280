import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  arrayUnion,
  getDoc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import { describe, expect, it } from 'vitest';

import { ACCOUNT_LIMITS } from '../../domain/account/limits';
import { setUpRules } from './environment';
import { buildAttempt, buildProfile, buildQuiz, buildSession, NOW, REVIEW } from './fixtures';

const { getRef } = setUpRules('accounts');

describe('profiles', () => {
  it('lets a new user create their own, with the longest Arabic name', async () => {
    const profile = {
      ...buildProfile('new'),
      name: 'م'.repeat(ACCOUNT_LIMITS.nameLength),
      createdAt: serverTimestamp(),
    };
    await assertSucceeds(setDoc(getRef('new', 'users/new'), profile));
  });

  it("denies creating another user's", async () => {
    await assertFails(setDoc(getRef('student', 'users/other'), buildProfile('student')));
  });

  it.each([
    ['a plan', { plan: 'premium' }],
    ['a role', { role: 'teacher' }],
    ["another user's email", { email: 'teacher@shaddah.test' }],
    ['no email', { email: null }],
    ['a blank name', { name: '  ' }],
    ['an over-long name', { name: 'a'.repeat(ACCOUNT_LIMITS.nameLength + 1) }],
    ['an unknown language', { language: 'fr' }],
  ])('denies creating one with %s', async (_, fields) => {
    await assertFails(
      setDoc(getRef('other', 'users/other'), { ...buildProfile('other'), ...fields }),
    );
  });

  it.each([
    ['plan', 'premium'],
    ['name', 'Renamed'],
    ['topicResults', 'mastered'],
    ['email', 'other@shaddah.test'],
    ['practiceDays', Array(ACCOUNT_LIMITS.practiceDayCount + 1).fill('2027-01-01')],
  ])('denies an invalid update of %s', async (field, value) => {
    await assertFails(updateDoc(getRef('student', 'users/student'), { [field]: value }));
  });

  it('merges practice days that arrive out of order', async () => {
    const ref = getRef('student', 'users/student');
    for (const day of ['2027-03-29', '2027-03-27', '2027-03-29'])
      await updateDoc(ref, { practiceDays: arrayUnion(day) });
    expect((await getDoc(ref)).get('practiceDays')).toEqual(['2027-03-29', '2027-03-27']);
  });

  it('accepts the maximum number of practice days', async () => {
    const practiceDays = Array(ACCOUNT_LIMITS.practiceDayCount).fill('2027-01-01');
    await assertSucceeds(updateDoc(getRef('child-a', 'users/child-a'), { practiceDays }));
  });

  it.each([
    ['student', assertSucceeds],
    ['teacher', assertFails],
  ])('lets only the owner store topic results, tried as %s', async (callerId, assertOutcome) => {
    const topicResults = { iqlab: [{ takenAt: 1000, correct: 4, total: 5 }] };
    await assertOutcome(updateDoc(getRef(callerId, 'users/student'), { topicResults }));
  });

  it('lets the owner change their settings', async () => {
    const settings = {
      language: 'ar',
      homeCardOrder: ['flashcards'],
      notificationsEnabled: false,
      inboxClearedAt: NOW,
    };
    await assertSucceeds(updateDoc(getRef('student', 'users/student'), settings));
  });
});

describe.each([
  ['selfAttempts', buildAttempt, 'correct'],
  ['flashcardSessions', buildSession, 'withoutHelp'],
])('%s', (name, buildRecord, countField) => {
  it('lets the owner create one', async () => {
    await assertSucceeds(setDoc(getRef('student', `${name}/own`), buildRecord('student')));
  });

  it("denies sending a sibling's", async () => {
    await assertFails(setDoc(getRef('child-b', `${name}/sibling`), buildRecord('child-a')));
  });

  it('denies a count above the total', async () => {
    await assertFails(
      setDoc(getRef('student', `${name}/invalid`), { ...buildRecord('student'), [countField]: 9 }),
    );
  });

  it('denies changing one', async () => {
    const ref = getRef('student', `${name}/immutable`);
    await setDoc(ref, buildRecord('student'));
    await assertFails(updateDoc(ref, { [countField]: 0 }));
  });
});

describe('reviews', () => {
  function writeReview(offsetMs: number) {
    const reviewedAt = Timestamp.fromMillis(NOW.toMillis() + offsetMs);
    return setDoc(getRef('student', 'users/student/reviews/card'), { ...REVIEW, reviewedAt });
  }

  it('accepts a newer review', () => assertSucceeds(writeReview(1000)));
  it('denies an older review', () => assertFails(writeReview(-1000)));
});

describe('notifications', () => {
  it('lets the owner mark one read', async () => {
    await assertSucceeds(
      updateDoc(getRef('student', 'notifications/notification'), { read: true }),
    );
  });

  it('denies moving one to another inbox', async () => {
    await assertFails(
      updateDoc(getRef('student', 'notifications/notification'), { userId: 'teacher' }),
    );
  });
});

describe("a deleted account's token", () => {
  it('can read its tombstone', () =>
    assertSucceeds(getDoc(getRef('deleted', 'deletions/deleted'))));

  it.each([
    ['users/deleted', buildProfile('deleted')],
    ['users/deleted/reviews/card', REVIEW],
    ['selfAttempts/late', buildAttempt('deleted')],
    ['flashcardSessions/late', buildSession('deleted')],
    ['quizzes/late', buildQuiz({ classId: 'year4', authorId: 'deleted' })],
  ])('cannot write %s', (path, data) => assertFails(setDoc(getRef('deleted', path), data)));
});

describe("a child's sign-in", () => {
  const PASSWORD = { provider: 'password' } as const;

  it.each(['users/child-a', 'submissions/open_child-a', 'quizzes/open'])(
    'with a self-linked password cannot read %s',
    (path) => assertFails(getDoc(getRef('child-a', path, PASSWORD))),
  );

  it('cannot write an email to its profile', async () => {
    await assertFails(
      updateDoc(getRef('child-a', 'users/child-a'), { email: 'child-a@shaddah.test' }),
    );
  });

  it('cannot recreate its profile after deletion', async () => {
    await assertFails(
      setDoc(getRef('child-gone', 'users/child-gone', PASSWORD), buildProfile('child-gone')),
    );
  });

  it.each(['users/child-grown', 'quizzes/open'])('with the handed-over email can read %s', (path) =>
    assertSucceeds(getDoc(getRef('child-grown', path, PASSWORD))),
  );

  it('with an email linked before the handover stays denied', async () => {
    await assertFails(
      getDoc(
        getRef('child-grown', 'users/child-grown', { ...PASSWORD, email: 'linked@shaddah.test' }),
      ),
    );
  });
});

it("denies a custom token for an adult's uid", async () => {
  await assertFails(getDoc(getRef('student', 'users/student', { provider: 'custom' })));
});

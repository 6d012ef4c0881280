import { assertFails } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  getDoc,
  getDocs,
  query,
  setDoc,
  where,
  type DocumentReference,
} from 'firebase/firestore';
import { describe, expect, it } from 'vitest';

import { COLLECTIONS } from '../../domain/api/collections';
import { setUpRules } from './environment';
import { DOCUMENTS } from './fixtures';

const { getClient, getRef } = setUpRules('matrix');

const TEACHERS = ['teacher', 'coTeacher'];
const MEMBERS = [...TEACHERS, 'student', 'child-a', 'child-b'];
/** `outsider` teaches another class and is another child's guardian. `null` is signed out. */
const CALLERS = [...MEMBERS, 'guardian', 'removed', 'outsider', 'child-grown', null];

const ACCESS = [
  { path: 'users/student', readers: ['student'], writers: ['student'] },
  {
    path: 'users/student/reviews/card',
    readers: ['student'],
    writers: ['student'],
    deleters: ['student'],
  },
  { path: 'users/child-a', readers: ['child-a'], writers: ['child-a'] },
  { path: 'users/child-grown', readers: [] },
  { path: 'guardianships/child-a', readers: ['child-a', 'guardian'] },
  { path: 'deletions/deleted', readers: [] },
  { path: 'classes/year3', readers: TEACHERS },
  { path: 'joinCodes/ABC234', readers: [] },
  { path: 'memberships/year3_student', readers: [...TEACHERS, 'student'] },
  { path: 'quizzes/draft', readers: TEACHERS, writers: ['teacher'], changes: { revision: 1 } },
  {
    path: 'quizzes/draft/questions/q1',
    readers: TEACHERS,
    writers: ['teacher'],
    deleters: ['teacher'],
  },
  { path: 'quizzes/open', readers: MEMBERS },
  { path: 'quizzes/open/questions/q1', readers: TEACHERS },
  { path: 'quizzes/open/content/paper', readers: MEMBERS },
  { path: 'quizzes/open/content/key', readers: TEACHERS },
  { path: 'deletedDrafts/deleted', readers: TEACHERS },
  { path: 'submissions/open_student', readers: [...TEACHERS, 'student'] },
  { path: 'submissions/open_child-a', readers: [...TEACHERS, 'child-a'] },
  { path: 'marks/open_student', readers: TEACHERS },
  { path: 'selfAttempts/attempt', readers: ['student'], writers: ['student'] },
  { path: 'flashcardSessions/session', readers: ['student'], writers: ['student'] },
  { path: 'notifications/notification', readers: ['student'], writers: ['student'] },
  { path: 'deviceTokens/token', readers: ['student'], deleters: ['student'] },
  { path: 'rateLimits/student_ai_1', readers: [] },
  { path: 'topics/iqlab', readers: CALLERS },
];

async function listAllowedCallers(
  callers: (string | null)[],
  path: string,
  operation: (ref: DocumentReference) => Promise<unknown>,
) {
  const results = await Promise.allSettled(
    callers.map((caller) => operation(getRef(caller, path))),
  );
  for (const result of results) {
    if (result.status === 'rejected') expect(result.reason.code).toBe('permission-denied');
  }
  return callers.filter((_, index) => results[index].status === 'fulfilled');
}

it('covers every collection', () => {
  const segments = ACCESS.flatMap(({ path }) => path.split('/'));
  expect(segments).toEqual(expect.arrayContaining(Object.values(COLLECTIONS)));
});

describe.each(ACCESS)('$path', ({ path, readers, writers = [], deleters = [], changes }) => {
  it('is readable only by its readers', async () => {
    expect(await listAllowedCallers(CALLERS, path, getDoc)).toEqual(readers);
  });

  it('is writable only by its writers', async () => {
    const data = { ...DOCUMENTS[path], ...changes };
    expect(await listAllowedCallers(CALLERS, path, (ref) => setDoc(ref, data))).toEqual(writers);
  });

  it('is deletable only by its deleters', async () => {
    const others = CALLERS.filter((caller) => !deleters.includes(caller));
    expect(await listAllowedCallers(others, path, deleteDoc)).toEqual([]);
    expect(await listAllowedCallers(deleters, path, deleteDoc)).toEqual(deleters);
  });
});

it.each([
  ['classes/new', { ownerId: 'student', teacherIds: ['student'] }],
  ['memberships/year4_student', { classId: 'year4', userId: 'student', role: 'teacher' }],
  ['guardianships/child-grown', { guardianId: 'student' }],
  ['submissions/draft_student', { classId: 'year3', userId: 'student', score: 100 }],
  ['marks/draft_student', { classId: 'year3', userId: 'student' }],
  ['notifications/new', { userId: 'student', read: false }],
  ['deviceTokens/new', { userId: 'student' }],
  ['rateLimits/student_ai_2', { userId: 'student', count: -100 }],
  ['deletions/student', {}],
  ['joinCodes/ZZZ999', { classId: 'year4' }],
  ['topics/new', {}],
])('denies creating the server-written %s', async (path, data) => {
  await assertFails(setDoc(getRef('student', path), data));
});

it.each([
  'users',
  'classes',
  'joinCodes',
  'memberships',
  'quizzes',
  'submissions',
  'guardianships',
])('denies listing all %s', async (name) => {
  await assertFails(getDocs(collection(getClient('teacher'), name)));
});

it.each(['questions', 'content', 'reviews', 'submissions'])(
  'denies a collection-group query of %s',
  async (name) => {
    await assertFails(
      getDocs(query(collectionGroup(getClient('teacher'), name), where('classId', '==', 'year3'))),
    );
  },
);

it.each(['quizzes', 'memberships', 'submissions', 'marks', 'quizzes/open/content'])(
  "denies a student the class's unfiltered %s",
  async (path) => {
    await assertFails(
      getDocs(query(collection(getClient('student'), path), where('classId', '==', 'year3'))),
    );
  },
);

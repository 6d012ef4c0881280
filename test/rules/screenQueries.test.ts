import { collection, getDocs, orderBy, query, where } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';

import { fieldOverrides, indexes } from '../../firestore.indexes.json';
import { setUpRules } from './environment';

const { getClient } = setUpRules('queries');

const classId = 'year3';
const userId = 'student';
const quizId = 'open';

type Filters = Record<string, unknown>;
type Order = [field: string, direction: 'asc' | 'desc'];

/** The queries in docs/data.md. A range filter on the ordered field needs no other index. */
const QUERIES: [
  screen: string,
  caller: string,
  path: string,
  filters: Filters,
  ...orders: Order[],
][] = [
  ['Classes', 'student', 'memberships', { userId, status: 'active' }],
  [
    'Assigned quizzes',
    'student',
    'quizzes',
    { classId, state: 'published' },
    ['closesAt', 'asc'],
    ['publishedAt', 'desc'],
  ],
  [
    'Student quizzes',
    'child-a',
    'quizzes',
    { classId, state: ['published', 'closed'] },
    ['publishedAt', 'desc'],
  ],
  ['Teacher quizzes', 'teacher', 'quizzes', { classId }, ['createdAt', 'desc']],
  ['Roster', 'teacher', 'memberships', { classId, status: 'active' }, ['name', 'asc']],
  ['Result', 'student', 'submissions', { userId, quizId }],
  ['Builder', 'teacher', 'quizzes/draft/questions', {}, ['order', 'asc']],
  ['Submissions', 'teacher', 'submissions', { classId, quizId }],
  ['Grading', 'teacher', 'marks', { classId, quizId }],
  ['Late work', 'teacher', 'submissions', { classId, quizId, arrivedLate: true }],
  ['Submission of one student', 'teacher', 'submissions', { classId, quizId, userId }],
  ['Marks of one student', 'teacher', 'marks', { classId, quizId, userId }],
  ['Waiting count', 'teacher', 'submissions', { classId, state: 'submitted' }],
  ['Former members', 'teacher', 'memberships', { classId, status: ['left', 'removed'] }],
  ['Teachers', 'teacher', 'memberships', { classId, role: 'teacher' }],
  ['Questions by state', 'teacher', 'quizzes/draft/questions', { reviewState: 'approved' }],
  ['Member Page', 'teacher', 'memberships', { classId, userId }],
  ['Member activity', 'teacher', 'submissions', { classId, userId }, ['submittedAt', 'desc']],
  ['Own activity', 'student', 'submissions', { classId, userId }, ['submittedAt', 'desc']],
  ['Inbox', 'student', 'notifications', { userId }, ['createdAt', 'desc']],
  ['Unread badge', 'student', 'notifications', { userId, read: false }, ['createdAt', 'desc']],
  ['Review', 'student', 'users/student/reviews', {}, ['syncedAt', 'asc']],
  ['Past attempts', 'student', 'selfAttempts', { userId }, ['takenAt', 'desc']],
  ['Past flashcards', 'student', 'flashcardSessions', { userId }, ['endedAt', 'desc']],
  ['Corrected topics', 'student', 'topics', {}, ['revision', 'asc']],
  ['Family', 'guardian', 'guardianships', { guardianId: 'guardian' }],
];

/** The queries in functions/src. A collection's unordered queries share one row. */
const SERVER_QUERIES: [collectionId: string, equalityFields: string[], ...orders: Order[]][] = [
  ['quizzes', ['classId', 'state'], ['publishedAt', 'desc']],
  ['submissions', ['userId', 'state'], ['releasedAt', 'desc']],
  ['quizzes', ['classId', 'state', 'authorId']],
  ['questions', ['reviewState']],
  ['deletedDrafts', ['classId']],
  ['memberships', ['classId', 'userId', 'status', 'role']],
  ['submissions', ['classId', 'quizId', 'userId', 'state']],
  ['marks', ['classId', 'quizId', 'userId']],
  ['guardianships', ['guardianId']],
  ['notifications', ['userId', 'actorId']],
  ['selfAttempts', ['userId']],
  ['flashcardSessions', ['userId']],
  ['deviceTokens', ['userId']],
  ['rateLimits', ['userId']],
];

function isIndexed(collectionId: string, equalityFields: string[], orders: Order[]) {
  const needsComposite = orders.length > 0 && equalityFields.length > 0;
  if (!needsComposite) {
    const usedFields = [...equalityFields, ...orders.map(([field]) => field)];
    return !fieldOverrides.some(
      (override) =>
        override.collectionGroup === collectionId && usedFields.includes(override.fieldPath),
    );
  }
  const expectedFields = [
    ...equalityFields.map((fieldPath) => ({ fieldPath, order: 'ASCENDING' })),
    ...orders.map(([fieldPath, direction]) => ({
      fieldPath,
      order: direction === 'asc' ? 'ASCENDING' : 'DESCENDING',
    })),
  ];
  return indexes.some(
    (index) =>
      index.collectionGroup === collectionId &&
      JSON.stringify(index.fields) === JSON.stringify(expectedFields),
  );
}

describe.for(QUERIES)('%s', ([, caller, path, filters, ...orders]) => {
  it('is allowed by the rules', async () => {
    const constraints = Object.entries(filters).map(([field, value]) =>
      where(field, Array.isArray(value) ? 'in' : '==', value),
    );
    const ordering = orders.map((order) => orderBy(...order));
    const snapshot = await getDocs(
      query(collection(getClient(caller), path), ...constraints, ...ordering),
    );
    expect(snapshot.size).toBeGreaterThan(0);
  });

  it('has an index', () => {
    expect(isIndexed(path.split('/').at(-1)!, Object.keys(filters), orders)).toBe(true);
  });
});

it.for(SERVER_QUERIES)(
  "the server's query of %s by %j has an index",
  ([collectionId, equalityFields, ...orders]) => {
    expect(isIndexed(collectionId, equalityFields, orders)).toBe(true);
  },
);

import { QueryClient } from '@tanstack/react-query';
import { expect, test } from 'vitest';

import { getDraftQueryKeys } from '../../services/drafts/draftCache';
import { countLocalPendingQuestions, mergeLocalQuizzes } from './localQuizzes';

const DRAFT = { id: 'listed', classId: 'class', state: 'draft', title: 'Old', createdAt: 50 };
const LIST = { classId: 'class', quizzes: [DRAFT], fetchedAt: 100, hasMore: false };
const TITLE_CHANGES = { settings: { title: 'New' }, editTimes: { title: 200 } };

function createSources(entries = []) {
  return { queryClient: new QueryClient(), outbox: { getState: () => entries } };
}

function createEntry(quizId, changes, status = 'waiting') {
  return { status, operation: { kind: 'draftChanges', quizId, changes } };
}

function cacheQuiz({ queryClient }, quizId, value, fetchedAt) {
  queryClient.setQueryData(getDraftQueryKeys(quizId).quiz, { value, fetchedAt });
}

test.each([
  [101, 'published'],
  [99, 'draft'],
])('a copy cached at %i in a list fetched at 100 gives the state %s', (cachedAt, expected) => {
  const sources = createSources();
  cacheQuiz(sources, DRAFT.id, { ...DRAFT, state: 'published' }, cachedAt);
  expect(mergeLocalQuizzes(sources, LIST)).toMatchObject([{ state: expected }]);
});

test('a deleted quiz is removed', () => {
  const sources = createSources();
  cacheQuiz(sources, DRAFT.id, null, 101);
  expect(mergeLocalQuizzes(sources, LIST)).toEqual([]);
});

test.each([
  ['another class', { classId: 'otherClass' }],
  ['a page that is not loaded', { createdAt: 49 }],
])('a cached quiz of %s is not added', (_, fields) => {
  const sources = createSources();
  cacheQuiz(sources, 'other', { ...DRAFT, id: 'other', ...fields }, 101);
  expect(mergeLocalQuizzes(sources, { ...LIST, hasMore: true })).toEqual([DRAFT]);
});

test('an unsent new draft is listed first', () => {
  const creation = { classId: 'class', authorId: 'teacher', createdAt: 200 };
  const sources = createSources([createEntry('created', { ...TITLE_CHANGES, creation })]);
  expect(mergeLocalQuizzes(sources, LIST)).toMatchObject([{ id: 'created', title: 'New' }, DRAFT]);
});

test.each([
  ['waiting', 'New'],
  ['refused', 'Old'],
])('a %s edit gives the title %s', (status, expected) => {
  const sources = createSources([createEntry(DRAFT.id, TITLE_CHANGES, status)]);
  expect(mergeLocalQuizzes(sources, LIST)).toMatchObject([{ title: expected }]);
});

test.each([
  [101, 1],
  [99, undefined],
])('questions cached at %i against a count fetched at 100 give %s', (fetchedAt, expected) => {
  const sources = createSources();
  const value = [{ id: 'q1', order: 0, reviewState: 'pending' }];
  cacheQuiz(sources, DRAFT.id, DRAFT, fetchedAt);
  sources.queryClient.setQueryData(getDraftQueryKeys(DRAFT.id).questions, { value, fetchedAt });
  expect(countLocalPendingQuestions(sources, DRAFT.id, 100)).toBe(expected);
});

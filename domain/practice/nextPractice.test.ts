import { expect, test } from 'vitest';
import { pickNextPractice } from './nextPractice';

const TODAY = '2027-01-08';
const DUE_MISTAKE = { kind: 'mistake', topicId: 'iqlab', questionId: 'iqlab-01', dueDay: TODAY };
const DUE_CARD = { kind: 'card', topicId: 'ghunnah', questionId: null, dueDay: TODAY };

function pickFor(state) {
  return pickNextPractice({ quiz: null, reviews: [], topicResults: {}, today: TODAY, ...state });
}

test('an unfinished quiz comes before what is due', () => {
  const quiz = { responses: { 'iqlab-01': 'ikh' } };
  expect(pickFor({ quiz, reviews: [DUE_MISTAKE] })).toEqual({ kind: 'unfinishedQuiz', quiz });
});

test('a quiz that was closed without a response is not resumed', () => {
  const quiz = { responses: { 'iqlab-01': ' ' } };
  expect(pickFor({ quiz, reviews: [DUE_MISTAKE] }).kind).toBe('dueMistakes');
});

test('due mistakes come before due flashcards', () => {
  expect(pickFor({ reviews: [DUE_CARD, DUE_MISTAKE] })).toEqual({
    kind: 'dueMistakes',
    mistakes: [{ topicId: 'iqlab', questionId: 'iqlab-01' }],
  });
});

test('the most overdue mistake comes first', () => {
  const overdueMistake = { ...DUE_MISTAKE, topicId: 'saktah', dueDay: '2026-12-31' };
  const { mistakes } = pickFor({ reviews: [DUE_MISTAKE, overdueMistake] });
  expect(mistakes.map(({ topicId }) => topicId)).toEqual(['saktah', 'iqlab']);
});

test('due flashcards come before the next topic', () => {
  expect(pickFor({ reviews: [DUE_CARD] })).toEqual({ kind: 'dueCards', topicIds: ['ghunnah'] });
});

test('with nothing due, a new learner gets the first topic', () => {
  const reviews = [{ ...DUE_MISTAKE, dueDay: '2027-01-09' }];
  expect(pickFor({ reviews })).toEqual({ kind: 'nextTopic', topicId: 'makharij' });
});

test('a review of a topic from a later release is not due', () => {
  const reviews = [{ ...DUE_MISTAKE, topicId: 'later-topic' }];
  expect(pickFor({ reviews }).kind).toBe('nextTopic');
});

import { expect, test } from 'vitest';
import { practiceQuizSchema } from './practiceQuiz';
import { buildSelfAttempt, listRecalls, restoreQuiz, scoreAnswers, tallyTopics } from './scoring';

const QUESTIONS = [
  { id: 'typed', topicId: 'iqlab', type: 'short', answerKeys: ['Iqlab'] },
  { id: 'skipped', topicId: 'iqlab', type: 'truefalse', answerKeys: ['true'] },
  { id: 'chosen', topicId: 'ghunnah', type: 'mcq', answerKeys: ['2 counts'] },
];
const RESPONSES = { typed: ' iqlaab ', chosen: '2 counts' };
const ANSWERS = scoreAnswers(QUESTIONS, RESPONSES);

test('a spelling variant is correct and a skipped question is not', () => {
  expect(ANSWERS.map(({ isCorrect }) => isCorrect)).toEqual([true, false, true]);
});

test('answers are tallied by topic', () => {
  expect(tallyTopics(ANSWERS)).toEqual({
    iqlab: { correct: 1, total: 2 },
    ghunnah: { correct: 1, total: 1 },
  });
});

test('one mistake means that its rule was not recalled', () => {
  expect(listRecalls(ANSWERS)).toMatchObject([
    { topicId: 'iqlab', questionId: 'skipped', isRecalled: false },
    { topicId: 'ghunnah', questionId: null, isRecalled: true },
  ]);
});

test('a saved attempt restores the same answers', () => {
  const attempt = buildSelfAttempt({ request: { kind: 'sample' }, language: 'en' }, ANSWERS, 1000);
  expect(scoreAnswers(QUESTIONS, restoreQuiz('attempt', attempt).responses)).toEqual(ANSWERS);
});

test('an attempt with a topic from a later release restores as a valid quiz', () => {
  const request = { kind: 'self', topicIds: ['iqlab', 'later-topic'] };
  const attempt = buildSelfAttempt({ request, language: 'en' }, ANSWERS, 1000);
  expect(practiceQuizSchema.safeParse(restoreQuiz('attempt', attempt)).success).toBe(true);
});

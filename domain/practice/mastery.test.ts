import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createSeededRandom, shuffleItems } from '../random';
import { TOPIC_IDS } from '../tajweed/syllabus';
import {
  addTopicResults,
  findNextTopicId,
  getMasteryPercent,
  isMastered,
  MASTERY_ANSWER_COUNT,
} from './mastery';

function addAttempts(attempts) {
  return attempts.reduce(
    (results, { topicId = 'iqlab', correct, total, takenAt }, index) =>
      addTopicResults(results, { [topicId]: { correct, total } }, takenAt ?? index),
    {},
  );
}

const attemptsArbitrary = fc
  .array(fc.integer({ min: 1, max: 6 }), { minLength: 1, maxLength: 60, size: 'max' })
  .map((totals) => totals.map((total, takenAt) => ({ correct: takenAt % 2, total, takenAt })));

test('a topic that was never practised has no mastery', () => {
  expect(getMasteryPercent({}, 'iqlab')).toBeNull();
});

test('one correct answer is a tenth of mastery', () => {
  expect(getMasteryPercent(addAttempts([{ correct: 1, total: 1 }]), 'iqlab')).toBe(10);
});

test.each([
  [7, false],
  [8, true],
])('with %i of 10 correct, isMastered is %s', (correct, expected) => {
  expect(isMastered(addAttempts([{ correct, total: 10 }]), 'iqlab')).toBe(expected);
});

test('answers older than the last ten stop counting', () => {
  const results = addAttempts([
    { correct: 0, total: 20 },
    { correct: 5, total: 5 },
    { correct: 4, total: 5 },
  ]);
  expect(getMasteryPercent(results, 'iqlab')).toBe(90);
});

test('the results depend on neither the order nor the repetition of attempts', () => {
  fc.assert(
    fc.property(attemptsArbitrary, fc.integer(), (attempts, seed) => {
      const redelivered = shuffleItems([...attempts, ...attempts], createSeededRandom(seed));
      expect(addAttempts(redelivered)).toEqual(addAttempts(attempts));
    }),
    { seed: 1 },
  );
});

test('the stored results do not grow with history', () => {
  const attempts = Array.from({ length: 500 }, () => ({ correct: 1, total: 1 }));
  expect(addAttempts(attempts).iqlab).toHaveLength(MASTERY_ANSWER_COUNT);
});

test('the next topic is the first that is not mastered', () => {
  const results = addAttempts([
    { topicId: 'makharij', correct: 10, total: 10 },
    { topicId: 'sifat', correct: 3, total: 10 },
  ]);
  expect(findNextTopicId(results)).toBe('sifat');
});

test('once every topic is mastered, the next topic is the least recently practised', () => {
  const topicIds = [...TOPIC_IDS].reverse();
  const results = addAttempts(topicIds.map((topicId) => ({ topicId, correct: 10, total: 10 })));
  expect(findNextTopicId(results)).toBe('saktah');
});

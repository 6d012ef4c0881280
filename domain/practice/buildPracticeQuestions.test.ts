import { expect, test } from 'vitest';
import { createQuestionBank } from '../questions/bank';
import { createSeededRandom } from '../random';
import { TOPIC_IDS } from '../tajweed/syllabus';
import { buildPracticeQuestions } from './buildPracticeQuestions';

const bank = createQuestionBank();

function buildQuestions(request) {
  return buildPracticeQuestions(bank, request, 'en', createSeededRandom(1));
}

function toMistake({ topicId, id }) {
  return { topicId, questionId: id };
}

test('a missed rule returns in a different ayah', () => {
  const missed = buildQuestions({ kind: 'sample' });
  const missedRefs = missed.map(({ ayah }) => ayah.ref);

  const questions = buildQuestions({ kind: 'mistakes', mistakes: missed.map(toMistake) });

  expect(questions.map(({ topicId }) => topicId).sort()).toEqual(
    missed.map(({ topicId }) => topicId).sort(),
  );
  expect(questions.filter(({ ayah }) => missedRefs.includes(ayah.ref))).toEqual([]);
});

test('a missed question without an ayah returns as it was', () => {
  const missed = bank.writtenQuestions.find(({ ayah }) => !ayah);
  const questions = buildQuestions({ kind: 'mistakes', mistakes: [toMistake(missed)] });
  expect(questions.map(({ id }) => id)).toEqual([missed.id]);
});

test.each(TOPIC_IDS)('every mistake of a full %s quiz can be practised', (topicId) => {
  const missed = buildQuestions({ kind: 'self', topicIds: [topicId], count: 20 });
  const questions = buildQuestions({ kind: 'mistakes', mistakes: missed.map(toMistake) });
  expect(new Set(questions.map(({ id }) => id)).size).toBe(missed.length);
});

test('a review asks two different questions on a rule', () => {
  const mistakes = [{ topicId: 'makharij', questionId: 'makharij-01' }];
  const questions = buildQuestions({ kind: 'review', mistakes });
  expect(new Set(questions.map(({ id }) => id)).size).toBe(2);
});

test('a long backlog is reviewed ten questions at a time', () => {
  const mistakes = TOPIC_IDS.map((topicId) => ({ topicId, questionId: null }));
  expect(buildQuestions({ kind: 'review', mistakes })).toHaveLength(10);
});

test('a passage quiz quotes only its passage', () => {
  const questions = buildQuestions({
    kind: 'passage',
    passage: { kind: 'surah', number: 113 },
    count: 5,
  });
  expect(questions.map(({ ayah }) => ayah.ref.split(':')[0])).toEqual(Array(5).fill('113'));
});

test('a missed question that was withdrawn is replaced', () => {
  const [missed, ...others] = bank.writtenQuestions.filter(({ topicId }) => topicId === 'sifat');
  const correctedBank = createQuestionBank({
    correctedQuestions: { sifat: [{ ...missed, isWithdrawn: true }, others[0]] },
  });
  const request = { kind: 'mistakes', mistakes: [toMistake(missed)] };
  const questions = buildPracticeQuestions(correctedBank, request, 'en', createSeededRandom(1));
  expect(questions.map(({ id }) => id)).toEqual([others[0].id]);
});

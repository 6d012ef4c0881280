import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createSeededRandom } from '../../random';
import { FAMILY_IDS, getFamilyId, TOPIC_IDS } from '../../tajweed/syllabus';
import { buildQuiz, buildSampleQuiz, countAvailableQuestions, createQuestionBank } from '.';
import { parseQuestionId } from './questionId';

const bank = createQuestionBank();
const PROPERTY_OPTIONS = { seed: 30, numRuns: 60 };
const topicIdsArbitrary = fc.subarray([...TOPIC_IDS], { minLength: 1, maxLength: 5 });

function buildQuestions(choice, seed) {
  return buildQuiz(bank, choice, 'en', createSeededRandom(seed)).questions;
}

describe('buildQuiz', () => {
  it('gives each chosen topic an equal share', () => {
    fc.assert(
      fc.property(topicIdsArbitrary, fc.nat(), (topicIds, seed) => {
        const questions = buildQuestions({ topicIds, count: topicIds.length * 3 }, seed);
        const counts = topicIds.map(
          (id) => questions.filter(({ topicId }) => topicId === id).length,
        );
        expect(counts).toEqual(topicIds.map(() => 3));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never highlights a word twice', () => {
    fc.assert(
      fc.property(fc.integer({ min: 97, max: 114 }), fc.nat(), (number, seed) => {
        const choice = { topicIds: FAMILY_IDS, count: 20, passage: { kind: 'surah', number } };
        const words = buildQuestions(choice, seed).flatMap(({ ayah }) =>
          ayah.words.map((index) => `${ayah.ref} ${index}`),
        );
        expect(new Set(words).size).toBe(words.length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('supplies at least the number that was reported as available', () => {
    fc.assert(
      fc.property(fc.integer({ min: 105, max: 114 }), fc.nat(), (number, seed) => {
        const choice = { topicIds: FAMILY_IDS, count: 20, passage: { kind: 'surah', number } };
        const count = countAvailableQuestions(bank, choice);
        expect(buildQuestions({ ...choice, count }, seed)).toHaveLength(count);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('fills a 20-question quiz on any one topic', () => {
    expect(
      TOPIC_IDS.filter((id) => countAvailableQuestions(bank, { topicIds: [id], count: 20 }) < 20),
    ).toEqual([]);
  });

  it.each([
    ['claim', 'true'],
    ['name', 'Ikhfa haqiqi'],
  ])('keys about half of the %s questions of an ikhfa quiz as %s', (formId, commonKey) => {
    const keys = Array.from({ length: 60 }, (_, seed) =>
      buildQuestions({ topicIds: ['ikhfa-haqiqi'], count: 20 }, seed),
    )
      .flat()
      .filter(({ id }) => parseQuestionId(id)?.formId === formId)
      .map(({ answerKeys }) => answerKeys[0]);
    const commonKeyShare = keys.filter((key) => key === commonKey).length / keys.length;
    expect(Math.abs(commonKeyShare - 0.5)).toBeLessThan(0.12);
  });

  it('omits a question whose answer is in the prompt of another', () => {
    const common = {
      topicId: 'sifat',
      difficulty: 'easy',
      explanation: { en: 'Reason', ar: 'سبب' },
    };
    const sifat = [
      {
        ...common,
        id: 'sifat-90',
        type: 'truefalse',
        isTrue: true,
        prompt: { en: 'Seen has safir.', ar: 'في السين صفير.' },
      },
      {
        ...common,
        id: 'sifat-91',
        type: 'short',
        answerKeys: { en: ['Safir'], ar: ['صفير'] },
        prompt: { en: 'Name the whistle.', ar: 'سم الصفة.' },
      },
    ];
    const correctedBank = createQuestionBank({ correctedQuestions: { sifat } });
    expect(countAvailableQuestions(correctedBank, { topicIds: ['sifat'], count: 5 })).toBe(1);
  });

  it('reports a shortfall instead of padding a passage that lacks the rule', () => {
    const choice = { topicIds: ['iqlab'], count: 5, passage: { kind: 'surah', number: 113 } };
    expect(buildQuiz(bank, choice, 'en', createSeededRandom(1))).toEqual({
      questions: [],
      shortfall: 5,
    });
  });

  it('rejects a passage that the text does not contain', () => {
    const choice = { topicIds: ['madd'], count: 20, passage: { kind: 'surah', number: 4 } };
    expect(() => buildQuestions(choice, 1)).toThrow(/has no ayah/);
  });

  it('analyses a small part of the default bank', () => {
    const coldBank = createQuestionBank();
    buildQuiz(coldBank, { topicIds: FAMILY_IDS, count: 20 }, 'en', createSeededRandom(1));
    expect(coldBank.analysisByRef.size).toBeLessThan(60);
  });
});

describe('buildSampleQuiz', () => {
  it('has five questions from five families', () => {
    fc.assert(
      fc.property(fc.nat(), (seed) => {
        const questions = buildSampleQuiz(bank, 'ar', createSeededRandom(seed));
        expect(new Set(questions.map(({ topicId }) => getFamilyId(topicId))).size).toBe(5);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

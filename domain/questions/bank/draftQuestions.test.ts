import { expect, it } from 'vitest';
import { loadFullQuranText } from '../../quran/quranText';
import { createSeededRandom } from '../../random';
import { FAMILY_IDS, TOPIC_IDS } from '../../tajweed/syllabus';
import { DIFFICULTIES } from '../question';
import { createQuestionBank, draftQuestions } from '.';

const bank = createQuestionBank({ quranText: await loadFullQuranText() });

function createDraft(overrides) {
  const request = {
    topicId: 'madd',
    difficulty: 'medium',
    count: 15,
    language: 'en',
    ...overrides,
  };
  return draftQuestions(bank, request, createSeededRandom(5));
}

it.each(DIFFICULTIES)('drafts 15 %s questions for every topic and family', (difficulty) => {
  const shortIds = [...FAMILY_IDS, ...TOPIC_IDS].filter(
    (topicId) => createDraft({ topicId, difficulty }).questions.length !== 15,
  );
  expect(shortIds).toEqual([]);
});

it.each(DIFFICULTIES)('keeps to %s when the topic has enough questions', (difficulty) => {
  const { questions, widening } = createDraft({ difficulty });
  expect(new Set(questions.map((question) => question.difficulty))).toEqual(new Set([difficulty]));
  expect(widening).toBe('none');
});

it('adds only new questions when drafting again', () => {
  const excludedIds = createDraft({}).questions.map(({ id }) => id);
  const newIds = createDraft({ excludedIds }).questions.map(({ id }) => id);
  expect(new Set([...excludedIds, ...newIds]).size).toBe(30);
});

it('fills a thin topic from its other difficulties first', () => {
  const { questions, widening } = createDraft({ topicId: 'sifat', difficulty: 'hard' });
  expect(new Set(questions.map(({ topicId }) => topicId))).toEqual(new Set(['sifat']));
  expect(widening).toBe('difficulty');
});

it('fills from the family, inside the surah, when the surah lacks the rule', () => {
  const { questions, widening } = createDraft({ topicId: 'madd-lazim-harfi', surah: 67 });
  expect(questions.filter(({ ayah }) => ayah.ref.startsWith('67:'))).toHaveLength(15);
  expect(widening).toBe('family');
});

it('returns no questions when the surah lacks the whole family', () => {
  expect(createDraft({ topicId: 'mergers', surah: 108 }).questions).toEqual([]);
});

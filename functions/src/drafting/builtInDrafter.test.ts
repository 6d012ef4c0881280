import { expect, it } from 'vitest';
import { createSeededRandom } from '../../../domain/random';
import { createBuiltInDrafter } from './builtInDrafter';

function draftQuiz(overrides = {}) {
  const request = {
    topicId: 'madd',
    difficulty: 'medium',
    count: 5,
    language: 'en',
    excludedBankIds: [],
  };
  return createBuiltInDrafter(createSeededRandom(1)).draftQuiz({ ...request, ...overrides });
}

it('drafts the requested number of pending questions', async () => {
  const pendingQuestion = { reviewState: 'pending', source: 'ai_topic' };
  expect(await draftQuiz()).toMatchObject({
    drafter: 'built_in',
    widenedBy: [],
    questions: Array(5).fill(pendingQuestion),
  });
});

it('drafts none of the excluded questions', async () => {
  const excludedBankIds = (await draftQuiz()).questions.map(({ bankId }) => bankId);
  const { questions } = await draftQuiz({ excludedBankIds });
  expect(questions.filter(({ bankId }) => !excludedBankIds.includes(bankId))).toHaveLength(5);
});

it('quotes only the chosen surah when it has enough examples', async () => {
  const { questions } = await draftQuiz({ surah: 36 });
  expect(new Set(questions.flatMap(({ ayah }) => ayah?.ref.split(':')[0] ?? []))).toEqual(
    new Set(['36']),
  );
});

it('fills from other surahs when the chosen one is too short, and reports it', async () => {
  const { questions, widenedBy } = await draftQuiz({ topicId: 'iqlab', surah: 112, count: 15 });
  expect(questions).toHaveLength(15);
  expect(widenedBy).toContain('surah');
});

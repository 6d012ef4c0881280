import { expect, it } from 'vitest';
import { getTopic } from '../../../content/topics';
import { coreQuranText } from '../../quran/quranText';
import { createSeededRandom } from '../../random';
import { findAyahRules } from '../../tajweed/ruleFinder';
import { createQuestionBank, findReviewQuestion, pickTopicExample } from '.';

const bank = createQuestionBank();

function findReview(topicId, excludedIds) {
  return findReviewQuestion(bank, { topicId, excludedIds }, 'en', createSeededRandom(1));
}

it('reviews a missed rule in the one ayah not yet used', () => {
  const question = findReview('saktah', ['saktah_claim_75_27_1', 'saktah_claim_36_52_5']);
  expect(question).toMatchObject({ topicId: 'saktah', ayah: { ref: '83:14' } });
});

it('reviews a topic without generated questions through another written one', () => {
  const [remainingId, ...excludedIds] = bank.writtenQuestions
    .filter(({ topicId }) => topicId === 'sifat')
    .map(({ id }) => id);
  expect(findReview('sifat', excludedIds).id).toBe(remainingId);
});

it('picks a flashcard example that has the rule', () => {
  const { ref, words } = pickTopicExample(bank, getTopic('iqlab'), createSeededRandom(1));
  expect(findAyahRules(ref, coreQuranText.getAyahText(ref))).toContainEqual(
    expect.objectContaining({ topicId: 'iqlab', words }),
  );
});

import { expect, it } from 'vitest';
import { correctWord } from './correctWord';
import { loadLexicon } from './lexicon';

it.each([
  ['Iglab', 90, 'Iqlab', false],
  ['Qalqgalah?', 50, 'Qalqalah?', false],
  ['lkhfa', 60, 'Ikhfa', false],
  ['Iglaab', 90, 'Iqlaab', false],
  ['ماحكم', 90, 'ما حكم', true],
  ['garden', 95, 'garden', false],
  ['Mushatf', 48, 'Mushatf', true],
  ['الإخقاء', 60, 'الإخفاء', true],
])('reads %s at confidence %i as %s', async (text, confidence, expectedText, isUncertain) => {
  const word = { text, confidence, left: 0, right: 0 };
  expect(correctWord(word, await loadLexicon())).toEqual({ text: expectedText, isUncertain });
});

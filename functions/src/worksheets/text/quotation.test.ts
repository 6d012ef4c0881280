import { expect, it } from 'vitest';
import { coreQuranText } from '../../../../domain/quran/quranText';
import { loadLexicon } from './lexicon';
import { resolveQuotation } from './quotation';

async function resolvePhrases(phrases, confidence = 90) {
  const readings = phrases.map((phrase) =>
    phrase.split(' ').map((text) => ({ text, confidence, left: 0, right: 0 })),
  );
  const words = resolveQuotation(readings, await loadLexicon());
  return {
    text: words.map((word) => word.text).join(' '),
    isUncertain: words.every((word) => word.isUncertain),
  };
}

it('returns the verbatim text when confident readings agree', async () => {
  const text = coreQuranText.getAyahText('1:7').split(' ').slice(0, 2).join(' ');
  expect(await resolvePhrases(['صراط الذين', 'صراط الذين'])).toEqual({ text, isUncertain: false });
});

it.each([
  ['only one reading has the words', ['صراط الذين'], 90],
  ['no reading is confident', ['صراط الذين', 'صراط الذين'], 50],
  ["the Qur'an vowels the words in several ways", ['الكتاب', 'الكتاب'], 90],
  ['the verbatim text has marks that depend on adjacent words', ['من خوف', 'من خوف'], 90],
  ["the words are not in the Qur'an", ['إدغام', 'إدغام'], 90],
])('returns unvowelled, uncertain words when %s', async (_, phrases, confidence) => {
  expect(await resolvePhrases(phrases, confidence)).toEqual({
    text: phrases[0],
    isUncertain: true,
  });
});

it('does not correct a word that every reading misspells', async () => {
  expect((await resolvePhrases(['إن الذتن', 'إن الذتن'])).text).toBe('إن الذتن');
});

it("combines the readings' words into a Qur'anic phrase, and marks it uncertain", async () => {
  expect(await resolvePhrases(['تزميهم بحجارة', 'ترميهم بججارة'])).toEqual({
    text: 'ترميهم بحجارة',
    isUncertain: true,
  });
});

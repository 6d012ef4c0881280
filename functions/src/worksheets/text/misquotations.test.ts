import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listPlainSpellings } from '../../quran/plainSpelling';
import { loadLexicon } from './lexicon';
import { flagMisquotations } from './misquotations';

const lexicon = await loadLexicon();

function flagInPrompt(prompt, language, vowelledWords = []) {
  const words = prompt
    .split(' ')
    .map((text) => ({ text, isUncertain: false, isVowelled: vowelledWords.includes(text) }));
  const question = { prompt, options: [], answerKeys: [] };
  return flagMisquotations(question, { language, lexicon, words }).prompt;
}

/** One to five consecutive words of an ayah, unvowelled. */
const quotationArbitrary = fc
  .tuple(fc.nat(lexicon.quran.words.length - 1), fc.integer({ min: 1, max: 5 }))
  .map(([start, length]) => lexicon.quran.words.slice(start, start + length))
  .filter((words) => !words.includes(''))
  .map((words) => words.map((word) => listPlainSpellings(word).at(-1)).join(' '));
const SETTINGS = { seed: 5, numRuns: 300, unbiased: true };

describe('in an English question', () => {
  it('keeps any exact quotation', () => {
    fc.assert(
      fc.property(quotationArbitrary, (quotation) => {
        expect(flagInPrompt(`Read ${quotation} aloud.`, 'en')).toBe(`Read ${quotation} aloud.`);
      }),
      SETTINGS,
    );
  });

  it('flags any quotation with added letters', () => {
    fc.assert(
      fc.property(quotationArbitrary, (quotation) => {
        expect(flagInPrompt(`Read ${quotation}ظغ aloud.`, 'en')).toBe(
          `Read ${quotation}ظغ [?] aloud.`,
        );
      }),
      SETTINGS,
    );
  });

  it.each([
    ['a misread letter', 'من رحيق تحتوم'],
    ["Qur'anic words that are never adjacent", 'إذا السماء انقطعت'],
    ['a word that was read as a Latin letter', 'نقعا a فأثرن'],
    ['the name Allah read as English', 'فأووا إلى all'],
  ])('flags a quotation with %s', (_name, quotation) => {
    expect(flagInPrompt(`Which rule is in ${quotation}?`, 'en')).toBe(
      `Which rule is in ${quotation} [?]?`,
    );
  });

  it.each([
    'إظهار',
    'قطب جد',
    'ب',
    'يا أيها الناس',
    'والآخرة خير',
    'لنفس شيئا',
    'أرأيت الذي',
    'والليل إذا',
    'قال or قيل',
  ])('keeps %s', (text) => {
    expect(flagInPrompt(`Explain ${text} briefly.`, 'en')).toBe(`Explain ${text} briefly.`);
  });
});

describe('in an Arabic question', () => {
  it('flags a misquotation in brackets', () => {
    expect(flagInPrompt('ما الحكم في «فأثرن به نفعا»؟', 'ar')).toBe(
      'ما الحكم في «فأثرن به نفعا [?]»؟',
    );
  });

  it('flags a misquotation that was printed with vowel signs', () => {
    expect(flagInPrompt('ما الحكم في إليكم بورا عند الوصل؟', 'ar', ['إليكم', 'بورا'])).toBe(
      'ما الحكم في إليكم بورا [?] عند الوصل؟',
    );
  });

  it("flags a misquotation that is introduced as Allah's words", () => {
    expect(flagInPrompt('بين الحكم في قوله تعالى: فإزا', 'ar')).toBe(
      'بين الحكم في قوله تعالى: فإزا [?]',
    );
  });

  it.each([
    'ما الحكم في «فأثرن به نقعا»؟',
    'اشرح صفة الهمس بأسلوبك.',
    'حكم النون هنا (إظهار - إدغام).',
  ])('keeps %s', (prompt) => {
    expect(flagInPrompt(prompt, 'ar')).toBe(prompt);
  });
});

describe('among options', () => {
  const question = flagMisquotations(
    {
      prompt: 'Which has izhar?',
      options: ['من يقول', 'من قبلل', 'من عمظ'],
      answerKeys: ['من عمظ'],
    },
    { language: 'en', lexicon, words: [] },
  );

  it('flags only the misquoted options', () => {
    expect(question.options).toEqual(['من يقول', 'من قبلل [?]', 'من عمظ [?]']);
  });

  it('keeps the key on the same option', () => {
    expect(question.answerKeys).toEqual([question.options[2]]);
  });
});

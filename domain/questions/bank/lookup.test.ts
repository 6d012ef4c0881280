import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { EXCLUDED_REFS, LISTED_REFS_BY_TOPIC } from '../../../content/listedAyat';
import { MISLEADING_REFS } from '../../../content/misleadingAyat';
import { TOPICS } from '../../../content/topics';
import { coreQuranText, loadFullQuranText } from '../../quran/quranText';
import { splitWords, tokenizeAyah } from '../../quran/words';
import { findWordRules, READINGS } from '../../tajweed/ruleFinder';
import { TOPIC_IDS } from '../../tajweed/syllabus';
import { matchesAnswer } from '../matching/matchesAnswer';
import { QUESTION_LIMITS } from '../question';
import { createQuestionBank, findQuestion, getAnswerWords, listQuestions } from '.';
import { listSourceOccurrences } from './questionBank';
import { parseQuestionId } from './questionId';

const quranText = await loadFullQuranText();
const bank = createQuestionBank({ quranText });
const defaultQuestions = listQuestions(createQuestionBank(), 'en');
const generatedQuestions = [
  ...defaultQuestions.filter(({ id }) => parseQuestionId(id)),
  ...listQuestions(bank, 'en', { kind: 'surah', number: 36 }),
];

function assertForForm(formId, assertion) {
  const questions = generatedQuestions.filter(
    ({ id }) => !formId || parseQuestionId(id).formId === formId,
  );
  const questionArbitrary = fc.nat(questions.length - 1).map((index) => questions[index]);
  fc.assert(fc.property(questionArbitrary, assertion), {
    seed: 114,
    numRuns: 1000,
    unbiased: true,
  });
}

/** Every rule that touches `wordIndexes` in any reading, with the real adjacent ayat. */
function listPossibleTopics(ref, wordIndexes) {
  return [Math.max(0, wordIndexes[0] - 1), ...wordIndexes]
    .flatMap((index) =>
      READINGS.flatMap((reading) => findWordRules(quranText, ref, index, reading)),
    )
    .filter(({ words }) => words.some((index) => wordIndexes.includes(index)))
    .map(({ topicId }) => topicId);
}

describe('generated questions', () => {
  it('offer no rule but the key that is true of the highlighted words', () => {
    assertForForm('name', ({ ayah, options, answerKeys }) => {
      const possibleTopicIds = listPossibleTopics(ayah.ref, ayah.words);
      const trueOptions = options.filter((option) =>
        possibleTopicIds.includes(TOPICS.find(({ nameEn }) => nameEn === option).id),
      );
      expect(trueOptions).toEqual(answerKeys);
    });
  });

  it('offer no word but the key that has the rule', () => {
    assertForForm('word', ({ ayah, options, answerKeys, topicId }) => {
      const trueOptions = splitWords(quranText.getAyahText(ayah.ref)).filter(
        (word, index) =>
          options.includes(word) && listPossibleTopics(ayah.ref, [index]).includes(topicId),
      );
      expect(trueOptions).toEqual(answerKeys);
    });
  });

  it('call a claim false only if it is false in every reading', () => {
    assertForForm('claim', ({ ayah, answerKeys, topicId }) => {
      expect([String(listPossibleTopics(ayah.ref, ayah.words).includes(topicId))]).toEqual(
        answerKeys,
      );
    });
  });

  it('join words over a sign only to ask about a saktah', () => {
    const topicIds = generatedQuestions
      .filter(({ ayah }) => ayah.words.length > 1)
      .filter(
        ({ ayah }) =>
          tokenizeAyah(quranText.getAyahText(ayah.ref))[ayah.words[0]].signsAfter.length > 0,
      )
      .map(({ id }) => parseQuestionId(id).foundTopicId);
    expect([...new Set(topicIds)]).toEqual(['saktah']);
  });

  it('have no more answer keys than a class quiz can store', () => {
    expect(
      generatedQuestions.filter(
        ({ answerKeys }) => answerKeys.length > QUESTION_LIMITS.answerKeyCount,
      ),
    ).toEqual([]);
  });

  it('are rebuilt identically from their ids', () => {
    assertForForm(undefined, (question) => {
      expect(findQuestion(bank, question.id, 'en')).toEqual(question);
    });
  });

  it('have no Latin letters in Arabic', () => {
    assertForForm(undefined, ({ id }) => {
      const { prompt, options, answerKeys, explanation, type } = findQuestion(bank, id, 'ar');
      const texts = [prompt, explanation, ...options, ...(type === 'short' ? answerKeys : [])];
      expect(texts.join(' ')).not.toMatch(/[A-Za-z]/);
    });
  });

  it('highlight the key word only after it is answered', () => {
    assertForForm('word', (question) => {
      const ayahText = quranText.getAyahText(question.ayah.ref);
      expect(question.ayah.words).toEqual([]);
      expect(splitWords(ayahText)[getAnswerWords(question, ayahText)[0]]).toBe(
        question.answerKeys[0],
      );
    });
  });
});

describe('the default bank', () => {
  const quotes = [
    ...defaultQuestions.flatMap(({ ayah }) => ayah ?? []),
    ...TOPICS.flatMap(({ examples }) => examples),
  ];

  it('has at least 5,000 questions, each with its own id', () => {
    expect(defaultQuestions.length).toBeGreaterThanOrEqual(5000);
    expect(new Set(defaultQuestions.map(({ id }) => id)).size).toBe(defaultQuestions.length);
  });

  it('has 20 questions on every topic without counting counter-examples', () => {
    const examples = defaultQuestions.filter(
      ({ id, topicId }) => (parseQuestionId(id)?.foundTopicId ?? topicId) === topicId,
    );
    const thinTopicIds = TOPIC_IDS.filter(
      (id) => examples.filter(({ topicId }) => topicId === id).length < 20,
    );
    expect(thinTopicIds).toEqual([]);
  });

  it('quotes, like the topics, only ayat of the core text', () => {
    expect(quotes.filter(({ ref }) => !coreQuranText.getAyahText(ref))).toEqual([]);
  });

  it('generates nothing from an excluded ayah', () => {
    expect(generatedQuestions.filter(({ ayah }) => EXCLUDED_REFS.has(ayah.ref))).toEqual([]);
  });

  it('quotes, like the topics, no ayah that misleads alone', () => {
    expect(quotes.filter(({ ref }) => MISLEADING_REFS.includes(ref))).toEqual([]);
  });

  it('finds the rule in every ayah listed for it', () => {
    const unusedRefs = Object.entries(LISTED_REFS_BY_TOPIC).flatMap(([topicId, refs]) =>
      refs.filter((ref) => listSourceOccurrences(bank, ref, topicId).length === 0),
    );
    expect(unusedRefs).toEqual([]);
  });

  it.each([2, 3, 4])('spreads the key evenly over %i options', (optionCount) => {
    const keyIndexes = defaultQuestions
      .filter(({ options }) => options.length === optionCount)
      .map(({ options, answerKeys }) => options.indexOf(answerKeys[0]));
    const standardError = Math.sqrt((optionCount - 1) / keyIndexes.length) / optionCount;
    for (let index = 0; index < optionCount; index++) {
      const share = keyIndexes.filter((keyIndex) => keyIndex === index).length / keyIndexes.length;
      expect(Math.abs(share - 1 / optionCount)).toBeLessThan(3.5 * standardError);
    }
  });
});

describe('findQuestion', () => {
  // One stored id for each form: a failure here means that users' saved attempts no longer open.
  it.each([
    ['ikhfa-haqiqi_name_113_2_0', 'Ikhfa haqiqi'],
    ['ikhfa-haqiqi_claim_113_2_0', 'true'],
    ['lam-shamsiyyah_claim_113_1_3_lam-qamariyyah', 'false'],
    ['ikhfa-haqiqi_word_113_2_0', 'مِن'],
    ['ikhfa-haqiqi_manner_113_2_0', 'Hidden, with ghunnah'],
    ['ikhfa-haqiqi_letter_113_2_0', 'ش'],
    ['ikhfa-haqiqi_typed-letter_113_2_0', 'ش'],
    ['ikhfa-haqiqi_typed-name_113_2_0', 'Ikhfa haqiqi'],
    ['madd-muttasil_counts_110_1_1', '4 or 5 counts'],
    ['ra-light_reason_113_2_1', 'It is read with a kasrah'],
  ])('keys %s as %s', (id, expectedKey) => {
    expect(findQuestion(bank, id, 'en').answerKeys[0]).toBe(expectedKey);
  });

  it.each([
    ['ikhfa-haqiqi_typed-name_113_2_0', 'ikhfaa', true],
    ['ikhfa-haqiqi_typed-name_113_2_0', 'ikhfa shafawi', false],
    ['izhar-shafawi_typed-name_105_1_0', 'izhar halqi', false],
    ['madd-lazim-kalimi_typed-name_80_33_2', 'madd lazim kalimi muthaqqal', true],
    ['madd-lazim-kalimi_typed-name_80_33_2', 'madd lazim harfi', false],
    ['madd-lazim-harfi_typed-name_38_1_0', 'madd lazim harfi mukhaffaf', true],
    ['idgham-ghunnah_typed-name_99_7_0', 'إدغام ناقص بغنة', true],
    ['idgham-ghunnah_typed-name_99_7_0', 'إدغام كامل بغنة', false],
    ['idgham-ghunnah_typed-name_87_9_1', 'idgham bighunnah kamil', true],
    ['idgham-mutamathilayn_typed-name_89_17_1', 'إدغام مثلين صغير', true],
    ['idgham-mutamathilayn_typed-name_89_17_1', 'إدغام مثلين كبير', false],
    ['idgham-mutajanisayn_typed-name_109_4_4', 'إدغام متجانسين صغير', true],
    ['idgham-mutajanisayn_typed-name_109_4_4', 'إدغام متجانسين ناقص', false],
    ['madd-munfasil_typed-name_108_1_0', 'مد منفصل حقيقي', true],
    ['madd-munfasil_typed-name_108_1_0', 'مد منفصل حكمي', false],
    ['idgham-mutamathilayn_typed-name_89_17_1', 'إدغام متماثلين كامل', true],
    ['idgham-mutaqaribayn_typed-name_23_29_0', 'إدغام متقاربين كامل', true],
    ['idgham-mutaqaribayn_typed-name_23_29_0', 'إدغام متقاربين ناقص', false],
    ['madd-leen_typed-name_90_10_1', 'مد اللين العارض', true],
    ['madd-arid_typed-name_81_26_1', 'مد اللين العارض', false],
    ['madd-tabii_typed-name_35_37_13', 'مد طبيعي كلمي', true],
    ['madd-tabii_typed-name_35_37_13', 'مد طبيعي حرفي', false],
    ['ikhfa-haqiqi_typed-letter_113_2_0', 'sheen', true],
  ])('marks %s answered with "%s" as %s', (id, response, expected) => {
    expect(matchesAnswer(findQuestion(bank, id, 'en').answerKeys, response)).toBe(expected);
  });

  it.each([
    ['hamzat-wasl_claim_1_2_3', 'en', 'Look at the highlighted word.'],
    ['hamzat-wasl_manner_1_2_3', 'en', 'Join the highlighted word to the one before.'],
    ['lam-allah-light_reason_1_1_1', 'en', 'is read here?'],
    ['ikhfa-haqiqi_word_113_2_0', 'en', 'when you read on from it'],
    ['ghunnah_claim_78_1_0', 'ar', 'النون أو الميم المشددة'],
  ])('words the prompt of %s in %s with "%s"', (id, language, expectedText) => {
    expect(findQuestion(bank, id, language).prompt).toContain(expectedText);
  });

  it.each(['', 'iqlab-99', 'iqlab_name_113_2_0', 'iqlab_unknown_104_4_1', 'iqlab_name_115_1_0'])(
    'returns undefined for %j',
    (id) => {
      expect(findQuestion(bank, id, 'en')).toBeUndefined();
    },
  );
});

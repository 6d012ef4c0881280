import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { isQuestionValid } from '../questionSchema';
import { importQuestions } from './importQuestions';

const SETTINGS = { seed: 7, numRuns: 200 };

const phraseArbitrary = fc
  .array(fc.constantFrom('noon', 'Izhar', 'madd,', '"heavy"', 'الغنة', 'مِنْ', '15'), {
    minLength: 1,
    maxLength: 4,
  })
  .map((words) => `${words.join(' ')} rule`);

const quizArbitrary = fc.array(
  fc.record({
    prompt: phraseArbitrary.map((phrase) => `Which ${phrase}?`),
    options: fc.uniqueArray(phraseArbitrary, { minLength: 3, maxLength: 3 }),
    keyIndex: fc.nat(2),
  }),
  { minLength: 1, maxLength: 5 },
);

const WRITERS = {
  Aiken: (quiz) =>
    quiz
      .flatMap(({ prompt, options, keyIndex }) => [
        prompt,
        ...options.map((option, index) => `${'ABC'[index]}. ${option}`),
        `ANSWER: ${'ABC'[keyIndex]}`,
      ])
      .join('\n'),
  GIFT: (quiz) =>
    quiz
      .map(
        ({ prompt, options, keyIndex }) =>
          `${prompt} {${options.map((option, index) => (index === keyIndex ? '=' : '~') + option).join(' ')}}`,
      )
      .join('\n\n'),
  CSV: (quiz) =>
    Papa.unparse([
      ['Question', 'A', 'B', 'C', 'Answer'],
      ...quiz.map(({ prompt, options, keyIndex }) => [prompt, ...options, options[keyIndex]]),
    ]),
};

it.each(Object.keys(WRITERS))('reads back any quiz written as %s', (format) => {
  fc.assert(
    fc.property(quizArbitrary, (quiz) => {
      const questions = quiz.map(({ prompt, options, keyIndex }) => ({
        prompt,
        options,
        answerKeys: [options[keyIndex]],
      }));
      expect(importQuestions(WRITERS[format](quiz))).toMatchObject({ questions, skipped: [] });
    }),
    SETTINGS,
  );
});

it('returns only valid keyed questions for arbitrary input', () => {
  const fragments = [
    '\n',
    '\n',
    ' ',
    '1. ',
    '2) ',
    'a) ',
    'b) ',
    'Why?',
    'True',
    'ب',
    '*',
    ',',
    '"',
    '{',
    '}',
    '=',
    '~',
    '#',
    '::',
    '\nAnswer: a',
    'Answers',
    'Question,A,B,Answer\n',
  ];
  const textArbitrary = fc
    .array(fc.constantFrom(...fragments), { maxLength: 40, size: 'max' })
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(textArbitrary, fc.constantFrom('', 'quiz.csv', 'quiz.gift'), (text, fileName) => {
      const keyedQuestions = importQuestions(text, fileName).questions.filter(
        ({ answerKeys }) => answerKeys.length > 0,
      );
      expect(keyedQuestions.filter((question) => !isQuestionValid(question))).toEqual([]);
    }),
    { ...SETTINGS, numRuns: 1000 },
  );
});

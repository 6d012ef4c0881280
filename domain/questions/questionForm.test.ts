import { expect, test } from 'vitest';

import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { QUESTION_TYPES } from './question';
import {
  changeQuestionType,
  EMPTY_QUESTION_FORM,
  markCorrectOption,
  parseQuestionForm,
  toQuestionForm,
} from './questionForm';

function createChoiceForm(texts, correctIndex) {
  const options = texts.map((text, index) => ({ text, isCorrect: index === correctIndex }));
  return { ...EMPTY_QUESTION_FORM, prompt: 'Which letter?', options };
}

test.each(QUESTION_TYPES)('a %s question is unchanged by opening and saving it', (type) => {
  expect(parseQuestionForm(toQuestionForm(SAMPLE_QUESTIONS[type])).question).toEqual(
    SAMPLE_QUESTIONS[type],
  );
});

test('the order of options is kept', () => {
  const texts = ['ق', 'ط', 'د', 'All of the above'];
  expect(parseQuestionForm(createChoiceForm(texts, 3)).question.options).toEqual(texts);
});

test('the correct option stays the key when its text is edited', () => {
  const form = toQuestionForm(SAMPLE_QUESTIONS.mcq);
  form.options[3].text = ' Ikhfa haqiqi ';
  expect(parseQuestionForm(form).question.answerKeys).toEqual(['Ikhfa haqiqi']);
});

test('trailing blank options are dropped', () => {
  expect(parseQuestionForm(createChoiceForm(['a', 'b', ' ', ''], 0)).question.options).toEqual([
    'a',
    'b',
  ]);
});

test.each([
  [['a', '', 'c'], 0, 'options.1', 'option_required'],
  [['a', 'b', ''], 2, 'options.2', 'option_required'],
  [['a', 'b', 'a '], 1, 'options.2', 'option_duplicate'],
  [['a', 'b'.repeat(201)], 0, 'options.1', 'option_too_long'],
  [['a', 'b'], -1, 'answerKeys', 'answer_key_required'],
])(
  'invalid choice form %# reports its error at the field',
  (texts, correctIndex, path, expectedCode) => {
    expect(parseQuestionForm(createChoiceForm(texts, correctIndex)).errors[path]).toBe(
      expectedCode,
    );
  },
);

test('marking an option of an mcq replaces the key', () => {
  const form = markCorrectOption(toQuestionForm(SAMPLE_QUESTIONS.mcq), 0);
  expect(parseQuestionForm(form).question.answerKeys).toEqual(['Izhar']);
});

test('marking an option of a multi adds a key', () => {
  const form = markCorrectOption(toQuestionForm(SAMPLE_QUESTIONS.multi), 1);
  expect(parseQuestionForm(form).question.answerKeys).toEqual(['ق', 'س', 'ط']);
});

test('changing a multi with two keys to an mcq requires a new key', () => {
  const form = changeQuestionType(toQuestionForm(SAMPLE_QUESTIONS.multi), 'mcq');
  expect(parseQuestionForm(form).errors).toEqual({ answerKeys: 'answer_key_required' });
});

test('changing the type and changing it back restores the question', () => {
  const form = changeQuestionType(
    changeQuestionType(toQuestionForm(SAMPLE_QUESTIONS.mcq), 'short'),
    'mcq',
  );
  expect(parseQuestionForm(form).question).toEqual(SAMPLE_QUESTIONS.mcq);
});

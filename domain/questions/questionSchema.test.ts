import { expect, it } from 'vitest';

import { SAMPLE_QUESTIONS } from '../../dev/driver/sampleQuestions';
import { questionSchema } from './questionSchema';

it.each(Object.values(SAMPLE_QUESTIONS))('accepts a valid $type question', (question) => {
  expect(questionSchema.parse(question)).toEqual(question);
});

it('matches a key to its option after trimming', () => {
  const question = {
    ...SAMPLE_QUESTIONS.mcq,
    options: ['Izhar ', 'Ikhfa'],
    answerKeys: [' Izhar'],
  };
  expect(questionSchema.parse(question)).toMatchObject({
    options: ['Izhar', 'Ikhfa'],
    answerKeys: ['Izhar'],
  });
});

it.each([
  ['prompt_required', 'prompt', 'mcq', { prompt: ' ' }],
  ['prompt_too_long', 'prompt', 'mcq', { prompt: 'a'.repeat(1001) }],
  ['options_too_few', 'options', 'mcq', { options: ['Ikhfa'] }],
  ['options_too_many', 'options', 'short', { options: ['Iqlab'] }],
  ['option_required', 'options.1', 'mcq', { options: ['Ikhfa', ''] }],
  ['option_duplicate', 'options.1', 'mcq', { options: ['Ikhfa', 'Ikhfa '] }],
  ['answer_key_required', 'answerKeys', 'multi', { answerKeys: [] }],
  ['answer_key_invalid', 'answerKeys', 'mcq', { answerKeys: ['Izhar', 'Ikhfa'] }],
  ['answer_key_invalid', 'answerKeys', 'truefalse', { answerKeys: ['yes'] }],
  ['ayah_invalid', 'ayah.ref', 'mcq', { ayah: { ref: '0:1', words: [] } }],
])('reports %s at %s for %s', (code, path, type, fields) => {
  const { error } = questionSchema.safeParse({ ...SAMPLE_QUESTIONS[type], ...fields });
  expect(error?.issues.map((issue) => [issue.message, issue.path.join('.')])).toEqual([
    [code, path],
  ]);
});

import { expect, it } from 'vitest';
import { isQuestionValid } from './questionSchema';

const SCANNED_QUESTION = {
  type: 'mcq',
  prompt: 'Which rule is in من بعد?',
  options: ['Izhar', 'Iqlab'],
  ayah: null,
  answerKeys: ['Iqlab'],
  explanation: '',
  topicId: null,
  source: 'ai_scan',
};

it('a scanned question that was read whole is valid', () => {
  expect(isQuestionValid(SCANNED_QUESTION)).toBe(true);
});

it.each([
  ['prompt', { prompt: 'Which rule is in [?]?' }],
  ['options', { options: ['[?]', 'Iqlab'] }],
])('a scanned question with unread text in its %s is invalid', (_name, overrides) => {
  expect(isQuestionValid({ ...SCANNED_QUESTION, ...overrides })).toBe(false);
});

it('a question that the teacher wrote may contain the mark', () => {
  expect(isQuestionValid({ ...SCANNED_QUESTION, prompt: 'Fill in [?]', source: 'manual' })).toBe(
    true,
  );
});

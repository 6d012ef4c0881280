import { expect, test } from 'vitest';

import { createKeyCorrectionSchema } from './keyCorrection';

function parseKeys(type, answerKeys) {
  return createKeyCorrectionSchema(type).safeParse({ answerKeys, explanation: '' });
}

test('each distinct non-empty line is an accepted answer', () => {
  expect(parseKeys('short', ' Iqlab \r\n\nإقلاب\nIqlab').data.answerKeys).toEqual([
    'Iqlab',
    'إقلاب',
  ]);
});

test('an option with a line break stays one key', () => {
  expect(parseKeys('mcq', 'Two\nlines').data.answerKeys).toEqual(['Two\nlines']);
});

test.each([
  ['answer_key_required', 'short', ' \n'],
  ['answer_key_required', 'multi', []],
  ['answer_key_too_long', 'short', `Iqlab\n${'a'.repeat(201)}`],
  ['answer_keys_too_many', 'short', [...'abcdefg'].join('\n')],
])('%s is reported on the field of a %s question', (message, type, answerKeys) => {
  expect(parseKeys(type, answerKeys).error.issues).toMatchObject([
    { path: ['answerKeys'], message },
  ]);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { AppError } from '../errors';
import { anonymizeError } from './anonymizeError';

const PERSONAL_VALUES = [
  'Yusra',
  'يسرى',
  'yusra@example.com',
  'Ikhfa',
  'q7K2xVb0aLm3',
  '07700900123',
];

function createError(message, frames) {
  return Object.assign(new TypeError(message), {
    stack: [`TypeError: ${message}`, ...frames].join('\n'),
  });
}

test('an engine message keeps its wording and loses the value that it quotes', () => {
  const error = new TypeError("Cannot read properties of undefined (reading 'Yusra Karim')");

  expect(anonymizeError(error).message).toBe(
    'TypeError Cannot read properties of undefined reading <redacted>',
  );
});

test('an AppError keeps its code', () => {
  expect(anonymizeError(new AppError('session_ended')).message).toBe(
    'AppError Operation failed with code session_ended',
  );
});

test('a minified React error keeps its number and loses its arguments', () => {
  const error = new Error(
    'Minified React error #31; visit https://react.dev/errors/31?args[]=Yusra',
  );

  expect(anonymizeError(error).message).toBe('Minified React error #31');
});

test('a thrown string is reported by its type alone', () => {
  expect(anonymizeError('Yusra')).toEqual({ message: 'Thrown value of type string', stack: '' });
});

test.each([
  [
    'V8',
    '    at QuizPlayer (https://shaddah.test/js/index-1a2b.js?user=Yusra:10:20)',
    'index-1a2b.js:10:20',
  ],
  ['Safari', 'QuizPlayer@https://shaddah.test/js/index-1a2b.js:10:20', 'index-1a2b.js:10:20'],
  [
    'Android Hermes',
    '    at QuizPlayer (address at index.android.bundle:1:2034)',
    'index.android.bundle:1:2034',
  ],
  [
    'iOS Hermes',
    '    at QuizPlayer (address at /var/Application/0A1B-2C3D/Shaddah.app/main.jsbundle:1:2034)',
    'main.jsbundle:1:2034',
  ],
])(
  'a %s frame keeps only its function, file name and position',
  (_engine, frame, expectedLocation) => {
    expect(anonymizeError(createError('failed', [frame])).stack).toBe(
      `at QuizPlayer (${expectedLocation})`,
    );
  },
);

test('a frame whose file is the page URL is dropped', () => {
  const error = createError('failed', [
    '    at run (https://shaddah.test/quizzes/q7K2xVb0aLm3:1:2)',
  ]);

  expect(anonymizeError(error).stack).toBe('');
});

test('a message line that resembles a frame is dropped', () => {
  const error = createError('failed\n    at Yusra (https://shaddah.test/answer.js:1:2)', []);

  expect(anonymizeError(error).stack).toBe('');
});

test('no personal value survives, whatever text surrounds it', () => {
  fc.assert(
    fc.property(
      fc.string(),
      fc.constantFrom(...PERSONAL_VALUES),
      fc.string(),
      (prefix, value, suffix) => {
        const report = anonymizeError(new Error(prefix + value + suffix));

        expect(JSON.stringify(report)).not.toContain(value);
      },
    ),
    { seed: 8, numRuns: 300 },
  );
});

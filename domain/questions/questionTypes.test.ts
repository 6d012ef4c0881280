import fc from 'fast-check';
import { expect, it } from 'vitest';

import { QUESTION_TYPES } from './question';
import { getEmptyResponse, isResponseCorrect } from './questionTypes';

it.each([
  ['mcq', 'Ikhfa', 'Ikhfa', true],
  ['mcq', 'Ikhfa', 'Izhar', false],
  ['truefalse', 'false', 'false', true],
  ['short', 'Iqlab', ' iqlab ', true],
  ['short', 'Iqlab', 'Izhar', false],
])('scores %s with key %j and response %j as %s', (type, key, response, expected) => {
  expect(isResponseCorrect({ type, answerKeys: [key] }, response)).toBe(expected);
});

it.each(QUESTION_TYPES)('never accepts an unanswered %s question', (type) => {
  expect(isResponseCorrect({ type, answerKeys: [] }, getEmptyResponse(type))).toBe(false);
});

it('accepts a multi response only when it is exactly the keys, in any order', () => {
  const options = ['a', 'b', 'c'];
  fc.assert(
    fc.property(
      fc.subarray(options, { minLength: 1 }),
      fc.shuffledSubarray(options),
      (answerKeys, response) => {
        const expected = [...response].sort().join() === answerKeys.join();
        return isResponseCorrect({ type: 'multi', answerKeys }, response) === expected;
      },
    ),
    { seed: 1 },
  );
});

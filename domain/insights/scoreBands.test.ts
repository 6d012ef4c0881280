import { expect, test } from 'vitest';

import { getScoreBand, isLowScore } from './scoreBands';

test.each([
  [0, 'low'],
  [59.4, 'low'],
  [59.5, 'fair'],
  [69, 'fair'],
  [70, 'good'],
  [84, 'good'],
  [85, 'excellent'],
  [100, 'excellent'],
])('%d is in the band %s', (percent, expected) => {
  expect(getScoreBand(percent)).toBe(expected);
});

test('having no grade is not a low score', () => {
  expect(isLowScore(null)).toBe(false);
});

import { expect, test } from 'vitest';

import { addRecentComment } from './recentComments';

test('a reused comment moves to the front', () => {
  expect(addRecentComment(['a', 'b'], 'b')).toEqual(['b', 'a']);
});

test('the oldest of six comments is dropped', () => {
  expect(addRecentComment(['e', 'd', 'c', 'b', 'a'], 'f')).toEqual(['f', 'e', 'd', 'c', 'b']);
});

test('an empty comment is not recorded', () => {
  expect(addRecentComment(['a'], '')).toEqual(['a']);
});

import { expect, test } from 'vitest';
import { getSelectionState, toggleSelection } from './topicSelection';

test("selecting a family's last topic selects the family", () => {
  expect(toggleSelection(['hamzat-wasl', 'waqf-signs'], 'saktah')).toEqual(['stopping']);
});

test("deselecting one topic keeps the family's other topics", () => {
  expect(toggleSelection(['stopping'], 'saktah')).toEqual(['hamzat-wasl', 'waqf-signs']);
});

test('toggling a partly selected family completes it', () => {
  expect(toggleSelection(['iqlab', 'saktah'], 'stopping')).toEqual(['iqlab', 'stopping']);
});

test('a partly selected family is mixed', () => {
  expect(getSelectionState(['saktah'], 'stopping')).toBe('mixed');
});

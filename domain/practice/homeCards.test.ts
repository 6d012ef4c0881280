import { expect, test } from 'vitest';
import { HOME_CARD_IDS, listHomeCards } from './homeCards';

test('an empty saved order gives the default order', () => {
  expect(listHomeCards([], true)).toEqual(HOME_CARD_IDS);
});

test('an order saved by another release still lists each card once', () => {
  expect(listHomeCards(['flashcards', 'unknownCard', 'flashcards'], true)).toEqual([
    'flashcards',
    ...HOME_CARD_IDS.filter((id) => id !== 'flashcards'),
  ]);
});

test('an account that cannot teach has no Teacher tools', () => {
  expect(listHomeCards(['teacherTools'], false)).not.toContain('teacherTools');
});

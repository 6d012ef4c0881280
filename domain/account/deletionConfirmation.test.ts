import { expect, test } from 'vitest';

import { isDeletionConfirmed } from './deletionConfirmation';

test.each(['DELETE', ' DELETE ', '\u200fDELETE', 'حذف', 'حَذْف'])('%j confirms deletion', (text) => {
  expect(isDeletionConfirmed(text)).toBe(true);
});

test.each(['', 'delete', 'DELET', 'DO NOT DELETE', 'لا حذف'])(
  '%j does not confirm deletion',
  (text) => {
    expect(isDeletionConfirmed(text)).toBe(false);
  },
);

import { expect, test } from 'vitest';

import { listArabicTerms } from './arabicTerms';

test('each transliterated rule gets its Arabic term', () => {
  expect(listArabicTerms(['Izhar', 'idgham', 'Iqlab'])).toEqual(['إظهار', 'إدغام', 'إقلاب']);
});

test('no option gets a term if one of them has none', () => {
  expect(listArabicTerms(['Iqlab', 'A silent letter'])).toEqual([]);
});

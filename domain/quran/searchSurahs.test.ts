import { expect, test } from 'vitest';

import { searchSurahs } from './searchSurahs';

test.each([
  ['yaseen', 36],
  ['Surah al fatiha', 1],
  ['IKHLAAS', 112],
  ['سورة الإِخْلاص', 112],
  ['الاخلاص', 112],
  ['١١٣', 113],
])('%s finds only surah %i', (searchText, expected) => {
  expect(searchSurahs(searchText).map((surah) => surah.number)).toEqual([expected]);
});

test('empty text lists every surah', () => {
  expect(searchSurahs(' ')).toHaveLength(114);
});

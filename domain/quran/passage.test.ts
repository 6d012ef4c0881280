import { expect, it } from 'vitest';
import { isPassage, JUZ_COUNT, listPassageRefs } from './passage';
import { SURAHS } from './surahs';

it('partitions the same ayat by juz as by surah', () => {
  const refsByJuz = Array.from({ length: JUZ_COUNT }, (_, index) =>
    listPassageRefs({ kind: 'juz', number: index + 1 }),
  );
  const refsBySurah = SURAHS.map(({ number }) => listPassageRefs({ kind: 'surah', number }));
  expect(refsByJuz.flat()).toEqual(refsBySurah.flat());
});

it('ends a juz on the ayah before the next one starts', () => {
  expect(listPassageRefs({ kind: 'juz', number: 1 }).at(-1)).toBe('2:141');
});

it.each([
  { kind: 'juz', number: 31 },
  { kind: 'surah', number: 0 },
  { kind: 'surah', number: 1.5 },
])('rejects %j', (passage) => {
  expect(isPassage(passage)).toBe(false);
  expect(() => listPassageRefs(passage)).toThrow(RangeError);
});

import { expect, it } from 'vitest';
import { getSurahName, SURAHS } from '../domain/quran/surahs';
import { WRITTEN_QUESTIONS } from './questions';
import { TOPICS } from './topics';

const contentText = JSON.stringify([TOPICS, WRITTEN_QUESTIONS]);

it.each([
  [1, 'Al-Fatihah'],
  [4, 'An-Nisa'],
  [104, 'Al-Humazah'],
])('surah %i is spelled %s', (surahNumber, expected) => {
  expect(getSurahName(surahNumber, 'en')).toBe(expected);
});

it('lessons and questions spell every surah as the captions do', () => {
  const names = contentText.match(/\bA[a-z]{1,2}-[A-Z][a-z']+/g);
  expect(names.filter((name) => !SURAHS.some(({ nameEn }) => nameEn === name))).toEqual([]);
});

it("lessons and questions put each ref after its own surah's name", () => {
  const citations = [...contentText.matchAll(/([A-Z][A-Za-z'-]+) (\d+):\d+/g)];
  expect(citations.map(([, name]) => name)).toEqual(
    citations.map(([, , surahNumber]) => getSurahName(Number(surahNumber), 'en')),
  );
});

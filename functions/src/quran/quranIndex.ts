import { listPassageRefs } from '../../../domain/quran/passage';
import {
  loadFullQuranText,
  requireAyahText,
  type QuranText,
} from '../../../domain/quran/quranText';
import { SURAHS } from '../../../domain/quran/surahs';
import { splitWords } from '../../../domain/quran/words';
import { listPlainSpellings } from './plainSpelling';

export interface QuranIndex {
  /** Every word verbatim in mushaf order, with an empty string after each ayah. */
  words: string[];
  spellingsByWord: Map<string, string[]>;
  wordIndexesBySpelling: Map<string, number[]>;
}

let quranIndex: Promise<QuranIndex> | undefined;

function buildQuranIndex(quranText: QuranText): QuranIndex {
  const words = SURAHS.flatMap(({ number }) => listPassageRefs({ kind: 'surah', number })).flatMap(
    (ref) => [...splitWords(requireAyahText(quranText, ref)), ''],
  );
  const spellingsByWord = new Map(
    [...new Set(words)].map((word) => [word, word ? listPlainSpellings(word) : []]),
  );
  const wordIndexesBySpelling = new Map<string, number[]>();
  words.forEach((word, index) => {
    for (const spelling of spellingsByWord.get(word) ?? []) {
      const wordIndexes = wordIndexesBySpelling.get(spelling) ?? [];
      wordIndexes.push(index);
      wordIndexesBySpelling.set(spelling, wordIndexes);
    }
  });
  return { words, spellingsByWord, wordIndexesBySpelling };
}

export function loadQuranIndex(): Promise<QuranIndex> {
  quranIndex ??= loadFullQuranText().then(buildQuranIndex);
  return quranIndex;
}

/** The distinct verbatim texts of the passages whose consecutive words have `spellings`. */
export function findQuotations(index: QuranIndex, spellings: string[]): string[] {
  const texts = (index.wordIndexesBySpelling.get(spellings[0] ?? '') ?? [])
    .map((start) => index.words.slice(start, start + spellings.length))
    .filter((words) =>
      spellings.every((spelling, offset) =>
        index.spellingsByWord.get(words[offset] ?? '')?.includes(spelling),
      ),
    )
    .map((words) => words.join(' '));
  return [...new Set(texts)];
}

import { parseAyahRef } from './ayahRef';
import { CORE_AYAH_ENTRIES } from './generated/coreText';

/** Tanzil Uthmani 1.1, verbatim. Never normalise the text: NFC alone changes most ayat. */
export interface QuranText {
  getAyahText(ref: string): string | undefined;
}

export function requireAyahText(quranText: QuranText, ref: string): string {
  const ayahText = quranText.getAyahText(ref);
  if (ayahText === undefined) throw new RangeError(`quranText has no ayah with ref "${ref}"`);
  return ayahText;
}

const coreTextByRef = new Map(CORE_AYAH_ENTRIES);

/** Al-Fatihah, juz 30 and every ayah that content/ quotes. */
export const coreQuranText: QuranText = { getAyahText: (ref) => coreTextByRef.get(ref) };

let fullQuranText: QuranText | undefined;

/** Loads all 6,236 ayat from a separate bundle chunk. Every call resolves to the same object. */
export async function loadFullQuranText(): Promise<QuranText> {
  const { AYAH_TEXTS_BY_SURAH } = await import('./generated/fullText');
  fullQuranText ??= {
    getAyahText(ref: string): string | undefined {
      const location = parseAyahRef(ref);
      return location && AYAH_TEXTS_BY_SURAH[location.surah - 1]?.[location.ayah - 1];
    },
  };
  return fullQuranText;
}

/** Resolves to `coreQuranText` if it contains all of `refs`, and loads the full text otherwise. */
export async function loadQuranTextFor(refs: readonly string[]): Promise<QuranText> {
  const isInCore = refs.every((ref) => coreTextByRef.has(ref));
  return isInCore ? coreQuranText : loadFullQuranText();
}

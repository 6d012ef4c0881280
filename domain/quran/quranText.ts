import { formatAyahRef } from './ayahRef';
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

type AyahEntry = readonly [ref: string, text: string];

function createQuranText(entries: readonly AyahEntry[]): QuranText {
  const textByRef = new Map(entries);
  return { getAyahText: (ref) => textByRef.get(ref) };
}

/** Al-Fatihah, juz 30 and every ayah that content/ quotes. */
export const coreQuranText: QuranText = createQuranText(CORE_AYAH_ENTRIES);

let fullQuranText: QuranText | undefined;

/** Loads all 6,236 ayat from a separate bundle chunk. Every call resolves to the same object. */
export async function loadFullQuranText(): Promise<QuranText> {
  const { AYAH_TEXTS_BY_SURAH } = await import('./generated/fullText');
  fullQuranText ??= createQuranText(
    AYAH_TEXTS_BY_SURAH.flatMap((texts, surahIndex) =>
      texts.map((text, ayahIndex): AyahEntry => [
        formatAyahRef({ surah: surahIndex + 1, ayah: ayahIndex + 1 }),
        text,
      ]),
    ),
  );
  return fullQuranText;
}

/** Resolves to `coreQuranText` if it contains all of `refs`, and loads the full text otherwise. */
export async function loadQuranTextFor(refs: readonly string[]): Promise<QuranText> {
  const isInCore = refs.every((ref) => coreQuranText.getAyahText(ref) !== undefined);
  return isInCore ? coreQuranText : loadFullQuranText();
}

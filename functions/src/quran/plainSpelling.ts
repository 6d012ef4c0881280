const ARABIC_MARKS = /[\u0640\u064B-\u065F\u0670\u06D6-\u06ED]/g;

export function removeArabicMarks(text: string): string {
  return text.replace(ARABIC_MARKS, '');
}

/** The unvowelled spellings of an Uthmani word: as the mushaf writes it, and as typed today. */
export function listPlainSpellings(uthmaniWord: string): string[] {
  const word = uthmaniWord.replace(/ٱ/g, 'ا');
  const modernWord = word
    .replace(/[وى]\u0670(?=\u0653?[ء-ي])/g, 'ا')
    .replace(/^((?:[وفبل][َِ])?)ءَا/, '$1آ')
    .replace(/(?<=\u0650)ى|ى(?=[\u064B-\u0652])/g, 'ي');
  const spellings = [word, modernWord, modernWord.replace(/(?<!ى)\u0670/g, 'ا')];
  return [...new Set(spellings.map(removeArabicMarks))];
}

const ARABIC_MARKS = /[\u0640\u064B-\u065F\u0670\u06D6-\u06ED]/g;

export function removeArabicMarks(text: string): string {
  return text.replace(ARABIC_MARKS, '');
}

/** The mushaf writes some hamzahs on the line or on a tatweel. Today they are typed on a seat. */
function seatHamzahs(word: string): string {
  return word
    .replace(/(?<!\u0653|\u0651\u0650)(?:ء|\u0640\u0654)\u064Eا/g, 'آ')
    .replace(/(?<=\u0650|ي\u0652|ي\u0653)\u0640\u0654|\u0640\u0654(?=[\u064F\u0650])/g, 'ئ')
    .replace(/ء(?=\u0650[يى])/g, 'ئ')
    .replace(/\u0640\u0654|(?<=ر\u064E)ء(?=\u064Eي)/g, 'أ');
}

/** The unvowelled spellings of an Uthmani word: as the mushaf writes it, and as typed today. */
export function listPlainSpellings(uthmaniWord: string): string[] {
  const word = uthmaniWord.replace(/ٱ/g, 'ا');
  const modernWord = seatHamzahs(word)
    .replace(/[وى]\u0670(?=\u0653?[ء-ي])/g, 'ا')
    .replace(/ال\u0651\u064Eي\u0652ل/, 'الليل')
    .replace(/(?<=\u0650)ى|ى(?=[\u064B-\u0652])/g, 'ي');
  const spellings = [word, modernWord, modernWord.replace(/(?<!ى)\u0670/g, 'ا')];
  return [...new Set(spellings.map(removeArabicMarks))];
}

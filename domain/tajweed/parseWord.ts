import { createLetter, getSkeleton, HAMZAT_WASL, type Letter } from './letter';

const TATWEEL = '\u0640';
const ALIF_MAQSURAH = '\u0649';
const HAMZAH_ABOVE = '\u0654';
const DAGGER_ALIF = '\u0670';
const ROUND_ZERO = '\u06DF';
const HAMZAH_FORMS = 'أإؤئ';
const ALIF_SEATS = `و${ALIF_MAQSURAH}${TATWEEL}`;
const LAST_BASE_LETTER = '\u064A';
const VOWEL_PATTERN = /[\u064B-\u0650]/;

const SMALL_LETTERS = new Map([
  ['\u06E5', 'و'],
  ['\u06E6', 'ي'],
]);

/** The maddah and the small meem are absent: the rules that they hint at are derived instead. */
const MARK_EFFECTS = new Map<string, Partial<Letter>>([
  ['\u064B', { vowel: 'fathah', hasTanween: true }],
  ['\u064C', { vowel: 'dammah', hasTanween: true }],
  ['\u064D', { vowel: 'kasrah', hasTanween: true }],
  ['\u064E', { vowel: 'fathah' }],
  ['\u064F', { vowel: 'dammah' }],
  ['\u0650', { vowel: 'kasrah' }],
  ['\u0651', { hasShaddah: true }],
  ['\u0652', { sukun: 'written' }],
  ['\u06DC', { char: 'س' }], // A sad that is read as seen: 2:245 and 7:69.
  ['\u06E0', { spelling: 'stop-only' }], // The oblong zero of the seven alifs.
  ['\u06E7', { char: 'ي', spelling: 'small' }],
  ['\u06E8', { char: 'ن', spelling: 'small' }], // 21:88.
  ['\u06EA', { vowel: 'fathah', spelling: 'imalah' }], // 11:41.
  ['\u06EC', { char: 'ء', vowel: 'fathah' }], // The eased hamzah of 41:44.
]);

const OPENING_LETTER_NAMES: Record<string, string> = {
  ا: 'أَلِفْ',
  ح: 'حَا',
  ر: 'رَا',
  س: 'سِينْ',
  ص: 'صَادْ',
  ط: 'طَا',
  ع: 'عَيْنْ',
  ق: 'قَافْ',
  ك: 'كَافْ',
  ل: 'لَامْ',
  م: 'مِيمْ',
  ن: 'نُونْ',
  ه: 'هَا',
  ي: 'يَا',
};

export interface ParsedWord {
  /** Without the letters that are never sounded. Opening letters are spelled out by name. */
  letters: readonly Letter[];
  isOpeningLetters: boolean;
  /** The index of the doubled lam in the name Allah, or -1 in any other word. */
  allahLamIndex: number;
}

function readLetters(text: string): Letter[] {
  const letters: Letter[] = [];
  for (const char of text) {
    const current = letters[letters.length - 1];
    const markEffect = MARK_EFFECTS.get(char);
    if (current && markEffect) {
      Object.assign(current, markEffect);
    } else if (char <= LAST_BASE_LETTER || char === HAMZAT_WASL) {
      letters.push(createLetter(HAMZAH_FORMS.includes(char) ? 'ء' : char));
    } else if (char === DAGGER_ALIF) {
      if (current && !current.vowel && ALIF_SEATS.includes(current.char)) letters.pop();
      letters.push(createLetter('ا', 'small'));
    } else if (char === HAMZAH_ABOVE) {
      // In 2:72 a dagger alif, not a tatweel, is the hamzah's seat.
      if (current?.char === 'ا') letters.pop();
      letters.push(createLetter('ء'));
    } else if (char === ROUND_ZERO) {
      letters.pop();
    } else {
      const smallLetter = SMALL_LETTERS.get(char);
      if (smallLetter) letters.push(createLetter(smallLetter, 'small'));
    }
  }
  return letters;
}

/** Drops empty seats and the alif after fathatan, and resolves each ى to alif or ya. */
function resolveSpelling(writtenLetters: readonly Letter[]): Letter[] {
  const letters: Letter[] = [];
  for (const letter of writtenLetters) {
    const previous = letters[letters.length - 1];
    if (letter.char === TATWEEL || previous?.hasTanween) continue;
    if (letter.char === ALIF_MAQSURAH) {
      const isAlif = previous?.vowel === 'fathah' && !letter.vowel && !letter.sukun;
      letter.char = isAlif ? 'ا' : 'ي';
    }
    letters.push(letter);
  }
  return letters;
}

function findAllahLamIndex(letters: readonly Letter[]): number {
  return letters.findIndex(
    (letter, index) =>
      letter.char === 'ل' &&
      letter.hasShaddah &&
      index > 0 &&
      /^للهم?$/.test(getSkeleton(letters.slice(index - 1))),
  );
}

/** Parses one word of Tanzil's Uthmani text into letters with their marks. */
export function parseWord(text: string): ParsedWord {
  const isOpeningLetters = !VOWEL_PATTERN.test(text);
  const spelledText = isOpeningLetters
    ? [...text].map((char) => OPENING_LETTER_NAMES[char] ?? '').join('')
    : text;
  const letters = resolveSpelling(readLetters(spelledText));
  const allahLamIndex = findAllahLamIndex(letters);
  if (allahLamIndex >= 0) letters.splice(allahLamIndex + 1, 0, createLetter('ا', 'unwritten'));
  return { letters, isOpeningLetters, allahLamIndex };
}

export type Vowel = 'fathah' | 'dammah' | 'kasrah';

export const HAMZAT_WASL = 'ٱ';

export interface Letter {
  /** The letter as it sounds: every hamzah is ء, every alif is ا, and every ya is ي. */
  char: string;
  vowel: Vowel | null;
  hasTanween: boolean;
  hasShaddah: boolean;
  /** `null` also on a vowelless letter that is written bare: a madd, hidden or merged letter. */
  sukun: 'written' | 'stop' | null;
  /** How the letter is written, where that decides a rule. */
  spelling: 'full' | 'small' | 'unwritten' | 'stop-only' | 'iwad' | 'imalah';
}

export function createLetter(char: string, spelling: Letter['spelling'] = 'full'): Letter {
  return { char, vowel: null, hasTanween: false, hasShaddah: false, sukun: null, spelling };
}

/** The letters without their marks. Exception tables identify words by this. */
export function getSkeleton(letters: readonly Letter[]): string {
  return letters.map((letter) => letter.char).join('');
}

/** Alif, vowelless waw after dammah, or vowelless ya after kasrah. */
export function isMaddLetter(letter: Letter, previous: Letter | undefined): boolean {
  if (letter.vowel || letter.hasShaddah) return false;
  return (
    letter.char === 'ا' ||
    (letter.char === 'و' && previous?.vowel === 'dammah') ||
    (letter.char === 'ي' && previous?.vowel === 'kasrah')
  );
}

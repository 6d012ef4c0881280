import { toAsciiDigits } from '../../text/digits';
import { normalizeSpelling } from '../../text/normalize';

export interface Word {
  /** Lowercase, with its harakat and diacritics. */
  raw: string;
  normalized: string;
}

const APOSTROPHES = /['`´‘’ʻʼʾʿ]/g;
const INVISIBLE_CHARACTERS =
  /[\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]|\u200D/g;
const NUMBER_RANGE_DASH = /(\d) ?[-‐–—~] ?(?=\d)/g;
/** A hyphenated article, also when assimilated to a sun letter: al-, l-, ash-sh, an-n. */
const HYPHENATED_ARTICLE = /(^|[ -])(?:[aeu]?l-|[aeu](sh|th|dh|sy|[tdrzsn])-(?=\2))/g;
const LIST_PUNCTUATION = /[,،;؛&+\n]/g;
const ALTERNATIVE_PUNCTUATION = /[/\\|]/g;
/** A negative number, a decimal, an ayah reference, or a run without spaces or punctuation. */
const WORD = /^-\d+|\d{1,9}[.:]\d+|[^\s.:!?؟۔…"“”«»()[\]{}﴾﴿_*•·\u200C‐–—-]+/g;

export function createWord(raw: string): Word {
  return { raw, normalized: normalizeSpelling(raw) };
}

/** Splits `text` into words. List punctuation becomes "," and a slash becomes "/". */
export function splitAnswerWords(text: string): Word[] {
  const spacedText = toAsciiDigits(text.replace(APOSTROPHES, '').normalize('NFKC'))
    .toLowerCase()
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(NUMBER_RANGE_DASH, '$1 to ')
    .replace(HYPHENATED_ARTICLE, ' ')
    .replace(LIST_PUNCTUATION, ' , ')
    .replace(ALTERNATIVE_PUNCTUATION, ' / ');
  return (spacedText.match(WORD) ?? []).map(createWord);
}

import { toAsciiDigits } from '../../text/digits';

/** Byte order marks, soft hyphens, zero-width spaces and bidirectional controls. */
const INVISIBLE_CHARACTERS =
  /[\uFEFF\u00AD\u061C\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069]/g;
const DIACRITICS_AND_TATWEEL = /\p{M}|\u0640/gu;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '');
}

/** Applies no Unicode normalization, which would reorder the marks of Qur'anic text. */
export function collapseWhitespace(text: string): string {
  return removeInvisibleCharacters(text).replace(/\s+/g, ' ').trim();
}

/** For comparison only: lower case, ASCII digits, and no diacritics, hamzah marks or tatweel. */
export function foldText(text: string): string {
  const letters = text.normalize('NFKD').replace(DIACRITICS_AND_TATWEEL, '').replace(/ٱ/g, 'ا');
  return toAsciiDigits(collapseWhitespace(letters)).toLowerCase();
}

export function splitLines(text: string): string[] {
  return text.split(/\r\n|[\n\r\v\u2028\u2029]/);
}

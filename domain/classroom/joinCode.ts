import { getRandomIndex, type RandomSource } from '../random';
import { toAsciiDigits } from '../text/digits';

/** A-Z and 2-9 without the look-alikes O, 0, I and 1. */
const JOIN_CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
export const JOIN_CODE_LENGTH = 6;

/** Whitespace, dashes, dots, tatweel and the invisible bidi marks that chat apps insert. */
const SEPARATORS = /[\s._\-\u0640\u061c\u200b-\u2015\u202a-\u202e\u2066-\u2069\u2212]/g;
const JOIN_LINK = /\/join\/([A-Za-z0-9-]+)/;

/** Converts a typed or pasted code, or a join link, to its stored form. Does not validate it. */
export function normalizeJoinCode(input: string): string {
  const code = JOIN_LINK.exec(input)?.[1] ?? input;
  return toAsciiDigits(code).replace(SEPARATORS, '').toUpperCase();
}

export function generateJoinCode(random: RandomSource): string {
  return Array.from({ length: JOIN_CODE_LENGTH }, () =>
    JOIN_CODE_ALPHABET.charAt(getRandomIndex(JOIN_CODE_ALPHABET.length, random)),
  ).join('');
}

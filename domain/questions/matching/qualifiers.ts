import { LETTER_SETS } from '../../../content/glossary/letters';
import { COUNTS_BY_TERM_ID } from '../../../content/glossary/termCounts';
import { getSortedKey } from './glossaryIndex';
import { getLetterSetKeys } from './letterLists';
import { getTermGroups } from './termGroups';
import { getPrimaryValue, type Token } from './token';

/** A waw or ya can be a consonant, so only these sets are madd letters in every context. */
const MADD_LETTER_SET_KEYS = ['ا', getSortedKey(LETTER_SETS.madd?.letters ?? '')];

function omitTerms(tokens: readonly Token[], termIds: readonly string[]): Token[] {
  return tokens.filter(({ kind, value }) => kind !== 'term' || !termIds.includes(value));
}

/** The term id, if `tokens` are one rule and lengths that it has: "madd tabi'i, 2 counts". */
export function findTermWithTrueLength(tokens: readonly Token[]): string | undefined {
  const lengths = tokens.filter(({ kind }) => kind === 'number').map(({ value }) => Number(value));
  if (lengths.length === 0) return undefined;
  const nameTokens = omitTerms(tokens, ['count']).filter(({ kind }) => kind !== 'number');
  const [term, ...otherItems] = getTermGroups(nameTokens).flat();
  if (!term || otherItems.length > 0) return undefined;
  const trueLengths = COUNTS_BY_TERM_ID[term.value] ?? [];
  return lengths.every((length) => trueLengths.includes(length)) ? term.value : undefined;
}

/** The letter set's key, if `items` correctly call letters madd letters: "alif maddiyyah". */
export function findMaddLetterSetKey(items: readonly Token[]): string | undefined {
  if (!items.some(({ value }) => value === 'madd')) return undefined;
  const letters = omitTerms(items, ['madd', 'letter']);
  if (letters.some(({ kind }) => kind !== 'letter')) return undefined;
  return getLetterSetKeys(letters).find((key) => MADD_LETTER_SET_KEYS.includes(key));
}

/** The letter, if `groups` are one letter followed by its sign: "dal sakinah". */
export function findDescribedLetter(groups: readonly Token[][]): string | undefined {
  if (groups.length !== 1) return undefined;
  const [letter, sign, ...otherItems] = omitTerms(groups.flat(), ['letter']);
  if (letter?.kind !== 'letter' || otherItems.length > 0) return undefined;
  return sign?.value === 'sukoon' || sign?.value === 'mushaddad'
    ? getPrimaryValue(letter)
    : undefined;
}

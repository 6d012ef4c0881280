import { getGlossaryIndex, getSortedKey } from './glossaryIndex';
import { getPrimaryValue, type Token } from './token';

/** Every set of letters that `tokens` can name, largest first. */
function expandLetterSets(tokens: readonly Token[]): string[] {
  // "ha" is ه or ح. Other letters in a list show which; a lone name has only its usual meaning.
  const primaryLetters = new Set(tokens.map(getPrimaryValue));
  if (primaryLetters.size <= 1) return [...primaryLetters];

  const useCountByName = new Map<string, number>();
  let letterSets = [''];
  for (const { value: letters } of tokens) {
    const useCount = useCountByName.get(letters) ?? 0;
    // Further repetitions cannot add a letter, so skipping them bounds the work.
    if (useCount === letters.length) continue;
    useCountByName.set(letters, useCount + 1);
    const extendedSets = letterSets.flatMap((letterSet) =>
      [...letters].map((letter) => [...new Set(letterSet + letter)].sort().join('')),
    );
    letterSets = [...new Set(extendedSets)];
  }
  return letterSets
    .filter((letterSet) => letterSet.length > 1)
    .sort((first, second) => second.length - first.length)
    .map(getSortedKey);
}

/**
 * Returns a key for each set of letters that `tokens` can mean, likeliest first. A reading that
 * is one of the glossary's letter sets excludes the others.
 */
export function getLetterSetKeys(tokens: readonly Token[]): string[] {
  const keys = expandLetterSets(tokens);
  if (tokens.length > 2 && tokens[tokens.length - 2]?.mayBeConjunction) {
    keys.push(...expandLetterSets(tokens.filter((token) => !token.mayBeConjunction)));
  }
  const glossaryKey = keys.find((key) => getGlossaryIndex().letterSetKeys.has(key));
  return glossaryKey ? [glossaryKey] : keys;
}

/** Reads `text` as distinct letters typed without spaces, such as "قطبدج". */
export function getJoinedLetterSetKey(text: string): string | undefined {
  const isLetterRun = /^[ء-ي]{2,}$/.test(text) && new Set(text).size === text.length;
  return isLetterRun ? getSortedKey(text) : undefined;
}

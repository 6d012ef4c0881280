import { getGlossaryIndex, getSortedKey } from './glossaryIndex';
import { getPrimaryValue, type Token } from './token';

/** The letters that each name can add. A name repeated for each of its letters adds them all. */
function getLetterChoices(tokens: readonly Token[]): string[][] {
  const useCounts = new Map<string, number>();
  for (const { value } of tokens) useCounts.set(value, (useCounts.get(value) ?? 0) + 1);
  return [...useCounts].flatMap(([letters, useCount]) =>
    useCount >= letters.length ? [[letters]] : Array.from({ length: useCount }, () => [...letters]),
  );
}

/** Every set of letters that `tokens` can name, largest first. */
function expandLetterSets(tokens: readonly Token[]): string[] {
  // "ha" is ه or ح. Other letters in a list show which; a lone name has only its usual meaning.
  const primaryLetters = new Set(tokens.map(getPrimaryValue));
  if (primaryLetters.size <= 1) return [...primaryLetters];

  let letterSets = [''];
  for (const choices of getLetterChoices(tokens)) {
    letterSets = letterSets.flatMap((letterSet) => choices.map((choice) => letterSet + choice));
  }
  return letterSets
    .map((letterSet) => new Set(letterSet))
    .filter((letterSet) => letterSet.size > 1)
    .sort((first, second) => second.size - first.size)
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

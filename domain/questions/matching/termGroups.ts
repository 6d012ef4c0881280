import { getGlossaryIndex, getSortedKey } from './glossaryIndex';
import { getPrimaryValue, isSeparator, type Token } from './token';

const MAX_COMPOUND_LENGTH = 4;

function readCompound(
  tokens: readonly Token[],
  index: number,
): { termId: string; tokenCount: number } | undefined {
  const maxTokenCount = Math.min(MAX_COMPOUND_LENGTH, tokens.length - index);
  for (let tokenCount = maxTokenCount; tokenCount > 0; tokenCount--) {
    const key = getSortedKey(tokens.slice(index, index + tokenCount).map(getPrimaryValue));
    const termId = getGlossaryIndex().termIdByCompoundKey.get(key);
    if (termId) return { termId, tokenCount };
  }
  return undefined;
}

/** Replaces each run of tokens that names one term, such as "madd wajib muttasil", with it. */
function combineCompounds(tokens: readonly Token[]): Token[] {
  const combined: Token[] = [];
  let nextIndex = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < nextIndex) continue;
    const compound = readCompound(tokens, index);
    combined.push(compound ? { kind: 'term', value: compound.termId } : token);
    nextIndex = index + (compound?.tokenCount ?? 1);
  }
  return combined;
}

/** Splits `tokens` into the items of a list, keeping only their terms, letters and numbers. */
export function getTermGroups(tokens: readonly Token[]): Token[][] {
  let group: Token[] = [];
  const groups = [group];
  for (const token of tokens) {
    if (isSeparator(token)) {
      group = [];
      groups.push(group);
    } else if (['term', 'letter', 'number'].includes(token.kind)) {
      group.push(token);
    }
  }
  return groups.map(combineCompounds);
}

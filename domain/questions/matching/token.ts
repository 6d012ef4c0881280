export type TokenKind =
  | 'term'
  | 'letter'
  | 'number'
  | 'article'
  | 'preamble'
  | 'filler'
  | 'and'
  | 'or'
  | 'range'
  | 'unknown';

export interface Token {
  kind: TokenKind;
  /**
   * `term`: its id. `letter`: every letter that the name can mean, likeliest first.
   * `number`: ASCII digits. Otherwise the normalized word.
   */
  value: string;
  /** Set on a و between letters, which is either a listed letter or "and". */
  mayBeConjunction?: boolean;
}

export const AND_TOKEN: Token = { kind: 'and', value: '' };

export function isSeparator(token: Token): boolean {
  return token.kind === 'and' || token.kind === 'or';
}

/** A token's value, with an ambiguous letter name reduced to its usual meaning. */
export function getPrimaryValue(token: Token): string {
  return token.kind === 'letter' ? token.value.charAt(0) : token.value;
}

/** The ways to type one meaning. Each field is a comma-separated list. */
export interface Spellings {
  /** English words. They match only as spelled here. */
  en?: string;
  /** Transliterations. Doubled letters, long vowels and apostrophes need no entry of their own. */
  latin?: string;
  /** Arabic script without harakat. A single word needs no entry with the article. */
  ar?: string;
}

export interface GlossaryTerm extends Spellings {
  /** Comma-separated combinations of term ids and letters that mean this term, in any order. */
  compounds?: string;
}

/** Terms by id. */
export type GlossaryTerms = Readonly<Record<string, GlossaryTerm>>;

export function splitList(list: string | undefined): string[] {
  return list ? list.split(/[,،] /) : [];
}

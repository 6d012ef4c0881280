import { FUNCTION_WORDS } from '../../../content/glossary/functionWords';
import { splitList, type Spellings } from '../../../content/glossary/glossaryEntry';
import {
  DIACRITIC_LETTER_NAMES,
  LETTER_NAMES,
  LETTER_SETS,
} from '../../../content/glossary/letters';
import { DUAL_WORDS, NUMBER_WORDS } from '../../../content/glossary/numbers';
import { GLOSSARY_TERMS, TERM_ID_BY_SIGN } from '../../../content/glossary/terms';
import { normalizeSpelling } from '../../text/normalize';
import { getArabicKey, getConsonantSkeleton, getPhoneticKey } from './phoneticKeys';
import { AND_TOKEN, type Token, type TokenKind } from './token';

export interface GlossaryIndex {
  /** Spellings that normalization would erase or confuse. */
  tokensByRawSpelling: Map<string, Token[]>;
  /** Normalized spellings, with the words of a phrase joined. */
  tokensBySpelling: Map<string, Token[]>;
  tokensByPhoneticKey: Map<string, Token[]>;
  /** `null` marks a skeleton that two meanings share. */
  tokensBySkeleton: Map<string, Token[] | null>;
  termIdByCompoundKey: Map<string, string>;
  letterSetKeys: Set<string>;
}

interface IndexEntry {
  spellings: Spellings;
  tokens: Token[];
}

/** An order-independent key for a list of term ids or letters. */
export function getSortedKey(values: Iterable<string>): string {
  return [...values].sort().join(' ');
}

function createEntry(kind: TokenKind, value: string | number, spellings: Spellings): IndexEntry {
  return { spellings, tokens: [{ kind, value: String(value) }] };
}

function getComposedNumberEntries(unit: number): IndexEntry[] {
  const { en, ar } = NUMBER_WORDS[unit] ?? {};
  return [
    createEntry('number', 20 + unit, { en: `twenty ${en}` }),
    ...splitList(ar).flatMap((word) => [
      createEntry('number', 10 + unit, { ar: `${word} عشر، ${word} عشرة` }),
      createEntry('number', 20 + unit, { ar: `${word} وعشرون، ${word} وعشرين` }),
    ]),
  ];
}

function getIndexEntries(): IndexEntry[] {
  return [
    ...Object.entries(GLOSSARY_TERMS).map(([id, term]) => createEntry('term', id, term)),
    ...Object.entries(LETTER_NAMES).map(([letters, en]) => createEntry('letter', letters, { en })),
    ...Object.values(LETTER_SETS).map((spellings): IndexEntry => ({
      spellings,
      tokens: [...spellings.letters].map((value) => ({ kind: 'letter', value })),
    })),
    ...Object.entries(NUMBER_WORDS).map(([value, words]) => createEntry('number', value, words)),
    ...[1, 2, 3, 4, 5, 6, 7, 8, 9].flatMap(getComposedNumberEntries),
    ...Object.entries(DUAL_WORDS).map(([termId, spellings]): IndexEntry => ({
      spellings,
      tokens: [
        { kind: 'number', value: '2' },
        { kind: 'term', value: termId },
      ],
    })),
    ...Object.entries(FUNCTION_WORDS).flatMap(([kind, words]) =>
      splitList(normalizeSpelling(words)).map((en) => createEntry(kind as TokenKind, en, { en })),
    ),
  ];
}

function getNormalizedSpellings(list = ''): string[] {
  return splitList(normalizeSpelling(list)).map((spelling) => spelling.replace(/[ ']/g, ''));
}

function addEntry(index: GlossaryIndex, { spellings, tokens }: IndexEntry): void {
  for (const spelling of [spellings.en, spellings.ar].flatMap(getNormalizedSpellings)) {
    index.tokensBySpelling.set(getArabicKey(spelling), tokens);
  }
  for (const spelling of getNormalizedSpellings(spellings.latin)) {
    index.tokensBySpelling.set(spelling, tokens);
    index.tokensByPhoneticKey.set(getPhoneticKey(spelling), tokens);
    const skeleton = getConsonantSkeleton(spelling);
    if (!skeleton) continue;
    const existing = index.tokensBySkeleton.get(skeleton);
    index.tokensBySkeleton.set(
      skeleton,
      existing === undefined || existing === tokens ? tokens : null,
    );
  }
}

function buildRawSpellingIndex(): Map<string, Token[]> {
  const tokensByRawSpelling = new Map<string, Token[]>([
    [',', [AND_TOKEN]],
    ['/', [{ kind: 'or', value: '' }]],
  ]);
  for (const [sign, value] of Object.entries(TERM_ID_BY_SIGN)) {
    tokensByRawSpelling.set(sign, [{ kind: 'term', value }]);
  }
  for (const [value, names] of Object.entries(DIACRITIC_LETTER_NAMES)) {
    for (const name of splitList(names)) tokensByRawSpelling.set(name, [{ kind: 'letter', value }]);
  }
  return tokensByRawSpelling;
}

function buildGlossaryIndex(): GlossaryIndex {
  const index: GlossaryIndex = {
    tokensByRawSpelling: buildRawSpellingIndex(),
    tokensBySpelling: new Map(),
    tokensByPhoneticKey: new Map(),
    tokensBySkeleton: new Map(),
    termIdByCompoundKey: new Map(
      Object.entries(GLOSSARY_TERMS).flatMap(([id, { compounds }]) =>
        splitList(compounds).map((compound) => [getSortedKey(compound.split(' ')), id] as const),
      ),
    ),
    letterSetKeys: new Set(Object.values(LETTER_SETS).map(({ letters }) => getSortedKey(letters))),
  };
  for (const entry of getIndexEntries()) addEntry(index, entry);
  return index;
}

let glossaryIndex: GlossaryIndex | undefined;

/** Builds the index on first use, so that importing the matcher adds no work to app start. */
export function getGlossaryIndex(): GlossaryIndex {
  glossaryIndex ??= buildGlossaryIndex();
  return glossaryIndex;
}

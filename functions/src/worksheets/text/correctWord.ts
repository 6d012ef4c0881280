import { distance } from 'fastest-levenshtein';
import { hasLetters } from '../../../../domain/text/direction';
import type { OcrWord } from '../recognition/ocrEngine';
import { isKnownWord, isVocabularyWord, type Lexicon } from './lexicon';
import { getArabicSkeleton, splitToken } from './spelling';

export interface ScannedWord {
  text: string;
  isUncertain: boolean;
  /** Set on a word of an Arabic line that is printed with vowel signs. */
  isVowelled?: boolean;
}

export function joinWords(words: ScannedWord[]): string {
  return words.map((word) => word.text).join(' ');
}

const MIN_KNOWN_WORD_CONFIDENCE = 45;
const MIN_SHORT_WORD_CONFIDENCE = 75;
const MIN_UNKNOWN_WORD_CONFIDENCE = 85;
const MIN_EDITABLE_LENGTH = 4;

/** What the English model reads, and what was printed. It expects a `u` after every `q`. */
const LATIN_CONFUSIONS: [RegExp, string][] = [
  [/qg|gq/g, 'q'],
  [/g(?!h)/g, 'q'],
  [/^[l1|]I?|^Il/g, 'I'],
  [/(?<=.)[I1|]/g, 'l'],
  [/^O/g, 'Q'],
  [/rn/g, 'm'],
];

function correctLatinWord(word: string, { vocabulary }: Lexicon): string {
  let candidates = [word];
  for (const [pattern, replacement] of LATIN_CONFUSIONS) {
    candidates = [
      ...new Set(candidates.flatMap((text) => [text, text.replace(pattern, replacement)])),
    ];
  }
  // Transliterations vary in long vowels, and the teacher's own spelling is kept.
  const isTerm = (text: string): boolean =>
    text.length > 2 &&
    [text, text.replace(/aa/g, 'a')].some((spelling) => vocabulary.has(spelling.toLowerCase()));
  return candidates.find(isTerm) ?? word;
}

function getOnlyItem(items: string[]): string | undefined {
  return items.length === 1 ? items[0] : undefined;
}

function correctArabicWord(word: string, { vocabulary, wordsBySkeleton }: Lexicon): string {
  const sameShapeWords = wordsBySkeleton.get(getArabicSkeleton(word)) ?? [];
  const nearWords = [...vocabulary].filter(
    (candidate) => word.length >= MIN_EDITABLE_LENGTH && distance(candidate, word) === 1,
  );
  return (
    getOnlyItem(sameShapeWords.filter((candidate) => vocabulary.has(candidate))) ??
    getOnlyItem(nearWords) ??
    word
  );
}

/** OCR often misses the space after a letter that does not join the next one. */
function restoreSpace(word: string, { vocabulary }: Lexicon): string | undefined {
  const splits = [...word.matchAll(/(?<=.[ادذرزوة])(?=.{3})/g)]
    .map(({ index }) => [word.slice(0, index), word.slice(index)])
    .filter((parts) => parts.every((part) => vocabulary.has(part)));
  return getOnlyItem(splits.map((parts) => parts.join(' ')));
}

/** Corrects a misread Tajweed term. A guess at an Arabic word stays marked as uncertain. */
export function correctWord({ text, confidence }: OcrWord, lexicon: Lexicon): ScannedWord {
  const { prefix, word, suffix } = splitToken(
    text.replace(/^[1|](?=[dkqgz][a-z]{3}|[fnst]$)/, 'I'),
  );
  if (word === '' || isVocabularyWord(lexicon, word)) {
    // Nearly any misreading of one or two Arabic letters is also a word.
    const isShortArabic = word.length <= 2 && hasLetters(word, 'rtl');
    const minConfidence = isShortArabic ? MIN_SHORT_WORD_CONFIDENCE : MIN_KNOWN_WORD_CONFIDENCE;
    return { text: prefix + word + suffix, isUncertain: confidence < minConfidence };
  }
  const isUncertain = confidence < MIN_UNKNOWN_WORD_CONFIDENCE;
  if (!hasLetters(word, 'rtl')) {
    const corrected = correctLatinWord(word, lexicon);
    return { text: prefix + corrected + suffix, isUncertain: isUncertain && corrected === word };
  }
  if (isKnownWord(lexicon, word)) return { text, isUncertain };
  const corrected =
    restoreSpace(word, lexicon) ?? (isUncertain ? correctArabicWord(word, lexicon) : word);
  return { text: prefix + corrected + suffix, isUncertain: isUncertain || corrected !== word };
}

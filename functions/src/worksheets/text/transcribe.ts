import type { Language } from '../../../../domain/language';
import {
  isBoilerplate,
  isInstruction,
  isQuestionText,
  isSectionTitle,
} from '../../../../domain/questions/parsing/phrases';
import { tokenizeLines } from '../../../../domain/questions/parsing/tokenizeLines';
import { UNREAD_MARK } from '../../../../domain/questions/unreadText';
import type { ScannedLine } from '../recognition/readPage';
import { joinWords, type ScannedWord } from './correctWord';
import { parseListMarker } from './listMarkers';
import { buildOutline, type OutlineItem, type OutlineOption } from './outline';

import { TRUE_FALSE_MARKER } from './trueFalseMarker';

/** In glyph heights. */
const MAX_KEY_LINE_DISTANCE = 4;
const LABELS = { en: 'abcdefgh', ar: 'أبجدهوزح' };

function isKeyHeading({ segments }: ScannedLine): boolean {
  const [heading = ''] = joinWords(segments[0] ?? []).split(/[^\p{L} ]/u);
  return tokenizeLines([heading])[0]?.kind === 'keyHeading';
}

/** Adds `UNREAD_MARK` to an empty text, and to one that differs from another only by unread vowels. */
function markRepeatedOptions(texts: string[]): string[] {
  const usedTexts = new Set(['']);
  return texts.map((readText) => {
    let text = readText;
    while (usedTexts.has(text)) text = `${text} ${UNREAD_MARK}`.trim();
    usedTexts.add(text);
    return text;
  });
}

/** Keeps the printed labels if they are all read and distinct, because a key refers to them. */
function transcribeOptions(readOptions: OutlineOption[], language: Language): string[] {
  const options =
    readOptions.length === 1 ? [...readOptions, { labelIndex: null, text: '' }] : readOptions;
  const labelIndexes = new Set(options.flatMap((option) => option.labelIndex ?? []));
  const hasReliableLabels = labelIndexes.size === options.length && options[0]?.labelIndex === 0;
  // The parser would drop an empty option, and a question with two equal options.
  const texts = markRepeatedOptions(options.map((option) => option.text));
  return options.map((option, index) => {
    const text = texts[index];
    const label = LABELS[language][hasReliableLabels ? (option.labelIndex ?? index) : index];
    return label ? `${label}) ${text}` : `- ${text}`;
  });
}

/**
 * Matches key entries to questions by position, so the counts must be equal. An entry is omitted
 * if OCR was unsure of it or its printed number differs from its question's.
 */
function transcribeKey(
  keyLines: ScannedLine[],
  questions: OutlineItem[],
  language: Language,
): string[] {
  const [heading = [], ...segments] = keyLines.flatMap((line) => line.segments);
  const headingLength = heading.findIndex((word) => word.text.endsWith(':')) + 1 || heading.length;
  const entries = [heading.slice(headingLength), ...segments].filter((words) => words.length > 0);
  if (entries.length !== questions.length) return [];
  return entries.flatMap((words: ScannedWord[], index) => {
    const marker = parseListMarker(joinWords(words), language);
    if (!marker?.content) return [];
    const keyWords = words.slice(-marker.content.split(' ').length);
    const questionMarker = questions[index]?.marker;
    const hasOtherNumber =
      marker.kind === 'number' &&
      questionMarker?.kind === 'number' &&
      marker.value !== questionMarker.value;
    return hasOtherNumber || keyWords.some((word) => word.isUncertain)
      ? []
      : `${index + 1}. ${marker.content}`;
  });
}

function readsAsQuestion({ text, options }: OutlineItem): boolean {
  if (isBoilerplate(text.replace(/^_+/, ''))) return false;
  return options.length > 0 || isQuestionText(text);
}

/** An unnumbered item counts if OCR lost its number, or if the page is a list of such questions. */
function selectQuestions(items: OutlineItem[]): OutlineItem[] {
  const firstNumberedIndex = items.findIndex((item) => item.marker);
  const isUnnumberedList =
    firstNumberedIndex < 0 && items.filter(readsAsQuestion).length > Math.max(1, items.length / 3);
  return items.filter((item, index) => {
    if (item.options.length > 0) return true;
    if (isInstruction(item.text) || !/\p{L}{2}/u.test(item.text)) return false;
    if (item.marker || item.text.endsWith(TRUE_FALSE_MARKER)) return !isSectionTitle(item.text);
    const followsNumberedItem = firstNumberedIndex >= 0 && index > firstNumberedIndex;
    return (followsNumberedItem || isUnnumberedList) && readsAsQuestion(item);
  });
}

function normalizePunctuation(text: string): string {
  return text.replace(/___(?:[ .]*___)+/g, '___').replace(/ ([.,،?؟])(?= |$)/g, '$1');
}

/** Rewrites a scanned page as the clean, consecutively numbered text that the line parser reads. */
export function transcribePage(lines: ScannedLine[], language: Language): string[] {
  const headingIndex = lines.findIndex(isKeyHeading);
  const keyStart = headingIndex < 0 ? lines.length : headingIndex;
  const footerIndex = lines.findIndex(
    (line, index) => index > keyStart && line.distanceAbove > MAX_KEY_LINE_DISTANCE,
  );
  const keyLines = lines.slice(keyStart, footerIndex < 0 ? undefined : footerIndex);

  const items = buildOutline(lines.slice(0, keyStart), language);
  const questions = selectQuestions(items);
  const body = items.flatMap((item) => {
    const text = normalizePunctuation(item.text);
    const number = questions.indexOf(item) + 1;
    return number > 0
      ? ['', `Q${number}. ${text}`, ...transcribeOptions(item.options, language)]
      : ['', text];
  });
  return [...body, '', 'Answer key:', ...transcribeKey(keyLines, questions, language)];
}

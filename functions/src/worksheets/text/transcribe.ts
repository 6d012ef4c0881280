import type { Language } from '../../../../domain/language';
import {
  hasQuestionSyntax,
  isBoilerplate,
  isInstruction,
} from '../../../../domain/questions/parsing/phrases';
import { tokenizeLines } from '../../../../domain/questions/parsing/tokenizeLines';
import type { ScannedLine } from '../recognition/readPage';
import type { ScannedWord } from './correctWord';
import { parseListMarker } from './listMarkers';
import { buildOutline, joinWords, type OutlineItem, type OutlineOption } from './outline';

const LABELS = { en: 'abcdefgh', ar: 'أبجدهوزح' };

function isKeyHeading({ segments }: ScannedLine): boolean {
  const [heading = ''] = joinWords(segments[0] ?? []).split(/[^\p{L} ]/u);
  return tokenizeLines([heading])[0]?.kind === 'keyHeading';
}

/** Keeps the printed labels if they are all read and distinct, because a key refers to them. */
function transcribeOptions(options: OutlineOption[], language: Language): string[] {
  const labelIndexes = new Set(options.flatMap((option) => option.labelIndex ?? []));
  const hasReliableLabels = labelIndexes.size === options.length && options[0]?.labelIndex === 0;
  return options.map(({ labelIndex, text }, index) => {
    const label = LABELS[language][hasReliableLabels ? (labelIndex ?? index) : index];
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

/** Rewrites a scanned page as the clean, consecutively numbered text that the line parser reads. */
export function transcribePage(lines: ScannedLine[], language: Language): string[] {
  const headingIndex = lines.findIndex(isKeyHeading);
  const keyStart = headingIndex < 0 ? lines.length : headingIndex;
  const footerIndex = lines.findIndex((line, index) => index > keyStart && line.distanceAbove > 4);
  const items = buildOutline(lines.slice(0, keyStart), language);
  const firstNumberedIndex = items.findIndex((item) => item.marker);

  const questions: OutlineItem[] = [];
  const transcript = items.flatMap((item, index) => {
    const text = item.text.replace(/___(?:[ .]*___)+/g, '___').replace(/ ([.,،?؟])(?= |$)/g, '$1');
    const hasLostNumber =
      firstNumberedIndex >= 0 &&
      index > firstNumberedIndex &&
      hasQuestionSyntax(text) &&
      !isBoilerplate(text);
    const isQuestion =
      item.options.length > 0 ||
      ((item.marker !== null || hasLostNumber) && !isInstruction(text) && /\p{L}{2}/u.test(text));
    if (!isQuestion) return ['', text];
    questions.push(item);
    return ['', `Q${questions.length}. ${text}`, ...transcribeOptions(item.options, language)];
  });
  const keyLines = lines.slice(keyStart, footerIndex < 0 ? undefined : footerIndex);
  return [...transcript, '', 'Answer key:', ...transcribeKey(keyLines, questions, language)];
}

import type { Language } from '../../../../domain/language';
import {
  hasQuestionSyntax,
  isBoilerplate,
  isInstruction,
  isSectionTitle,
} from '../../../../domain/questions/parsing/phrases';
import { getLabelIndex, parseOptionLine } from '../../../../domain/questions/parsing/optionSyntax';
import { hasLetters } from '../../../../domain/text/direction';
import type { ScannedLine } from '../recognition/readPage';
import { joinWords } from './correctWord';
import { parseListMarker, type ListMarker } from './listMarkers';
import { joinPromptSegments, TRUE_FALSE_MARKER } from './trueFalseMarker';

export interface OutlineOption {
  /** The zero-based index that the printed label denotes, if it was read. */
  labelIndex: number | null;
  text: string;
}

/** A question or a paragraph of other text, with its wrapped lines joined. */
export interface OutlineItem {
  /** `null` for text that has no number. */
  marker: ListMarker | null;
  indent: number;
  text: string;
  options: OutlineOption[];
}

interface MarkedLine extends ScannedLine {
  texts: string[];
  marker: ListMarker | null;
}

// In glyph heights.
const INDENT_TOLERANCE = 0.6;
const MAX_LINE_DISTANCE = 3.4;
const MAX_OPTION_DISTANCE = 5;
const MAX_WRAPPED_WORD_WIDTH = 7;
const MAX_QUESTION_INDENT = 4;
const MAX_LABEL_WIDTH = 1.8;

function isOptionLine(
  line: MarkedLine,
  item: OutlineItem,
  previous: MarkedLine,
  next: MarkedLine | undefined,
  language: Language,
): boolean {
  const { marker, indent, texts } = line;
  const startsColumn = line.distanceAbove === Infinity;
  if (line.distanceAbove > MAX_OPTION_DISTANCE && !startsColumn) return false;
  const isIndented = indent > item.indent + INDENT_TOLERANCE;
  const isSecondLabel = (other?: ListMarker | null): boolean =>
    other?.kind === 'label' && other.value === 1;
  const precedesSecondOption =
    isSecondLabel(parseListMarker(texts[1] ?? '', language)) ||
    (isSecondLabel(next?.marker) && Math.abs((next?.indent ?? 0) - indent) < INDENT_TOLERANCE);

  if (marker && isInstruction(marker.content)) return false;
  if (marker?.kind === 'label') {
    // The Arabic digits ١ and ٥ read as the labels ا and ه.
    const mayBeNumber = language === 'ar' && marker.value !== item.options.length;
    const mayBeFirstNumber = language === 'ar' && marker.value === 0 && !precedesSecondOption;
    return (isIndented && item.marker !== null) || !(mayBeNumber || mayBeFirstNumber);
  }
  if (!isIndented || isInstruction(item.text)) return false;
  if (precedesSecondOption) return true;
  if (item.options.length > 0) {
    const offset = indent - previous.indent;
    // A line whose label is partly lost starts later. One that starts well earlier is a question.
    return marker ? offset > -MAX_LABEL_WIDTH : Math.abs(offset) < INDENT_TOLERANCE;
  }
  const hasLaterLabel = texts
    .slice(1)
    .some((text) => parseListMarker(text, language)?.kind === 'label');
  if (hasLaterLabel) return true;
  return (
    marker !== null &&
    item.marker !== null &&
    !hasQuestionSyntax(joinPromptSegments(texts)) &&
    /\p{L}|\d/u.test(marker.content)
  );
}

/** An ayah that is set on its own indented or centered line below a prompt. */
function isDisplayedQuotation(
  { indent, distanceAbove, texts }: MarkedLine,
  item: OutlineItem,
): boolean {
  if (!item.marker || item.options.length > 0 || distanceAbove > MAX_OPTION_DISTANCE) return false;
  const text = texts.join(' ');
  const isIntroduced = item.text.endsWith(':') || !hasLetters(item.text, 'rtl');
  return (
    isIntroduced &&
    indent > item.indent + INDENT_TOLERANCE &&
    hasLetters(text, 'rtl') &&
    !hasLetters(text, 'ltr')
  );
}

function isContinuation(line: MarkedLine, item: OutlineItem, previous: MarkedLine): boolean {
  const text = joinPromptSegments(line.texts);
  if (isDisplayedQuotation(line, item)) return true;
  if (line.distanceAbove > MAX_LINE_DISTANCE) return false;
  if (text === TRUE_FALSE_MARKER) return true;
  if (isSectionTitle(text) || isInstruction(text) || isBoilerplate(text)) return false;
  if (item.options.length > 0) return line.indent > previous.indent + INDENT_TOLERANCE;
  if (item.marker && line.indent > item.indent + INDENT_TOLERANCE)
    return !(line.marker && isInstruction(item.text));
  return (
    !line.marker && previous.remainingWidth < MAX_WRAPPED_WORD_WIDTH && !/[.?؟):_]$/.test(item.text)
  );
}

function toOptions(texts: string[], language: Language): OutlineOption[] {
  const options: OutlineOption[] = [];
  for (const text of texts) {
    const previous = options.at(-1);
    const marker = parseListMarker(text, language);
    // A tab after a label puts the label and its text in separate segments.
    const inlineOptions = parseOptionLine(text);
    if (previous?.text === '') previous.text = text;
    else if (inlineOptions.length > 1)
      options.push(
        ...inlineOptions.map((option) => ({
          labelIndex: getLabelIndex(option.label),
          text: option.text,
        })),
      );
    else
      options.push({
        labelIndex: marker?.kind === 'label' ? marker.value : null,
        text: marker?.content ?? text,
      });
  }
  return options;
}

function startItem({ marker, indent, texts }: MarkedLine): OutlineItem {
  if (!marker || (marker.kind !== 'number' && indent > MAX_QUESTION_INDENT)) {
    return { marker: null, indent, text: joinPromptSegments(texts), options: [] };
  }
  return {
    marker,
    indent,
    text: joinPromptSegments([marker.content, ...texts.slice(1)]),
    options: [],
  };
}

/** Groups lines into questions by layout, because OCR often misreads numbers and labels. */
export function buildOutline(scannedLines: ScannedLine[], language: Language): OutlineItem[] {
  const lines = scannedLines.map((line): MarkedLine => {
    const texts = line.segments.map(joinWords);
    const isMarkerOnly = joinPromptSegments(texts) === TRUE_FALSE_MARKER;
    return {
      ...line,
      texts,
      marker: isMarkerOnly ? null : parseListMarker(texts[0] ?? '', language),
    };
  });
  const items: OutlineItem[] = [];
  lines.forEach((line, index) => {
    const [item, previous] = [items.at(-1), lines[index - 1]];
    if (item && previous && isOptionLine(line, item, previous, lines[index + 1], language)) {
      item.options.push(...toOptions(line.texts, language));
    } else if (item && previous && isContinuation(line, item, previous)) {
      (item.options.at(-1) ?? item).text += ` ${joinPromptSegments(line.texts)}`;
    } else {
      items.push(startItem(line));
    }
  });
  return items;
}

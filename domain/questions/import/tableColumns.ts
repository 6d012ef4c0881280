import { getLabelIndex } from '../parsing/optionSyntax';
import { foldText } from '../parsing/textCleanup';

import type { QuestionType } from '../question';
import type { TableRow } from './tableRows';

export type ColumnRole =
  | 'prompt'
  /** A prompt, unless another column is a better one. */
  | 'title'
  | 'option'
  /** Every option in one cell. */
  | 'optionList'
  /** An incorrect option, in a layout whose key column holds the correct one. */
  | 'distractor'
  | 'key'
  /** A key, unless another column is a better one. */
  | 'answer'
  | 'type'
  | 'explanation'
  | 'timeLimit'
  | 'ignored';

const ORDINAL =
  '(?:\\d{1,2}|[a-h]|[ابجدهو]|one|two|three|four|five|six|ال(?:اول|ثاني|ثالث|رابع|خامس|سادس)[ةى]?)';

/** Matched against the output of `normalizeHeader`, so the Arabic has no hamzah marks. */
const HEADER_PATTERNS: [ColumnRole, RegExp][] = [
  [
    'prompt',
    /^(?:(?:the |quiz )?questions?(?: ?(?:text|stem|prompt|body|statement|content))?|prompt|stem|statement|(?:نص )?(?:ال)?(?:سوال|اسيلة|عبارة))$/,
  ],
  ['title', /^(?:q|(?:question )?title|question name|text|item|term|front|س)$/],
  ['type', /^(?:(?:question |item |q )?type|(?:ال)?نوع(?: السوال)?)$/],
  ['timeLimit', /^time (?:limit|in seconds)/],
  [
    'explanation',
    /^(?:(?:answer |general |correct )?(?:explanation|feedback)|rationale|reason|(?:ال)?(?:شرح|تعليل|تفسير|توضيح|سبب)(?: الاجابة)?)$/,
  ],
  [
    'distractor',
    new RegExp(
      `^(?:(?:incorrect|wrong)(?: ?(?:answer|option|choice)s?)?|distractors?|(?:ال)?(?:اجابة|خيار) (?:ال)?(?:خاطية?|خطا)) ?${ORDINAL}?$`,
    ),
  ],
  [
    'key',
    /^(?:(?:correct|right|model)(?: ?(?:answer|ans|option|choice|response)s?)?(?: (?:letter|number|no|index|text|key))?|answer ?(?:key|letter|number|index)|(?:رقم |رمز )?(?:ال)?(?:اجاب[ةه]|اجابات|جواب|خيار|اختيار) (?:ال)?(?:صحيح|نموذجي)[ةه]?|الصحيح|مفتاح الاجابة)$/,
  ],
  ['answer', /^(?:answers?|ans|key|solution|definition|back|(?:ال)?(?:اجاب[ةه]|جواب|حل))$/],
  ['optionList', /^(?:(?:answer )?(?:options|choices)|(?:ال)?(?:خيارات|اختيارات|بدايل))$/],
  [
    'option',
    new RegExp(
      `^(?:(?:(?:answer )?(?:option|choice)|opt|answer|ans|alternative|response|a(?= ?\\d)|(?:ال)?(?:خيار|اختيار|اجابة|جواب|بديل)) ?)?${ORDINAL}$|^(?:option|choice)$`,
    ),
  ],
];

const TYPE_PATTERNS: [QuestionType | 'unsupported', RegExp][] = [
  ['truefalse', /true|^t ?f$|bool|صح|صواب/],
  ['multi', /check ?box|multi(?:ple)? ?(?:select|response|answer)|مربعات/],
  ['short', /short|fill|blank|open|essay|paragraph|^text$|قصير|فراغ|اكمل|مقال|فقرة/],
  [
    'unsupported',
    /poll|draw|match|order|scale|grid|rating|upload|^date$|^time$|section|page|slide|image|video|توصيل|ترتيب|مطابقة/,
  ],
];

/** `Answer 1 - max 75 characters` and `correctAnswer(s)` become `answer 1` and `correct answer`. */
function normalizeHeader(cell: string): string {
  return foldText(cell.slice(0, 200).replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/\(([a-h\dابجد])\)/, ' $1')
    .replace(/\([^)]*\)| [-–] .{4,}/g, '')
    .replace(/[^\p{L}\p{N}#]+/gu, ' ')
    .trim();
}

function getHeaderRole(cell: string): ColumnRole {
  const header = normalizeHeader(cell);
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(header))?.[0] ?? 'ignored';
}

/** Returns the role of each column, or `null` if `cells` is not a header row. */
export function parseHeaderRow(cells: string[]): ColumnRole[] | null {
  const hasRepeatedAnswer = cells.filter((cell) => normalizeHeader(cell) === 'answer').length > 1;
  const roles = cells
    .map(getHeaderRole)
    .map((role) => (role === 'answer' && hasRepeatedAnswer ? 'option' : role));
  if (!roles.includes('prompt') && roles.includes('title')) {
    roles[roles.lastIndexOf('title')] = 'prompt';
  }
  if (roles.includes('answer') && !roles.includes('key')) {
    roles[roles.lastIndexOf('answer')] = 'key';
  }
  const optionCount = roles.filter((role) => role === 'option').length;
  // The `A` of a `Q,A` header.
  if (optionCount === 1 && !roles.includes('key')) roles[roles.indexOf('option')] = 'key';
  if (optionCount === 0 && roles.includes('answer')) roles[roles.indexOf('answer')] = 'optionList';
  // A merged `Options` header is saved as one named column and several unnamed ones.
  cells.forEach((cell, index) => {
    if (cell.trim() === '' && roles[index - 1] === 'optionList') roles[index] = 'optionList';
  });
  return roles.includes('prompt') ? roles : null;
}

/** `null` for multiple choice, which quiz tools also use for true/false, and for unknown names. */
export function parseTypeCell(cell: string): QuestionType | 'unsupported' | null {
  const name = normalizeHeader(cell);
  return TYPE_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? null;
}

/** Whether the last of `cells` identifies one or more of the others, or is a key on its own. */
function endsWithKey(cells: string[]): boolean {
  const key = cells.at(-1) ?? '';
  const options = cells.slice(0, -1).filter((cell) => cell !== '');
  if (options.length === 0 || options.includes(key)) return true;
  const isLabel = (text: string): boolean =>
    getLabelIndex(text) >= 0 && getLabelIndex(text) < options.length;
  return options.length > 1 && key.split(/ ?[,،;] ?/).every(isLabel);
}

/**
 * Infers the layout of a table with no header: an optional number, the prompt, any options, and
 * the key. Returns no roles unless the rows bear that out, because a wrong guess is a wrong key.
 */
export function inferColumnRoles(sampleRows: TableRow[]): ColumnRole[] {
  const rows = sampleRows
    .map((row) => row.cells.map(foldText))
    .filter((cells) => cells.filter((cell) => cell !== '').length > 1);
  const getShare = (predicate: (cells: string[]) => boolean): number =>
    rows.filter(predicate).length / Math.max(1, rows.length);
  const keyIndex = Math.max(
    0,
    ...rows.map((cells) => cells.map((cell) => cell !== '').lastIndexOf(true)),
  );
  const promptIndex = getShare((cells) => /^\d*[.)]?$/.test(cells[0] ?? '')) > 0.5 ? 1 : 0;
  const hasPrompts = getShare((cells) => (cells[promptIndex] ?? '').includes(' ')) > 0.5;
  const hasKeys =
    getShare((cells) => endsWithKey(cells.slice(promptIndex + 1, keyIndex + 1))) >= 0.8;
  // If every option is a letter or a digit, the last one only resembles a key.
  const hasOnlyLabels =
    keyIndex > promptIndex + 1 &&
    getShare((cells) =>
      cells.slice(promptIndex + 1, keyIndex + 1).every((cell) => /^(?:\d|[ء-ي])$/.test(cell)),
    ) === 1;
  if (!hasPrompts || !hasKeys || hasOnlyLabels) return [];

  return Array.from({ length: keyIndex + 1 }, (_, index) => {
    if (index <= promptIndex) return index === promptIndex ? 'prompt' : 'ignored';
    return index === keyIndex ? 'key' : 'option';
  });
}

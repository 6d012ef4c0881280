import { buildQuestions } from '../parsing/buildQuestions';
import { parseQuestionLines } from '../parsing/parseQuestionLines';
import type { ParseResult, SkipReason } from '../parsing/parseResult';
import { removeInvisibleCharacters, splitLines } from '../parsing/textCleanup';
import { hasGiftSyntax } from './giftBlocks';
import { parseGift } from './parseGift';
import { parseTable } from './parseTable';
import { detectTableLayout } from './tableLayout';

export const MAX_IMPORT_BYTES = 1024 * 1024;

/** Limits of typed text, which costs far more to parse for each line than a table does. */
const MAX_LINE_COUNT = 20_000;
const MAX_LINE_LENGTH = 20_000;

/** The reasons that refuse the whole input. Such a reason is the only entry of `skipped`. */
export const REFUSAL_REASONS: readonly SkipReason[] = [
  'file_too_large',
  'not_text',
  'not_utf8',
  'missing_header',
];

/** The signatures of ZIP (.docx, .xlsx), PDF, RTF, XML, PNG and JPEG files, decoded as UTF-8. */
const DOCUMENT_SIGNATURE = /^(?:PK\p{Cc}{2}|%PDF-|\{\\rtf|<\?xml|\uFFFDPNG|\uFFFD{4}\0)/u;
/** A replacement character, the NUL bytes of UTF-16, or UTF-8 that was decoded as Windows-1252. */
const ENCODING_ERROR = /[\uFFFD\0]|(?:[ØÙ][^\s\w]){3}|â€/;

function exceedsSizeLimit(text: string): boolean {
  return text.length > MAX_IMPORT_BYTES || new TextEncoder().encode(text).length > MAX_IMPORT_BYTES;
}

function createRefusal(reason: SkipReason): ParseResult {
  return { questions: [], skipped: [{ line: 1, reason }] };
}

function findRefusalReason(text: string): SkipReason | null {
  if (exceedsSizeLimit(text)) return 'file_too_large';
  if (DOCUMENT_SIGNATURE.test(text)) return 'not_text';
  return ENCODING_ERROR.test(text) ? 'not_utf8' : null;
}

/** Refuses `lines` if the parser reaches a line limit before it reaches its question limit. */
function parseTypedText(lines: string[]): ParseResult {
  const limitIndex = lines.findIndex(
    (line, index) => index === MAX_LINE_COUNT || line.length > MAX_LINE_LENGTH,
  );
  const isTruncated = limitIndex >= 0;
  const result = parseQuestionLines(isTruncated ? lines.slice(0, limitIndex) : lines, {
    acceptsBareQuestions: true,
    readsTrailingKeys: true,
  });
  const hasReachedQuestionLimit = result.skipped.some(
    ({ reason }) => reason === 'too_many_questions',
  );
  return isTruncated && !hasReachedQuestionLimit ? createRefusal('file_too_large') : result;
}

/**
 * Reads questions from numbered text, Aiken, GIFT, CSV or TSV. The content determines the format;
 * the extension of `fileName` only settles cases where the content is inconclusive.
 */
export function importQuestions(text: string, fileName = ''): ParseResult {
  const reason = findRefusalReason(text);
  if (reason) return createRefusal(reason);

  const lines = splitLines(removeInvisibleCharacters(text));
  const source = lines.join('\n');
  const tableLayout = detectTableLayout(source, /\.[ct]sv$/i.test(fileName));
  const hasTableHeader = tableLayout !== null && tableLayout.headerLine > 0;
  const isGift = hasGiftSyntax(source) || (/\.gift$/i.test(fileName) && source.includes('{'));
  if (isGift && !hasTableHeader) return buildQuestions(parseGift(lines));
  if (tableLayout?.roles.length === 0) return createRefusal('missing_header');
  if (tableLayout) return buildQuestions(parseTable(source, tableLayout));
  // Aiken is a subset of what the line parser reads.
  return parseTypedText(lines);
}

export interface GiftBlock {
  /** One-based number of the block's first line. */
  line: number;
  source: string;
}

const ANSWER_OPENING = /\{\s{0,40}(?:[=~#]|(?:T|F|TRUE|FALSE)\s{0,40}[#}])/i;
const TITLE_OR_CATEGORY = /^(?:::.{1,200}::|\$CATEGORY:)/m;
const CLOZE_PREFIX = /^\{\d{0,2}:(?:MC|MULTICHOICE|SA|SHORTANSWER):/;
const IGNORED_LINE = /^(?:\/\/|\$CATEGORY:)/;

/** Braces alone do not count: Arabic worksheets put them around quotations. */
export function hasGiftSyntax(text: string): boolean {
  return ANSWER_OPENING.test(text) || TITLE_OR_CATEGORY.test(text);
}

/** Replaces each escape sequence with two spaces, which preserves offsets. */
function maskEscapes(source: string): string {
  return source.replace(/\\./g, '  ');
}

/** The first `maxCount` blocks, one a question, also where blank lines are missing or superfluous. */
export function splitGiftBlocks(lines: string[], maxCount: number): GiftBlock[] {
  const blocks: GiftBlock[] = [];
  let position: 'stem' | 'answers' | 'tail' = 'stem';
  let followsBlankLine = true;
  for (const [index, rawLine] of lines.entries()) {
    const text = rawLine.trim();
    if (text === '') followsBlankLine = true;
    if (text === '' || IGNORED_LINE.test(text)) continue;

    const masked = maskEscapes(text);
    const continuesAnswers = position === 'answers' ? /^[=~#}]/.test(text) : text.startsWith('{');
    const startsBlock =
      text.startsWith('::') ||
      (position !== 'stem' && masked.includes('{')) ||
      (followsBlankLine && !continuesAnswers);
    const block = blocks.at(-1);
    if (block && !startsBlock) {
      block.source += `\n${text}`;
    } else if (blocks.length === maxCount) {
      break;
    } else {
      blocks.push({ line: index + 1, source: text });
      position = 'stem';
    }
    if (masked.includes('}')) position = 'tail';
    else if (masked.includes('{')) position = 'answers';
    followsBlankLine = false;
  }
  return blocks;
}

function escapeCharacters(text: string, characters: string): string {
  return text.replace(/\\.|[:=~#]/g, (match) =>
    characters.includes(match) ? `\\${match}` : match,
  );
}

export function hasSeveralBlanks(source: string): boolean {
  return maskEscapes(source).split('{').length > 2;
}

/**
 * Rewrites what teachers' files contain but the grammar refuses: unescaped `:`, `=`, `~` and `#` in
 * text, and the Cloze notation `{1:MC:~wrong~=right}`.
 */
export function toStrictGift(source: string): string {
  const masked = maskEscapes(source);
  const titleEnd = masked.startsWith('::') ? masked.indexOf('::', 2) : -1;
  const stemStart = titleEnd < 0 ? 0 : titleEnd + 2;
  const answersStart = masked.indexOf('{', stemStart);
  if (answersStart < 0) return escapeCharacters(source, ':=~#');
  const answersEnd = masked.indexOf('}', answersStart) + 1;
  if (answersEnd === 0) return source;

  const answers = source
    .slice(answersStart, answersEnd)
    .replace(CLOZE_PREFIX, '{')
    .replace(/(?<!\\)~=/g, '=')
    .replace(/^\{\s*(?:true|false|t|f)\s*[#}]/i, (truthValue) => truthValue.toUpperCase());
  return (
    (titleEnd > 2 ? `::${escapeCharacters(source.slice(2, titleEnd), ':=~#')}::` : '') +
    escapeCharacters(source.slice(stemStart, answersStart), ':=~#') +
    (/^\{\s*#/.test(answers) ? answers : escapeCharacters(answers, ':')) +
    escapeCharacters(source.slice(answersEnd), ':=~#')
  );
}

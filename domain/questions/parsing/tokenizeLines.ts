import { toAsciiDigits } from '../../text/digits';
import { parseKeyEntries } from './keyList';
import { parseOptionLine } from './optionSyntax';
import type { RawOption } from './parseResult';
import { isBoilerplate, isInstruction, isSectionTitle } from './phrases';
import { foldText, removeInvisibleCharacters } from './textCleanup';

type TokenContent =
  /** `style` is the punctuation around the number, such as `Q#` or `#)`. */
  | { kind: 'numbered'; number: number | null; style: string; value: string }
  | { kind: 'options'; options: RawOption[] }
  | { kind: 'key' | 'keyHeading' | 'explanation'; value: string }
  | { kind: 'heading' | 'boilerplate' | 'text' };

export type LineToken = TokenContent & { line: number; text: string; followsBlankLine: boolean };

const CHAT_PREFIX =
  /^(?:\[[\d٠-٩][^\]]{5,30}\]|[\d٠-٩]{1,4}[/.][\d٠-٩/.]{3,8}[,،]? [\d٠-٩:]{4,8}(?: ?[apصم]m?)? -) [^:]{1,40}: /i;
const EMPTY_LINE = /^[ _.…=*~ـ–—-]*$/;
const DIGITS = '[\\d٠-٩۰-۹]{1,5}';
const ARABIC_ORDINALS =
  'الاول الثاني الثالث الرابع الخامس السادس السابع الثامن التاسع العاشر'.split(' ');

/** Each pattern captures the number, where there is one. */
const QUESTION_NUMBERS = [
  `^(?:question|ques|qn|q|السؤال|سؤال|س)\\.? ?(?:no\\.? ?|#|رقم )?\\(?(${DIGITS})(?: ?[).:/–—-]{1,2}| |$)`,
  `^[([] ?(${DIGITS}) ?[)\\]][.:-]?`,
  `^#?(${DIGITS})(?: ?\\)[.-]?|\\.[)-]| ?[.:/ـ–—-](?![\\d٠-٩۰-۹])|\u20E3| {2})`,
  '^السؤال (ال\\S{3,6}?)(?: عشر)? ?(?:[:/.–—-]|$)',
  '^(?:question|q|السؤال|سؤال|س) ?[:/.)]',
].map((pattern) => new RegExp(pattern, 'i'));

const KEY_WORD =
  '(?:(?:the )?(?:correct|right|model) (?:answer|option|choice)|(?:the )?answer|ans|correct|key|solution|' +
  '(?:ال)?(?:[إاأ]ٕ?جاب[ةه]|جواب|حل)(?: (?:ال)?(?:صحيح|نموذجي)[ةه]?)?)';
const KEY_LINE = new RegExp(
  `^(?:[✅✔✓→>-]|👉)? ?[([]?(?:${KEY_WORD}(?:\\(s\\))?(?:(?: is| هي| هو) ?:?(?= )| {0,2}[:=/：]-?| ?[–—-](?= ))|ans\\.)(.*)$`,
  'i',
);
const BARE_KEY_LINE = new RegExp(`^${KEY_WORD}\\.? {1,2}(\\(?\\S\\)?|true|false|صح|خطأ)$`, 'i');
const NUMBERED_KEY_LINE = new RegExp(`^(?:a|ans|answer|ج) ?${DIGITS} ?[:/](.+)$`, 'i');
const INLINE_KEY = new RegExp(
  `(?:(?<=[.?؟!)_]) (?:[-–—=→←]>? )?| {2})(${KEY_WORD} ?:.+)$| ?[([](${KEY_WORD} ?:[^)\\]]{1,200})[)\\]]$`,
  'i',
);
const KEY_HEADING =
  /^(?:(?:teacher['’]?s? )?answers? ?(?:keys?|sheet)|(?:the |correct |model )?answers|keys?|solutions|mark scheme|(?:مفتاح|نموذج|دليل) (?:ال[إاأ]جاب(?:[ةه]|ات)|الحل|التصحيح)|(?:ال[إاأ]جابات|ال[أا]جوبة|الحلول)(?: الصحيحة| النموذجية)?)(?: \([^)]{1,40}\))? ?(?:[:–—-](.*))?$/i;
const EXPLANATION_LINE =
  /^(?:explanation|reason|rationale|feedback|الشرح|التعليل|السبب|التوضيح) ?:(.*)$/i;

/** Removes chat and Markdown decoration. A tab or a run of spaces becomes two spaces. */
function cleanLine(line: string): string {
  return removeInvisibleCharacters(line)
    .replace(/\uFE0F/g, '')
    .replace(/\s{2,}|\t/g, '  ')
    .replace(/\s/g, ' ')
    .trim()
    .replace(CHAT_PREFIX, '')
    .replace(/^#{1,6} |^> /, '')
    .replace(/\*\*([^*]+)\*\*/g, '$1')
    .replace(/^\*([^* ](?:[^*]*[^* ])?)\*/, '$1')
    .replace(/^[=–—-]{2,20} ?(.*[^ =–—-]) ?[=–—-]{2,20}$/, '$1')
    .trim();
}

function parseQuestionNumber(text: string): TokenContent | null {
  for (const pattern of QUESTION_NUMBERS) {
    const match = pattern.exec(text);
    if (!match) continue;
    const [prefix, numeral = ''] = match;
    const number = Number(toAsciiDigits(numeral)) || ARABIC_ORDINALS.indexOf(foldText(numeral)) + 1;
    return {
      kind: 'numbered',
      number: number || null,
      style: prefix.replace(numeral, '#').replace(/ /g, '').toLowerCase(),
      value: text.slice(prefix.length).trim(),
    };
  }
  return null;
}

function parseKeyLine(text: string): TokenContent | null {
  const heading = KEY_HEADING.exec(text);
  const key =
    heading ?? KEY_LINE.exec(text) ?? BARE_KEY_LINE.exec(text) ?? NUMBERED_KEY_LINE.exec(text);
  if (!key) return null;
  const value = (key[1] ?? '').trim();
  if (
    heading &&
    (value === '' || parseKeyEntries(value).length > 1 || /^\D?[1١][).:-]/.test(value))
  ) {
    return { kind: 'keyHeading', value };
  }
  // `Answer: ______` is where the student writes.
  if (value !== '' && EMPTY_LINE.test(value)) return { kind: 'boilerplate' };
  return { kind: 'key', value: /^[([]/.test(text) ? value.replace(/[)\]]$/, '') : value };
}

function classifyLine(text: string): TokenContent {
  const content = parseQuestionNumber(text) ?? parseKeyLine(text);
  if (content) return content;
  const explanation = EXPLANATION_LINE.exec(text);
  if (explanation) return { kind: 'explanation', value: explanation[1] ?? '' };
  const options = parseOptionLine(text);
  // `B. Fill in the blanks` is a lettered section.
  if (options.length === 1 && isInstruction(options[0]?.text ?? '')) return { kind: 'heading' };
  if (options.length > 0) return { kind: 'options', options };
  if (isSectionTitle(text) || isInstruction(text)) return { kind: 'heading' };
  return { kind: isBoilerplate(text) ? 'boilerplate' : 'text' };
}

function splitInlineKey(text: string): string[] {
  const match = INLINE_KEY.exec(text);
  // In `1. Answer: b` the key is the whole content of the line.
  if (!match || !/\p{L}{2}/u.test(text.slice(0, match.index))) return [text];
  return [text.slice(0, match.index).trim(), match[1] ?? match[2] ?? ''];
}

/** Removes the `Answer:` that starts `text`, if any. */
export function removeKeyPrefix(text: string): string {
  return KEY_LINE.exec(text)?.[1] ?? text;
}

/** Classifies each non-empty line, on demand and without regard to its neighbours. */
export function* streamTokens(lines: readonly string[]): Generator<LineToken, undefined> {
  let followsBlankLine = true;
  for (const [index, rawLine] of lines.entries()) {
    const line = rawLine === '' ? '' : cleanLine(rawLine);
    if (EMPTY_LINE.test(line)) {
      followsBlankLine = true;
      continue;
    }
    for (const text of splitInlineKey(line)) {
      yield { line: index + 1, text, followsBlankLine, ...classifyLine(text) };
      followsBlankLine = false;
    }
  }
}

export function tokenizeLines(lines: readonly string[]): LineToken[] {
  return [...streamTokens(lines)];
}

import { foldText } from './textCleanup';

export type TruthValue = 'true' | 'false';

export interface TrueFalseStatement {
  statement: string;
  /** Set when the statement ends with its own key, such as `(True)`. */
  key: TruthValue | null;
  /** Whether the prompt had a marker such as `T/F`, and not only a key. */
  hasMarker: boolean;
}

const TRUE_WORD = '(?:true|t|صحيحة?|صح|صواب|ص|[✓✔✅√])';
const FALSE_WORD = '(?:false|f|خاطئة?|خط[أا]ٔ?|غلط|خ|[✗✘❌×x])';
const CHECKBOX = '(?:[☐□○◯] ?|\\[ ?\\] ?|\\( ?\\) ?)?';
const SEPARATOR = '(?: ?[/\\\\|,،–-] ?| or | [أا][وم] | )';
// ص and خ are excluded outside brackets, where they are more often the letters themselves.
const CHOICE = `(?!ص[ /,،-])${CHECKBOX}${TRUE_WORD}${SEPARATOR}${CHECKBOX}${FALSE_WORD}`;
const BRACKETED_CHOICE = `[([] ?(?:${CHOICE}|ص ?/ ?خ) ?[)\\]]`;

const TRAILING_MARKER = new RegExp(`(?: ?${BRACKETED_CHOICE}|(?: [-–—:])? ${CHOICE})[.?؟:]?$`, 'i');
const LEADING_MARKER = new RegExp(
  `^(?:${BRACKETED_CHOICE} ?[:–—-]?|${CHOICE} ?[:?؟.,،–—-]) ?`,
  'i',
);
const EMPTY_BRACKETS = / ?(?:\([ ._…]{0,20}\)|\[ ?\])\.?$/;
const TRAILING_KEY =
  / ?[([] ?(true|false|t|f|صح|صواب|خط[أا]|[✓✔✅√✗✘❌×]) ?[)\]]\.?$| ?([✓✔✅✗✘❌])$|(?: [-–—=→]|(?<=\.)) (true|false|صح|خط[أا])\.?$/i;

const TRUE_VALUE = /^(?:true|صح|صحيحة?|صواب|[✓✔✅√])$/;
const FALSE_VALUE = /^(?:false|خطا|خاطية?|غلط|[✗✘❌×])$/;
const ABBREVIATED_TRUE_VALUE = /^(?:t|y|yes|correct|right|ص|نعم|1)$/;
const ABBREVIATED_FALSE_VALUE = /^(?:f|n|no|incorrect|wrong|x|خ|لا|0)$/;

/** Reads a word that can only be a truth value. */
export function parseTruthValue(text: string): TruthValue | null {
  const word = foldText(text).replace(/[().]/g, '').trim();
  if (TRUE_VALUE.test(word)) return 'true';
  return FALSE_VALUE.test(word) ? 'false' : null;
}

/** Reads the key of a known true/false question, where `T`, `yes` and `False, it has six` are valid. */
export function parseTrueFalseKey(text: string): TruthValue | null {
  const [firstClause = ''] = foldText(text)
    .replace(/^\(/, '')
    .split(/[().,،;؛:–—-]/, 1);
  const word = firstClause.trim();
  if (ABBREVIATED_TRUE_VALUE.test(word)) return 'true';
  return ABBREVIATED_FALSE_VALUE.test(word) ? 'false' : parseTruthValue(word);
}

/** Whether `keyText` can be part of the sentence, as in `Write the letter for this sound: [t]`. */
function canContinueStatement(statement: string, keyText: string): boolean {
  if (TRAILING_MARKER.test(statement)) return false;
  if (/^[TF]$/.test(keyText)) return !statement.endsWith('.');
  return /^[tf]$/.test(keyText) || statement.endsWith(':');
}

function splitTrailingKey(prompt: string): Omit<TrueFalseStatement, 'hasMarker'> {
  // The marker `True - False` ends like a key.
  const match = TRAILING_MARKER.test(prompt) ? null : TRAILING_KEY.exec(prompt);
  if (!match) return { statement: prompt, key: null };
  const statement = prompt.slice(0, match.index);
  const keyText = match[1] ?? match[2] ?? match[3] ?? '';
  if (canContinueStatement(statement, keyText)) return { statement: prompt, key: null };
  return { statement, key: parseTrueFalseKey(keyText) };
}

/**
 * Removes a marker such as `(True / False)` and a key such as `(True)` from a single-spaced
 * `prompt`. Returns `null` if it has neither.
 */
export function parseTrueFalseStatement(prompt: string): TrueFalseStatement | null {
  const { statement, key } = splitTrailingKey(prompt);
  const marker = [TRAILING_MARKER, LEADING_MARKER, EMPTY_BRACKETS].find((pattern) =>
    pattern.test(statement),
  );
  if (marker) return { statement: statement.replace(marker, ''), key, hasMarker: true };
  return key === null ? null : { statement, key, hasMarker: false };
}

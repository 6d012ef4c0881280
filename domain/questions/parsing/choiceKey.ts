import { getLabelIndex } from './optionSyntax';
import type { RawOption, RawQuestion } from './parseResult';
import { collapseWhitespace, foldText } from './textCleanup';

/** A way in which a file writes its keys. `zero` is a numeric key of 0, which may be an index. */
export type KeyConvention = 'digit' | 'latin' | 'arabic' | 'text' | 'zero';

export type ChoiceKey = number[] | 'key_not_an_option' | 'key_ambiguous';

const LABEL_SEPARATOR = / ?[,،;؛|/&+] ?(?:and |و ?(?=\S))?| and | و ?(?=\S)| /;
const TEXT_SEPARATORS = [/[|\n]/, /[;؛]/, /[,،]/, /[,،&]| and | و /];
const JOINED_LABELS = /^A?B?C?D?E?F?$/;
const LABEL_PREFIX = /^(?:option|choice|answer|الخيار|الاختيار|رقم)[ _]?(?=\S$)/;
const LABEL_WITH_TEXT = /^[([]?(\S)(?: ?[).:\]–—-] ?| (?=\())(.+)$/;

function getLabelConvention(keyText: string): KeyConvention {
  const key = foldText(keyText).replace(LABEL_PREFIX, '').replace(/^[([]/, '');
  if (/^\d/.test(key)) return 'digit';
  return /^[a-z]/.test(key) ? 'latin' : 'arabic';
}

function toValidIndexes(indexes: number[]): number[] | null {
  if (indexes.length === 0 || indexes.includes(-1)) return null;
  return [...new Set(indexes)].sort((a, b) => a - b);
}

function foldOptionText(text: string): string {
  return foldText(text).replace(/^["“«(]|["”»)]?\.?$/g, '');
}

/** Diacritics and case are ignored only when that leaves one candidate. */
export function findOptionByText(text: string, options: RawOption[]): number {
  const exactText = collapseWhitespace(text);
  const exactIndex = options.findIndex((option) => option.text === exactText);
  if (exactIndex >= 0) return exactIndex;
  const foldedOptions = options.map((option) => foldOptionText(option.text));
  const foldedText = foldOptionText(text);
  const index = foldedOptions.indexOf(foldedText);
  return index === foldedOptions.lastIndexOf(foldedText) ? index : -1;
}

function findOptionByLabel(label: string, options: RawOption[]): number {
  const labelIndex = getLabelIndex(label);
  if (labelIndex < 0) return -1;
  const exactIndex = options.findIndex((option) => option.label === label);
  if (exactIndex >= 0) return exactIndex;
  // Outside a list that uses them as labels, these letters are answers in their own right.
  if (/^[تثخiv]/.test(label)) return -1;
  return options.findIndex(
    (option, index) => (option.label ? getLabelIndex(option.label) : index) === labelIndex,
  );
}

function matchKeyByText(keyText: string, options: RawOption[]): number[] | null {
  const wholeIndex = findOptionByText(keyText, options);
  if (wholeIndex >= 0) return [wholeIndex];
  for (const separator of TEXT_SEPARATORS.filter((pattern) => pattern.test(keyText))) {
    const parts = keyText.split(separator).filter((part) => part.trim() !== '');
    const indexes = toValidIndexes(parts.map((part) => findOptionByText(part, options)));
    if (indexes) return indexes;
  }
  return null;
}

function matchKeyByLabel(keyText: string, options: RawOption[]): number[] | null {
  const separatedText = JOINED_LABELS.test(keyText) ? [...keyText].join() : keyText;
  const key = foldText(separatedText).replace(LABEL_PREFIX, '');
  const labels = key
    .replace(/^(\d)\.0+$/, '$1')
    .split(LABEL_SEPARATOR)
    .map((label) => label.replace(/^[(["']{1,2}|[)\]."']{1,2}$/g, ''))
    .filter((label) => label !== '');
  const indexes = toValidIndexes(labels.map((label) => findOptionByLabel(label, options)));
  if (indexes) return indexes;

  // `b) Ikhfa` or `a) Ba, c) Meem`. A label must not contradict the text beside it.
  const parts = key.split(/(?:[,،;؛]| and| و) ?(?=\(?\S[).] )/);
  return toValidIndexes(
    parts.map((part) => {
      const [, label = '', text = ''] = LABEL_WITH_TEXT.exec(part) ?? [];
      const labelIndex = findOptionByLabel(label, options);
      const textIndex = findOptionByText(text, options);
      if (textIndex >= 0) return textIndex === labelIndex ? labelIndex : -1;
      return getLabelIndex(text) < 0 ? labelIndex : -1;
    }),
  );
}

/** Collects the conventions of the keys that have only one reading. */
export function detectKeyConventions(questions: RawQuestion[]): Set<KeyConvention> {
  const conventions = new Set<KeyConvention>();
  for (const { keyTexts, options } of questions) {
    const [keyText] = keyTexts;
    if (keyText === undefined || options.length === 0) continue;
    const byLabel = matchKeyByLabel(keyText, options);
    const byText = matchKeyByText(keyText, options);
    if (byLabel && !byText) conventions.add(getLabelConvention(keyText));
    if (byText && !byLabel) conventions.add('text');
    if (!byText && foldText(keyText) === '0') conventions.add('zero');
  }
  return conventions;
}

/**
 * Resolves `keyText` to option indexes. A key such as `2` or `ب` can be one option's label and
 * another's text: the file's other keys decide, and without them the key is ambiguous.
 */
export function resolveChoiceKey(
  keyText: string,
  { options, isKeyLabel }: RawQuestion,
  conventions: Set<KeyConvention>,
): ChoiceKey {
  const byLabel = matchKeyByLabel(keyText, options);
  if (byLabel && isKeyLabel) return byLabel;
  const byText = matchKeyByText(keyText, options);
  if (!byLabel) return byText ?? 'key_not_an_option';

  const convention = getLabelConvention(keyText);
  if (convention === 'digit' && conventions.has('zero')) return 'key_ambiguous';
  if (!byText || byText.join() === byLabel.join()) return byLabel;

  const usesLabels = conventions.has(convention);
  if (usesLabels !== conventions.has('text')) return usesLabels ? byLabel : byText;
  if (usesLabels) return 'key_ambiguous';
  const firstLabel = options[0]?.label ?? '';
  if (firstLabel === '' || getLabelConvention(firstLabel) !== convention) return byText;
  // Aiken defines a Latin letter as a label.
  return convention === 'latin' ? byLabel : 'key_ambiguous';
}

import { toAsciiDigits } from '../../text/digits';

export interface KeyEntry {
  questionNumber: number;
  keyText: string;
}

const ENTRY_NUMBER =
  /(?:^|[,،;؛|] {0,2}| {1,2})((?:question|q|السؤال|س)\.? ?|\()?(\d{1,4})(?!\d)( ?[).:=/–—-](?: ?[:–—-] )?)?/gi;

/** Reads `1) A  2) True` or `Q1 b, Q2 c`. Returns no entries unless `text` starts with one. */
export function parseKeyEntries(text: string): KeyEntry[] {
  const numbers: { value: number; style: string; start: number; end: number }[] = [];
  // `toAsciiDigits` preserves offsets.
  for (const match of toAsciiDigits(text).matchAll(ENTRY_NUMBER)) {
    const [whole, prefix = '', digits, delimiter = ''] = match;
    const value = Number(digits);
    const style = prefix.trim().toLowerCase() + delimiter.trim();
    const previous = numbers.at(-1);
    // A key can contain a number, as in `1) 2 counts  2) 6 counts`.
    const startsEntry = previous
      ? style === previous.style &&
        match.index > previous.end &&
        (value === previous.value + 1 || (style !== '' && value > previous.value))
      : match.index === 0;
    if (startsEntry) {
      numbers.push({ value, style, start: match.index, end: match.index + whole.length });
    }
  }
  const entries = numbers.map(({ value, end }, index) => ({
    questionNumber: value,
    keyText: text
      .slice(end, numbers[index + 1]?.start)
      .replace(/[,،;؛|]$/, '')
      .trim(),
  }));
  // `1, 3` and `1 and 3` list the labels of one key.
  return /^(?:$|[,،;؛&]|(?:and|و) ?[\d٠-٩])/.test(entries[0]?.keyText ?? '') ? [] : entries;
}

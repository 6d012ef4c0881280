import type { RawOption } from './parseResult';
import { foldText } from './textCleanup';

export interface OptionLine {
  /** The text before the first label. */
  leadingText: string;
  options: RawOption[];
}

interface LabelMatch {
  label: string;
  /** The brackets and punctuation around the label. The labels of one line share it. */
  style: string;
  isMarked: boolean;
  followsWideGap: boolean;
  start: number;
  end: number;
}

/** Arabic lists follow abjad order or, less often, alphabetical order. */
const LABEL_SEQUENCES = [
  'a b c d e f g h',
  'ا ب ج د ه و ز ح',
  'ا ب ت ث ج ح خ د',
  '1 2 3 4 5 6 7 8',
  'i ii iii iv v vi vii viii',
].map((sequence) => sequence.split(' '));

const LABEL_PATTERN =
  /(^| {1,2}|(?<=[?؟:]))([*✓✔✅☑] ?)?([([] ?)?([a-h]|[iv]{1,4}|[أاإبتثجحخدهوز]ٔ?ـ?|[1-8١-٨۱-۸])( ?[)\]][.-]?|\.\)| ?[.:/–-](?![\d٠-٩]))/gi;
const BULLET_PATTERN =
  /^(?:[-*] )?(?:(\[[x✓]\]|\([x✓]\)|[☑☒✓✔✅◉])|\[ ?\]|\( ?\)|[•◦▪●○◯☐□❌✗🔘·\uF0B7\uF0A7]|[-–*+] |o {2})(.+)$/iu;
const CORRECT_MARK =
  /^(?:[✓✔✅☑]|\*(?!.*\*$))|(?:[([] ?(?:[*✓✔✅√]|correct(?: answer)?|(?:الإجابة ال|إجابة )?صحيحة?) ?[)\]]|(?:<-{1,2}|←) ?correct(?: answer)?|[*✓✔✅☑√])$/gi;
const INCORRECT_MARK = /^[❌✗✘]|[❌✗✘]$/g;

/** Zero-based position of a normalized `label` in its sequence, or -1 if it is not a label. */
export function getLabelIndex(label: string): number {
  return LABEL_SEQUENCES.find((sequence) => sequence.includes(label))?.indexOf(label) ?? -1;
}

function isNextLabel(previousLabel: string, label: string): boolean {
  return LABEL_SEQUENCES.some((sequence) => {
    const index = sequence.indexOf(label);
    return index > 0 && sequence[index - 1] === previousLabel;
  });
}

function isLaterLabel(previousLabel: string, label: string): boolean {
  return LABEL_SEQUENCES.some(
    (sequence) =>
      sequence.includes(previousLabel) && sequence.indexOf(label) > sequence.indexOf(previousLabel),
  );
}

/** Restores label order, which a grid of options that is filled column by column does not have. */
export function sortOptionsByLabel(options: RawOption[]): RawOption[] {
  const sequence = LABEL_SEQUENCES.find((labels) =>
    options.every((option) => labels.slice(0, options.length).includes(option.label)),
  );
  if (!sequence) return options;
  return [...options].sort((a, b) => sequence.indexOf(a.label) - sequence.indexOf(b.label));
}

/** Moves a star or tick in `markedText` to `isMarked`, unless the mark is the whole text. */
export function createOption(label: string, markedText: string, isMarked = false): RawOption {
  const trimmedText = markedText.trim();
  const unmarkedText = trimmedText.replace(CORRECT_MARK, '');
  const text = unmarkedText.replace(INCORRECT_MARK, '').trim();
  if (text === '') return { label, text: trimmedText, isMarked };
  // A pair of stars is emphasis in a chat message.
  if (/^\*.+\*$/.test(trimmedText)) return { label, text: trimmedText.slice(1, -1), isMarked };
  return { label, text, isMarked: isMarked || unmarkedText !== trimmedText };
}

function findLabels(text: string): LabelMatch[] {
  return [...text.matchAll(LABEL_PATTERN)].flatMap((match) => {
    const [whole, gap = '', mark, opening = '', label = '', closing = ''] = match;
    const end = match.index + whole.length;
    // `e.g.` and `a-z` are not labels.
    const isInsideWord = /[a-z][.:/–-][a-z]/.test(text.slice(Math.max(0, end - 2), end + 1));
    if (isInsideWord) return [];
    return {
      label: foldText(label),
      style: `${opening}x${closing}`,
      isMarked: mark !== undefined,
      followsWideGap: gap.length > 1,
      start: match.index,
      end,
    };
  });
}

function selectLabelSequence(first: LabelMatch, candidates: LabelMatch[]): LabelMatch[] {
  const sequence = [first];
  let previous = first;
  for (const candidate of candidates) {
    const continuesSequence = candidate.followsWideGap
      ? isLaterLabel(previous.label, candidate.label)
      : candidate.style === first.style && isNextLabel(previous.label, candidate.label);
    if (continuesSequence && candidate.start > previous.end) {
      sequence.push(candidate);
      previous = candidate;
    }
  }
  return sequence;
}

function sliceOptions(text: string, labels: LabelMatch[]): RawOption[] {
  // In `a) x ✓ b) y` the tick ends option a; in `a) x *b) y` the star starts option b.
  const endsPreviousOption = (label: LabelMatch | undefined): boolean =>
    label !== undefined && /^ [*✓✔✅☑] /.test(text.slice(label.start, label.end));
  return labels.map((label, index) => {
    const next = labels[index + 1];
    const optionText = text.slice(label.end, next?.start);
    return createOption(
      label.label,
      next ? optionText.replace(/[,،;؛|]$| [-–/]$/, '') : optionText,
      (label.isMarked && !endsPreviousOption(label)) || endsPreviousOption(next),
    );
  });
}

/** Reads a line that starts with a label or a bullet. Returns no options for any other line. */
export function parseOptionLine(text: string): RawOption[] {
  const unbulletedText = text.replace(/^[-•◦] {1,2}/, '');
  const labels = findLabels(unbulletedText);
  if (labels[0]?.start === 0) {
    return sliceOptions(unbulletedText, selectLabelSequence(labels[0], labels));
  }
  const beforeDigit = /^([a-hأابجد])[.:-]([\d٠-٩].*)$/i.exec(text);
  if (beforeDigit) return [createOption(foldText(beforeDigit[1] ?? ''), beforeDigit[2] ?? '')];
  const bullet = BULLET_PATTERN.exec(text);
  return bullet ? [createOption('', bullet[2] ?? '', bullet[1] !== undefined)] : [];
}

/** Separates a prompt from the options that follow it on the same line. */
export function splitInlineOptions(text: string): OptionLine {
  const candidates = findLabels(text);
  const first = candidates.find((candidate) => getLabelIndex(candidate.label) === 0);
  if (first) {
    const labels = selectLabelSequence(first, candidates);
    const leadingText = text.slice(0, first.start);
    // Letters in brackets within a sentence, as in "الحرفان (أ) و (ب)", are not labels.
    const followsPrompt = first.followsWideGap || /(?:^|[?؟:._…])$/.test(leadingText);
    const endsSentence = /[?؟]$/.test(text);
    if (followsPrompt ? labels.length >= 2 : labels.length >= 3 && !endsSentence) {
      return { leadingText, options: sliceOptions(text, labels) };
    }
  }
  return { leadingText: text, options: [] };
}

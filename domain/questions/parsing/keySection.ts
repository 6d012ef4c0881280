import { parseKeyEntries, type KeyEntry } from './keyList';
import type { RawQuestion, SkippedLine } from './parseResult';
import { peekToken, startsOptionList, type TokenCursor } from './questionBlock';
import { foldText } from './textCleanup';
import { removeKeyPrefix, type LineToken } from './tokenizeLines';
import { parseTruthValue } from './trueFalseSyntax';

/** The questions that no key list has covered yet. Sections that restart at 1 share a number. */
export type QuestionsByNumber = Map<number, RawQuestion[]>;

type KeyLineEntry = KeyEntry & { line: number };

/** Whether `token` starts a key list that has no heading, such as `1. B` after the last question. */
export function startsKeyList(token: LineToken, questionsByNumber: QuestionsByNumber): boolean {
  const [entry] = parseKeyEntries(token.text);
  const question = entry && questionsByNumber.get(entry.questionNumber)?.[0];
  if (!entry || !question) return false;
  const label = foldText(entry.keyText).replace(/[().]/g, '');
  return (
    parseTruthValue(label) !== null || question.options.some((option) => option.label === label)
  );
}

function readKeyEntries(cursor: TokenCursor): KeyLineEntry[] {
  const entries: KeyLineEntry[] = [];
  const startIndex = cursor.index;
  for (let token = peekToken(cursor); token; token = peekToken(cursor)) {
    const lineEntries = parseKeyEntries(token.kind === 'keyHeading' ? token.value : token.text);
    const isListLine =
      lineEntries.length > 0 || ['heading', 'keyHeading', 'explanation'].includes(token.kind);
    const startsNextQuiz = /[?؟]$/.test(token.text) || startsOptionList(peekToken(cursor, 1));
    if (cursor.index > startIndex && (!isListLine || startsNextQuiz)) break;
    for (const entry of lineEntries) entries.push({ ...entry, line: token.line });
    cursor.index++;
  }
  return entries;
}

/** Reads the key list at the cursor into `questionsByNumber`, and returns the unusable entries. */
export function readKeySection(
  cursor: TokenCursor,
  questionsByNumber: QuestionsByNumber,
): SkippedLine[] {
  const entriesByNumber = new Map<number, KeyLineEntry[]>();
  for (const entry of readKeyEntries(cursor)) {
    const entries = entriesByNumber.get(entry.questionNumber) ?? [];
    entries.push(entry);
    entriesByNumber.set(entry.questionNumber, entries);
  }

  const skipped: SkippedLine[] = [];
  for (const [questionNumber, entries] of entriesByNumber) {
    const questions = questionsByNumber.get(questionNumber) ?? [];
    entries.forEach(({ line, keyText }, index) => {
      const question = questions[index];
      if (questions.length === 0) skipped.push({ line, reason: 'key_without_question' });
      else if (questions.length !== entries.length) skipped.push({ line, reason: 'key_ambiguous' });
      else if (question?.keyTexts.length === 0) question.keyTexts = [removeKeyPrefix(keyText)];
    });
  }
  return skipped;
}

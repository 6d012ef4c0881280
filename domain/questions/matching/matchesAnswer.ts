import { QUESTION_LIMITS } from '../question';
import { getHarakat, hasConflictingHarakat } from './harakat';
import { parseAnswer, type ParsedAnswer } from './parseAnswer';
import type { Word } from './answerWords';

/** The classifier that an answer of each kind is assumed to have when it names none. */
const DEFAULT_CLASSIFIER_BY_KIND: Partial<Record<ParsedAnswer['kind'], string>> = {
  numbers: 'count',
  letters: 'letter',
};

/** On a term, a number or a letter's name, a different harakah is only a case ending. */
function getVowelSensitiveWords({ kind, words }: ParsedAnswer): Word[] {
  return words.filter((word) => kind === 'text' || word.normalized.length === 1);
}

function matchesKey(key: ParsedAnswer, response: ParsedAnswer): boolean {
  const [keyMeaning] = key.meanings;
  if (!keyMeaning || !response.meanings.includes(keyMeaning)) return false;
  if (key.classifier && response.classifier && key.classifier !== response.classifier) return false;
  return !hasConflictingHarakat(getVowelSensitiveWords(key), response.words);
}

/** Whether `response` means the same as any of `answerKeys`. A blank or oversized one never does. */
export function matchesAnswer(answerKeys: readonly string[], response: string): boolean {
  if (response.length > QUESTION_LIMITS.responseLength) return false;
  const parsedResponse = parseAnswer(response);
  return answerKeys.some((answerKey) => matchesKey(parseAnswer(answerKey), parsedResponse));
}

/**
 * Returns a string that is equal for answers that mean the same, and empty for a blank answer.
 * It changes with the glossary, so never store it.
 */
export function getAnswerSignature(text: string): string {
  const answer = parseAnswer(text);
  const { kind, meanings, classifier } = answer;
  if (meanings.length === 0) return '';
  const explicitClassifier = classifier === DEFAULT_CLASSIFIER_BY_KIND[kind] ? '' : classifier;
  const harakat = getHarakat(getVowelSensitiveWords(answer));
  return [meanings[0], explicitClassifier, harakat].filter(Boolean).join('|');
}

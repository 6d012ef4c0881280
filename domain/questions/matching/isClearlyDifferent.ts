import { splitList } from '../../../content/glossary/glossaryEntry';
import { RELATED_TERM_IDS } from '../../../content/glossary/relatedTerms';
import { GLOSSARY_TERMS } from '../../../content/glossary/terms';
import { QUESTION_LIMITS } from '../question';
import { isClassifier, parseAnswer, type ParsedAnswer } from './parseAnswer';
import { getTermGroups } from './termGroups';
import { tokenizeWords } from './tokenize';

/** The term ids, numbers and letters in `answer`, with every letter that a name can mean. */
function listValues({ words }: ParsedAnswer): string[] {
  return getTermGroups(tokenizeWords(words))
    .flat()
    .filter((token) => !isClassifier(token))
    .flatMap((token) => (token.kind === 'letter' ? [...token.value] : token.value));
}

/** Each list of parts that names `value`, such as `['izhar', 'halqi']` for `izhar-halqi`. */
function listCompounds(value: string): string[][] {
  const compounds = splitList(GLOSSARY_TERMS[value]?.compounds)
    // "without ghunnah" is one part, so that it does not contain "ghunnah".
    .map((compound) => compound.replace(/\b(?:without|no) /, 'without-').split(' '));
  return [[value], ...compounds];
}

/** Whether `general` is `specific` or a less specific name for it. */
function isGeneralization(general: string, specific: string): boolean {
  if (RELATED_TERM_IDS[general]?.includes(specific)) return true;
  const specificCompounds = listCompounds(specific);
  return listCompounds(general).some((generalParts) =>
    specificCompounds.some((parts) => generalParts.every((part) => parts.includes(part))),
  );
}

function hasOverlap(key: ParsedAnswer, responseValues: readonly string[]): boolean {
  return listValues(key).some((keyValue) =>
    responseValues.some(
      (value) => isGeneralization(value, keyValue) || isGeneralization(keyValue, value),
    ),
  );
}

/**
 * Whether `response` names other terms, numbers or letters than every one of `answerKeys`.
 * Free text, a partial answer and a more or less specific name are not clearly different.
 */
export function isClearlyDifferent(answerKeys: readonly string[], response: string): boolean {
  if (response.length > QUESTION_LIMITS.responseLength) return false;
  const parsedResponse = parseAnswer(response);
  if (parsedResponse.kind === 'text') return false;

  const keys = answerKeys.map(parseAnswer);
  const responseValues = listValues(parsedResponse);
  // Answers of different kinds can mean the same: "qasr" is "2 counts".
  const isComparable =
    responseValues.length > 0 && keys.some(({ kind }) => kind === parsedResponse.kind);
  return isComparable && !keys.some((key) => hasOverlap(key, responseValues));
}

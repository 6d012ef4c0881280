import { isClearlyDifferent } from '../questions/matching/isClearlyDifferent';
import type { QuestionContent, QuestionResponse } from '../questions/question';
import { isResponseCorrect } from '../questions/questionTypes';

/** The matcher's mark for a non-blank `response`, or `null` if only the teacher can judge it. */
export function suggestMark(
  question: Pick<QuestionContent, 'type' | 'answerKeys'>,
  response: QuestionResponse,
): boolean | null {
  if (isResponseCorrect(question, response)) return true;
  if (question.type !== 'short' || typeof response !== 'string') return false;
  return isClearlyDifferent(question.answerKeys, response) ? false : null;
}

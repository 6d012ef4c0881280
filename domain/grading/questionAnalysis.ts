import type { KeyedQuestion } from '../classroom/grading';
import { calculateScore } from '../classroom/scores';
import type { QuestionResponse } from '../questions/question';
import { isAnswered } from '../questions/questionTypes';
import { groupAnswers } from './answerGroups';
import { getCurrentMark, getResponse, type StudentWork } from './studentWork';

export interface QuestionAnalysis {
  correctCount: number;
  /** Includes blank answers, which are incorrect. */
  markedCount: number;
  unmarkedCount: number;
  blankCount: number;
  /** A whole percentage of the marked answers, or `null` if there are none. */
  percentCorrect: number | null;
  commonestWrongAnswer: { response: QuestionResponse; studentCount: number } | null;
}

/** Counts released and unreleased marks alike, and leaves out held work. */
export function analyzeQuestion(
  question: KeyedQuestion,
  workList: readonly StudentWork[],
): QuestionAnalysis {
  const acceptedWork = workList.filter(({ submission }) => !submission.held);
  const correctWork = acceptedWork.filter((work) => getCurrentMark(question, work) === true);
  const wrongWork = acceptedWork.filter((work) => getCurrentMark(question, work) === false);
  const blankWork = wrongWork.filter((work) => !isAnswered(getResponse(question, work.submission)));
  const markedCount = correctWork.length + wrongWork.length;
  const [largestGroup] = groupAnswers(question, wrongWork);
  return {
    correctCount: correctWork.length,
    markedCount,
    unmarkedCount: acceptedWork.length - markedCount,
    blankCount: blankWork.length,
    percentCorrect: markedCount > 0 ? calculateScore(correctWork.length, markedCount) : null,
    commonestWrongAnswer: largestGroup
      ? { response: largestGroup.response, studentCount: largestGroup.userIds.length }
      : null,
  };
}

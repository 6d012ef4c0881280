import type { Language } from '../language';
import { findQuestion, type QuestionBank } from '../questions/bank';
import type { PracticeQuiz } from './practiceQuiz';

/** Returns `quiz` in `language` with the same options chosen. Other responses are unchanged. */
export function translateQuiz(
  bank: QuestionBank,
  quiz: PracticeQuiz,
  language: Language,
): PracticeQuiz {
  if (quiz.language === language) return quiz;
  const responseEntries = Object.entries(quiz.responses).map(([questionId, response]) => {
    const sourceOptions = findQuestion(bank, questionId, quiz.language)?.options ?? [];
    const targetOptions = findQuestion(bank, questionId, language)?.options ?? [];
    return [questionId, targetOptions[sourceOptions.indexOf(response)] ?? response] as const;
  });
  return { ...quiz, language, responses: Object.fromEntries(responseEntries) };
}

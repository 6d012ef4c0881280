import { useMemo } from 'react';

import type { Language } from '../../../domain/language';
import type { PracticeQuiz } from '../../../domain/practice/practiceQuiz';
import { translateQuiz } from '../../../domain/practice/translateQuiz';
import { findQuestion, listQuestionRefs } from '../../../domain/questions/bank';
import type { BankQuestion } from '../../../domain/questions/question';
import { useQuranText } from '../../components/quran/useQuranText';
import type { QueryState } from '../../components/ui';
import { useQuestionBank } from '../topics/useQuestionBank';

interface QuizQuestions extends QueryState<BankQuestion[]> {
  /** The quiz with its responses in the language of `data`. */
  translatedQuiz: PracticeQuiz;
}

/** Rebuilds a quiz's questions once. A question that only a later release has is omitted. */
export function useQuizQuestions(
  quiz: PracticeQuiz,
  language: Language = quiz.language,
): QuizQuestions {
  const { questionIds } = quiz;
  const refs = useMemo(() => listQuestionRefs(questionIds), [questionIds]);
  const { data: quranText, ...textState } = useQuranText(refs);
  const bank = useQuestionBank(quranText);
  const questions = useMemo(
    () => quranText && questionIds.flatMap((id) => findQuestion(bank, id, language) ?? []),
    [quranText, bank, questionIds, language],
  );
  const translatedQuiz = quranText ? translateQuiz(bank, quiz, language) : quiz;
  return { ...textState, data: questions, translatedQuiz };
}

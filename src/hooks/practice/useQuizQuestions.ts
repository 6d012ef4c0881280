import { useMemo } from 'react';

import type { PracticeQuiz } from '../../../domain/practice/practiceQuiz';
import { findQuestion, listQuestionRefs } from '../../../domain/questions/bank';
import type { BankQuestion } from '../../../domain/questions/question';
import { useQuranText } from '../../components/quran/useQuranText';
import type { QueryState } from '../../components/ui';
import { useQuestionBank } from '../topics/useQuestionBank';

/** Rebuilds a quiz's questions once. A question that was withdrawn from the bank is omitted. */
export function useQuizQuestions({
  questionIds,
  language,
}: PracticeQuiz): QueryState<BankQuestion[]> {
  const refs = useMemo(() => listQuestionRefs(questionIds), [questionIds]);
  const { data: quranText, ...textState } = useQuranText(refs);
  const bank = useQuestionBank(quranText);
  const questions = useMemo(
    () => quranText && questionIds.flatMap((id) => findQuestion(bank, id, language) ?? []),
    [quranText, bank, questionIds, language],
  );
  return { ...textState, data: questions };
}

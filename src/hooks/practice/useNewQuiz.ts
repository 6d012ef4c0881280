import { useMemo, useState } from 'react';

import { buildPracticeQuestions } from '../../../domain/practice/buildPracticeQuestions';
import type { PracticeQuiz, QuizRequest } from '../../../domain/practice/practiceQuiz';
import { listPassageRefs } from '../../../domain/quran/passage';
import { createSeededRandom } from '../../../domain/random';
import { useQuranText } from '../../components/quran/useQuranText';
import type { QueryState } from '../../components/ui';
import { useLocale } from '../../i18n/locale';
import { createId } from '../../services/ids';
import { useQuestionBank } from '../topics/useQuestionBank';

/** Builds a quiz for `request`, without storing it. Only a passage may wait for the full text. */
export function useNewQuiz(request: QuizRequest): QueryState<PracticeQuiz> {
  const { language } = useLocale();
  const [id] = useState(createId);
  const refs = request.kind === 'passage' ? listPassageRefs(request.passage) : [];
  const { data: quranText, ...textState } = useQuranText(refs);
  const bank = useQuestionBank(quranText);
  const quiz = useMemo(() => {
    if (!quranText) return undefined;
    const questions = buildPracticeQuestions(bank, request, language, createSeededRandom(id));
    const questionIds = questions.map((question) => question.id);
    return {
      id,
      request,
      language,
      questionIds,
      questionIndex: 0,
      responses: {},
      submittedAt: null,
    };
  }, [quranText, bank, request, language, id]);
  return { ...textState, data: quiz };
}

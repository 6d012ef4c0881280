import type { ReactElement } from 'react';

import { useTaughtQuiz } from '../../hooks/grading/useTaughtQuiz';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';
import { TeacherFallback } from './TeacherFallback';
import { QuestionAnalysisList } from './quizAnalysis/QuestionAnalysisList';

export function QuizAnalysisScreen({ route }: RouteProps<'QuizAnalysis'>): ReactElement {
  const { t } = useTranslation();
  const taughtQuiz = useTaughtQuiz(route.params.quizId);
  if (!taughtQuiz.data) {
    return (
      <TeacherFallback subject="player" title={t('grading.analysis.title')} query={taughtQuiz} />
    );
  }
  return <QuestionAnalysisList key={route.params.quizId} taughtQuiz={taughtQuiz.data} />;
}

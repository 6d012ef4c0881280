import type { ReactElement } from 'react';

import { useTaughtQuiz } from '../../hooks/grading/useTaughtQuiz';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';
import { TeacherFallback } from './TeacherFallback';
import { SubmissionsRoster } from './submissions/SubmissionsRoster';

export function SubmissionsScreen({ route }: RouteProps<'Submissions'>): ReactElement {
  const { t } = useTranslation();
  const taughtQuiz = useTaughtQuiz(route.params.quizId);
  if (!taughtQuiz.data) {
    return (
      <TeacherFallback subject="player" title={t('grading.submissions.title')} query={taughtQuiz} />
    );
  }
  return <SubmissionsRoster key={route.params.quizId} taughtQuiz={taughtQuiz.data} />;
}

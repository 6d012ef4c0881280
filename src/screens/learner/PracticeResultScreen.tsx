import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PendingScreen } from '../../components/practice/PendingScreen';
import { useSubmittedQuiz } from '../../hooks/practice/useSubmittedQuiz';
import type { RouteProps } from '../../navigation/routes';
import { NoQuizScreen } from './quiz/NoQuizScreen';
import { PracticeQuizResult } from './quiz/PracticeQuizResult';

export function PracticeResultScreen({ route }: RouteProps<'PracticeResult'>): ReactElement {
  const { t } = useTranslation();
  const query = useSubmittedQuiz(route.params.attemptId);
  if (query.data === undefined)
    return <PendingScreen title={t('quiz.resultTitle')} query={query} />;
  if (query.data === null) return <NoQuizScreen reason={t('practice.result.missing')} />;
  return <PracticeQuizResult quiz={query.data} />;
}

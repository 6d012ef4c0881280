import type { ReactElement } from 'react';

import { toLocalDay } from '../../../domain/practice/days';
import { PendingScreen } from '../../components/practice/PendingScreen';
import { useStreakDays } from '../../hooks/practice/useStreakDays';
import { useSubmittedQuiz } from '../../hooks/practice/useSubmittedQuiz';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';
import { NoQuizScreen } from './quiz/NoQuizScreen';
import { PracticeQuizResult } from './quiz/PracticeQuizResult';

export function PracticeResultScreen({ route }: RouteProps<'PracticeResult'>): ReactElement {
  const { t } = useTranslation();
  const query = useSubmittedQuiz(route.params.attemptId);
  const streakDays = useStreakDays();
  const today = useToday();
  if (query.data === undefined)
    return <PendingScreen title={t('quiz.resultTitle')} query={query} />;
  if (query.data === null) return <NoQuizScreen reason={t('practice.result.missing')} />;
  const { submittedAt } = query.data;
  const isFromToday = submittedAt !== null && toLocalDay(submittedAt) === today;
  return <PracticeQuizResult quiz={query.data} streakDays={isFromToday ? streakDays : 0} />;
}

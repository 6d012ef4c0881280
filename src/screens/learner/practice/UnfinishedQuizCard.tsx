import type { ReactElement } from 'react';

import { useUnfinishedQuiz } from '../../../hooks/practice/useUnfinishedQuiz';
import { useTranslation } from '../../../i18n/useTranslation';
import { StartPracticeCard } from './StartPracticeCard';

/** Resumes the unfinished quiz, unless it is a review, which `TodaysReview` resumes. */
export function UnfinishedQuizCard(): ReactElement | null {
  const { t } = useTranslation();
  const quiz = useUnfinishedQuiz();
  if (!quiz || quiz.request.kind === 'review') return null;
  return (
    <StartPracticeCard
      title={t('home.cards.continuePractice')}
      practice={{ kind: 'unfinishedQuiz', quiz }}
    />
  );
}

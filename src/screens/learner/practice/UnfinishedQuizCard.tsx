import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasResponses } from '../../../../domain/practice/practiceQuiz';
import { CURRENT_QUIZ_STORE } from '../../../hooks/practice/practiceStores';
import { useFocusedStoreState } from '../../../hooks/practice/useFocusedStoreState';
import { StartPracticeCard } from './StartPracticeCard';

/** Renders nothing unless a quiz with responses is stored. */
export function UnfinishedQuizCard(): ReactElement | null {
  const { t } = useTranslation();
  const quiz = useFocusedStoreState(CURRENT_QUIZ_STORE).value;
  if (!quiz || !hasResponses(quiz)) return null;
  return (
    <StartPracticeCard
      title={t('home.cards.continuePractice')}
      practice={{ kind: 'unfinishedQuiz', quiz }}
    />
  );
}

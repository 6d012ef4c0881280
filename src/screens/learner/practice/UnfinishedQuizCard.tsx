import type { ReactElement } from 'react';

import { hasResponses } from '../../../../domain/practice/practiceQuiz';
import { CURRENT_QUIZ_STORE } from '../../../hooks/practice/practiceStores';
import { useFocusedStoreValue } from '../../../hooks/practice/useFocusedStoreValue';
import { useTranslation } from '../../../i18n/useTranslation';
import { StartPracticeCard } from './StartPracticeCard';

/** Renders nothing unless a quiz with responses is stored. */
export function UnfinishedQuizCard(): ReactElement | null {
  const { t } = useTranslation();
  const quiz = useFocusedStoreValue(CURRENT_QUIZ_STORE);
  if (!quiz || !hasResponses(quiz)) return null;
  return (
    <StartPracticeCard
      title={t('home.cards.continuePractice')}
      practice={{ kind: 'unfinishedQuiz', quiz }}
    />
  );
}

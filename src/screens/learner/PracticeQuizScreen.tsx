import { useState, type ReactElement } from 'react';

import type { PracticeQuiz } from '../../../domain/practice/practiceQuiz';
import { PendingScreen } from '../../components/practice/PendingScreen';
import { CURRENT_QUIZ_STORE } from '../../hooks/practice/practiceStores';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';
import type { ErrorCode } from '../../services/errors';
import { NoQuizScreen } from './quiz/NoQuizScreen';
import { PracticeQuizPlayer } from './quiz/PracticeQuizPlayer';
import { QuizStarter } from './quiz/QuizStarter';

/** Starts the quiz that `request` describes or, without one, resumes the stored quiz. */
export function PracticeQuizScreen({
  navigation,
  route,
}: RouteProps<'PracticeQuiz'>): ReactElement {
  const { t } = useTranslation();
  const storedQuiz = useStoredValue(CURRENT_QUIZ_STORE);
  const [saveError, setSaveError] = useState<ErrorCode | null>(null);
  const quiz = storedQuiz.data;
  const request = route.params?.request;

  async function saveQuiz(changedQuiz: PracticeQuiz): Promise<void> {
    const result = await storedQuiz.update(() => changedQuiz);
    setSaveError(result.ok ? null : result.error);
  }

  function startQuiz(startedQuiz: PracticeQuiz): void {
    void saveQuiz(startedQuiz);
    navigation.setParams({ request: undefined });
  }

  function showResult(attemptId: string): void {
    navigation.replace('PracticeResult', { attemptId });
    void storedQuiz.remove();
  }

  if (quiz === undefined)
    return <PendingScreen title={t('practice.selfQuiz')} query={storedQuiz} />;
  if (request) return <QuizStarter request={request} storedQuiz={quiz} onStart={startQuiz} />;
  if (!quiz) return <NoQuizScreen reason={t('practice.player.noQuiz')} />;
  return (
    <PracticeQuizPlayer
      quiz={quiz}
      onChange={saveQuiz}
      saveError={saveError}
      onSubmitted={() => showResult(quiz.id)}
    />
  );
}

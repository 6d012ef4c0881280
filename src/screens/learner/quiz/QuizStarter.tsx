import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffectEvent, useLayoutEffect, type ReactElement } from 'react';

import {
  hasResponses,
  type PracticeQuiz,
  type QuizRequest,
} from '../../../../domain/practice/practiceQuiz';
import { PendingScreen } from '../../../components/practice/PendingScreen';
import { Button, EmptyMessage, Notice, Screen } from '../../../components/ui';
import { useNewQuiz } from '../../../hooks/practice/useNewQuiz';
import { usePracticeLabels } from '../../../hooks/practice/usePracticeLabels';
import { useTranslation } from '../../../i18n/useTranslation';
import { NoQuizScreen } from './NoQuizScreen';

interface QuizStarterProps {
  request: QuizRequest;
  storedQuiz: PracticeQuiz | null;
  onStart: (quiz: PracticeQuiz) => void;
}

/** Builds the requested quiz and starts it at once, unless that would discard stored responses. */
export function QuizStarter({
  request,
  storedQuiz,
  onStart,
}: QuizStarterProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatQuiz, formatPractice } = usePracticeLabels();
  const query = useNewQuiz(request);
  const newQuiz = query.data;
  const isEmpty = newQuiz?.questionIds.length === 0;
  const needsConfirmation = storedQuiz !== null && hasResponses(storedQuiz);

  const startQuiz = useEffectEvent(onStart);
  // A layout effect, so that the first painted frame is the first question.
  useLayoutEffect(() => {
    if (newQuiz && !isEmpty && !needsConfirmation) startQuiz(newQuiz);
  }, [newQuiz, isEmpty, needsConfirmation]);

  if (!newQuiz) return <PendingScreen title={formatQuiz(request)} query={query} />;
  if (isEmpty) return <NoQuizScreen reason={t('practice.player.noQuestions')} />;
  if (!needsConfirmation) return null;
  return (
    <Screen
      leading="close"
      title={formatQuiz(request)}
      footer={
        <>
          <Notice tone="warning" message={t('practice.player.unfinishedMessage')} />
          <Button label={t('practice.player.resume')} onPress={() => onStart(storedQuiz)} />
          <Button
            variant="secondary"
            label={t('practice.player.startNew')}
            onPress={() => onStart(newQuiz)}
          />
        </>
      }
    >
      <EmptyMessage
        icon={Hourglass}
        title={t('practice.player.unfinishedTitle')}
        message={formatPractice({ kind: 'unfinishedQuiz', quiz: storedQuiz })}
      />
    </Screen>
  );
}

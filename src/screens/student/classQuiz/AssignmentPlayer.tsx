import { StackActions, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';

import type { Assignment } from '../../../../domain/classroom/assignments';
import { isAnswered } from '../../../../domain/questions/questionTypes';
import { FallbackScreen } from '../../../components/classroom/FallbackScreen';
import { QuizPlayer } from '../../../components/quiz/QuizPlayer';
import { EmptyMessage, ErrorNotice, Notice, Screen } from '../../../components/ui';
import { useClassAttempt } from '../../../hooks/classroom/useClassAttempt';
import { useQuizPaper } from '../../../hooks/classroom/useQuizPaper';
import { useMarkNotificationsRead } from '../../../hooks/inbox/useMarkNotificationsRead';
import { useAccount } from '../../../hooks/useSession';
import { useTranslation } from '../../../i18n/useTranslation';
import type { ErrorCode } from '../../../services/errors';
import { DeadlineNotice } from './DeadlineNotice';

function ClosedQuiz({ title, hasAnswers }: { title: string; hasAnswers: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen leading="close" title={title}>
      <EmptyMessage
        icon={Lock}
        tone="neutral"
        title={t('classroom.quizStates.closed')}
        message={t('classroom.player.closedMessage')}
        action={{
          label: t('classroom.goToClasses'),
          onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Classes' })),
        }}
      />
      {hasAnswers && <Notice message={t('classroom.player.answersKept')} />}
    </Screen>
  );
}

interface AssignmentPlayerProps {
  assignment: Assignment;
  isSubmitting: boolean;
  onSubmitStart: () => void;
  onSubmitFailure: () => void;
}

export function AssignmentPlayer({
  assignment,
  isSubmitting,
  onSubmitStart,
  onSubmitFailure,
}: AssignmentPlayerProps): ReactElement {
  const navigation = useNavigation();
  const { name } = useAccount();
  const { quiz } = assignment;
  const paperQuery = useQuizPaper(quiz.id);
  const attempt = useClassAttempt(assignment);
  const [submitError, setSubmitError] = useState<ErrorCode | null>(null);
  const progress = attempt.progress.data;
  useMarkNotificationsRead('quiz', quiz.id);

  async function submitAttempt(): Promise<void> {
    onSubmitStart();
    const result = await attempt.submitAttempt();
    if (result.ok) {
      navigation.dispatch(StackActions.replace('ClassQuizResult', { quizId: quiz.id }));
      return;
    }
    setSubmitError(result.error);
    onSubmitFailure();
  }

  if (!progress) return <FallbackScreen subject="player" query={attempt.progress} />;
  if (assignment.status === 'missed') {
    const hasAnswers = Object.values(progress.responses).some(isAnswered);
    return <ClosedQuiz title={quiz.title} hasAnswers={hasAnswers} />;
  }
  if (!paperQuery.data) return <FallbackScreen subject="player" query={paperQuery} />;
  return (
    <QuizPlayer
      quizLabel={quiz.title}
      learnerName={name}
      questions={paperQuery.data.questions}
      storedQuestionIndex={progress.questionIndex}
      onQuestionIndexChange={attempt.setQuestionIndex}
      responses={progress.responses}
      onResponseChange={attempt.setResponse}
      onSubmit={submitAttempt}
      isSubmitting={isSubmitting}
      submitError={submitError}
      renderNotice={(isFirstQuestion) => (
        <>
          <ErrorNotice error={attempt.saveError} />
          <DeadlineNotice assignment={assignment} isFirstQuestion={isFirstQuestion} />
        </>
      )}
    />
  );
}

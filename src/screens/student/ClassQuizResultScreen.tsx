import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactElement } from 'react';

import { FallbackScreen } from '../../components/classroom/FallbackScreen';
import { EmptyMessage, Screen } from '../../components/ui';
import { useOwnSubmission } from '../../hooks/classroom/useOwnSubmission';
import { useQuiz } from '../../hooks/classroom/useQuiz';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';
import { GradedResult } from './classQuiz/GradedResult';
import { QueuedResult } from './classQuiz/QueuedResult';
import { ReceivedResult } from './classQuiz/ReceivedResult';
import { ResultFooter } from '../../components/quiz/ResultFooter';
import { SubmissionReceipt } from './classQuiz/SubmissionReceipt';

export function ClassQuizResultScreen({
  navigation,
  route,
}: RouteProps<'ClassQuizResult'>): ReactElement {
  const { t } = useTranslation();
  const { quizId } = route.params;
  const quizQuery = useQuiz(quizId);
  const { submissionQuery, localSubmission } = useOwnSubmission(quizId);
  const submission = submissionQuery.data;

  // Queued answers exist nowhere else, so they are shown even if the quiz is deleted.
  if (localSubmission && localSubmission.status !== 'received') {
    return <QueuedResult submission={localSubmission} />;
  }
  const isQuizUnavailable = quizQuery.error === 'forbidden' || quizQuery.error === 'not_found';
  if (isQuizUnavailable && !submission) {
    return <FallbackScreen subject="player" query={quizQuery} />;
  }
  if (localSubmission) {
    return (
      <SubmissionReceipt status="received" submission={localSubmission} footer={<ResultFooter />} />
    );
  }
  if (submission === undefined || (submission === null && submissionQuery.isFetching)) {
    return <FallbackScreen subject="player" query={{ ...submissionQuery, data: undefined }} />;
  }
  if (submission === null) {
    return (
      <Screen leading="close" title={quizQuery.data?.title ?? t('classroom.player.title')}>
        <EmptyMessage
          icon={ClipboardList}
          title={t('classroom.result.noSubmission')}
          action={{
            label: t('classroom.result.openQuiz'),
            onPress: () => navigation.replace('ClassQuiz', { quizId }),
          }}
        />
      </Screen>
    );
  }
  const { keys, score } = submission;
  if (keys === null || score === null) return <ReceivedResult submission={submission} />;
  return <GradedResult submission={submission} keys={keys} score={score} />;
}

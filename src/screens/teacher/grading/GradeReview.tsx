import CircleCheck from 'lucide-react-native/icons/circle-check';
import Send from 'lucide-react-native/icons/send';
import { useMemo, useState, type ReactElement } from 'react';

import type { GradingResult } from '../../../../domain/api/gradingEndpoints';
import { groupByReleaseStatus, type StudentWork } from '../../../../domain/grading/studentWork';
import { GradeSummaryCard } from '../../../components/grading/GradeSummaryCard';
import { Button, EmptyMessage, Notice, Section, StatusFooter } from '../../../components/ui';
import { ListScreen } from '../../../components/ui/ListScreen';
import type { QuizWork } from '../../../hooks/grading/useQuizWork';
import { useRelease } from '../../../hooks/grading/useRelease';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { joinDetails } from '../../../i18n/format';
import { useTranslation } from '../../../i18n/useTranslation';
import type { GradingViewProps } from './gradingViewProps';
import { QuizNotices } from './QuizNotices';
import { ReleaseDialog } from './ReleaseDialog';
import { UnsavedMarksNotice } from './UnsavedMarksNotice';

interface GradeReviewProps extends GradingViewProps {
  quizWork: QuizWork;
  /** `null` when pending work has no short answers. */
  onResumeMarking: (() => void) | null;
}

function ReleaseOutcome({ result }: { result: GradingResult }): ReactElement {
  const { t } = useTranslation();
  const releasedCount = result.releasedUserIds.length;
  const skippedCount = result.skipped.length;
  return (
    <>
      {releasedCount > 0 && (
        <Notice tone="success" message={t('grading.release.done', { count: releasedCount })} />
      )}
      {skippedCount > 0 && (
        <Notice tone="warning" message={t('grading.release.skipped', { skippedCount })} />
      )}
    </>
  );
}

/** Lists the grades that wait, and releases those that are ready. */
export function GradeReview({
  taughtQuiz,
  frame,
  quizWork,
  onOpenStudent,
  onFinish,
  onResumeMarking,
}: GradeReviewProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const release = useRelease(taughtQuiz);
  // Fixed when the dialog opens, so that work that arrives meanwhile is not released unseen.
  const [workToRelease, setWorkToRelease] = useState<StudentWork[]>([]);
  const [result, setResult] = useState<GradingResult | null>(null);
  const { questions, workList } = quizWork;
  const { held, unmarked, ready } = useMemo(
    () => groupByReleaseStatus(questions, workList),
    [questions, workList],
  );

  const waitingWork = [...held, ...unmarked, ...ready];
  const isMarkingRequired = onResumeMarking !== null && ready.length === 0 && unmarked.length > 0;
  const exclusions = joinDetails(
    held.length > 0 && t('grading.heldCount', { heldCount: held.length }),
    unmarked.length > 0 && t('grading.review.unmarkedCount', { unmarkedCount: unmarked.length }),
  );

  async function releaseAll(options: { closeQuiz: boolean }): Promise<void> {
    const gradingResult = await release.releaseGrades(workToRelease, options);
    setResult(gradingResult);
    if (gradingResult) setWorkToRelease([]);
  }

  function renderMainAction(): ReactElement {
    if (isMarkingRequired) {
      return <Button label={t('grading.review.backToMarking')} onPress={onResumeMarking} />;
    }
    if (ready.length === 0 || taughtQuiz.isArchived) {
      return <Button label={t('common.done')} onPress={onFinish} />;
    }
    return (
      <StatusFooter
        status={t('grading.review.readyCount', { readyCount: ready.length })}
        hint={t(isOnline ? 'grading.review.hint' : 'common.needsConnection')}
        action={{
          label: t('grading.release.all'),
          icon: Send,
          disabled: !isOnline,
          onPress: () => setWorkToRelease(ready),
        }}
      />
    );
  }

  return (
    <>
      <ListScreen
        {...frame}
        items={waitingWork}
        getItemKey={(work) => work.userId}
        renderItem={(work) => (
          <GradeSummaryCard
            questions={questions}
            work={work}
            onPress={() => onOpenStudent(work.userId)}
          />
        )}
        footer={
          <>
            <UnsavedMarksNotice quizId={taughtQuiz.quiz.id} />
            {renderMainAction()}
          </>
        }
      >
        <QuizNotices taughtQuiz={taughtQuiz} quizWork={quizWork} />
        {result && <ReleaseOutcome result={result} />}
        {exclusions !== '' && (
          <Notice tone="warning" message={t('grading.review.exclusions', { exclusions })} />
        )}
        {waitingWork.length > 0 ? (
          <Section
            title={t('grading.review.title')}
            action={
              onResumeMarking && !isMarkingRequired
                ? { label: t('grading.review.backToMarking'), onPress: onResumeMarking }
                : undefined
            }
          />
        ) : (
          <EmptyMessage
            icon={CircleCheck}
            title={t('grading.review.allReleased')}
            message={t('grading.review.allReleasedMessage')}
          />
        )}
      </ListScreen>
      {workToRelease.length > 0 && (
        <ReleaseDialog
          release={release}
          gradeCount={workToRelease.length}
          onRelease={releaseAll}
          onCancel={() => setWorkToRelease([])}
        />
      )}
    </>
  );
}

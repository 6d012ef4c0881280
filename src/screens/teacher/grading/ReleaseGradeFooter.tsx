import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import type { GradingResult } from '../../../../domain/api/gradingEndpoints';
import type { KeyedQuestion } from '../../../../domain/classroom/grading';
import {
  getReleaseStatus,
  summarizeWork,
  type StudentWork,
} from '../../../../domain/grading/studentWork';
import { ErrorNotice, Notice, StatusFooter } from '../../../components/ui';
import type { Release } from '../../../hooks/grading/useRelease';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatPercent } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';
import { ReleaseDialog } from './ReleaseDialog';

interface ReleaseGradeFooterProps {
  questions: readonly KeyedQuestion[];
  work: StudentWork;
  release: Release;
  onReleased: () => void;
}

export function ReleaseGradeFooter({
  questions,
  work,
  release,
  onReleased,
}: ReleaseGradeFooterProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const [result, setResult] = useState<GradingResult | null>(null);
  const status = getReleaseStatus(questions, work);
  const { score, correctCount, total, unmarkedCount } = summarizeWork(questions, work);
  const skipReason = result?.skipped[0]?.reason;

  // An effect, so that a reply that arrives after the teacher has moved on does not navigate.
  const notifyReleased = useEffectEvent(onReleased);
  useEffect(() => {
    if (result?.releasedUserIds.length) notifyReleased();
  }, [result]);

  async function releaseGrade(options: { closeQuiz: boolean }): Promise<void> {
    const gradingResult = await release.releaseGrades([work], options);
    setResult(gradingResult);
    if (gradingResult) setIsConfirming(false);
  }

  function requestRelease(): void {
    if (release.revealsKeysEarly || release.extensionCount > 0) setIsConfirming(true);
    else void releaseGrade({ closeQuiz: false });
  }

  function getHint(): string {
    if (status === 'unmarked') return t('grading.byStudent.unmarkedHint');
    if (status === 'released') return t('grading.byStudent.releasedHint');
    if (!isOnline) return t('common.needsConnection');
    if (work.submission.state === 'graded') return t('grading.changedSinceRelease');
    return t('grading.correctCount', { correctCount, total });
  }

  return (
    <>
      {!isConfirming && <ErrorNotice error={release.error} />}
      {skipReason && (
        <Notice tone="danger" message={t(`grading.release.skipReasons.${skipReason}`)} />
      )}
      <StatusFooter
        status={
          score === null
            ? t('grading.toMarkCount', { unmarkedCount })
            : t('grading.score', { score: formatPercent(score, language) })
        }
        hint={getHint()}
        action={{
          label: t(status === 'released' ? 'grading.release.released' : 'grading.release.single'),
          icon: status === 'released' ? Check : Send,
          disabled: status !== 'ready' || !isOnline,
          isBusy: release.isPending,
          onPress: requestRelease,
        }}
      />
      {isConfirming && (
        <ReleaseDialog
          release={release}
          gradeCount={1}
          onRelease={releaseGrade}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

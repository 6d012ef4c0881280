import { useState, type ReactElement } from 'react';

import { ConfirmDialog, Notice, type ButtonProps } from '../../../components/ui';
import type { Release } from '../../../hooks/grading/useRelease';
import { useTranslation } from '../../../i18n/useTranslation';

interface ReleaseDialogProps {
  release: Release;
  gradeCount: number;
  onRelease: (options: { closeQuiz: boolean }) => void;
  onCancel: () => void;
}

/** Confirms a release, and offers to close the quiz first if others can still hand in. */
export function ReleaseDialog({
  release,
  gradeCount,
  onRelease,
  onCancel,
}: ReleaseDialogProps): ReactElement {
  const { t } = useTranslation();
  // The release itself changes the quiz, which must not change the open dialog.
  const [offersClosing] = useState(release.revealsKeysEarly);
  const [isClosingQuiz, setIsClosingQuiz] = useState(false);

  function createAction(label: string, options: { closeQuiz: boolean }): ButtonProps {
    const isChosen = options.closeQuiz === isClosingQuiz;
    return {
      label,
      isBusy: release.isPending && isChosen,
      disabled: release.isPending && !isChosen,
      onPress() {
        setIsClosingQuiz(options.closeQuiz);
        onRelease(options);
      },
    };
  }

  function cancelIfIdle(): void {
    if (!release.isPending) onCancel();
  }

  const extensionWarning = release.extensionCount > 0 && (
    <Notice
      tone="warning"
      message={t('grading.release.extensionWarning', { studentCount: release.extensionCount })}
    />
  );

  if (!offersClosing) {
    return (
      <ConfirmDialog
        title={t('grading.release.confirmTitle', { count: gradeCount })}
        message={t('grading.release.confirmMessage')}
        actions={[createAction(t('grading.release.confirm'), { closeQuiz: false })]}
        error={release.error}
        onCancel={cancelIfIdle}
      >
        {extensionWarning}
      </ConfirmDialog>
    );
  }
  return (
    <ConfirmDialog
      title={t('grading.release.openTitle', { count: release.missingCount })}
      message={t('grading.release.openMessage')}
      actions={[
        createAction(t('grading.release.closeAndRelease'), { closeQuiz: true }),
        {
          ...createAction(t('grading.release.stayOpen'), { closeQuiz: false }),
          variant: 'secondary',
        },
      ]}
      cancelLabel={t('grading.release.saveForLater')}
      error={release.error}
      onCancel={cancelIfIdle}
    >
      {extensionWarning}
    </ConfirmDialog>
  );
}

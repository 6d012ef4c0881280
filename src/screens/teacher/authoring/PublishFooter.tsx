import { StackActions, useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';

import { COLLECTIONS } from '../../../../domain/api/collections';
import { listUnrejectedQuestions } from '../../../../domain/classroom/draftEdits';
import { QuizSettingsFields } from '../../../components/authoring/QuizSettingsFields';
import { QuizSummary } from '../../../components/authoring/QuizSummary';
import { Button, ErrorNotice, Notice, Sheet, StatusFooter, Text } from '../../../components/ui';
import type { QuizSettingsInput } from '../../../hooks/authoring/useQuizSettings';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFunctionMutation } from '../../../hooks/useFunctionMutation';
import { useTranslation } from '../../../i18n/useTranslation';
import type { DraftProps } from './DraftLoader';
import { SaveFailureNotice } from './SaveFailureNotice';
import { usePublishStatus } from '../../../hooks/authoring/usePublishStatus';

interface PublishFooterProps extends DraftProps {
  settingsInput: QuizSettingsInput;
  /** For a screen without the settings fields: the confirmation shows them instead. */
  hasSettingsInDialog?: boolean;
}

/** Publish, with the reason that it is disabled, and its confirmation. */
export function PublishFooter({
  draft,
  settingsInput,
  hasSettingsInDialog = false,
}: PublishFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useCurrentTime();
  const publishQuiz = useFunctionMutation('publishQuiz', { invalidates: [[COLLECTIONS.quizzes]] });
  const [isConfirming, setIsConfirming] = useState(false);
  const { pendingCount, questionsReason, settingsReason, connectionReason } = usePublishStatus(
    draft,
    settingsInput.isTitleTooLong,
    now,
  );
  const dialogReason = questionsReason ?? settingsReason ?? connectionReason;
  const footerReason = hasSettingsInDialog ? (questionsReason ?? connectionReason) : dialogReason;
  const count = listUnrejectedQuestions(draft.questions).length;
  const readiness = t(footerReason ? 'authoring.publish.blocked' : 'authoring.publish.ready');

  async function publishDraft(): Promise<void> {
    const { id: quizId, classId } = draft.quiz;
    const result = await publishQuiz.run({ quizId });
    if (result.ok && navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo('ClassDetail', { classId }));
    }
  }

  return (
    <>
      <SaveFailureNotice writer={draft} />
      <StatusFooter
        status={
          pendingCount > 0 ? t('authoring.publish.pending', { number: pendingCount }) : readiness
        }
        hint={footerReason ?? t('quiz.questionCount', { count })}
        action={{
          label: t('authoring.publish.action'),
          icon: footerReason ? Lock : Send,
          disabled: footerReason !== undefined,
          onPress: () => setIsConfirming(true),
        }}
      />
      {isConfirming && (
        <Sheet
          title={t('authoring.publish.confirmTitle', { className: draft.className })}
          onClose={() => setIsConfirming(false)}
          footer={
            <>
              {dialogReason ? (
                <Notice tone="warning" message={dialogReason} />
              ) : (
                <ErrorNotice error={publishQuiz.error} />
              )}
              <Button
                icon={Send}
                label={t('authoring.publish.confirm')}
                disabled={dialogReason !== undefined}
                // The server publishes its own copy, so every change must have reached it.
                isBusy={publishQuiz.isPending || draft.saveStatus === 'saving'}
                onPress={publishDraft}
              />
            </>
          }
        >
          <Text color="textBody">{t('authoring.publish.confirmMessage', { count })}</Text>
          {hasSettingsInDialog ? (
            <QuizSettingsFields {...settingsInput} now={now} />
          ) : (
            <QuizSummary settings={draft.quiz} />
          )}
        </Sheet>
      )}
    </>
  );
}

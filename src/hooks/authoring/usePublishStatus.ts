import { getPublishBlockers, type PublishBlocker } from '../../../domain/classroom/publishBlockers';
import { useTranslation } from '../../i18n/useTranslation';
import type { OpenDraft } from './useDraft';
import { useIsOnline } from '../useIsOnline';
import { useErrorMessage } from '../../i18n/useErrorMessage';

const SETTINGS_BLOCKER_CODES: readonly PublishBlocker['code'][] = [
  'title_required',
  'topic_required',
  'due_date_past',
];

/** Each reason is a translated message, or `undefined` if nothing of its kind blocks publishing. */
interface PublishStatus {
  pendingCount: number;
  questionsReason: string | undefined;
  settingsReason: string | undefined;
  connectionReason: string | undefined;
}

export function usePublishStatus(
  draft: OpenDraft,
  isTitleTooLong: boolean,
  now: number,
): PublishStatus {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const blockers = getPublishBlockers(draft.quiz, draft.questions, now);

  function getQuestionsReason(): string | undefined {
    const blocker = blockers.find(({ code }) => !SETTINGS_BLOCKER_CODES.includes(code));
    if (blocker?.code === 'questions_pending') return t('authoring.publish.pendingHint');
    if (blocker?.code === 'no_questions' && draft.questions.length > 0)
      return t('authoring.publish.allRejected');
    return blocker && getErrorMessage(blocker.code);
  }

  function getSettingsReason(): string | undefined {
    if (isTitleTooLong) return t('authoring.publish.titleTooLong');
    const blocker = blockers.find(({ code }) => SETTINGS_BLOCKER_CODES.includes(code));
    return blocker && getErrorMessage(blocker.code);
  }

  function getConnectionReason(): string | undefined {
    if (!isOnline) return t('common.needsConnection');
    return draft.hasSaveFailed ? t('authoring.builder.saveFirst') : undefined;
  }

  return {
    pendingCount: blockers.find(({ code }) => code === 'questions_pending')?.count ?? 0,
    questionsReason: getQuestionsReason(),
    settingsReason: getSettingsReason(),
    connectionReason: getConnectionReason(),
  };
}

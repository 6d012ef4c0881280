import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Lock from 'lucide-react-native/icons/lock';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';

import { COLLECTIONS } from '../../../../domain/api/collections';
import type { FunctionInput } from '../../../../domain/api/contract';
import { getEffectiveQuizState } from '../../../../domain/classroom/quizState';
import { suggestDeadline } from '../../../../domain/grading/deadlines';
import { formatDueDate } from '../../../components/classroom/formatDueDate';
import { DeadlineSheet } from '../../../components/grading/DeadlineSheet';
import { Button, Column, ConfirmDialog, HeroPanel, Row, Text } from '../../../components/ui';
import type { TaughtQuiz } from '../../../hooks/grading/useTaughtQuiz';
import { useFunctionMutation } from '../../../hooks/useFunctionMutation';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatDate } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useTranslation } from '../../../i18n/useTranslation';

type ScheduleDialog = 'dueDate' | 'close';

interface SchedulePanelProps {
  taughtQuiz: TaughtQuiz;
  now: number;
}

/** The quiz's state and due time, with the actions that change them. For use on the hero. */
export function SchedulePanel({ taughtQuiz, now }: SchedulePanelProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const isOnline = useIsOnline();
  const { quiz, isArchived } = taughtQuiz;
  const updateQuiz = useFunctionMutation('updateQuiz', { invalidates: [[COLLECTIONS.quizzes]] });
  const [dialog, setDialog] = useState<ScheduleDialog | null>(null);
  const isOpen = getEffectiveQuizState(quiz, now) === 'published';

  function openDialog(nextDialog: ScheduleDialog): void {
    updateQuiz.reset();
    setDialog(nextDialog);
  }

  async function applyUpdate(update: FunctionInput<'updateQuiz'>): Promise<void> {
    const result = await updateQuiz.run(update);
    if (result.ok) setDialog(null);
  }

  function setDueAt(dueAt: number | null): Promise<void> {
    return applyUpdate({ action: 'setDueAt', quizId: quiz.id, dueAt });
  }

  function getDueDateLabel(): string {
    if (!isOpen) return t('grading.schedule.reopen');
    return t(quiz.dueAt === null ? 'grading.schedule.setDueDate' : 'grading.schedule.moveDueDate');
  }

  return (
    <HeroPanel>
      <Column role="status">
        <Text variant="caption" weight="semibold" color={isOpen ? 'onHeroAccent' : 'goldText'}>
          {t(isOpen ? 'grading.schedule.open' : 'classroom.quizStates.closed')}
        </Text>
        <Text variant="heading" color="onHero">
          {isOpen
            ? formatDueDate(quiz.dueAt, t, language)
            : formatDate(quiz.closesAt ?? now, 'dateTime', language)}
        </Text>
      </Column>
      {!isArchived && (
        <Row wrap gap="xs">
          <Button
            grow
            size="compact"
            variant="heroPrimary"
            icon={isOpen ? CalendarClock : LockOpen}
            label={getDueDateLabel()}
            disabled={!isOnline}
            onPress={() => openDialog('dueDate')}
          />
          {isOpen && (
            <Button
              grow
              size="compact"
              variant="heroSecondary"
              icon={Lock}
              label={t('grading.schedule.closeEarly')}
              disabled={!isOnline}
              onPress={() => openDialog('close')}
            />
          )}
        </Row>
      )}
      {dialog === 'dueDate' && (
        <DeadlineSheet
          title={getDueDateLabel()}
          message={t('grading.schedule.dueDateMessage')}
          warning={quiz.firstReleasedAt === null ? undefined : t('grading.schedule.keysWarning')}
          initialDeadline={suggestDeadline(quiz.dueAt, now)}
          saveLabel={t(isOpen ? 'grading.schedule.saveDueDate' : 'grading.schedule.confirmReopen')}
          isSaving={updateQuiz.isPending}
          error={updateQuiz.error}
          onSave={setDueAt}
          onRemove={isOpen && quiz.dueAt !== null ? () => setDueAt(null) : undefined}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'close' && (
        <ConfirmDialog
          title={t('grading.schedule.closeTitle')}
          message={t('grading.schedule.closeMessage')}
          actions={[
            {
              label: t('grading.schedule.confirmClose'),
              isBusy: updateQuiz.isPending,
              onPress: () => applyUpdate({ action: 'close', quizId: quiz.id }),
            },
          ]}
          error={updateQuiz.error}
          onCancel={() => setDialog(null)}
        />
      )}
    </HeroPanel>
  );
}

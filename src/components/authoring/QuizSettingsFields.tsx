import { addWeeks } from 'date-fns/addWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import type { QuizSettings } from '../../../domain/classroom/documents';
import { isDueDatePast } from '../../../domain/classroom/quizState';
import { useFieldErrorMessage } from '../../i18n/useErrorMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { TopicSelectField } from '../topics/TopicSelectField';
import { Button, Column, Row, TextField } from '../ui';
import { DateTimeField } from '../ui/DateTimeField';
import { DifficultyField } from './ChoiceFields';

const DEFAULT_DUE_HOUR = 18;

interface QuizSettingsFieldsProps {
  settings: QuizSettings;
  isTitleTooLong: boolean;
  changeSettings: (changes: Partial<QuizSettings>) => void;
  now: number;
}

function getDefaultDueAt(now: number): number {
  return setHours(startOfDay(addWeeks(now, 1)), DEFAULT_DUE_HOUR).getTime();
}

export function QuizSettingsFields({
  settings,
  isTitleTooLong,
  changeSettings,
  now,
}: QuizSettingsFieldsProps): ReactElement {
  const { t } = useTranslation();
  const getFieldErrorMessage = useFieldErrorMessage();
  const hasDueDate = settings.dueAt !== null;
  return (
    <Column gap="sm">
      <TextField
        label={t('authoring.builder.quizTitle')}
        value={settings.title}
        onChangeText={(title) => changeSettings({ title })}
        error={getFieldErrorMessage(isTitleTooLong ? 'title_too_long' : null)}
        enterKeyHint="done"
      />
      <TopicSelectField
        value={settings.topicId}
        onChange={(topicId) => changeSettings({ topicId })}
      />
      <DifficultyField
        value={settings.difficulty}
        onChange={(difficulty) => changeSettings({ difficulty })}
      />
      <Column>
        {settings.dueAt !== null && (
          <DateTimeField
            label={t('authoring.builder.dueDate')}
            value={settings.dueAt}
            onChange={(dueAt) => changeSettings({ dueAt })}
            error={getFieldErrorMessage(
              isDueDatePast(settings.dueAt, now) ? 'due_date_past' : null,
            )}
          />
        )}
        <Row>
          <Button
            variant="link"
            icon={hasDueDate ? X : CalendarPlus}
            label={t(
              hasDueDate ? 'authoring.builder.removeDueDate' : 'authoring.builder.addDueDate',
            )}
            onPress={() => changeSettings({ dueAt: hasDueDate ? null : getDefaultDueAt(now) })}
          />
        </Row>
      </Column>
    </Column>
  );
}

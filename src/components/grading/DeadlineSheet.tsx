import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { timeSchema } from '../../../domain/api/commonFields';
import { createDueAtSchema } from '../../../domain/classroom/classroomFields';
import { extendDeadline } from '../../../domain/grading/deadlines';
import { formatDate } from '../../i18n/format';
import { useLocale } from '../../i18n/locale';
import { useFieldErrorMessage } from '../../i18n/useErrorMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { Button, Chip, ErrorNotice, Notice, Row, Sheet, Text } from '../ui';
import { DateTimeField } from '../ui/DateTimeField';

const deadlineFormSchema = z.object({
  deadline: timeSchema.pipe(createDueAtSchema(() => Date.now())),
});

const EXTENSIONS = [
  { labelKey: 'grading.deadline.dayLater', dayCount: 1 },
  { labelKey: 'grading.deadline.weekLater', dayCount: 7 },
] as const;

interface DeadlineSheetProps {
  title: string;
  message?: string;
  warning?: string;
  initialDeadline: number;
  saveLabel: string;
  isSaving: boolean;
  error: unknown;
  onSave: (deadline: number) => void;
  /** Offers to have no deadline. */
  onRemove?: () => void;
  onClose: () => void;
}

/** Asks for a time in the future. Render it only while it is open. */
export function DeadlineSheet({
  title,
  message,
  warning,
  initialDeadline,
  saveLabel,
  isSaving,
  error,
  onSave,
  onRemove,
  onClose,
}: DeadlineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useLocale();
  const getFieldErrorMessage = useFieldErrorMessage();
  const { control, handleSubmit } = useForm({
    resolver: standardSchemaResolver(deadlineFormSchema),
    defaultValues: { deadline: initialDeadline },
  });
  const {
    field: { value: deadline, onChange },
    fieldState,
  } = useController({ control, name: 'deadline' });
  const submitForm = handleSubmit(() => onSave(deadline));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label={saveLabel} isBusy={isSaving} onPress={submitForm} />
          {onRemove && (
            <Button variant="link" label={t('grading.deadline.remove')} onPress={onRemove} />
          )}
        </>
      }
    >
      {message ? <Text color="textBody">{message}</Text> : null}
      {warning ? <Notice tone="warning" message={warning} /> : null}
      <DateTimeField
        label={t('grading.deadline.label')}
        hint={formatDate(deadline, 'dateTime', language)}
        error={getFieldErrorMessage(fieldState.error?.message)}
        value={deadline}
        onChange={onChange}
      />
      <Row wrap gap="xs">
        {EXTENSIONS.map(({ labelKey, dayCount }) => (
          <Chip
            key={labelKey}
            label={t(labelKey)}
            onPress={() => onChange(extendDeadline(deadline, dayCount))}
          />
        ))}
      </Row>
    </Sheet>
  );
}

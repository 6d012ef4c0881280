import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import type { ActionResult } from '../../hooks/actionResult';
import { useTranslation } from '../../i18n/useTranslation';
import { FormTextField } from '../ui/FormTextField';
import { FormSheet } from './FormSheet';

interface TextEditSheetProps {
  title: string;
  label: string;
  hint?: string;
  submitLabel?: string;
  schema: z.ZodType<string>;
  initialText?: string;
  /** The sheet closes on success, and keeps the text on failure. */
  onSave: (text: string) => Promise<ActionResult<unknown, unknown>>;
  onClose: () => void;
}

/** Edits one name. */
export function TextEditSheet({
  title,
  label,
  hint,
  submitLabel,
  schema,
  initialText = '',
  onSave,
  onClose,
}: TextEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const [error, setError] = useState<unknown>(null);
  const { control, handleSubmit, formState } = useForm({
    resolver: standardSchemaResolver(z.object({ text: schema })),
    defaultValues: { text: initialText },
  });
  const submitForm = handleSubmit(async ({ text }) => {
    setError(null);
    const result = await onSave(text);
    if (result.ok) onClose();
    else setError(result.error);
  });

  return (
    <FormSheet
      title={title}
      error={error}
      isDirty={formState.isDirty}
      onClose={onClose}
      action={{
        label: submitLabel ?? t('common.save'),
        isBusy: formState.isSubmitting,
        onPress: submitForm,
      }}
    >
      <FormTextField
        autoFocus
        control={control}
        name="text"
        label={label}
        hint={hint}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}

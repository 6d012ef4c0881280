import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import type { WithId } from '../../../../domain/api/collections';
import { classNameSchema } from '../../../../domain/classroom/classroomFields';
import type { ClassDocument } from '../../../../domain/classroom/documents';
import { UnsavedChangesGuard } from '../../../components/UnsavedChangesGuard';
import { Button, Card, ErrorNotice, Notice } from '../../../components/ui';
import { FormTextField } from '../../../components/ui/FormTextField';
import { useClassMutation } from '../../../hooks/classroom/useClassMutation';
import { useTranslation } from '../../../i18n/useTranslation';

const renameSchema = z.object({ name: classNameSchema });

export function RenameForm({ classroom }: { classroom: WithId<ClassDocument> }): ReactElement {
  const { t } = useTranslation();
  const updateClass = useClassMutation('updateClass');
  const [isSaved, setIsSaved] = useState(false);
  const { control, handleSubmit, reset, formState } = useForm({
    resolver: standardSchemaResolver(renameSchema),
    values: { name: classroom.name },
  });
  const submitForm = handleSubmit(async ({ name }) => {
    const result = await updateClass.run({ classId: classroom.id, name });
    setIsSaved(result.ok);
    if (result.ok) reset({ name });
  });

  return (
    <Card>
      <FormTextField
        control={control}
        name="name"
        label={t('classroom.create.name')}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={updateClass.error} />
      {formState.isDirty && (
        <Button
          size="compact"
          label={t('classroom.settings.saveName')}
          isBusy={updateClass.isPending}
          onPress={submitForm}
        />
      )}
      {isSaved && !formState.isDirty && (
        <Notice tone="success" message={t('classroom.settings.nameSaved')} />
      )}
      <UnsavedChangesGuard hasChanges={formState.isDirty} />
    </Card>
  );
}

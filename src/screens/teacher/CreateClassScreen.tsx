import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { CLASS_ENDPOINTS } from '../../../domain/api/classEndpoints';
import { ClassFormScreen } from '../../components/classroom/ClassFormScreen';
import { UnsavedChangesGuard } from '../../components/UnsavedChangesGuard';
import { EmptyMessage, Screen } from '../../components/ui';
import { FormTextField } from '../../components/ui/FormTextField';
import { useClassMutation } from '../../hooks/classroom/useClassMutation';
import { useProfile } from '../../hooks/useProfile';
import { useAccount } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/useTranslation';
import type { RouteProps } from '../../navigation/routes';

const classFormSchema = CLASS_ENDPOINTS.createClass.input.omit({ requestId: true });

export function CreateClassScreen({ navigation }: RouteProps<'CreateClass'>): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const profile = useProfile().data;
  const createClass = useClassMutation('createClass');
  const {
    control,
    handleSubmit,
    setFocus,
    formState: { isDirty, isSubmitting },
  } = useForm({
    resolver: standardSchemaResolver(classFormSchema),
    defaultValues: { name: '', institutionName: profile?.institutionName ?? null },
  });
  const submitForm = handleSubmit(async (values) => {
    const result = await createClass.run(values);
    if (!result.ok || !navigation.isFocused()) return;
    navigation.replace('ClassDetail', { classId: result.value.classId });
  });

  if (account.kind === 'child') {
    return (
      <Screen title={t('classroom.create.title')}>
        <EmptyMessage
          icon={Lock}
          title={t('classroom.create.adultsOnly')}
          message={t('errors.child_account')}
        />
      </Screen>
    );
  }
  return (
    <ClassFormScreen
      title={t('classroom.create.title')}
      heading={t('classroom.create.heading')}
      message={t('classroom.create.message')}
      error={createClass.error}
      isSubmitting={createClass.isPending}
      onSubmit={submitForm}
    >
      <FormTextField
        autoFocus
        control={control}
        name="name"
        label={t('classroom.create.name')}
        onNext={() => setFocus('institutionName')}
      />
      <FormTextField
        control={control}
        name="institutionName"
        label={t('classroom.create.institution')}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <UnsavedChangesGuard hasChanges={isDirty && !isSubmitting} />
    </ClassFormScreen>
  );
}

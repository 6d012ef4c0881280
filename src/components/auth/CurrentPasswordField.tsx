import type { ReactElement } from 'react';
import type { Control, FieldPathByValue } from 'react-hook-form';

import { useTranslation } from '../../i18n/useTranslation';
import { PasswordField } from './PasswordField';

type PasswordValues = { currentPassword: string };

interface CurrentPasswordFieldProps<Values extends PasswordValues, Output> {
  control: Control<Values, unknown, Output>;
  onSubmit: () => void;
}

/** The `currentPassword` field of a form that uses `useRecentLoginAction`. */
export function CurrentPasswordField<Values extends PasswordValues, Output>({
  control,
  onSubmit,
}: CurrentPasswordFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  return (
    <PasswordField
      autoFocus
      control={control}
      // TypeScript cannot resolve a field path of the generic `Values`.
      name={'currentPassword' as FieldPathByValue<Values, string | null | undefined>}
      label={t('account.form.currentPassword')}
      onSubmitEditing={onSubmit}
    />
  );
}

import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useTranslation } from '../../i18n/useTranslation';
import { FormTextField, type FormTextFieldProps } from '../ui/FormTextField';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormTextFieldProps<Values, Output>, 'label'> & { label?: string },
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      direction="ltr"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...props}
    />
  );
}

import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ACCOUNT_LIMITS } from '../../../domain/account/limits';
import { useTranslation } from '../../i18n/useTranslation';
import { IconButton } from '../ui';
import { FormTextField, type FormTextFieldProps } from '../ui/FormTextField';

type PasswordFieldProps<Values extends FieldValues, Output> = Omit<
  FormTextFieldProps<Values, Output>,
  'label'
> & {
  label?: string;
  /** Whether the user is choosing a password, not entering their current one. */
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues, Output>({
  isNew = false,
  label,
  autoComplete = isNew ? 'new-password' : 'current-password',
  ...fieldProps
}: PasswordFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      {...fieldProps}
      label={label ?? t('auth.password')}
      hint={isNew ? t('auth.passwordHint', ACCOUNT_LIMITS) : undefined}
      direction="ltr"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={autoComplete}
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { useFieldErrorMessage } from '../../i18n/useErrorMessage';
import { TextField, type TextFieldProps } from './TextField';

export interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
}

/** A `TextField` bound to a react-hook-form field whose schema reports `FieldErrorCode` messages. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const getFieldErrorMessage = useFieldErrorMessage();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={getFieldErrorMessage(fieldState.error?.message)}
    />
  );
}

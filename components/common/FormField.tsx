import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';

import { PasswordField } from './PasswordField';
import { TextField, type TextFieldProps } from './TextField';

type BoundPropName = 'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref';

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  BoundPropName
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  isPassword?: boolean;
}

/** Binds a TextField or PasswordField to react-hook-form. Error messages are shown as given. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  isPassword = false,
  ...fieldProps
}: FormFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const Field = isPassword ? PasswordField : TextField;

  return (
    <Field
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

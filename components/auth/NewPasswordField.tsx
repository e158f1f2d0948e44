import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/common/FormField';
import { MIN_PASSWORD_LENGTH } from '@/domain/credentials';

interface NewPasswordFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  onSubmit: () => void;
}

/** The last field of a form that sets a password. */
export function NewPasswordField<Values extends FieldValues>({
  onSubmit,
  ...fieldProps
}: NewPasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <FormField
      {...fieldProps}
      isPassword
      hint={t('fields.passwordHint', { min: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}

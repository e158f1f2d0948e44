import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

type PasswordFieldProps = Omit<TextFieldProps, 'secureTextEntry' | 'trailing'>;

export function PasswordField(fieldProps: PasswordFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      icon="lock-closed-outline"
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      {...fieldProps}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          variant="ghost"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'password.hide' : 'password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}

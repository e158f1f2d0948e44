import type { TextFieldProps } from '@/components/common/TextField';

export const EMAIL_INPUT_PROPS = {
  icon: 'mail-outline',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  // iOS stores a password under the field that is marked as the user name.
  textContentType: 'username',
} satisfies Partial<TextFieldProps>;

import type { TFunction } from 'i18next';
import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;
const RESET_CODE_LENGTH = 8;

/** Looser than `z.email()`, which rejects domains with umlauts. The server checks in full. */
const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;.]+(\.[^\s@,;.]+)+$/;

type CredentialName = 'email' | 'password' | 'newPassword' | 'resetCode';

/** The rules of every account input, with translated messages. Passwords are never trimmed. */
export function createCredentialSchemas(t: TFunction<'auth'>): Record<CredentialName, z.ZodString> {
  const boundedPassword = z
    .string()
    .max(MAX_PASSWORD_LENGTH, t('validation.passwordTooLong', { max: MAX_PASSWORD_LENGTH }));
  const resetCodeMessage = t('validation.resetCode', { length: RESET_CODE_LENGTH });

  return {
    email: z
      .string()
      .trim()
      .toLowerCase()
      .max(MAX_EMAIL_LENGTH, t('validation.email'))
      .regex(EMAIL_PATTERN, t('validation.email')),
    password: boundedPassword.min(1, t('validation.passwordRequired')),
    newPassword: boundedPassword.min(
      MIN_PASSWORD_LENGTH,
      t('validation.passwordTooShort', { min: MIN_PASSWORD_LENGTH }),
    ),
    resetCode: z
      .string()
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .length(RESET_CODE_LENGTH, resetCodeMessage)
      .regex(/^\d+$/, resetCodeMessage),
  };
}

/** Accepts "DELETE" in every language, and `localizedKeyword`, ignoring case and whitespace. */
export function isDeletionConfirmed(input: string, localizedKeyword: string): boolean {
  const keyword = input.normalize().replace(/\s/g, '').toUpperCase();
  return keyword === 'DELETE' || keyword === localizedKeyword;
}

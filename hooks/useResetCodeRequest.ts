import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { requestResetCode } from '@/api/authApi';
import { createRequestSender } from '@/api/client';
import type { Schemas } from '@/api/types';
import type { Language } from '@/locales/i18n';

import { useServices } from './useServices';

/** The mutation takes an email address and mails a code in the interface language. */
export function useResetCodeRequest(role: Schemas['Role']): UseMutationResult<void, Error, string> {
  const { http } = useServices();
  const language = useTranslation().i18n.language as Language;
  return useMutation({
    mutationFn: (email) =>
      requestResetCode(createRequestSender(http, null), { email, role, language }),
  });
}

import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/client';

/** The formatter turns any rejection into a sentence for adults. */
export function useErrorFormatter(): (error: unknown) => string {
  const { t } = useTranslation('apiErrors');
  return (error) => t(error instanceof ApiError ? error.code : 'unexpected');
}

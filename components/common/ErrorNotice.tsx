import type { ReactElement } from 'react';

import { hasErrorCode } from '@/api/client';
import { useErrorFormatter } from '@/hooks/useErrorFormatter';

import { Notice } from './Notice';

/** Explains a failed mutation on an adult's screen. Renders nothing while `error` is null. */
export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  const formatError = useErrorFormatter();
  if (error === null) return null;
  const variant = hasErrorCode(error, 'network_error') ? 'offline' : 'error';
  return <Notice variant={variant} message={formatError(error)} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/common/Notice';
import { useFamilySessionStatus } from '@/hooks/useFamilySessionStatus';

/** Tells a parent that the server ended the session while a child was practising. */
export function SessionNotice({
  onOpenAccount,
}: {
  onOpenAccount: () => void;
}): ReactElement | null {
  const { t } = useTranslation('familyAccount');
  const status = useFamilySessionStatus();
  if (status !== 'expired' && status !== 'deleted') return null;
  return (
    <Notice
      variant="offline"
      message={t(`notice.${status}.message`)}
      action={{ label: t(`notice.${status}.action`), onPress: onOpenAccount }}
    />
  );
}

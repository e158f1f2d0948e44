import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { useFamilySessionStatus } from '@/hooks/useFamilySessionStatus';
import { useSyncStatus } from '@/hooks/useSyncStatus';

export function AccountRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('familyAccount');
  const sessionStatus = useFamilySessionStatus();
  const { status } = useSyncStatus();
  const description = t(`session.${sessionStatus}`, { syncStatus: t(`sync.${status}`) });
  return (
    <ListRow
      icon="person-circle-outline"
      title={t('title')}
      description={description}
      onPress={onPress}
    />
  );
}

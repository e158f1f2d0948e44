import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { ListRow } from '@/components/common/ListRow';
import { Spinner } from '@/components/common/Spinner';
import { useStores } from '@/hooks/useStores';
import { type SyncStatus, useSyncStatus } from '@/hooks/useSyncStatus';
import type { Tone } from '@/theme';

const STATUS_ICONS: Record<SyncStatus, { icon: IconName; tone: Tone }> = {
  offline: { icon: 'cloud-offline-outline', tone: 'help' },
  syncing: { icon: 'cloud-upload-outline', tone: 'primary' },
  failed: { icon: 'cloud-offline-outline', tone: 'help' },
  queued: { icon: 'cloud-upload-outline', tone: 'primary' },
  profileLimit: { icon: 'people-outline', tone: 'help' },
  synced: { icon: 'cloud-done-outline', tone: 'success' },
};

export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation('familyAccount');
  const { sync } = useStores();
  const { status, queuedCount } = useSyncStatus();
  return (
    <ListRow
      {...STATUS_ICONS[status]}
      title={t(`sync.${status}`)}
      description={
        status === 'profileLimit'
          ? t('sync.profileLimitDetail')
          : t('sync.queuedCount', { count: queuedCount })
      }
      trailing={
        status === 'syncing' ? (
          <Spinner size="small" />
        ) : (
          <IconButton
            variant="ghost"
            icon="sync"
            label={t('sync.start')}
            isDisabled={status === 'offline'}
            onPress={sync.requestSync}
          />
        )
      }
    />
  );
}

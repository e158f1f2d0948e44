import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { useActivePacks } from '@/hooks/useActivePacks';
import { usePackLabels } from '@/hooks/usePackLabels';

export function DownloadsRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('downloads');
  const summary = usePackLabels().formatSummary(useActivePacks());
  return (
    <ListRow
      icon="cloud-download-outline"
      title={t('title')}
      description={summary}
      onPress={onPress}
    />
  );
}

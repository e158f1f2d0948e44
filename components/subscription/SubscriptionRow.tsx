import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/common/ListRow';
import { useTier } from '@/hooks/useTier';

export function SubscriptionRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('subscription');
  const tier = useTier();
  return (
    <ListRow
      icon="ribbon-outline"
      title={t('title')}
      description={t(`plans.${tier}`)}
      onPress={onPress}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListRow } from '@/components/common/ListRow';
import { useStores } from '@/hooks/useStores';
import { useTier } from '@/hooks/useTier';

export function SubscriptionRow({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('subscription');
  const tier = useTier();
  const expiresAt = useStore(useStores().entitlement, (entitlement) => entitlement.expiresAt);
  const hasExpired = tier === 'free' && expiresAt !== null;
  return (
    <ListRow
      icon="ribbon-outline"
      title={t('title')}
      description={t(hasExpired ? 'expiredSummary' : `plans.${tier}`)}
      onPress={onPress}
    />
  );
}

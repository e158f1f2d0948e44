import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { CurrentPlanCard } from '@/components/subscription/CurrentPlanCard';
import { FullTierBenefits } from '@/components/subscription/FullTierBenefits';
import { PlanActions } from '@/components/subscription/PlanActions';
import { usePlanRefresh } from '@/hooks/usePlanRefresh';

import type { ParentScreenProps } from '../../navigation/routes';

export function SubscriptionScreen({
  navigation,
}: ParentScreenProps<'Subscription'>): ReactElement {
  const { t } = useTranslation('subscription');
  usePlanRefresh();
  return (
    <Screen title={t('title')} onBack={navigation.goBack}>
      <CurrentPlanCard />
      <FullTierBenefits />
      <PlanActions onOpenDownloads={() => navigation.navigate('Downloads')} />
    </Screen>
  );
}

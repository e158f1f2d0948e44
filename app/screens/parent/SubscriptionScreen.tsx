import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Columns } from '@/components/common/Columns';
import { Screen } from '@/components/common/Screen';
import { CurrentPlanCard } from '@/components/subscription/CurrentPlanCard';
import { FullTierBenefits } from '@/components/subscription/FullTierBenefits';
import { PlanActions } from '@/components/subscription/PlanActions';
import { SubjectTopicCounts } from '@/components/subscription/SubjectTopicCounts';
import { useEntitlementRefresh } from '@/hooks/useEntitlementRefresh';
import { useIsWide } from '@/hooks/useIsWide';

import type { ParentScreenProps } from '../../navigation/routes';

export function SubscriptionScreen({
  navigation,
}: ParentScreenProps<'Subscription'>): ReactElement {
  const { t } = useTranslation('subscription');
  const isWide = useIsWide();
  useEntitlementRefresh();
  return (
    <Screen isWide title={t('title')} onBack={navigation.goBack}>
      <CurrentPlanCard />
      <Columns>
        <Column>
          <FullTierBenefits />
        </Column>
        <Column>
          <PlanActions onOpenDownloads={() => navigation.navigate('Downloads')} />
        </Column>
      </Columns>
      {isWide && <SubjectTopicCounts />}
    </Screen>
  );
}

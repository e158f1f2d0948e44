import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { OwlMessage } from '@/components/owl/OwlMessage';

interface RecoveryScreenProps {
  cause: 'storage' | 'render';
  onRetry: () => void;
}

export function RecoveryScreen({ cause, onRetry }: RecoveryScreenProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  return (
    <Screen>
      <OwlMessage
        pose="thinking"
        title={t(`recovery.${cause}.title`)}
        description={t(`recovery.${cause}.description`)}
        action={{ icon: 'refresh', label: t('common:actions.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';

import { AppProviders } from './AppProviders';

export function App(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppProviders>
      <Screen>
        <EmptyState title={t('appName')} />
      </Screen>
    </AppProviders>
  );
}

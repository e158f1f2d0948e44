import { type ReactElement, useEffect, useLayoutEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { ServicesContext, StoresContext } from '@/context/AppContext';
import { useAsyncValue } from '@/hooks/useAsyncValue';
import { getDeviceLanguage } from '@/locales/deviceLanguage';
import { setLanguage } from '@/locales/i18n';
import type { Services } from '@/services/services';
import { getStores, loadStores } from '@/stores/stores';

import { AppProviders } from './AppProviders';
import { BackgroundTasks } from './BackgroundTasks';
import { RootNavigator } from './navigation/RootNavigator';
import { QueryProvider } from './QueryProvider';
import { RecoveryScreen } from './screens/RecoveryScreen';

export function App({ services }: { services: Services }): ReactElement {
  const stores = getStores(services);
  const { status, retry } = useAsyncValue(() => loadStores(stores));
  const language = useStore(stores.settings, (settings) => settings.language);

  useLayoutEffect(() => setLanguage(language ?? getDeviceLanguage()), [language]);
  // Closing the app on Android can leave its process running, and the stores with it.
  useEffect(() => () => stores.adultGate.closeGate(), [stores]);

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>
        <AppProviders isLoading={status === 'loading'}>
          {status === 'failed' ? (
            <RecoveryScreen cause="storage" onRetry={retry} />
          ) : (
            <ErrorBoundary
              fallbackRender={({ resetErrorBoundary }) => (
                <RecoveryScreen cause="render" onRetry={resetErrorBoundary} />
              )}
            >
              <QueryProvider>
                <RootNavigator />
                <BackgroundTasks />
              </QueryProvider>
            </ErrorBoundary>
          )}
        </AppProviders>
      </StoresContext>
    </ServicesContext>
  );
}

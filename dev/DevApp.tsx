import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/app/App';
import { ThemeProvider } from '@/context/ThemeContext';
import type { Services } from '@/services/services';

import { FakeAd } from './components/FakeAd';
import { SwitchPanel } from './components/SwitchPanel';

/** The app with the views of its stand-ins on top. */
export function DevApp({ services }: { services: Services }): ReactElement {
  return (
    <SafeAreaProvider>
      <App services={services} />
      <ThemeProvider>
        <FakeAd />
        <SwitchPanel />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

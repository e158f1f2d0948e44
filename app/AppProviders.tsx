import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/common/Toast';
import { ThemeProvider } from '@/context/ThemeContext';
import { getDeviceLanguage } from '@/locales/deviceLanguage';
import { setLanguage } from '@/locales/i18n';
import { FONT_SOURCES } from '@/theme/fonts';

setLanguage(getDeviceLanguage());

interface AppProvidersProps {
  /** Keeps the splash screen while data loads. */
  isLoading?: boolean;
  children: ReactNode;
}

/** Keeps the splash screen until the fonts are ready, then provides gestures, insets and theme. */
export function AppProviders({
  isLoading = false,
  children,
}: AppProvidersProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  // After a font error the app starts with the system font.
  const isReady = !isLoading && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ThemeProvider>
          <StatusBar style="auto" />
          {children}
          <ToastHost />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

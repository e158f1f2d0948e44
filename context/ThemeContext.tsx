import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { createTheme, type Theme } from '@/theme';

export const ThemeContext = createContext<Theme | null>(null);

interface ThemeProviderProps {
  isCalm?: boolean;
  children: ReactNode;
}

/** Follows the system's appearance. Nest a provider to put one part of the app in calm mode. */
export function ThemeProvider({ isCalm = false, children }: ThemeProviderProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const isMotionReduced = useIsMotionReduced();
  const theme = useMemo(
    () => createTheme({ isDark, isCalm, isMotionReduced }),
    [isDark, isCalm, isMotionReduced],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

import { type ReactElement, type ReactNode, useMemo } from 'react';

import { ThemeContext } from '@/context/ThemeContext';
import { useIsWide } from '@/hooks/useIsWide';
import { useTheme } from '@/hooks/useTheme';
import { scaleTheme } from '@/theme/scaleTheme';

const TABLET_SCALE = 1.2;

/** Enlarges text and spacing on a tablet, where the pictures are larger too. */
function TabletThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const scale = useIsWide() ? TABLET_SCALE : 1;
  const scaledTheme = useMemo(() => scaleTheme(theme, scale), [scale, theme]);
  return <ThemeContext value={scaledTheme}>{children}</ThemeContext>;
}

/** The `screenLayout` of the start and child screens. */
export function renderWithTabletTheme({ children }: { children: ReactNode }): ReactElement {
  return <TabletThemeProvider>{children}</TabletThemeProvider>;
}

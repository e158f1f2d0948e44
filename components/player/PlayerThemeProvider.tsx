import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { ThemeContext } from '@/context/ThemeContext';
import { useTheme } from '@/hooks/useTheme';
import type { Theme } from '@/theme';
import { scaleTheme } from '@/theme/scaleTheme';

import { classifyWindow } from './playerWindow';

function reduceMargins(theme: Theme): Theme {
  const { spacing } = theme;
  return { ...theme, spacing: { ...spacing, gutter: spacing.gap, gap: spacing.sm } };
}

/** Enlarges the theme on tablets and reduces its margins on small phones. */
export function PlayerThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useTheme();
  const { isShort, scale } = classifyWindow(useWindowDimensions());
  const playerTheme = useMemo(
    () => scaleTheme(isShort ? reduceMargins(theme) : theme, scale),
    [isShort, scale, theme],
  );
  return <ThemeContext value={playerTheme}>{children}</ThemeContext>;
}

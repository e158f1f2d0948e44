import { useContext } from 'react';

import { ThemeContext } from '@/context/ThemeContext';
import type { Theme } from '@/theme';

export function useTheme(): Theme {
  const theme = useContext(ThemeContext);
  if (theme === null) {
    throw new Error('useTheme requires a ThemeProvider ancestor');
  }
  return theme;
}

import { useMemo } from 'react';

import type { Theme } from '@/theme';

import { useTheme } from './useTheme';

/** Returns the style sheet that the module-level function `createStyles` builds from the theme. */
export function useStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}

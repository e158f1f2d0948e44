import { mapValues } from 'es-toolkit/object/mapValues';

import type { Theme } from './theme';

/** Returns `theme` with its spacing, radii and text enlarged by `scale`. */
export function scaleTheme(theme: Theme, scale: number): Theme {
  return {
    ...theme,
    scale,
    spacing: mapValues(theme.spacing, (length) => length * scale),
    radii: mapValues(theme.radii, (radius) => radius * scale),
    typography: mapValues(theme.typography, ({ fontFamily, fontSize, lineHeight }) => ({
      fontFamily,
      fontSize: fontSize * scale,
      lineHeight: Math.ceil(lineHeight * scale),
    })),
  };
}

import { PALETTES, type Colors, type PaletteName } from './colors';
import { RADII, type Radii } from './radii';
import { createShadows, type Shadows } from './shadows';
import { CALM_SPACING_SCALE, createSpacing, type Spacing } from './spacing';
import { SUBJECT_COLORS, type SubjectColors } from './subjectColors';
import { TYPOGRAPHY, type Typography } from './typography';

export interface Theme {
  colors: Colors;
  subjectColors: SubjectColors;
  spacing: Spacing;
  radii: Radii;
  typography: Typography;
  shadows: Shadows;
  /** The factor by which `scaleTheme` has enlarged the tokens. Other lengths are multiplied by it. */
  scale: number;
  isDark: boolean;
  isCalm: boolean;
  isMotionEnabled: boolean;
}

interface ThemeOptions {
  isDark: boolean;
  isCalm: boolean;
  isMotionReduced: boolean;
}

export function createTheme({ isDark, isCalm, isMotionReduced }: ThemeOptions): Theme {
  const paletteName = getPaletteName(isDark, isCalm);
  const colors = PALETTES[paletteName];
  return {
    colors,
    subjectColors: SUBJECT_COLORS[paletteName],
    spacing: createSpacing(isCalm ? CALM_SPACING_SCALE : 1),
    radii: RADII,
    typography: TYPOGRAPHY,
    shadows: createShadows(colors.shadow),
    scale: 1,
    isDark,
    isCalm,
    isMotionEnabled: !isCalm && !isMotionReduced,
  };
}

function getPaletteName(isDark: boolean, isCalm: boolean): PaletteName {
  if (isCalm) {
    return isDark ? 'calmDark' : 'calmLight';
  }
  return isDark ? 'dark' : 'light';
}

export { getAccent, type Tone } from './accents';
export type { ColorName, Colors } from './colors';
export { SIZES } from './sizes';
export type { Accent } from './subjectColors';
export { createTheme, type Theme } from './theme';
export { FONT_FAMILIES, getMaxFontScale, getMinLineHeight, type TextVariant } from './typography';

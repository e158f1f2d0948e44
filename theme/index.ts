export type { ColorName, Colors } from './colors';
export { SIZES } from './sizes';
export type { Accent } from './subjectColors';
export { createTheme, type Theme } from './theme';
export { FONT_FAMILIES, type TextVariant } from './typography';

export interface Spacing extends Record<'xs' | 'sm' | 'md' | 'lg' | 'xl' | 'xxl', number> {
  /** Between the cards of a list and the parts of a row. */
  gap: number;
  /** Between a screen's content and its side edges. */
  gutter: number;
}

export const CALM_SPACING_SCALE = 1.25;

export function createSpacing(scale: number): Spacing {
  return {
    xs: 4 * scale,
    sm: 8 * scale,
    md: 16 * scale,
    lg: 24 * scale,
    xl: 32 * scale,
    xxl: 48 * scale,
    gap: 12 * scale,
    gutter: 20 * scale,
  };
}

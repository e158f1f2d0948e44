export type Spacing = Record<'xs' | 'sm' | 'md' | 'lg' | 'xl' | 'xxl', number>;

export const CALM_SPACING_SCALE = 1.25;

export function createSpacing(scale: number): Spacing {
  return {
    xs: 4 * scale,
    sm: 8 * scale,
    md: 16 * scale,
    lg: 24 * scale,
    xl: 32 * scale,
    xxl: 48 * scale,
  };
}

export const RADII = { sm: 8, md: 14, lg: 20, xl: 30, round: 999 };

export type Radii = typeof RADII;

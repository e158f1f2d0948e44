/** Style fragments, spread into a style: `{ ...shadows.card }`. */
export type Shadows = Record<'card' | 'raised', { boxShadow: string }>;

export function createShadows(shadowColor: string): Shadows {
  return {
    card: { boxShadow: `0 3px 8px ${shadowColor}` },
    raised: { boxShadow: `0 1px 3px ${shadowColor}, 0 8px 24px ${shadowColor}` },
  };
}

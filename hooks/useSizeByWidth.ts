import { useIsNarrow } from './useIsNarrow';
import { useIsWide } from './useIsWide';

/** Selects a picture's size for a small phone or large text, a regular phone, or a tablet. */
export function useSizeByWidth(sizes: { narrow: number; regular: number; wide: number }): number {
  const isNarrow = useIsNarrow();
  const isWide = useIsWide();
  if (isNarrow) return sizes.narrow;
  return isWide ? sizes.wide : sizes.regular;
}

import { clamp } from 'es-toolkit/math/clamp';

import type { Size } from './geometry';

interface ReductionOptions {
  /** In canvas units. */
  canvasHeight: number;
  /** In points. */
  heightReduction: number;
  /** The tappable regions, in canvas units. */
  targetSizes: Size[];
  themeScale?: number;
  minLegibleScale?: number;
}

const MIN_TEXT_SCALE = 0.7;
export const MIN_TARGET_SIZE = 44;

/** Lowers `scale` to save `heightReduction`, within the limits for text and touch targets. */
export function reduceScale(
  scale: number,
  {
    canvasHeight,
    heightReduction,
    targetSizes,
    themeScale = 1,
    minLegibleScale = MIN_TEXT_SCALE,
  }: ReductionOptions,
): number {
  const minScale = Math.max(
    minLegibleScale * themeScale,
    ...targetSizes.map(({ width, height }) => MIN_TARGET_SIZE / Math.min(width, height)),
  );
  return clamp(scale - heightReduction / canvasHeight, Math.min(scale, minScale), scale);
}

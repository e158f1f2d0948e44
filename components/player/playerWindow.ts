import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';

import { isTabletWindow } from '@/theme/isTabletWindow';

export interface PlayerWindow {
  isTablet: boolean;
  /** True on tablets in landscape, where task and answer each get a pane. */
  isSideBySide: boolean;
  /** True on small phones, where margins and the footer leave more room for the task. */
  isShort: boolean;
  /** The factor by which a tablet enlarges the sizes of a phone. */
  scale: number;
}

const MIN_SIDE_BY_SIDE_WIDTH = 800;
const MIN_REGULAR_HEIGHT = 700;
const MAX_SCALE = 1.7;

/** The windows that a typical task fills at a scale of 1. */
const REFERENCE_SIZES = {
  stacked: { width: 420, height: 780 },
  sideBySide: { width: 820, height: 590 },
};

export function classifyWindow({ width, height }: { width: number; height: number }): PlayerWindow {
  const isTablet = isTabletWindow({ width, height });
  const isSideBySide = width >= MIN_SIDE_BY_SIDE_WIDTH && width > height;
  const reference = isSideBySide ? REFERENCE_SIZES.sideBySide : REFERENCE_SIZES.stacked;
  const fittingScale = round(Math.min(width / reference.width, height / reference.height), 1);
  return {
    isTablet,
    isSideBySide,
    isShort: !isTablet && height < MIN_REGULAR_HEIGHT,
    scale: isTablet ? clamp(fittingScale, 1, MAX_SCALE) : 1,
  };
}

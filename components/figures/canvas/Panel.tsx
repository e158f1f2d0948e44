import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { insetBox, type Point, type Size } from './geometry';

/** The tinted background that groups counters or pictures. */
export function Panel({ x = 0, y = 0, width, height }: Size & Partial<Point>): ReactElement {
  return (
    <Rect
      {...insetBox({ x, y, width, height }, 1)}
      rx={11}
      fill={FIGURE_COLORS.panel}
      stroke={FIGURE_COLORS.gridLine}
      strokeWidth={1.5}
    />
  );
}

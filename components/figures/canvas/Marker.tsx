import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import type { Point } from './geometry';

export const MARKER_RADIUS = 14;

/** A dot in a dark and a white ring, visible on any colour. */
export function Marker({ x, y }: Point): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={FIGURE_COLORS.white} />
      <Circle cx={x} cy={y} r={10.5} fill="none" stroke={FIGURE_COLORS.ink} strokeWidth={3} />
      <Circle cx={x} cy={y} r={5} fill={FIGURE_COLORS.ink} />
    </>
  );
}

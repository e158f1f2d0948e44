import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import type { Point } from './geometry';

/** A dot in a dark and a white ring, visible on any colour. */
export function Marker({ x, y }: Point): ReactElement {
  return (
    <>
      <Circle cx={x} cy={y} r={11} fill={FIGURE_COLORS.white} />
      <Circle cx={x} cy={y} r={8.2} fill="none" stroke={FIGURE_COLORS.ink} strokeWidth={2.4} />
      <Circle cx={x} cy={y} r={4.2} fill={FIGURE_COLORS.ink} />
    </>
  );
}

import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import type { Box } from './geometry';

/** Crosses out the content of `box`. The white edge keeps the line visible on dark colours. */
export function StrikeThrough({ box }: { box: Box }): ReactElement {
  const path = `M${box.x} ${box.y + box.height}l${box.width} ${-box.height}`;
  return (
    <G strokeLinecap="round">
      <Path d={path} stroke={FIGURE_COLORS.white} strokeWidth={5.5} />
      <Path d={path} stroke={FIGURE_COLORS.ink} strokeWidth={2.75} />
    </G>
  );
}

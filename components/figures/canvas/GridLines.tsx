import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import type { Box } from './geometry';

interface GridLinesProps {
  box: Box;
  columnCount: number;
  rowCount: number;
  stroke?: string;
  strokeWidth?: number;
}

/** The border of `box` and the lines that divide it into equal cells. */
export function GridLines({
  box,
  columnCount,
  rowCount,
  stroke = FIGURE_COLORS.gridLine,
  strokeWidth = 1,
}: GridLinesProps): ReactElement {
  const { x, y, width, height } = box;
  const verticalLines = range(columnCount + 1).map(
    (index) => `M${x + (index * width) / columnCount} ${y}v${height}`,
  );
  const horizontalLines = range(rowCount + 1).map(
    (index) => `M${x} ${y + (index * height) / rowCount}h${width}`,
  );
  return (
    <Path
      d={[...verticalLines, ...horizontalLines].join('')}
      fill="none"
      stroke={stroke}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
    />
  );
}

import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { ASKED_VALUE, type CellValue } from '../descriptions';
import { FigureText } from './FigureText';
import { getCenter, type Box } from './geometry';

interface FigureCellProps {
  box: Box;
  value: CellValue;
  fontSize?: number;
  fill?: string;
  stroke?: string;
}

/** A rounded field with a value. The field that the task asks for has the accent colour. */
export function FigureCell({
  box,
  value,
  fontSize = 24,
  fill = FIGURE_COLORS.white,
  stroke = FIGURE_COLORS.outline,
}: FigureCellProps): ReactElement {
  const isAsked = value === ASKED_VALUE;
  return (
    <>
      <Rect
        {...box}
        rx={Math.min(8, box.height / 6)}
        fill={isAsked ? FIGURE_COLORS.accentTint : fill}
        stroke={isAsked ? FIGURE_COLORS.accent : stroke}
        strokeWidth={isAsked ? 2 : 1.5}
      />
      <FigureText
        {...getCenter(box)}
        value={value}
        fontSize={fontSize}
        maxWidth={box.width * 0.9}
        color={isAsked ? FIGURE_COLORS.accent : FIGURE_COLORS.ink}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { Text, type TextAnchor } from 'react-native-svg';

import { FONT_FAMILIES } from '@/theme';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { formatCell, type CellValue } from '../descriptions';
import type { Point } from './geometry';
import { fitFontSize } from './textMetrics';

/** Half the height of Andika's digits in em. Platforms disagree on `dominant-baseline`. */
const BASELINE_OFFSET = 0.35;

interface FigureTextProps extends Point {
  value: CellValue;
  fontSize: number;
  /** Longer text is drawn smaller. */
  maxWidth?: number;
  color?: string;
  anchor?: TextAnchor;
}

/** One line of SVG text that is vertically centred on `y`. */
export function FigureText({
  x,
  y,
  value,
  fontSize,
  maxWidth = Infinity,
  color = FIGURE_COLORS.ink,
  anchor = 'middle',
}: FigureTextProps): ReactElement | null {
  if (value === '') return null;
  const text = formatCell(value);
  const fittedSize = fitFontSize([text], maxWidth, fontSize);
  return (
    <Text
      x={x}
      y={y + fittedSize * BASELINE_OFFSET}
      fill={color}
      fontFamily={FONT_FAMILIES.andika.bold}
      fontSize={fittedSize}
      textAnchor={anchor}
    >
      {text}
    </Text>
  );
}

import type { ReactElement } from 'react';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureCell } from '../canvas/FigureCell';
import { insetBox } from '../canvas/geometry';
import { estimateTextWidth } from '../canvas/textMetrics';
import { describeRows, formatCell, joinSentences } from '../descriptions';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';

const BRICK_HEIGHT = 46;
const FONT_SIZE = 24;

export function NumberWall({ figure: { rows } }: FigureProps<'numberWall'>): ReactElement {
  const { isCompact } = useFigureOptions();
  const textWidths = rows.flat().map((value) => estimateTextWidth(formatCell(value), FONT_SIZE));
  const brickWidth = Math.max(isCompact ? 54 : 74, Math.max(...textWidths) + 18);
  const width = brickWidth * Math.max(...rows.map((row) => row.length));

  return (
    <FigureCanvas
      width={width}
      height={rows.length * BRICK_HEIGHT}
      label={joinSentences('Zahlenmauer, von oben nach unten', ...describeRows('Reihe', rows))}
    >
      {rows.map((row, rowIndex) =>
        row.map((value, columnIndex) => {
          const x = (width - row.length * brickWidth) / 2 + columnIndex * brickWidth;
          const box = { x, y: rowIndex * BRICK_HEIGHT, width: brickWidth, height: BRICK_HEIGHT };
          return (
            <FigureCell
              key={columnIndex}
              box={insetBox(box, 2)}
              value={value}
              fontSize={FONT_SIZE}
              fill={FIGURE_COLORS.brick}
              stroke={FIGURE_COLORS.brickOutline}
            />
          );
        }),
      )}
    </FigureCanvas>
  );
}

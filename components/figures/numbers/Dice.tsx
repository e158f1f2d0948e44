import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { insetBox } from '../canvas/geometry';
import { layOutGrid } from '../canvas/layout';
import { describeCount, joinSentences } from '../descriptions';
import type { FigureProps } from '../types';

/** Indices into a 3 by 3 grid, by the value of the face. */
const PIP_INDICES: Record<number, number[]> = {
  1: [4],
  2: [2, 6],
  3: [2, 4, 6],
  4: [0, 2, 6, 8],
  5: [0, 2, 4, 6, 8],
  6: [0, 2, 3, 5, 6, 8],
};
const PIP_PITCH = 19;
const PIP_MARGIN = 23;
const CELL_SIZE = 2 * (PIP_MARGIN + PIP_PITCH);

export function Dice({ figure: { values } }: FigureProps<'dice'>): ReactElement {
  const { cells, ...size } = layOutGrid(values, values.length, {
    width: CELL_SIZE,
    height: CELL_SIZE,
  });
  const label = joinSentences(
    ...values.map((value, index) => `Punkte auf Würfel ${index + 1}: ${describeCount(value)}`),
  );
  return (
    <FigureCanvas {...size} label={label}>
      {cells.map(({ item: value, box }, index) => (
        <G key={index}>
          <Rect {...insetBox({ ...box, y: box.y + 4 }, 6)} rx={14} fill={FIGURE_COLORS.gridLine} />
          <Rect
            {...insetBox(box, 6)}
            rx={14}
            fill={FIGURE_COLORS.white}
            stroke={FIGURE_COLORS.outline}
            strokeWidth={2}
          />
          {PIP_INDICES[value]?.map((pipIndex) => (
            <Circle
              key={pipIndex}
              cx={box.x + PIP_MARGIN + (pipIndex % 3) * PIP_PITCH}
              cy={box.y + PIP_MARGIN + Math.floor(pipIndex / 3) * PIP_PITCH}
              r={7}
              fill={FIGURE_COLORS.ink}
            />
          ))}
        </G>
      ))}
    </FigureCanvas>
  );
}

import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureCell } from '../canvas/FigureCell';
import { describeCell, describeRows, joinSentences } from '../descriptions';
import type { FigureProps } from '../types';

const ROOF_HEIGHT = 72;
const FLOOR_HEIGHT = 42;

export function NumberHouse({ figure: { roof, rows } }: FigureProps<'numberHouse'>): ReactElement {
  const wallHeight = rows.length * FLOOR_HEIGHT + 12;
  const label = joinSentences(
    `Zahlenhaus. Im Dach: ${describeCell(roof)}`,
    ...describeRows('Stockwerk', rows),
  );
  return (
    <FigureCanvas width={180} height={ROOF_HEIGHT + wallHeight} label={label}>
      <Rect
        x={19}
        y={ROOF_HEIGHT - 3}
        width={142}
        height={wallHeight}
        rx={6}
        fill={FIGURE_COLORS.brick}
        stroke={FIGURE_COLORS.brickOutline}
        strokeWidth={2}
      />
      <Rect x={130} y={18} width={16} height={34} rx={2} fill={FIGURE_COLORS.brickOutline} />
      <Path
        d="M6 69L90 5l84 64z"
        fill={FIGURE_COLORS.orange}
        stroke={FIGURE_COLORS.orange}
        strokeWidth={7}
        strokeLinejoin="round"
      />
      <FigureCell
        box={{ x: 63, y: 30, width: 54, height: 36 }}
        value={roof}
        stroke={FIGURE_COLORS.white}
      />
      {rows.map((row, rowIndex) =>
        row.map((value, columnIndex) => (
          <FigureCell
            key={columnIndex}
            box={{
              x: 26 + columnIndex * 67,
              y: ROOF_HEIGHT + 6 + rowIndex * FLOOR_HEIGHT,
              width: 61,
              height: 37,
            }}
            value={value}
            stroke={FIGURE_COLORS.brickOutline}
          />
        )),
      )}
    </FigureCanvas>
  );
}

import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { FIGURE_COLORS, NAMED_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { createSectorPath } from '../canvas/geometry';
import { COLOR_LABELS } from '../descriptions';
import type { FigureProps } from '../types';

const CENTER = { x: 74, y: 82 };

export function Spinner({ figure: { sectors } }: FigureProps<'spinner'>): ReactElement {
  const sectorDegrees = 360 / sectors.length;
  return (
    <FigureCanvas
      width={148}
      height={156}
      label={`Glücksrad mit gleich großen Feldern: ${sectors.map((color) => COLOR_LABELS[color]).join(', ')}.`}
    >
      <Circle
        cx={CENTER.x}
        cy={CENTER.y}
        r={72}
        fill={FIGURE_COLORS.wood}
        stroke={FIGURE_COLORS.brickOutline}
        strokeWidth={1.5}
      />
      <G stroke={FIGURE_COLORS.ink} strokeWidth={1.5} strokeLinejoin="round">
        {sectors.map((color, index) => (
          <Path
            key={index}
            d={createSectorPath(CENTER, 65, index * sectorDegrees, (index + 1) * sectorDegrees)}
            fill={NAMED_COLORS[color]}
            stroke={color === 'black' ? FIGURE_COLORS.outline : FIGURE_COLORS.ink}
          />
        ))}
        <Circle cx={CENTER.x} cy={CENTER.y} r={7} fill={FIGURE_COLORS.white} />
        {/* The pointer rests on a boundary, so it suggests no result. */}
        <Path d={`M${CENTER.x - 9} 2h18l-9 24z`} fill={FIGURE_COLORS.white} />
      </G>
    </FigureCanvas>
  );
}

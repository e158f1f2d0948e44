import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { createSectorPath } from '../canvas/geometry';
import type { FigureProps } from '../types';

const MARGIN = 2;
const RADIUS = 66;
const CENTER = { x: RADIUS + MARGIN, y: RADIUS + MARGIN };
const BAR_SIZE = { width: 256, height: 56 };

interface PartsProps {
  fills: string[];
}

function CircleParts({ fills }: PartsProps): ReactElement {
  if (fills.length === 1) return <Circle cx={CENTER.x} cy={CENTER.y} r={RADIUS} fill={fills[0]} />;
  const partDegrees = 360 / fills.length;
  return (
    <>
      {fills.map((fill, index) => (
        <Path
          key={index}
          d={createSectorPath(CENTER, RADIUS, index * partDegrees, (index + 1) * partDegrees)}
          fill={fill}
        />
      ))}
    </>
  );
}

function BarParts({ fills }: PartsProps): ReactElement {
  const partWidth = BAR_SIZE.width / fills.length;
  return (
    <>
      {fills.map((fill, index) => (
        <Rect
          key={index}
          x={MARGIN + index * partWidth}
          y={MARGIN}
          width={partWidth}
          height={BAR_SIZE.height}
          fill={fill}
        />
      ))}
    </>
  );
}

const SHAPES = {
  circle: { name: 'Kreis', width: 2 * RADIUS, height: 2 * RADIUS, Parts: CircleParts },
  bar: { name: 'Streifen', ...BAR_SIZE, Parts: BarParts },
};

export function Fraction({
  figure: { shape, partCount, filledCount },
}: FigureProps<'fraction'>): ReactElement {
  const { name, width, height, Parts } = SHAPES[shape];
  const partStates = range(partCount).map((index) => index < filledCount);
  const label = `${name} aus gleich großen Teilen: ${partStates.map((isFilled) => (isFilled ? 'gefärbt' : 'weiß')).join(', ')}.`;
  return (
    <FigureCanvas width={width + 2 * MARGIN} height={height + 2 * MARGIN} label={label}>
      <G stroke={FIGURE_COLORS.blueDark} strokeWidth={2} strokeLinejoin="round">
        <Parts
          fills={partStates.map((isFilled) =>
            isFilled ? FIGURE_COLORS.blueMedium : FIGURE_COLORS.white,
          )}
        />
      </G>
    </FigureCanvas>
  );
}

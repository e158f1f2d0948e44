import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureText } from '../canvas/FigureText';
import { createLinePath, getPolarPoint } from '../canvas/geometry';
import type { FigureProps } from '../types';
import { describeHands, getHandDegrees } from './clockHands';

const SIZE = 176;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };

function createRadialPath(innerRadius: number, outerRadius: number, degrees: number): string {
  return createLinePath(
    getPolarPoint(CENTER, innerRadius, degrees),
    getPolarPoint(CENTER, outerRadius, degrees),
  );
}

const MINUTE_TICKS = range(0, 360, 6)
  .map((degrees) => createRadialPath(76, 80, degrees))
  .join('');
const HOUR_TICKS = range(0, 360, 30)
  .map((degrees) => createRadialPath(73, 80, degrees))
  .join('');

export function Clock({ figure }: FigureProps<'clock'>): ReactElement {
  const { hourDegrees, minuteDegrees } = getHandDegrees(figure);
  return (
    <FigureCanvas width={SIZE} height={SIZE} label={describeHands(figure)}>
      <Circle
        cx={CENTER.x}
        cy={CENTER.y}
        r={85}
        fill={FIGURE_COLORS.white}
        stroke={FIGURE_COLORS.blueLight}
        strokeWidth={6}
      />
      <G strokeLinecap="round">
        <Path d={MINUTE_TICKS} stroke={FIGURE_COLORS.inkSoft} strokeWidth={1} />
        <Path d={HOUR_TICKS} stroke={FIGURE_COLORS.ink} strokeWidth={2} />
        <Path d={createRadialPath(0, 41, hourDegrees)} stroke={FIGURE_COLORS.ink} strokeWidth={7} />
        <Path
          d="M-2.8 10L-0.9-76h1.8L2.8 10z"
          fill={FIGURE_COLORS.blue}
          transform={`translate(${CENTER.x} ${CENTER.y}) rotate(${minuteDegrees})`}
        />
      </G>
      {range(1, 13).map((numeral) => (
        <FigureText
          key={numeral}
          {...getPolarPoint(CENTER, 60, numeral * 30)}
          value={numeral}
          fontSize={18}
        />
      ))}

      <Circle
        cx={CENTER.x}
        cy={CENTER.y}
        r={4}
        fill={FIGURE_COLORS.white}
        stroke={FIGURE_COLORS.blue}
        strokeWidth={3}
      />
    </FigureCanvas>
  );
}

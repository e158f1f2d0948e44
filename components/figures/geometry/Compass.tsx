import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { COMPASS_POINTS } from '@/domain/figures/geometryFigures';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureText } from '../canvas/FigureText';
import { createCenteredBox, getPolarPoint } from '../canvas/geometry';
import { describeCell, joinSentences } from '../descriptions';
import type { FigureProps } from '../types';

const SIZE = 240;
const CENTER = { x: SIZE / 2, y: SIZE / 2 };
const POINT_SIZE = 58;
const DIRECTION_LABELS = [
  'oben',
  'rechts oben',
  'rechts',
  'rechts unten',
  'unten',
  'links unten',
  'links',
  'links oben',
];

function describeDirection(degrees: number): string | undefined {
  return DIRECTION_LABELS.at(Math.round(degrees / 45) % DIRECTION_LABELS.length);
}

function RosePoint({ degrees, scale }: { degrees: number; scale: number }): ReactElement {
  return (
    <G transform={`rotate(${degrees}) scale(${scale})`}>
      <Path d="M0 0V-66L-12-12z" fill={FIGURE_COLORS.blueMedium} />
      <Path d="M0 0V-66L12-12z" fill={FIGURE_COLORS.blueDark} />
    </G>
  );
}

export function Compass({
  figure: { labeledPoints, arrowDegrees },
}: FigureProps<'compass'>): ReactElement {
  const hasArrow = arrowDegrees !== undefined;
  const points = COMPASS_POINTS.map((name, index) => {
    const degrees = index * 90;
    const center = getPolarPoint(CENTER, (SIZE - POINT_SIZE) / 2, degrees);
    const text = labeledPoints.includes(name) ? name : '';
    return {
      degrees,
      center,
      text,
      label: `Spitze ${describeDirection(degrees)}: ${describeCell(text)}`,
      box: createCenteredBox(center, POINT_SIZE),
    };
  });
  const label = joinSentences(
    'Windrose',
    ...points.map((point) => point.label),
    hasArrow && `Der Pfeil zeigt nach ${describeDirection(arrowDegrees)}`,
  );

  return (
    <FigureCanvas width={SIZE} height={SIZE} label={label} regions={points}>
      <G transform={`translate(${CENTER.x} ${CENTER.y})`}>
        <Circle r={56} fill={FIGURE_COLORS.panel} stroke={FIGURE_COLORS.gridLine} strokeWidth={3} />
        <G opacity={hasArrow ? 0.35 : 1}>
          {points.map(({ degrees }) => (
            <RosePoint key={degrees} degrees={degrees + 45} scale={0.62} />
          ))}
          {points.map(({ degrees }) => (
            <RosePoint key={degrees} degrees={degrees} scale={0.94} />
          ))}
        </G>
        {hasArrow && (
          <Path
            d="M0-68l15 27H5V8H-5V-41H-15z"
            transform={`rotate(${arrowDegrees})`}
            fill={FIGURE_COLORS.orange}
            stroke={FIGURE_COLORS.orangeDark}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        )}
        <Circle r={3.5} fill={FIGURE_COLORS.white} />
      </G>
      {points.map(({ degrees, center, text }) => (
        <G key={degrees}>
          <Circle
            cx={center.x}
            cy={center.y}
            r={20}
            fill={FIGURE_COLORS.white}
            stroke={FIGURE_COLORS.gridLine}
            strokeWidth={2}
          />
          <FigureText {...center} value={text} fontSize={26} />
        </G>
      ))}
    </FigureCanvas>
  );
}

import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureText } from '../canvas/FigureText';
import { STANDARD_WIDTH } from '../canvas/layout';
import { describeQuantity, joinSentences } from '../descriptions';
import type { FigureProps } from '../types';

const MARGIN = 13;
const PENCIL_Y = 13;
const RULER_Y = 32;

function getTickLength(millimeters: number): number {
  if (millimeters % 10 === 0) return 17;
  return millimeters % 5 === 0 ? 12 : 7;
}

function describePosition(millimeters: number): string {
  const numeral = Math.floor(millimeters / 10);
  const tickCount = millimeters % 10;
  return tickCount === 0
    ? `bei der ${numeral}`
    : `${describeQuantity(tickCount, 'Teilstrich', 'Teilstriche')} hinter der ${numeral}`;
}

function Pencil({ startX, endX }: { startX: number; endX: number }): ReactElement {
  const tipLength = Math.min(21, (endX - startX) / 2);
  const shaftLength = endX - startX - tipLength;
  return (
    <>
      <Rect x={startX} y={PENCIL_Y - 9} width={shaftLength} height={18} fill={FIGURE_COLORS.blue} />
      <Rect
        x={startX}
        y={PENCIL_Y - 9}
        width={shaftLength}
        height={6}
        fill={FIGURE_COLORS.white}
        opacity={0.25}
      />
      <Rect
        x={startX}
        y={PENCIL_Y + 3}
        width={shaftLength}
        height={6}
        fill={FIGURE_COLORS.blueDark}
      />
      <Path d={`M${endX} ${PENCIL_Y}l${-tipLength} -9v18z`} fill={FIGURE_COLORS.wood} />
      <Path d={`M${endX} ${PENCIL_Y}l${-tipLength / 3} -3v6z`} fill={FIGURE_COLORS.blueDark} />
    </>
  );
}

export function Ruler({ figure: { lengthCm, fromMm, toMm } }: FigureProps<'ruler'>): ReactElement {
  const centimeterWidth = (STANDARD_WIDTH - 2 * MARGIN) / lengthCm;
  const getX = (millimeters: number): number => MARGIN + (millimeters * centimeterWidth) / 10;
  const createTicksPath = (stepMm: number): string =>
    range(0, lengthCm * 10 + 1, stepMm)
      .map((millimeters) => `M${getX(millimeters)} ${RULER_Y}v${getTickLength(millimeters)}`)
      .join('');
  const label = joinSentences(
    'Lineal mit Zentimetern',
    `Der Stift beginnt ${describePosition(fromMm)} und endet ${describePosition(toMm)}`,
  );

  return (
    <FigureCanvas width={STANDARD_WIDTH} height={92} label={label}>
      <Rect
        x={1}
        y={RULER_Y}
        width={STANDARD_WIDTH - 2}
        height={58}
        rx={5}
        fill={FIGURE_COLORS.brick}
        stroke={FIGURE_COLORS.brickOutline}
        strokeWidth={1.2}
      />
      <Path
        d={createTicksPath(1)}
        stroke={FIGURE_COLORS.ink}
        strokeWidth={Math.min(1, centimeterWidth / 32)}
      />
      <Path d={createTicksPath(10)} stroke={FIGURE_COLORS.ink} strokeWidth={1.4} />
      {range(lengthCm + 1).map((centimeters) => (
        <FigureText
          key={centimeters}
          x={getX(centimeters * 10)}
          y={RULER_Y + 29}
          value={centimeters}
          fontSize={Math.min(18, centimeterWidth * 0.5 + 3.5)}
        />
      ))}
      <FigureText
        x={8}
        y={RULER_Y + 46}
        value="cm"
        fontSize={14}
        anchor="start"
        color={FIGURE_COLORS.inkSoft}
      />
      <Path
        d={`M${getX(fromMm)} 0V${RULER_Y}M${getX(toMm)} 0V${RULER_Y}`}
        stroke={FIGURE_COLORS.accent}
        strokeWidth={1}
        strokeDasharray="3 2"
      />
      {toMm > fromMm && <Pencil startX={getX(fromMm)} endX={getX(toMm)} />}
    </FigureCanvas>
  );
}

import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureText } from '../canvas/FigureText';
import { createCenteredBox, getCenter, getPolarPoint, type Box } from '../canvas/geometry';
import type { BanknoteDesign } from './denominations';

const FLAG_BOX = { x: 6, y: 6, width: 22, height: 15 };
const STAR_POSITIONS = range(0, 360, 30).map((degrees) =>
  getPolarPoint(getCenter(FLAG_BOX), 5, degrees),
);

export function Banknote({ design, box }: { design: BanknoteDesign; box: Box }): ReactElement {
  const { amount, width, height, colors } = design;
  const { x, y } = createCenteredBox(getCenter(box), width, height);
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        width={width}
        height={height}
        rx={4}
        fill={colors.face}
        stroke={colors.print}
        strokeWidth={1.5}
      />
      <Rect
        x={width - 13}
        y={1}
        width={8}
        height={height - 2}
        fill={FIGURE_COLORS.white}
        opacity={0.6}
      />
      <Rect {...FLAG_BOX} rx={1.5} fill={FIGURE_COLORS.blueDark} />
      {STAR_POSITIONS.map((star, index) => (
        <Circle key={index} cx={star.x} cy={star.y} r={0.85} fill={FIGURE_COLORS.highlight} />
      ))}
      <Path
        d={`M6 ${height - 5}v-13a11 11 0 0 1 22 0v13h-6v-13a5 5 0 0 0-10 0v13z`}
        fill={colors.print}
      />
      <FigureText
        x={width / 2 + 8}
        y={height / 2}
        value={`${amount} €`}
        fontSize={28}
        maxWidth={width - 44}
      />
    </G>
  );
}

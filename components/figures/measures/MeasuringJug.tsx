import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { FigureOf } from '@/domain/figures/figure';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureText } from '../canvas/FigureText';
import { describeQuantity, joinSentences } from '../descriptions';
import type { FigureProps } from '../types';

const BOTTOM_Y = 202;
const SCALE_HEIGHT = 174;
const JUG_PATH = `M6 5H148V192q0 10-10 10H32q-10 0-10-10V24z`;

function describeJug({
  capacityMl,
  tickStepMl,
  labelStepMl,
  filledMl,
}: FigureOf<'measuringJug'>): string {
  const remainderMl = filledMl % labelStepMl;
  const reference = filledMl < labelStepMl ? 'dem Boden' : `der Zahl ${filledMl - remainderMl}`;
  const position =
    remainderMl === 0
      ? `bei ${reference}`
      : `${describeQuantity(remainderMl / tickStepMl, 'Strich', 'Striche')} über ${reference}`;
  return joinSentences(
    `Messbecher bis ${capacityMl} Milliliter mit ${Math.floor(capacityMl / tickStepMl)} Strichen`,
    filledMl === 0 ? 'Er ist leer' : `Das Wasser steht ${position}`,
  );
}

export function MeasuringJug({ figure }: FigureProps<'measuringJug'>): ReactElement {
  const { capacityMl, tickStepMl, labelStepMl, filledMl } = figure;
  const getY = (milliliters: number): number =>
    BOTTOM_Y - (SCALE_HEIGHT * milliliters) / capacityMl;
  const fontSize = Math.min(17, 0.85 * (BOTTOM_Y - getY(labelStepMl)));
  const cornerHeight = Math.min(10, BOTTOM_Y - getY(filledMl));

  return (
    <FigureCanvas width={192} height={206} label={describeJug(figure)}>
      <Path
        d="M148 36h14q22 0 22 24v48q0 30-36 38"
        fill="none"
        stroke={FIGURE_COLORS.gridLine}
        strokeWidth={11}
      />
      <Path d={JUG_PATH} fill={FIGURE_COLORS.white} />
      {filledMl > 0 && (
        <>
          <Path
            d={`M22 ${getY(filledMl)}H148V${BOTTOM_Y - cornerHeight}Q148 ${BOTTOM_Y} 138 ${BOTTOM_Y}H32Q22 ${BOTTOM_Y} 22 ${BOTTOM_Y - cornerHeight}z`}
            fill={FIGURE_COLORS.water}
          />
          <Path
            d={`M22 ${getY(filledMl)}h34M138 ${getY(filledMl)}h10`}
            stroke={FIGURE_COLORS.blue}
            strokeWidth={2}
          />
        </>
      )}
      {range(tickStepMl, capacityMl + 1, tickStepMl).map((milliliters) => (
        <Path
          key={milliliters}
          d={`M22 ${getY(milliliters)}h18`}
          stroke={FIGURE_COLORS.ink}
          strokeWidth={1.2}
        />
      ))}
      {range(labelStepMl, capacityMl + 1, labelStepMl).map((milliliters) => (
        <G key={milliliters}>
          <Path d={`M22 ${getY(milliliters)}h32`} stroke={FIGURE_COLORS.ink} strokeWidth={2} />
          <FigureText
            x={61}
            y={getY(milliliters)}
            value={`${milliliters} ml`}
            fontSize={fontSize}
            maxWidth={78}
            anchor="start"
          />
        </G>
      ))}
      <Path
        d={JUG_PATH}
        fill="none"
        stroke={FIGURE_COLORS.outline}
        strokeWidth={3}
        strokeLinejoin="round"
      />
    </FigureCanvas>
  );
}

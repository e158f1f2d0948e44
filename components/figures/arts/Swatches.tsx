import { clamp } from 'es-toolkit/math/clamp';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureText } from '../canvas/FigureText';
import { getCenter, type Box } from '../canvas/geometry';
import { layOutGrid, layOutRows, STANDARD_WIDTH } from '../canvas/layout';
import { getShades } from '../canvas/shading';
import { ASKED_VALUE, describeCell } from '../descriptions';
import type { FigureProps } from '../types';

/** Fits a square of 100 units around the origin. */
const BLOB_PATH =
  'M-2-41C9-44 12-30 20-30 30-31 41-30 41-19 41-11 33-9 34-1 35 7 45 13 39 23 33 32 22 25 16 31 9 39 3 45-7 40-15 36-13 28-22 27-33 27-43 21-41 10-40 2-31 1-32-7-34-17-38-26-28-31-20-35-12-29-9-34-7-37-6-40-2-41z';
const OPERATOR_WIDTH = 26;
const OPERATOR_LABELS = { '+': 'plus', '=': 'ergibt' };

function PaintBlob({ hex, box }: { hex: string | undefined; box: Box }): ReactElement {
  const { x, y } = getCenter(box);
  return (
    <G transform={`translate(${x} ${y}) scale(${box.width / 100})`}>
      {hex ? (
        <>
          <Path
            d={BLOB_PATH}
            fill={hex}
            stroke={getShades(hex).edge}
            strokeWidth={1.5}
            strokeOpacity={0.7}
          />
          <Path
            d="M-25-12q3-10 14-12"
            fill="none"
            stroke={FIGURE_COLORS.white}
            strokeWidth={5}
            strokeLinecap="round"
            opacity={0.45}
          />
        </>
      ) : (
        <>
          <Path
            d={BLOB_PATH}
            fill={FIGURE_COLORS.white}
            stroke={FIGURE_COLORS.accent}
            strokeWidth={2.5}
            strokeDasharray="7 5"
          />
          <FigureText x={0} y={0} value={ASKED_VALUE} fontSize={44} color={FIGURE_COLORS.accent} />
        </>
      )}
    </G>
  );
}

export function Swatches({ figure }: FigureProps<'swatches'>): ReactElement {
  const { swatches, isMixture = false, columnCount = swatches.length } = figure;
  const sideLength = clamp(STANDARD_WIDTH / columnCount, 60, 84);
  const cellSize = { width: sideLength, height: sideLength };
  const items = swatches.map((swatch) => ({ ...swatch, ...cellSize }));
  const { cells, ...size } = isMixture
    ? layOutRows(items, Infinity, OPERATOR_WIDTH)
    : layOutGrid(items, columnCount, cellSize);
  const regions = cells.map(({ item, box }) => ({
    label: item.hex ? item.label : describeCell(ASKED_VALUE),
    box,
  }));
  const getOperatorBefore = (index: number): '+' | '=' =>
    index === swatches.length - 1 ? '=' : '+';
  const phrases = regions.map(({ label }, index) =>
    isMixture && index > 0 ? `${OPERATOR_LABELS[getOperatorBefore(index)]} ${label}` : label,
  );

  return (
    <FigureCanvas
      {...size}
      label={`Farbkleckse: ${phrases.join(isMixture ? ' ' : ', ')}.`}
      regions={regions}
    >
      {cells.map(({ item, box }, index) => (
        <G key={index}>
          {isMixture && index > 0 && (
            <FigureText
              x={box.x - OPERATOR_WIDTH / 2}
              y={getCenter(box).y}
              value={getOperatorBefore(index)}
              fontSize={32}
            />
          )}
          <PaintBlob hex={item.hex} box={box} />
        </G>
      ))}
    </FigureCanvas>
  );
}

import { clamp } from 'es-toolkit';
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
  'M-4-39C8-43 15-33 24-31 37-28 42-17 38-6 36 2 43 10 37 21 32 31 20 29 12 35 2 43-10 40-17 33-23 28-36 28-39 16-42 6-35 0-37-10-39-22-31-30-21-31-14-32-11-37-4-39z';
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

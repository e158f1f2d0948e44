import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { CUBE_COLORS, FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { createPolygonPath } from '../canvas/geometry';
import { describeRows, joinSentences } from '../descriptions';
import type { FigureProps } from '../types';
import { listCubesInPaintOrder, projectCorner } from './cubeProjection';

const MARGIN = 3;

function createFacePath(...corners: [column: number, row: number, level: number][]): string {
  return createPolygonPath(...corners.map((corner) => projectCorner(...corner)));
}

const FLOOR_FACE = createFacePath([0, 0, 0], [1, 0, 0], [1, 1, 0], [0, 1, 0]);
const TOP_FACE = createFacePath([0, 0, 1], [1, 0, 1], [1, 1, 1], [0, 1, 1]);
const FRONT_FACE = createFacePath([0, 1, 0], [1, 1, 0], [1, 1, 1], [0, 1, 1]);
const RIGHT_FACE = createFacePath([1, 0, 0], [1, 1, 0], [1, 1, 1], [1, 0, 1]);

function createTranslation(column: number, row: number, level: number): string {
  const { x, y } = projectCorner(column, row, level);
  return `translate(${x} ${y})`;
}

export function CubeBuilding({ figure: { heights } }: FigureProps<'cubeBuilding'>): ReactElement {
  const rowCount = heights.length;
  const columnCount = Math.max(...heights.map((row) => row.length));
  const cubes = listCubesInPaintOrder(heights);
  const left = projectCorner(0, rowCount, 0).x - MARGIN;
  const right = projectCorner(columnCount, 0, 0).x + MARGIN;
  const top =
    Math.min(0, ...cubes.map(({ column, row, level }) => projectCorner(column, row, level + 1).y)) -
    MARGIN;
  const bottom = projectCorner(columnCount, rowCount, 0).y + MARGIN;
  const label = joinSentences(
    'Würfelgebäude',
    'Höhe der Türme, von der hinteren zur vorderen Reihe',
    ...describeRows('Reihe', heights),
  );

  return (
    <FigureCanvas width={right - left} height={bottom - top} label={label}>
      <G transform={`translate(${-left} ${-top})`} strokeWidth={1.4} strokeLinejoin="round">
        {range(rowCount).map((row) =>
          range(columnCount).map((column) => (
            <Path
              key={column}
              d={FLOOR_FACE}
              transform={createTranslation(column, row, 0)}
              fill={FIGURE_COLORS.panel}
              stroke={FIGURE_COLORS.gridLine}
            />
          )),
        )}
        {cubes.map(({ column, row, level }, index) => (
          <G
            key={index}
            transform={createTranslation(column, row, level)}
            stroke={CUBE_COLORS.edge}
          >
            <Path d={TOP_FACE} fill={CUBE_COLORS.top} />
            <Path d={FRONT_FACE} fill={CUBE_COLORS.front} />
            <Path d={RIGHT_FACE} fill={CUBE_COLORS.right} />
          </G>
        ))}
      </G>
    </FigureCanvas>
  );
}

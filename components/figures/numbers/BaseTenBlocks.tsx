import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import type { Point, Size } from '../canvas/geometry';
import { GridLines } from '../canvas/GridLines';
import { getFiveStructureOffset, layOutRows } from '../canvas/layout';
import { describeCount, joinSentences } from '../descriptions';
import type { FigureProps } from '../types';

const UNIT = 9;
const EDGE = 10 * UNIT;
const CUBE_DEPTH = 27;
const BLOCK_GAP = 6;
const FIVE_GAP = 9;
const GROUP_GAP = 22;
const MARGIN = 2;

interface BlockFaceProps {
  columnCount?: number;
  rowCount?: number;
  fill?: string;
  transform?: string;
}

function BlockFace({
  columnCount = 10,
  rowCount = 10,
  fill = FIGURE_COLORS.blueLight,
  transform,
}: BlockFaceProps): ReactElement {
  const box = { x: 0, y: 0, width: columnCount * UNIT, height: rowCount * UNIT };
  return (
    <G transform={transform}>
      <Rect {...box} fill={fill} />
      <GridLines
        box={box}
        columnCount={columnCount}
        rowCount={rowCount}
        stroke={FIGURE_COLORS.blueDark}
        strokeWidth={0.5}
      />
      <GridLines
        box={box}
        columnCount={Math.ceil(columnCount / 5)}
        rowCount={Math.ceil(rowCount / 5)}
        stroke={FIGURE_COLORS.blueDark}
        strokeWidth={1.2}
      />
    </G>
  );
}

function ThousandCube(): ReactElement {
  const depthScale = CUBE_DEPTH / EDGE;
  return (
    <>
      <BlockFace
        fill={FIGURE_COLORS.header}
        transform={`matrix(1 0 ${-depthScale} ${depthScale} ${CUBE_DEPTH} 0)`}
      />
      <BlockFace
        fill={FIGURE_COLORS.blue}
        transform={`matrix(${depthScale} ${-depthScale} 0 1 ${EDGE} ${CUBE_DEPTH})`}
      />
      <BlockFace transform={`translate(0 ${CUBE_DEPTH})`} />
    </>
  );
}

const BLOCK_TYPES = [
  {
    field: 'thousands',
    name: 'Tausenderwürfel',
    width: EDGE + CUBE_DEPTH,
    height: EDGE + CUBE_DEPTH,
    rowLength: 5,
    shape: <ThousandCube />,
  },
  {
    field: 'hundreds',
    name: 'Hunderterplatten',
    width: EDGE,
    height: EDGE,
    rowLength: 5,
    shape: <BlockFace />,
  },
  {
    field: 'tens',
    name: 'Zehnerstangen',
    width: UNIT,
    height: EDGE,
    rowLength: 20,
    shape: <BlockFace columnCount={1} />,
  },
  {
    field: 'ones',
    name: 'Einerwürfel',
    width: UNIT,
    height: UNIT,
    rowLength: 5,
    shape: <BlockFace columnCount={1} rowCount={1} fill={FIGURE_COLORS.orange} />,
  },
] as const;

function getBlockPosition(
  { width, height, rowLength }: Size & { rowLength: number },
  index: number,
): Point {
  return {
    x: getFiveStructureOffset(index % rowLength, width + BLOCK_GAP, FIVE_GAP),
    y: Math.floor(index / rowLength) * (height + BLOCK_GAP),
  };
}

export function BaseTenBlocks({ figure }: FigureProps<'baseTenBlocks'>): ReactElement {
  const groups = BLOCK_TYPES.map((blockType) => {
    const positions = range(figure[blockType.field] ?? 0).map((index) =>
      getBlockPosition(blockType, index),
    );
    return {
      ...blockType,
      positions,
      width: Math.max(0, ...positions.map(({ x }) => x)) + blockType.width,
      height: Math.max(0, ...positions.map(({ y }) => y)) + blockType.height,
    };
  });
  const filledGroups = groups.filter(({ positions }) => positions.length > 0);
  const shownGroups = filledGroups.length > 0 ? filledGroups : groups.slice(-2);
  const maxRowWidth = Math.max(360, ...shownGroups.map(({ width }) => width));
  const { cells, width, height } = layOutRows(shownGroups, maxRowWidth, GROUP_GAP);
  // Without plates and cubes there is room to draw the units larger.
  const scale = figure.thousands || figure.hundreds ? 1 : 1.3;
  const label = joinSentences(
    ...shownGroups.map(({ name, positions }) => `${name}: ${describeCount(positions.length)}`),
  );

  return (
    <FigureCanvas
      width={width * scale + 2 * MARGIN}
      height={height * scale + 2 * MARGIN}
      label={label}
    >
      <G transform={`translate(${MARGIN} ${MARGIN}) scale(${scale})`}>
        {cells.map(({ item: { positions, shape }, box }) =>
          positions.map(({ x, y }, index) => (
            <G key={index} transform={`translate(${box.x + x} ${box.y + y})`}>
              {shape}
            </G>
          )),
        )}
      </G>
    </FigureCanvas>
  );
}

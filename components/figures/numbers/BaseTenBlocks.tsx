import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import type { Point, Size } from '../canvas/geometry';
import { GridLines } from '../canvas/GridLines';
import { getFiveStructureOffset, layOutRowsToFit } from '../canvas/layout';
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

interface BlockType extends Size {
  field: 'thousands' | 'hundreds' | 'tens' | 'ones';
  name: string;
  shape: ReactElement;
}

const BLOCK_TYPES: BlockType[] = [
  {
    field: 'thousands',
    name: 'Tausenderwürfel',
    width: EDGE + CUBE_DEPTH,
    height: EDGE + CUBE_DEPTH,
    shape: <ThousandCube />,
  },
  { field: 'hundreds', name: 'Hunderterplatten', width: EDGE, height: EDGE, shape: <BlockFace /> },
  {
    field: 'tens',
    name: 'Zehnerstangen',
    width: UNIT,
    height: EDGE,
    shape: <BlockFace columnCount={1} />,
  },
  {
    field: 'ones',
    name: 'Einerwürfel',
    width: UNIT,
    height: UNIT,
    shape: <BlockFace columnCount={1} rowCount={1} fill={FIGURE_COLORS.orange} />,
  },
];

/** Units stand in columns of five, rods in one row, and plates and cubes in rows of five. */
function getBlockPosition({ field, width, height }: BlockType, index: number): Point {
  const columnPitch = width + BLOCK_GAP;
  const rowPitch = height + BLOCK_GAP;
  const fiveIndex = Math.floor(index / 5);
  if (field === 'ones') return { x: fiveIndex * (columnPitch + 3), y: (index % 5) * rowPitch };
  if (field === 'tens') return { x: getFiveStructureOffset(index, columnPitch, FIVE_GAP), y: 0 };
  return { x: (index % 5) * columnPitch, y: fiveIndex * rowPitch };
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
  const { cells, width, height } = layOutRowsToFit(shownGroups, GROUP_GAP);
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

import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { Path, Rect } from 'react-native-svg';

import type { ColorName } from '@/domain/figures/fields';
import type { FigureOf } from '@/domain/figures/figure';
import { FIGURE_COLORS, NAMED_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureCell } from '../canvas/FigureCell';
import { FigureText } from '../canvas/FigureText';
import { getCenter, insetBox, type Box } from '../canvas/geometry';
import { GridLines } from '../canvas/GridLines';
import { getShades } from '../canvas/shading';
import {
  ASKED_VALUE,
  COLOR_LABELS,
  describeCell,
  describeRows,
  joinSentences,
} from '../descriptions';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';

type Axis = NonNullable<FigureOf<'grid'>['axis']>;

const EMPTY_SQUARE = '.';
const SQUARE_COLORS: Record<string, ColorName> = {
  r: 'red',
  b: 'blue',
  y: 'yellow',
  g: 'green',
  o: 'orange',
  v: 'violet',
  k: 'black',
};
const AXIS_LABELS: Record<Axis, string> = {
  vertical: 'senkrecht',
  horizontal: 'waagerecht',
  diagonal: 'von links oben nach rechts unten',
};
const SMALL_GRID_MAGNIFICATION = 1.3;
const AXIS_OVERHANG = 9;
const COORDINATE_MARGIN = 26;

function getColumnLetter(columnIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + columnIndex);
}

function describeSquare(character: string): string {
  const color = SQUARE_COLORS[character];
  return color ? COLOR_LABELS[color] : describeCell(character.replace(EMPTY_SQUARE, ''));
}

function Square({ character, box }: { character: string; box: Box }): ReactElement | null {
  if (character === EMPTY_SQUARE) return null;
  const fontSize = Math.min(28, box.width * 0.66);
  if (character === ASKED_VALUE)
    return <FigureCell box={insetBox(box, 2)} value={character} fontSize={fontSize} />;
  const color = SQUARE_COLORS[character];
  if (color) {
    const { base, edge } = getShades(NAMED_COLORS[color]);
    return (
      <Rect
        {...box}
        fill={base}
        stroke={color === 'black' ? FIGURE_COLORS.outline : edge}
        strokeWidth={1.4}
      />
    );
  }
  return (
    <>
      <Rect
        {...box}
        fill={FIGURE_COLORS.header}
        stroke={FIGURE_COLORS.blueDark}
        strokeWidth={1.4}
      />
      <FigureText {...getCenter(box)} value={character} fontSize={fontSize} />
    </>
  );
}

function MirrorLine({ axis, gridBox }: { axis: Axis; gridBox: Box }): ReactElement {
  const { x, y, width, height } = insetBox(gridBox, -AXIS_OVERHANG);
  const paths: Record<Axis, string> = {
    vertical: `M${x + width / 2} ${y}v${height}`,
    horizontal: `M${x} ${y + height / 2}h${width}`,
    diagonal: `M${gridBox.x} ${gridBox.y}l${gridBox.width} ${gridBox.height}`,
  };
  return (
    <>
      <Path d={paths[axis]} stroke={FIGURE_COLORS.white} strokeWidth={5} />
      <Path d={paths[axis]} stroke={FIGURE_COLORS.ink} strokeWidth={2.6} strokeDasharray="8 4" />
    </>
  );
}

export function Grid({ figure }: FigureProps<'grid'>): ReactElement {
  const { selection } = useFigureOptions();
  const { axis, hasCoordinates } = figure;
  const rows = figure.rows.map((row) => [...row]);
  const columnCount = Math.max(...rows.map((row) => row.length));
  const squareSize = selection ? 56 : 30;
  const endMargin = axis ? AXIS_OVERHANG : 2;
  const startMargin = hasCoordinates ? COORDINATE_MARGIN : endMargin;
  const getOffset = (index: number): number => startMargin + index * squareSize;
  const gridBox = {
    x: startMargin,
    y: startMargin,
    width: columnCount * squareSize,
    height: rows.length * squareSize,
  };
  const squares = rows.flatMap((row, rowIndex) =>
    row.map((character, columnIndex) => ({
      character,
      label: `Spalte ${getColumnLetter(columnIndex)}, Zeile ${rowIndex + 1}: ${describeSquare(character)}`,
      box: {
        x: getOffset(columnIndex),
        y: getOffset(rowIndex),
        width: squareSize,
        height: squareSize,
      },
      isFramed: true,
    })),
  );
  const label = joinSentences(
    figure.label,
    axis && `Eine gestrichelte Linie läuft ${AXIS_LABELS[axis]} durch die Mitte`,
    ...describeRows(
      'Zeile',
      rows.map((row) => row.map(describeSquare)),
    ),
  );
  const coordinateProps = { fontSize: 19, color: FIGURE_COLORS.inkSoft };

  return (
    <FigureCanvas
      width={getOffset(columnCount) + endMargin}
      height={getOffset(rows.length) + endMargin}
      label={label}
      regions={squares}
      magnification={selection ? 1 : SMALL_GRID_MAGNIFICATION}
    >
      <Rect {...gridBox} fill={FIGURE_COLORS.white} />
      <GridLines
        box={gridBox}
        columnCount={columnCount}
        rowCount={rows.length}
        stroke={selection ? FIGURE_COLORS.outline : FIGURE_COLORS.gridLine}
        strokeWidth={1.4}
      />
      {squares.map(({ character, box }, index) => (
        <Square key={index} character={character} box={box} />
      ))}
      {hasCoordinates && (
        <>
          {range(columnCount).map((index) => (
            <FigureText
              key={index}
              x={getOffset(index + 0.5)}
              y={11}
              value={getColumnLetter(index)}
              {...coordinateProps}
            />
          ))}
          {range(rows.length).map((index) => (
            <FigureText
              key={index}
              x={11}
              y={getOffset(index + 0.5)}
              value={index + 1}
              {...coordinateProps}
            />
          ))}
        </>
      )}
      {axis && <MirrorLine axis={axis} gridBox={gridBox} />}
    </FigureCanvas>
  );
}

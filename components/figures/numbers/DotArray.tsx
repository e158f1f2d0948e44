import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { getFiveStructureOffset } from '../canvas/layout';
import { Panel } from '../canvas/Panel';
import { describeQuantity, joinSentences } from '../descriptions';
import type { FigureProps } from '../types';

const MARGIN = 21;

function getDotOffset(index: number): number {
  return MARGIN + getFiveStructureOffset(index, 26, 9);
}

export function DotArray({ figure }: FigureProps<'dotArray'>): ReactElement {
  const {
    rowCount,
    columnCount,
    splitAfterRow = rowCount,
    splitAfterColumn = columnCount,
  } = figure;
  const size = {
    width: getDotOffset(columnCount - 1) + MARGIN,
    height: getDotOffset(rowCount - 1) + MARGIN,
  };
  const label = joinSentences(
    `Punktefeld: ${describeQuantity(rowCount, 'Reihe mit', 'Reihen mit je')} ${describeQuantity(columnCount, 'Punkt', 'Punkten')}`,
    splitAfterRow < rowCount && `Nach Reihe ${splitAfterRow} wechselt die Farbe von Blau zu Orange`,
    splitAfterColumn < columnCount &&
      `Nach Spalte ${splitAfterColumn} wechselt die Farbe von Blau zu Orange`,
  );

  return (
    <FigureCanvas {...size} label={label}>
      <Panel {...size} />
      {range(rowCount).map((rowIndex) =>
        range(columnCount).map((columnIndex) => (
          <Circle
            key={columnIndex}
            cx={getDotOffset(columnIndex)}
            cy={getDotOffset(rowIndex)}
            r={10.5}
            fill={
              rowIndex < splitAfterRow && columnIndex < splitAfterColumn
                ? FIGURE_COLORS.blue
                : FIGURE_COLORS.orange
            }
          />
        )),
      )}
    </FigureCanvas>
  );
}

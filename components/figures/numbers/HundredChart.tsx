import { chunk } from 'es-toolkit/array/chunk';
import type { ReactElement } from 'react';

import type { FigureOf } from '@/domain/figures/figure';
import { listFigureRegions } from '@/domain/figures/regions';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureCell } from '../canvas/FigureCell';
import { insetBox } from '../canvas/geometry';
import { getFiveStructureOffset, STANDARD_WIDTH } from '../canvas/layout';
import {
  ASKED_VALUE,
  describeCell,
  describeRows,
  joinSentences,
  type CellValue,
} from '../descriptions';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';

/** A highlighted field whose number is hidden is the one that the task asks for. */
function getShownValue(
  { visibleNumbers, highlightedNumbers }: FigureOf<'hundredChart'>,
  number: number,
): CellValue {
  if (!visibleNumbers || visibleNumbers.includes(number)) return number;
  return highlightedNumbers?.includes(number) ? ASKED_VALUE : '';
}

export function HundredChart({ figure }: FigureProps<'hundredChart'>): ReactElement {
  const { selection } = useFigureOptions();
  const { rowCount, columnCount, highlightedNumbers = [] } = figure;
  const cellSize = Math.min(selection ? 60 : 48, STANDARD_WIDTH / columnCount);
  const getOffset = (index: number): number =>
    getFiveStructureOffset(index, cellSize, columnCount === 10 ? 4 : 0);
  const fields = listFigureRegions(figure).map((region, index) => {
    const number = Number(region.value);
    const rowIndex = Math.floor(index / columnCount);
    const columnIndex = index % columnCount;
    const value = getShownValue(figure, number);
    const isHighlighted = highlightedNumbers.includes(number);
    const description = `${describeCell(value)}${isHighlighted ? ' markiert' : ''}`;
    return {
      value,
      isHighlighted,
      description,
      label: `Zeile ${rowIndex + 1}, Spalte ${columnIndex + 1}: ${description}`,
      box: { x: getOffset(columnIndex), y: getOffset(rowIndex), width: cellSize, height: cellSize },
      isFramed: true,
    };
  });
  const label = joinSentences(
    'Hundertertafel',
    ...describeRows(
      'Zeile',
      chunk(
        fields.map(({ description }) => description),
        columnCount,
      ),
    ),
  );

  return (
    <FigureCanvas
      width={getOffset(columnCount - 1) + cellSize}
      height={getOffset(rowCount - 1) + cellSize}
      label={label}
      regions={fields}
      isTall={rowCount > 6}
    >
      {fields.map(({ box, value, isHighlighted }, index) => (
        <FigureCell
          key={index}
          box={insetBox(box, cellSize / 30)}
          value={value}
          fontSize={Math.max(17, cellSize * 0.44)}
          fill={isHighlighted ? FIGURE_COLORS.highlight : FIGURE_COLORS.panel}
          stroke={isHighlighted ? FIGURE_COLORS.orangeDark : FIGURE_COLORS.gridLine}
        />
      ))}
    </FigureCanvas>
  );
}

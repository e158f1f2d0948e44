import { chunk } from 'es-toolkit/array/chunk';
import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';

import type { FigureOf } from '@/domain/figures/figure';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { createCenteredBox } from '../canvas/geometry';
import { getFiveStructureOffset } from '../canvas/layout';
import { Panel } from '../canvas/Panel';
import { StrikeThrough } from '../canvas/StrikeThrough';
import { COLOR_LABELS, describeRows, joinSentences } from '../descriptions';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';

const RUN_COLORS = ['blue', 'orange', 'green'] as const;
const PITCH = 27.5;
const FIVE_GAP = 9;
const MARGIN = 21;

interface Counter {
  color: (typeof RUN_COLORS)[number];
  isCrossedOut: boolean;
}

/** Returns the content of each field in reading order; undefined is an empty field. */
function listFields(
  { size, counts, crossedOutCount = 0, isStacked }: FigureOf<'tenFrame'>,
  columnCount: number,
): (Counter | undefined)[] {
  const [firstCount = 0] = counts;
  const colors = RUN_COLORS.flatMap((color, runIndex) =>
    range(counts[runIndex] ?? 0).map(() => color),
  );
  const counters = colors.map((color, index) => ({
    color,
    isCrossedOut: index >= colors.length - crossedOutCount,
  }));
  const isStackable = firstCount <= columnCount && colors.length - firstCount <= columnCount;
  const emptyFields = range(isStacked && isStackable ? columnCount - firstCount : 0).map(
    () => undefined,
  );
  const fields = [...counters.slice(0, firstCount), ...emptyFields, ...counters.slice(firstCount)];
  return range(size).map((index) => fields[index]);
}

function describeField(counter: Counter | undefined): string {
  if (!counter) return 'leer';
  return `${COLOR_LABELS[counter.color]}${counter.isCrossedOut ? ' durchgestrichen' : ''}`;
}

export function TenFrame({ figure }: FigureProps<'tenFrame'>): ReactElement {
  const { isCompact } = useFigureOptions();
  const columnCount = figure.size === 10 && (isCompact || figure.isStacked) ? 5 : 10;
  const rows = chunk(listFields(figure, columnCount), columnCount);
  const size = {
    width: 2 * MARGIN + getFiveStructureOffset(columnCount - 1, PITCH, FIVE_GAP),
    height: 2 * MARGIN + (rows.length - 1) * PITCH,
  };
  const label = joinSentences(
    figure.size === 10 ? 'Zehnerfeld' : 'Zwanzigerfeld',
    ...describeRows(
      'Reihe',
      rows.map((row) => row.map(describeField)),
    ),
  );

  return (
    <FigureCanvas {...size} label={label}>
      <Panel {...size} />
      {rows.map((row, rowIndex) =>
        row.map((counter, columnIndex) => {
          const x = MARGIN + getFiveStructureOffset(columnIndex, PITCH, FIVE_GAP);
          const y = MARGIN + rowIndex * PITCH;
          return (
            <G key={columnIndex}>
              {counter ? (
                <Circle
                  cx={x}
                  cy={y}
                  r={12}
                  fill={FIGURE_COLORS[counter.color]}
                  opacity={counter.isCrossedOut ? 0.5 : 1}
                />
              ) : (
                <Circle
                  cx={x}
                  cy={y}
                  r={11.25}
                  fill={FIGURE_COLORS.white}
                  stroke={FIGURE_COLORS.blueLight}
                  strokeWidth={1.5}
                />
              )}
              {counter?.isCrossedOut && <StrikeThrough box={createCenteredBox({ x, y }, 21)} />}
            </G>
          );
        }),
      )}
    </FigureCanvas>
  );
}

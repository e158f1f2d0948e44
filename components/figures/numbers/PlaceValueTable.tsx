import { range } from 'es-toolkit/math/range';
import type { ReactElement } from 'react';
import { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureCell } from '../canvas/FigureCell';
import { FigureText } from '../canvas/FigureText';
import { createCenteredBox } from '../canvas/geometry';
import { STANDARD_WIDTH } from '../canvas/layout';
import { describeCell, describeCount, joinSentences } from '../descriptions';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';

const PLACE_VALUES = [
  { heading: 'M', name: 'Millionen' },
  { heading: 'HT', name: 'Hunderttausender' },
  { heading: 'ZT', name: 'Zehntausender' },
  { heading: 'T', name: 'Tausender' },
  { heading: 'H', name: 'Hunderter' },
  { heading: 'Z', name: 'Zehner' },
  { heading: 'E', name: 'Einer' },
];
const HEADER_HEIGHT = 36;
const COUNTER_PITCH = 18;

interface CountersProps {
  count: number;
  centerX: number;
  maxWidth: number;
}

/** Counters in columns of five. */
function Counters({ count, centerX, maxWidth }: CountersProps): ReactElement {
  const columnCount = Math.ceil(count / 5);
  const pitch = Math.min(COUNTER_PITCH, maxWidth / columnCount);
  return (
    <G fill={FIGURE_COLORS.blue}>
      {range(count).map((index) => (
        <Circle
          key={index}
          cx={centerX + (Math.floor(index / 5) - (columnCount - 1) / 2) * pitch}
          cy={HEADER_HEIGHT + 16 + (index % 5) * COUNTER_PITCH}
          r={pitch * 0.42}
        />
      ))}
    </G>
  );
}

export function PlaceValueTable({
  figure: { values, display },
}: FigureProps<'placeValueTable'>): ReactElement {
  const { isCompact } = useFigureOptions();
  const columnWidth = Math.min(isCompact ? 46 : 68, STANDARD_WIDTH / values.length);
  const width = columnWidth * values.length;
  const bodyHeight = display === 'counters' ? 106 : 54;
  const height = HEADER_HEIGHT + bodyHeight;
  const columns = PLACE_VALUES.slice(-values.length).map((placeValue, index) => {
    const value = values[index] ?? '';
    return {
      ...placeValue,
      value,
      hasCounters: display === 'counters' && Number.isInteger(Number(value)),
    };
  });
  const label = joinSentences(
    display === 'counters' ? 'Stellenwerttafel mit Plättchen' : 'Stellenwerttafel',
    ...columns.map(
      ({ name, value, hasCounters }) =>
        `${name}: ${hasCounters ? describeCount(Number(value)) : describeCell(value)}`,
    ),
  );

  return (
    <FigureCanvas width={width} height={height} label={label}>
      <Rect x={1} y={1} width={width - 2} height={height - 2} rx={10} fill={FIGURE_COLORS.white} />
      <Path
        d={`M1 ${HEADER_HEIGHT}V11q0-10 10-10H${width - 11}q10 0 10 10V${HEADER_HEIGHT}z`}
        fill={FIGURE_COLORS.header}
      />
      {columns.map(({ heading, value, hasCounters }, index) => {
        const x = index * columnWidth;
        const centerX = x + columnWidth / 2;
        const isGroupStart = (values.length - index) % 3 === 0;
        return (
          <G key={heading}>
            {index > 0 && (
              <Line
                x1={x}
                x2={x}
                y1={1}
                y2={height - 1}
                stroke={FIGURE_COLORS.outline}
                strokeWidth={isGroupStart ? 2.5 : 1}
              />
            )}
            <FigureText
              x={centerX}
              y={HEADER_HEIGHT / 2 + 1}
              value={heading}
              fontSize={20}
              color={FIGURE_COLORS.blueDark}
            />
            {hasCounters ? (
              <Counters count={Number(value)} centerX={centerX} maxWidth={columnWidth - 6} />
            ) : (
              <FigureCell
                box={createCenteredBox(
                  { x: centerX, y: HEADER_HEIGHT + bodyHeight / 2 },
                  columnWidth - 10,
                  40,
                )}
                value={value}
                fontSize={28}
                stroke="none"
              />
            )}
          </G>
        );
      })}
      <Rect
        x={1}
        y={1}
        width={width - 2}
        height={height - 2}
        rx={10}
        fill="none"
        stroke={FIGURE_COLORS.outline}
        strokeWidth={1.5}
      />
    </FigureCanvas>
  );
}

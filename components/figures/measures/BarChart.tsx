import type { ReactElement } from 'react';
import { G, Line, Rect } from 'react-native-svg';

import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureText } from '../canvas/FigureText';
import { FigureTextBlock } from '../canvas/FigureTextBlock';
import { getCenter } from '../canvas/geometry';
import { STANDARD_WIDTH } from '../canvas/layout';
import { describeQuantity, joinSentences } from '../descriptions';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';
import { CHART_FONT_SIZE, layOutBarChart } from './barChartLayout';

const COMPACT_WIDTH = 170;

export function BarChart({ figure }: FigureProps<'barChart'>): ReactElement {
  const { isCompact } = useFigureOptions();
  const { width, height, titleBox, axisX, baselineY, gridLines, bars } = layOutBarChart(
    figure,
    isCompact ? COMPACT_WIDTH : STANDARD_WIDTH,
  );
  const label = joinSentences(
    'Säulendiagramm',
    figure.title,
    `Ein Abschnitt steht für ${figure.axisStep}`,
    ...bars.map(
      (bar) =>
        `${bar.label}: ${describeQuantity(bar.value / figure.axisStep, 'Abschnitt', 'Abschnitte')} hoch`,
    ),
  );
  const pictures = bars.flatMap(({ picture, captionBox }) =>
    picture ? { id: picture, box: captionBox } : [],
  );

  return (
    <FigureCanvas
      width={width}
      height={height}
      label={label}
      regions={bars}
      pictures={pictures}
      isTall
    >
      {figure.title ? (
        <FigureTextBlock text={figure.title} box={titleBox} maxFontSize={17} />
      ) : null}
      {gridLines.map(({ value, y, isLabeled }) => (
        <G key={value}>
          <Line
            x1={axisX - 3}
            x2={width}
            y1={y}
            y2={y}
            stroke={FIGURE_COLORS.gridLine}
            strokeWidth={isLabeled ? 1.3 : 0.8}
          />
          {isLabeled && (
            <FigureText
              x={axisX - 7}
              y={y}
              value={value}
              fontSize={CHART_FONT_SIZE}
              anchor="end"
              color={FIGURE_COLORS.inkSoft}
            />
          )}
        </G>
      ))}
      {bars.map((bar, index) => {
        const { x } = getCenter(bar.barBox);
        return (
          <G key={index}>
            <Rect {...bar.barBox} fill={FIGURE_COLORS.blue} opacity={0.85} />
            {!bar.picture && (
              <>
                <Line
                  x1={x}
                  x2={x}
                  y1={baselineY}
                  y2={bar.captionBox.y}
                  stroke={FIGURE_COLORS.gridLine}
                  strokeWidth={1.3}
                />
                <FigureText
                  {...getCenter(bar.captionBox)}
                  value={bar.label}
                  fontSize={CHART_FONT_SIZE}
                  maxWidth={width}
                />
              </>
            )}
          </G>
        );
      })}
      <Line
        x1={axisX - 3}
        x2={width}
        y1={baselineY}
        y2={baselineY}
        stroke={FIGURE_COLORS.ink}
        strokeWidth={1.5}
      />
    </FigureCanvas>
  );
}

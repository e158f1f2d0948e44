import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';

import type { FigureOf } from '@/domain/figures/figure';

import { createCenteredBox, type Box, type Size } from '../canvas/geometry';
import { stackIntervals } from '../canvas/layout';
import { estimateTextWidth } from '../canvas/textMetrics';
import { formatCell } from '../descriptions';

type BarChart = FigureOf<'barChart'>;

export const CHART_FONT_SIZE = 15;
const TITLE_HEIGHT = 36;
const PLOT_HEIGHT = 156;
const PICTURE_SIZE = 36;
const CAPTION_HEIGHT = 21;

interface BarLayout {
  barBox: Box;
  /** Captions that would collide are staggered. */
  captionBox: Box;
  /** The whole column, which is the tap target. */
  box: Box;
}

interface BarChartLayout extends Size {
  titleBox: Box;
  axisX: number;
  baselineY: number;
  gridLines: { value: number; y: number; isLabeled: boolean }[];
  bars: (BarChart['bars'][number] & BarLayout)[];
}

export function layOutBarChart({ title, axisStep, bars }: BarChart, width: number): BarChartLayout {
  const stepCount = Math.max(1, ...bars.map(({ value }) => Math.ceil(value / axisStep)));
  const stepHeight = PLOT_HEIGHT / stepCount;
  const labelInterval =
    [1, 2, 5].find((interval) => interval * stepHeight >= CHART_FONT_SIZE) ?? 10;
  const top = title ? TITLE_HEIGHT : 0;
  const baselineY = top + 10 + PLOT_HEIGHT;
  const axisX = estimateTextWidth(formatCell(stepCount * axisStep), CHART_FONT_SIZE) + 8;
  const columnWidth = (width - axisX) / bars.length;
  const barWidth = Math.min(44, columnWidth * 0.6);
  const getY = (value: number): number => baselineY - (stepHeight * value) / axisStep;

  const captionHeight = bars.some(({ picture }) => picture) ? PICTURE_SIZE : CAPTION_HEIGHT;
  const captions = stackIntervals(
    bars.map((bar, index) => {
      const captionWidth = bar.picture
        ? Math.min(PICTURE_SIZE, columnWidth)
        : Math.min(width, estimateTextWidth(bar.label, CHART_FONT_SIZE) + 2);
      return {
        bar,
        width: captionWidth,
        centerX: clamp(
          axisX + (index + 0.5) * columnWidth,
          captionWidth / 2,
          width - captionWidth / 2,
        ),
      };
    }),
  );
  const levelCount = 1 + Math.max(...captions.map(({ level }) => level));
  const height = baselineY + 10 + levelCount * captionHeight;
  const hasWideCaption = captions.some((caption) => caption.width > columnWidth - 4);

  return {
    width,
    height,
    axisX,
    baselineY,
    titleBox: { x: 0, y: 0, width, height: top },
    gridLines: range(stepCount + 1).map((index) => ({
      value: index * axisStep,
      y: getY(index * axisStep),
      isLabeled: index % labelInterval === 0,
    })),
    bars: captions.map(({ bar, level, ...caption }, index) => {
      const x = axisX + index * columnWidth;
      const captionCenter = {
        x: caption.centerX,
        y: baselineY + 5 + (level + 0.5) * captionHeight,
      };
      return {
        ...bar,
        // The selection ring must not cut through a caption.
        box: {
          x,
          y: top,
          width: columnWidth,
          height: (hasWideCaption ? baselineY + 6 : height) - top,
        },
        barBox: {
          x: x + (columnWidth - barWidth) / 2,
          y: getY(bar.value),
          width: barWidth,
          height: baselineY - getY(bar.value),
        },
        captionBox: createCenteredBox(
          captionCenter,
          caption.width,
          bar.picture ? caption.width : CAPTION_HEIGHT,
        ),
      };
    }),
  };
}

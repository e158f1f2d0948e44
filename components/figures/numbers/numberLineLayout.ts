import { range, sortBy, sum, uniq } from 'es-toolkit';

import type { FigureOf } from '@/domain/figures/figure';

import { createCenteredBox, type Box, type Point, type Size } from '../canvas/geometry';
import { separateIntervals, stackIntervals } from '../canvas/layout';
import { estimateTextWidth } from '../canvas/textMetrics';
import { formatCell } from '../descriptions';

type NumberLine = FigureOf<'numberLine'>;
type Scale = (value: number) => number;

export const LABEL_FONT_SIZE = 16;
export const MARKER_FONT_SIZE = 20;
const LABEL_LINE_HEIGHT = 21;
const JUMP_HEIGHT = 24;
const JUMP_LEVEL_HEIGHT = 26;
const MARKER_HEIGHT = 30;
const TAP_TARGET_SIZE = 58;

export interface JumpLayout {
  label: string;
  fromX: number;
  toX: number;
  height: number;
}

export interface MarkerLayout {
  label: string;
  /** The position of the marked value on the line. */
  valueX: number;
  pinBox: Box;
  /** The space reserved for the pin, which is also its tap target. */
  box: Box;
}

export interface NumberLineLayout extends Size {
  lineY: number;
  ticks: { x: number; length: number }[];
  labels: (Point & { text: string })[];
  jumps: JumpLayout[];
  markers: MarkerLayout[];
}

function listUsedValues({ labeledValues, markers = [], jumps = [] }: NumberLine): number[] {
  const values = [
    ...labeledValues,
    ...markers.map(({ value }) => value),
    ...jumps.flatMap(({ from, to }) => [from, to]),
  ];
  return uniq(values).sort((a, b) => a - b);
}

/** Returns the position of `value` from 0 to 1. */
function getRelativePosition(figure: NumberLine, value: number): number {
  const usedValues = listUsedValues(figure);
  if (figure.tickStep !== undefined || usedValues.length < 2)
    return (value - figure.min) / (figure.max - figure.min);
  // On an empty number line longer jumps look longer, but short ones keep room for their labels.
  const distances = usedValues.slice(1).map((next, index) => next - (usedValues[index] ?? next));
  const weights = distances.map((distance) => 1 + (1.5 * distance) / Math.max(...distances));
  return sum(weights.slice(0, usedValues.indexOf(value))) / sum(weights);
}

function layOutTicks(figure: NumberLine, getX: Scale): NumberLineLayout['ticks'] {
  const { min, max, tickStep } = figure;
  if (tickStep === undefined)
    return listUsedValues(figure).map((value) => ({ x: getX(value), length: 18 }));
  // Rounding first keeps floating-point error from dropping the last tick.
  const stepCount = Math.floor(Number(((max - min) / tickStep).toFixed(6)));
  const isDecimalStep = Number.isInteger(Math.log10(tickStep));
  return range(stepCount + 1).map((index) => {
    const value = min + index * tickStep;
    const isMajor = isDecimalStep && Math.round(value / tickStep) % 5 === 0;
    return { x: getX(value), length: isMajor ? 17 : 10 };
  });
}

function layOutJumps({ jumps = [] }: NumberLine, getX: Scale): JumpLayout[] {
  const intervals = jumps.map(({ from, to, label }) => {
    const fromX = getX(from);
    const toX = getX(to);
    return {
      label,
      fromX,
      toX,
      centerX: (fromX + toX) / 2,
      width: Math.max(Math.abs(toX - fromX), estimateTextWidth(label, LABEL_FONT_SIZE)),
    };
  });
  return stackIntervals(sortBy(intervals, [({ width }) => Math.round(width)])).map(
    ({ label, fromX, toX, level }) => ({
      label,
      fromX,
      toX,
      height: JUMP_HEIGHT + level * JUMP_LEVEL_HEIGHT,
    }),
  );
}

function layOutMarkers(
  { markers = [] }: NumberLine,
  getX: Scale,
  totalWidth: number,
  minSize: number,
): MarkerLayout[] {
  const intervals = markers.map(({ value, label }) => {
    const pinWidth = Math.max(MARKER_HEIGHT, estimateTextWidth(label, MARKER_FONT_SIZE) + 12);
    const width = Math.min(Math.max(minSize, pinWidth + 4), totalWidth / markers.length);
    return {
      label,
      valueX: getX(value),
      centerX: getX(value),
      width,
      pinWidth: Math.min(pinWidth, width - 4),
    };
  });
  return separateIntervals(intervals, totalWidth).map(
    ({ label, valueX, centerX, width, pinWidth }) => {
      const center = { x: centerX, y: minSize / 2 };
      return {
        label,
        valueX,
        pinBox: createCenteredBox(center, pinWidth, MARKER_HEIGHT),
        box: createCenteredBox(center, width, minSize),
      };
    },
  );
}

export function layOutNumberLine(
  figure: NumberLine,
  width: number,
  isTappable: boolean,
): NumberLineLayout {
  const labelTexts = uniq(figure.labeledValues)
    .sort((a, b) => a - b)
    .map((value) => {
      const text = formatCell(value);
      return { value, text, width: estimateTextWidth(text, LABEL_FONT_SIZE) + 4 };
    });
  const markerSize = isTappable ? TAP_TARGET_SIZE : MARKER_HEIGHT + 4;
  const margin = Math.max(17, ...labelTexts.map((label) => label.width / 2));
  const getX: Scale = (value) => margin + getRelativePosition(figure, value) * (width - 2 * margin);

  const jumps = layOutJumps(figure, getX);
  const markers = layOutMarkers(figure, getX, width, markerSize);
  const jumpsHeight = Math.max(12, ...jumps.map(({ height }) => height + LABEL_LINE_HEIGHT));
  const lineY = markers.length > 0 ? markerSize + Math.max(26, jumpsHeight) : jumpsHeight;
  const labels = stackIntervals(
    labelTexts.map((label) => ({ ...label, centerX: getX(label.value) })),
  ).map(({ text, centerX, level }) => ({
    text,
    x: centerX,
    y: lineY + (level + 1) * LABEL_LINE_HEIGHT,
  }));
  const height = Math.max(lineY, ...labels.map(({ y }) => y)) + 12;
  return { width, height, lineY, ticks: layOutTicks(figure, getX), labels, jumps, markers };
}

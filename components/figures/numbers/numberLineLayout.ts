import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';

import type { FigureOf } from '@/domain/figures/figure';

import { createCenteredBox, insetBox, type Box, type Point, type Size } from '../canvas/geometry';
import { separateIntervals, stackIntervals } from '../canvas/layout';
import { estimateTextWidth } from '../canvas/textMetrics';
import { formatCell } from '../descriptions';

type NumberLine = FigureOf<'numberLine'>;
type Scale = (value: number) => number;

export const JUMP_FONT_SIZE = 16;
export const MARKER_FONT_SIZE = 20;
const LABEL_LINE_HEIGHT = 21;
const JUMP_HEIGHT = 24;
const JUMP_LEVEL_HEIGHT = 38;
const LABEL_OFFSET = 12;
const MIN_MARGIN = 17;
const MARKER_SIZE = 36;
const TAPPABLE_MARKER_SIZE = 56;
const MARKER_GAP = 6;

/** The point is the middle of the label's top edge. */
export interface LabelLayout extends Point {
  text: string;
  fontSize: number;
  isRotated: boolean;
}

export interface JumpLayout {
  label: string;
  fromX: number;
  toX: number;
  height: number;
  /** The width of each curved end. A jump above others has steep ends that clear their labels. */
  cornerWidth: number;
}

export interface MarkerLayout {
  label: string;
  /** The position of the marked value on the line. */
  valueX: number;
  pinBox: Box;
  /** The space reserved for the pin, which is also its tap target. */
  box: Box;
}

interface NumberLineLayout extends Size {
  lineY: number;
  ticks: { x: number; length: number }[];
  labels: LabelLayout[];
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
      width: Math.max(Math.abs(toX - fromX), estimateTextWidth(label, JUMP_FONT_SIZE)),
    };
  });
  return stackIntervals(sortBy(intervals, [({ width }) => Math.round(width)])).map(
    ({ label, fromX, toX, level }) => ({
      label,
      fromX,
      toX,
      height: JUMP_HEIGHT + level * JUMP_LEVEL_HEIGHT,
      cornerWidth: Math.min(Math.abs(toX - fromX) / 2, level > 0 ? JUMP_HEIGHT : Infinity),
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
    const preferredWidth = Math.max(minSize, estimateTextWidth(label, MARKER_FONT_SIZE) + 18);
    const width = Math.min(preferredWidth, totalWidth / markers.length);
    return {
      label,
      valueX: getX(value),
      centerX: getX(value),
      width,
    };
  });
  return separateIntervals(intervals, totalWidth).map(({ label, valueX, centerX, width }) => {
    const box = createCenteredBox({ x: centerX, y: minSize / 2 }, width, minSize);
    return { label, valueX, box, pinBox: insetBox(box, MARKER_GAP / 2) };
  });
}

interface LabelStyle {
  fontSize: number;
  /** Labels that would collide move down to a further level. */
  maxLevel: number;
  isRotated: boolean;
}

/** In order of preference. */
const UPRIGHT_LABEL_STYLES: LabelStyle[] = [
  { fontSize: 18, maxLevel: 0, isRotated: false },
  { fontSize: 16, maxLevel: 0, isRotated: false },
  { fontSize: 14, maxLevel: 1, isRotated: false },
];
const ROTATED_LABEL_STYLE: LabelStyle = { fontSize: 14, maxLevel: Infinity, isRotated: true };

interface Axis {
  getX: Scale;
  labelStyle: LabelStyle;
  labels: { text: string; centerX: number; level: number }[];
  levelHeight: number;
}

function layOutAxis(figure: NumberLine, width: number, labelStyle: LabelStyle): Axis {
  const { fontSize, isRotated } = labelStyle;
  const labels = uniq(figure.labeledValues)
    .sort((a, b) => a - b)
    .map((value) => {
      const text = formatCell(value);
      // Labels need a wider gap between them than the one between their digit groups.
      const textWidth = estimateTextWidth(text, fontSize) + (text.includes(' ') ? 12 : 4);
      return {
        value,
        text,
        width: isRotated ? fontSize : textWidth,
        height: isRotated ? textWidth : LABEL_LINE_HEIGHT,
      };
    });
  const startMargin = Math.max(MIN_MARGIN, (labels.at(0)?.width ?? 0) / 2);
  const endMargin = Math.max(MIN_MARGIN, (labels.at(-1)?.width ?? 0) / 2);
  const getX: Scale = (value) =>
    startMargin + getRelativePosition(figure, value) * (width - startMargin - endMargin);
  return {
    getX,
    labelStyle,
    labels: stackIntervals(labels.map((label) => ({ ...label, centerX: getX(label.value) }))),
    levelHeight: Math.max(0, ...labels.map(({ height }) => height)),
  };
}

export function layOutNumberLine(
  figure: NumberLine,
  width: number,
  isTappable: boolean,
): NumberLineLayout {
  const uprightAxis = UPRIGHT_LABEL_STYLES.map((style) => layOutAxis(figure, width, style)).find(
    ({ labels, labelStyle }) => labels.every(({ level }) => level <= labelStyle.maxLevel),
  );
  const { getX, labelStyle, levelHeight, ...axis } =
    uprightAxis ?? layOutAxis(figure, width, ROTATED_LABEL_STYLE);

  const markerSize = isTappable ? TAPPABLE_MARKER_SIZE : MARKER_SIZE;
  const jumps = layOutJumps(figure, getX);
  const markers = layOutMarkers(figure, getX, width, markerSize);
  const jumpsHeight = Math.max(12, ...jumps.map(({ height }) => height + LABEL_LINE_HEIGHT));
  const lineY = markers.length > 0 ? markerSize + Math.max(30, jumpsHeight) : jumpsHeight;
  const labelsTop = lineY + LABEL_OFFSET;
  const labels = axis.labels.map(({ text, centerX, level }) => ({
    text,
    x: centerX,
    y: labelsTop + level * levelHeight,
    ...labelStyle,
  }));
  const height = Math.max(labelsTop, ...labels.map(({ y }) => y + levelHeight));
  return { width, height, lineY, ticks: layOutTicks(figure, getX), labels, jumps, markers };
}

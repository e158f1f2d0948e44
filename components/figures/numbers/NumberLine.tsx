import { minBy } from 'es-toolkit/array/minBy';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import type { FigureOf } from '@/domain/figures/figure';
import { FIGURE_COLORS } from '@/theme/figureColors';

import { FigureCanvas } from '../canvas/FigureCanvas';
import { FigureCell } from '../canvas/FigureCell';
import { FigureText } from '../canvas/FigureText';
import { createLinePath, getCenter } from '../canvas/geometry';
import { STANDARD_WIDTH } from '../canvas/layout';
import { describeCell, describeQuantity, joinSentences } from '../descriptions';
import { useFigureOptions } from '../FigureContext';
import type { FigureProps } from '../types';
import {
  JUMP_FONT_SIZE,
  layOutNumberLine,
  MARKER_FONT_SIZE,
  type JumpLayout,
  type LabelLayout,
  type MarkerLayout,
} from './numberLineLayout';

const COMPACT_WIDTH = 170;

/** Describes an unlabelled `value` relative to the nearest label. */
function describePosition(
  { labeledValues, tickStep, min }: FigureOf<'numberLine'>,
  value: number,
): string {
  const nearestValue = minBy(labeledValues, (labeledValue) => Math.abs(labeledValue - value));
  const reference = nearestValue === undefined ? 'dem Anfang' : describeCell(nearestValue);
  const distance = value - (nearestValue ?? min);
  if (distance === 0) return `bei ${reference}`;
  const direction = `${distance > 0 ? 'rechts' : 'links'} von ${reference}`;
  if (tickStep === undefined) return direction;
  return `${describeQuantity(Math.abs(distance) / tickStep, 'Strich', 'Striche')} ${direction}`;
}

function describeNumberLine(figure: FigureOf<'numberLine'>): string {
  const { labeledValues, markers = [], jumps = [], min, max, tickStep } = figure;
  return joinSentences(
    tickStep === undefined
      ? 'Rechenstrich'
      : `Zahlenstrahl mit ${Math.round((max - min) / tickStep)} gleichen Abschnitten`,
    labeledValues.length > 0 && `Beschriftet: ${labeledValues.map(describeCell).join(', ')}`,
    ...markers.map(
      ({ label, value }) => `Schild ${describeCell(label)}: ${describePosition(figure, value)}`,
    ),
    ...jumps.map(
      ({ from, to, label }) =>
        `Sprung${label && ` ${describeCell(label)}`}: Start ${describePosition(figure, from)}, Ziel ${describePosition(figure, to)}`,
    ),
  );
}

function Label({
  text,
  x,
  y,
  fontSize,
  isRotated,
  lineY,
}: LabelLayout & { lineY: number }): ReactElement {
  return (
    <>
      <Path d={`M${x} ${lineY}V${y}`} stroke={FIGURE_COLORS.outline} strokeWidth={0.8} />
      <Path
        d={`M${x} ${lineY - 10}v21`}
        stroke={FIGURE_COLORS.ink}
        strokeWidth={2}
        strokeLinecap="round"
      />
      {isRotated ? (
        <G transform={`translate(${x} ${y + 3}) rotate(-90)`}>
          <FigureText x={0} y={0} value={text} fontSize={fontSize} anchor="end" />
        </G>
      ) : (
        <FigureText x={x} y={y + 11} value={text} fontSize={fontSize} />
      )}
    </>
  );
}

function Jump({
  label,
  fromX,
  toX,
  height,
  cornerWidth,
  lineY,
}: JumpLayout & { lineY: number }): ReactElement {
  const centerX = (fromX + toX) / 2;
  const endY = lineY - 5;
  const topY = lineY - height;
  const cornerOffset = Math.sign(toX - fromX) * cornerWidth;
  const controlOffset = cornerOffset / 5;
  const path =
    `M${fromX} ${endY}Q${fromX + controlOffset} ${topY} ${fromX + cornerOffset} ${topY}` +
    `H${toX - cornerOffset}Q${toX - controlOffset} ${topY} ${toX} ${endY}`;
  const arrowDegrees = (Math.atan2(endY - topY, cornerOffset / 3) * 180) / Math.PI;
  return (
    <>
      <Path
        d={path}
        fill="none"
        stroke={FIGURE_COLORS.blue}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
      <Path
        d="M2 0l-10-4.5v9z"
        fill={FIGURE_COLORS.blue}
        transform={`translate(${toX} ${endY}) rotate(${arrowDegrees})`}
      />
      <FigureText
        x={centerX}
        y={lineY - height - 11}
        value={label}
        fontSize={JUMP_FONT_SIZE}
        color={FIGURE_COLORS.blueDark}
      />
    </>
  );
}

function Pin({ label, valueX, pinBox, lineY }: MarkerLayout & { lineY: number }): ReactElement {
  const pinBottom = { x: getCenter(pinBox).x, y: pinBox.y + pinBox.height };
  return (
    <>
      <Path
        d={createLinePath(pinBottom, { x: valueX, y: pinBottom.y + 16 }, { x: valueX, y: lineY })}
        fill="none"
        stroke={FIGURE_COLORS.accent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={valueX} cy={lineY} r={3.2} fill={FIGURE_COLORS.accent} />
      <FigureCell
        box={pinBox}
        value={label}
        fontSize={MARKER_FONT_SIZE}
        stroke={FIGURE_COLORS.accent}
      />
    </>
  );
}

export function NumberLine({ figure }: FigureProps<'numberLine'>): ReactElement {
  const { isCompact, selection } = useFigureOptions();
  const { width, height, lineY, ticks, labels, jumps, markers } = layOutNumberLine(
    figure,
    isCompact ? COMPACT_WIDTH : STANDARD_WIDTH,
    selection !== null,
  );

  return (
    <FigureCanvas
      width={width}
      height={height}
      label={describeNumberLine(figure)}
      regions={markers.map(({ label, box }) => ({
        label: describeCell(label),
        box,
        isFramed: true,
      }))}
    >
      <G fill="none" stroke={FIGURE_COLORS.ink} strokeLinecap="round" strokeLinejoin="round">
        <Path d={`M4 ${lineY}H${width - 2}`} strokeWidth={2} />
        {figure.tickStep !== undefined && (
          <Path d={`M${width - 8} ${lineY - 5}l6 5-6 5`} strokeWidth={2} />
        )}
        {ticks.map(({ x, length }) => (
          <Path
            key={x}
            d={`M${x} ${lineY - length / 2}v${length}`}
            strokeWidth={ticks.length > 51 ? 0.8 : 1.3}
          />
        ))}
      </G>
      {labels.map((label) => (
        <Label key={label.text} {...label} lineY={lineY} />
      ))}
      {jumps.map((jump, index) => (
        <Jump key={index} {...jump} lineY={lineY} />
      ))}
      {markers.map((marker, index) => (
        <Pin key={index} {...marker} lineY={lineY} />
      ))}
    </FigureCanvas>
  );
}

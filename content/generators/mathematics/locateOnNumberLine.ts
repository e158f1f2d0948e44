import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { describeRelation } from './shared/comparisons';
import { sortAscending } from './shared/numbers';
import { drawNumber, rangeSchema } from './shared/ranges';

const TICK_COUNT = 10;
/** Sets of unlabelled ticks, far enough apart for a finger. */
const MARKER_TICKS = [
  [1, 4, 7],
  [2, 4, 8],
  [3, 6, 9],
  [2, 6, 8],
  [1, 3, 7],
  [4, 7, 9],
];

/** A line of ten ticks that begins at a value from `starts`. */
export default defineGenerator({
  parameters: z.strictObject({
    starts: rangeSchema,
    tickStep: z.int(),
    hasCenterLabel: z.boolean().default(true),
  }),
  generateExercise({ starts, tickStep, hasCenterLabel }, random) {
    const min = drawNumber(starts, random);
    const max = min + TICK_COUNT * tickStep;
    const center = (min + max) / 2;
    const markers = random
      .pickItem(MARKER_TICKS)
      .map((tick, index) => ({ value: min + tick * tickStep, label: 'ABC'.charAt(index) }));
    const { value, label } = random.pickItem(markers);
    const line: FigureSource = {
      type: 'numberLine',
      min,
      max,
      tickStep,
      labeledValues: [min, center, max],
    };
    const tickDistance = Math.abs(value - center) / tickStep;
    const [side, oppositeSide] = value > center ? ['rechts', 'links'] : ['links', 'rechts'];
    return {
      id: `${min}-${max}-${value}${hasCenterLabel ? '' : '-sparse'}`,
      format: 'tapImage',
      prompt: `Wo liegt die ${formatNumber(value)}? Tippe auf den Buchstaben.`,
      figure: { ...line, markers, labeledValues: hasCenterLabel ? [min, center, max] : [min, max] },
      answer: [label],
      help: [
        `Von Strich zu Strich wird die Zahl um ${formatNumber(tickStep)} größer.`,
        `In der Mitte liegt die ${formatNumber(center)}. Gehe von dort nach ${side}.`,
      ],
      solution: [
        `Gehe von der ${formatNumber(center)} aus ${tickDistance === 1 ? 'einen Strich' : `${tickDistance} Striche`} nach ${side}.`,
        `Die ${formatNumber(value)} liegt bei **${label}**.`,
      ],
      solutionFigure: {
        ...line,
        markers: [{ value, label }],
        labeledValues: sortAscending([min, center, value, max]),
      },
      altRoute: {
        format: 'singleChoice',
        prompt: `Liegt die ${formatNumber(value)} links oder rechts von der ${formatNumber(center)}?`,
        figure: line,
        correct: side,
        wrong: [oppositeSide],
        help: [
          `Gehst du von der ${formatNumber(center)} zur ${formatNumber(min)} hin oder zur ${formatNumber(max)} hin?`,
        ],
        solution: [`${describeRelation(value, center)} Darum liegt sie **${side}**.`],
      },
    };
  },
});

import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { createStep, formatEquation, formatSolvedEquation } from './shared/calculations';
import { createResultTask } from './shared/explanation';

/** Asks for a field of a 3 by 3 excerpt in which only one other field is visible. */
export default defineGenerator({
  parameters: z.strictObject({
    /** Rows and columns from the visible field to the field asked for; negative is up or left. */
    rowOffset: z.literal([-2, -1, 1, 2]),
    columnOffset: z.int().min(-2).max(2),
  }),
  generateExercise({ rowOffset, columnOffset }, random) {
    const firstNumber = 10 * random.nextInteger(2, 7) + random.nextInteger(1, 8);
    const drawIndex = (offset: number): number =>
      random.nextInteger(Math.max(0, -offset), Math.min(2, 2 - offset));
    const visible = firstNumber + 10 * drawIndex(rowOffset) + drawIndex(columnOffset);
    const rowStep = createStep(visible, visible + 10 * rowOffset);
    const answer = rowStep.result + columnOffset;
    const vertical = rowOffset > 0 ? 'unten' : 'oben';
    const horizontal = columnOffset > 0 ? 'rechts' : 'links';
    const rowRule = `Nach ${vertical} wird die Zahl mit jedem Feld um 10 ${rowOffset > 0 ? 'größer' : 'kleiner'}.`;
    const columnRule = `Nach ${horizontal} wird sie mit jedem Feld um 1 ${columnOffset > 0 ? 'größer' : 'kleiner'}.`;
    const chart: FigureSource = {
      type: 'hundredChart',
      firstNumber,
      rowCount: 3,
      columnCount: 3,
      highlightedNumbers: [answer],
    };
    return {
      id: `${visible}-${answer}`,
      format: 'numberInput',
      prompt: 'Welche Zahl der Hundertertafel steht beim Fragezeichen?',
      figure: { ...chart, visibleNumbers: [visible] },
      answer,
      help: [
        `Starte bei der ${visible} und gehe nach ${vertical}.`,
        rowRule,
        ...(columnOffset === 0 ? [] : [columnRule]),
      ],
      solution:
        columnOffset === 0
          ? [rowRule, formatSolvedEquation(rowStep)]
          : [
              `Nach ${vertical}: ${formatEquation(rowStep)}`,
              `Nach ${horizontal}: ${formatSolvedEquation(createStep(rowStep.result, answer))}`,
            ],
      solutionFigure: chart,
      altRoute: createResultTask(rowStep, `Gehe zuerst nur nach ${vertical}. Rechne aus.`),
    };
  },
});

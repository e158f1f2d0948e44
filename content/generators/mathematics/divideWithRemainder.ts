import { z } from 'zod';

import { formatNumber } from '@/content/build/text';
import { defineGenerator } from '@/content/source/generator';

import { createCalculation, createStep, formatEquation, formatTerm } from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { listSequence, selectDistractors } from './shared/numbers';
import { listPartialCalculations } from './shared/partialCalculations';
import {
  createExactDivisionTask,
  divisionRangesSchema,
  drawDivision,
  formatSolvedDivision,
} from './shared/remainders';
import { formatSum } from './shared/wording';

export default defineGenerator({
  parameters: divisionRangesSchema.extend({
    /** Shows the groups as counters; that needs quotients up to 5. */
    hasFigure: z.boolean().default(false),
  }),
  generateExercise({ hasFigure, ...ranges }, random) {
    const division = drawDivision(ranges, random);
    const { dividend, divisor, quotient, remainder } = division;
    const exactDivision = createCalculation(dividend - remainder, ':', divisor);
    const parts = listPartialCalculations(exactDivision);
    const [firstPart = exactDivision] = parts;
    const isStepwise = parts.length > 1;
    const groups = [...listSequence(divisor, 0, quotient), remainder].map((count) => ({
      picture: 'blue-circle',
      count,
    }));
    return {
      id: `${dividend}-${divisor}`,
      format: 'clozeSelect',
      prompt: hasFigure
        ? `Immer ${divisor} Plättchen bilden eine Gruppe. Teile mit Rest.`
        : 'Teile mit Rest.',
      figure: hasFigure ? { type: 'pictureGroups', label: 'Plättchen', groups } : undefined,
      text: `${formatNumber(dividend)} : ${divisor} = _ Rest _`,
      gaps: [quotient, remainder].map((value) => [
        value,
        ...selectDistractors(
          value,
          random.shuffleItems([value - 2, value - 1, value + 1, value + 2]),
        ),
      ]),
      help: [
        isStepwise
          ? `Teile in Schritten. Beginne mit ${formatTerm(firstPart)}.`
          : `Suche die größte Zahl unter ${dividend}, die du ohne Rest durch ${divisor} teilen kannst.`,
        `Rechne ${formatTerm(exactDivision)}. Was bis ${formatNumber(dividend)} noch fehlt, ist der Rest.`,
      ],
      solution: [
        ...parts.map(formatEquation),
        ...(isStepwise ? [`Schon geteilt: ${formatSum(parts.map(({ left }) => left))}`] : []),
        `Übrig bleibt: ${formatEquation(createStep(dividend, remainder))}`,
        formatSolvedDivision(division),
      ],
      altRoute: isStepwise
        ? createResultTask(firstPart, 'Teile zuerst nur den größten Teil.')
        : createExactDivisionTask(division),
    };
  },
});

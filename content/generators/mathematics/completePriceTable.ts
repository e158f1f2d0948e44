import { upperFirst } from 'es-toolkit';
import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { createCalculation } from './shared/calculations';
import { createResultTask } from './shared/explanation';

/** A proportional table. With `givenCount` above 1 the child goes via the price of one item. */
export default defineGenerator({
  parameters: z.strictObject({
    /** With its indefinite article: "ein Heft". */
    singular: z.string(),
    plural: z.string(),
    unitPriceEuros: z.int().min(2),
    givenCount: z.int().positive(),
    askedCount: z.int().min(3),
  }),
  generateExercise({ singular, plural, unitPriceEuros, givenCount, askedCount }) {
    const division = createCalculation(givenCount * unitPriceEuros, ':', givenCount);
    const product = createCalculation(askedCount, '·', unitPriceEuros);
    const isUnitPriceGiven = givenCount === 1;
    const createTable = (middleRows: (string | number)[][]): FigureSource => ({
      type: 'table',
      rows: [
        [plural, 'Preis'],
        [givenCount, `${division.left} €`],
        ...middleRows,
        [askedCount, '?'],
      ],
    });
    return {
      id: `${plural}-${givenCount}-${askedCount}`,
      format: 'numberInput',
      prompt: `Alle ${plural} sind gleich teuer. Wie viel kosten ${askedCount} ${plural}?`,
      equation: '_ €',
      figure: createTable([]),
      answer: product.result,
      help: [
        isUnitPriceGiven
          ? `Lies ab, was ${singular} kostet.`
          : { text: `Rechne zuerst aus, was ${singular} kostet.`, figure: createTable([[1, '']]) },
        `${askedCount} ${plural} kosten ${askedCount}-mal so viel wie ${singular}.`,
      ],
      solution: [
        `So viel kostet ${singular}: ${isUnitPriceGiven ? '' : `${division.left} € : ${givenCount} = `}${unitPriceEuros} €`,
        `${askedCount} ${plural}: ${askedCount} · ${unitPriceEuros} € = **${product.result} €**`,
      ],
      altRoute: isUnitPriceGiven
        ? createResultTask(
            createCalculation(2, '·', unitPriceEuros),
            `${upperFirst(singular)} kostet ${unitPriceEuros} €. Wie viel Euro kosten 2 ${plural}?`,
          )
        : createResultTask(
            division,
            `${givenCount} ${plural} kosten ${division.left} €. Wie viel Euro kostet ${singular}?`,
          ),
    };
  },
});

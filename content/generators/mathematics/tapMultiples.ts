import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createCalculation, formatSolvedEquation } from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { sortAscending } from './shared/numbers';
import { drawDistinct } from './shared/ranges';

export default defineGenerator({
  parameters: z.strictObject({
    factor: z.int().min(2),
    /** For example "Fünferreihe". */
    tableName: z.string(),
  }),
  generateExercise({ factor, tableName }, random) {
    const multipliers = sortAscending(drawDistinct(3, () => random.nextInteger(3, 9)));
    const products = multipliers.map((multiplier) => createCalculation(multiplier, '·', factor));
    const multiples = products.map(({ result }) => result);
    const distractors = drawDistinct(
      3,
      () => factor * random.nextInteger(2, 9) + random.nextInteger(1, factor - 1),
    );
    const cells = random.shuffleItems([...multiples, ...distractors]);
    return {
      id: String(factor),
      format: 'tapImage',
      prompt: `Tippe alle Zahlen der ${tableName} an.`,
      figure: { type: 'scene', backdrop: 'plain', rows: [cells.slice(0, 3), cells.slice(3)] },
      answer: multiples,
      help: [
        `Die Reihe beginnt mit ${factor} und ${2 * factor}. Es kommen immer ${factor} dazu.`,
        `Sage die Reihe bis ${10 * factor} auf. Drei Zahlen aus dem Bild kommen vor.`,
      ],
      solution: products.map(formatSolvedEquation),
      altRoute: createResultTask(
        createCalculation(Math.min(...multipliers), '·', factor),
        `Rechne zuerst eine Aufgabe der ${tableName}.`,
      ),
    };
  },
});

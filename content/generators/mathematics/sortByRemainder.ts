import { defineGenerator } from '@/content/source/generator';

import { createCalculation, formatEquation } from './shared/calculations';
import { sortAscending } from './shared/numbers';
import { drawDistinct, drawNumber } from './shared/ranges';
import {
  createDivision,
  createExactDivisionTask,
  type Division,
  divisionRangesSchema,
  drawDivision,
  formatSolvedDivision,
} from './shared/remainders';

export default defineGenerator({
  parameters: divisionRangesSchema,
  generateExercise({ divisors, quotients }, random) {
    const divisor = drawNumber(divisors, random);
    const exact = drawDistinct(2, () => drawNumber(quotients, random)).map((quotient) =>
      createDivision(quotient, divisor, 0),
    );
    const inexact = drawDistinct(
      random.nextInteger(2, 3),
      () => drawDivision({ divisors: [divisor, divisor], quotients }, random),
      ({ dividend }) => dividend,
    );
    const [example] = inexact;
    const listDividends = (divisions: Division[]): number[] =>
      sortAscending(divisions.map(({ dividend }) => dividend));
    return {
      id: `${listDividends(exact).join('-')}-by-${divisor}`,
      format: 'sorting',
      prompt: `Teile jede Zahl durch ${divisor}. Bleibt ein Rest?`,
      groups: [
        { category: 'ohne Rest', items: listDividends(exact) },
        { category: 'mit Rest', items: listDividends(inexact) },
      ],
      help: [
        example.quotient > 10
          ? `Zerlege jede Zahl in Teile, die du leicht durch ${divisor} teilen kannst.`
          : `Ohne Rest geht es nur bei Ergebnissen aus dem Einmaleins mit ${divisor}.`,
        `${formatEquation(createCalculation(example.quotient, '·', divisor))}. Was bedeutet das für die ${example.dividend}?`,
      ],
      solution: [...exact, ...inexact].map(formatSolvedDivision),
      altRoute: createExactDivisionTask(example),
    };
  },
});

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { createCalculation, formatEquation, formatSolvedEquation } from './shared/calculations';
import { buildingSchema, createPlanFigure, formatBuildingId } from './shared/cubeBuildings';
import { sumNumbers } from './shared/numbers';
import { formatSum } from './shared/wording';

export default defineGenerator({
  parameters: buildingSchema,
  generateExercise({ heights }) {
    const towers = heights.flat();
    const maxHeight = Math.max(...towers);
    const cuboid = createCalculation(towers.length, '·', maxHeight);
    const missing = createCalculation(cuboid.result, '−', sumNumbers(towers));
    const figure: FigureSource = { type: 'cubeBuilding', heights };
    const existingSum = formatSum(towers.filter((height) => height > 0));
    return {
      id: formatBuildingId(heights),
      format: 'numberInput',
      prompt: `Auf jedem Feld sollen ${maxHeight} Würfel stehen. So entsteht ein Quader. Wie viele Würfel fehlen noch?`,
      figure,
      answer: missing.result,
      help: [
        {
          text: 'Der Bauplan zeigt, wie hoch die Türme jetzt sind.',
          figure: createPlanFigure(heights),
        },
        `Ergänze auf jedem Feld bis ${maxHeight}. Zähle die neuen Würfel zusammen.`,
      ],
      solution: [
        `Der ganze Quader: ${formatEquation(cuboid)}`,
        `Schon gebaut: ${existingSum}`,
        `Es fehlen: ${formatSolvedEquation(missing)}`,
      ],
      solutionFigure: {
        type: 'cubeBuilding',
        heights: heights.map((row) => row.map(() => maxHeight)),
      },
      altRoute: {
        format: 'numberInput',
        prompt: 'Wie viele Würfel sind schon verbaut? Der Bauplan zeigt es.',
        figure: createPlanFigure(heights),
        answer: missing.right,
        help: ['Addiere die Zahlen im Bauplan.'],
        solution: [existingSum],
      },
    };
  },
});

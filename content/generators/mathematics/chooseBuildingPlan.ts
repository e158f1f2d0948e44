import type { ItemSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import {
  buildingSchema,
  createCornerTowerTask,
  createPlanFigure,
  formatBuildingId,
} from './shared/cubeBuildings';
import { formatList } from './shared/wording';

function createPlanOption(heights: number[][]): ItemSource {
  return { label: `Bauplan ${formatBuildingId(heights)}`, figure: createPlanFigure(heights) };
}

/** The distractors confuse left with right and front with back, so the building has no symmetry. */
export default defineGenerator({
  parameters: buildingSchema,
  generateExercise({ heights }) {
    const [backRow = []] = heights;
    const frontRow = heights.at(-1) ?? [];
    const mirrored = heights.map((row) => [...row].reverse());
    return {
      id: formatBuildingId(heights),
      format: 'singleChoice',
      prompt: 'Welcher Bauplan passt? Die vordere Reihe steht im Plan unten.',
      figure: { type: 'cubeBuilding', heights },
      correct: createPlanOption(heights),
      wrong: [mirrored, [...heights].reverse(), [...mirrored].reverse()].map(createPlanOption),
      help: [
        'Jede Zahl im Bauplan sagt, wie viele Würfel dort übereinander stehen.',
        'Wie hoch ist der Turm hinten links? Seine Zahl steht im Plan oben links.',
      ],
      solution: [
        `Hinten zählst du von links **${formatList(backRow)}**. Das steht im Plan oben.`,
        `Vorne zählst du von links **${formatList(frontRow)}**. Das steht im Plan unten.`,
      ],
      solutionFigure: createPlanFigure(heights),
      altRoute: createCornerTowerTask(heights),
    };
  },
});

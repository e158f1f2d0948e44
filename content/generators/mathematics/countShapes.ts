import { defineGenerator } from '@/content/source/generator';

import {
  createShapeSearchFigure,
  createShapeTask,
  filterShapes,
  SHAPE_WORDS,
  shapeSearchSchema,
} from './shared/shapes';

export default defineGenerator({
  parameters: shapeSearchSchema,
  generateExercise(search, random) {
    const { target, matches, distractors } = search;
    const { plural, definition } = SHAPE_WORDS[target];
    const figure = createShapeSearchFigure(search, random);
    const examples = [...new Set(matches)].map((shape) => ({ shape, color: 'gray' as const }));
    return {
      id: `${target}-${matches.length}-${distractors.length}`,
      format: 'numberInput',
      prompt: `Wie viele ${plural} siehst du?`,
      figure,
      answer: matches.length,
      help: [
        {
          text: `So können ${plural} aussehen. Die Farbe ist egal.`,
          figure: { type: 'shapes', shapes: examples },
        },
        `Gehe Reihe für Reihe durch. Zähle nur die ${plural}.`,
      ],
      solution: [definition, `Im Bild sind **${matches.length}** ${plural}.`],
      solutionFigure: filterShapes(figure, matches),
      altRoute: createShapeTask(search, random),
    };
  },
});

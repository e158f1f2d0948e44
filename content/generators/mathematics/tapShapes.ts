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
    return {
      id: `${target}-${matches.length}-${distractors.length}`,
      format: 'tapImage',
      prompt: `Tippe alle ${plural} an.`,
      figure,
      answer: [...new Set(matches)],
      help: [definition, `Farbe und Lage sind egal. Du findest ${matches.length} ${plural}.`],
      solution: [definition, `Im Bild findest du diese ${matches.length} **${plural}**.`],
      solutionFigure: filterShapes(figure, matches),
      altRoute: createShapeTask(search, random),
    };
  },
});

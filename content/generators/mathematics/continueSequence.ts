import { defineGenerator } from '@/content/source/generator';

import { formatEquation, formatSolvedEquation } from './shared/calculations';
import { sumNumbers } from './shared/numbers';
import {
  createFirstStepTask,
  createSequenceFigure,
  formatRule,
  listSequenceSteps,
  sequenceSchema,
} from './shared/sequences';

const STEP_COUNT = 5;

export default defineGenerator({
  parameters: sequenceSchema,
  generateExercise(sequence) {
    const steps = listSequenceSteps(sequence, STEP_COUNT);
    const given = steps.map(({ left }) => left);
    const firstSteps = steps.slice(0, 2 * sequence.steps.length);
    return {
      id: given.join('-'),
      format: 'numberInput',
      prompt: 'Finde die Regel. Welche Zahl kommt als Nächstes?',
      figure: createSequenceFigure(given, 1),
      answer: sequence.start + sumNumbers(steps.map(({ left, result }) => result - left)),
      help: [
        `Wie kommst du von ${given[0]} zu ${given[1]}? Und von ${given[1]} zu ${given[2]}?`,
        {
          text: 'So sehen die ersten Sprünge aus. Genauso geht es weiter.',
          figure: { type: 'text', text: firstSteps.map(formatEquation).join('\n') },
        },
      ],
      solution: [
        `Die Regel heißt: ${formatRule(sequence.steps)}.`,
        ...steps.slice(-1).map(formatSolvedEquation),
      ],
      altRoute: createFirstStepTask(sequence),
    };
  },
});

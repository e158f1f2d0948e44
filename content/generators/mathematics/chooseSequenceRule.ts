import { defineGenerator } from '@/content/source/generator';

import { formatEquation } from './shared/calculations';
import {
  createFirstStepTask,
  formatRule,
  listSequenceSteps,
  sequenceSchema,
} from './shared/sequences';

export default defineGenerator({
  parameters: sequenceSchema,
  generateExercise(sequence) {
    const steps = listSequenceSteps(sequence, 4);
    const numbers = [sequence.start, ...steps.map(({ result }) => result)];
    const [firstChange, ...otherChanges] = sequence.steps;
    const reversedRule = sequence.steps.map((change) => -change);
    const miscountedRule = [firstChange + Math.sign(firstChange), ...otherChanges];
    return {
      id: numbers.join('-'),
      format: 'singleChoice',
      prompt: 'Welche Regel passt zu dieser Zahlenfolge?',
      figure: { type: 'scene', backdrop: 'plain', rows: [numbers] },
      correct: formatRule(sequence.steps),
      wrong: [reversedRule, miscountedRule, miscountedRule.map((change) => -change)].map(
        formatRule,
      ),
      help: [
        `Wird die Zahl von ${numbers[0]} zu ${numbers[1]} größer oder kleiner? Um wie viel?`,
        `Prüfe auch den Sprung von ${numbers[1]} zu ${numbers[2]}.`,
      ],
      solution: [
        ...steps.slice(0, 3).map(formatEquation),
        `Die Regel heißt: **${formatRule(sequence.steps)}**.`,
      ],
      altRoute: createFirstStepTask(sequence),
    };
  },
});

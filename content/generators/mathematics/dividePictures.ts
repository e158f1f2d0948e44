import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';
import { pictureIdSchema } from '@/domain/figures/fields';

import { createCalculation, formatEquation } from './shared/calculations';
import { selectDistractors } from './shared/numbers';

/** `sharing` ("Verteilen") asks for the size of each share, `grouping` ("Aufteilen") for their number. */
export default defineGenerator({
  parameters: z.strictObject({
    model: z.enum(['sharing', 'grouping']),
    plural: z.string(),
    picture: pictureIdSchema,
    total: z.int().max(20),
    divisor: z.int().min(2),
  }),
  generateExercise({ model, plural, picture, total, divisor }) {
    const quotient = createCalculation(total, ':', divisor);
    const { result } = quotient;
    const isSharing = model === 'sharing';
    const [groupCount, groupSize] = isSharing ? [divisor, result] : [result, divisor];
    const groups = Array.from({ length: groupCount }, () => ({ picture, count: groupSize }));
    return {
      id: `${model}-${total}-${divisor}`,
      format: 'singleChoice',
      prompt: isSharing
        ? `${divisor} Kinder teilen ${total} ${plural} gerecht. Wie viele bekommt jedes Kind?`
        : `Packe ${total} ${plural} ein, immer ${divisor} pro Tüte. Wie viele Tüten brauchst du?`,
      figure: { type: 'pictureGroups', label: plural, groups: [{ picture, count: total }] },
      correct: result,
      wrong: selectDistractors(result, [total - divisor, result - 1, result + 1], 3),
      help: [
        isSharing
          ? `Verteile reihum. In jeder Runde gibst du ${divisor} ${plural} weg.`
          : `Kreise mit dem Finger immer ${divisor} ${plural} ein.`,
        `Wie oft passt die ${divisor} in die ${total}?`,
      ],
      solution: [
        formatEquation(quotient),
        `Die Probe: ${groupCount} · ${groupSize} = ${total}`,
        isSharing
          ? `Jedes Kind bekommt **${result}** ${plural}.`
          : `Du brauchst **${result}** Tüten.`,
      ],
      solutionFigure: { type: 'pictureGroups', label: plural, groups },
      altRoute: {
        format: 'numberInput',
        prompt: isSharing
          ? `Alles ist verteilt. Wie viele ${plural} sind in einer Gruppe?`
          : 'Jede Gruppe kommt in eine Tüte. Wie viele Gruppen siehst du?',
        figure: { type: 'pictureGroups', label: plural, groups },
        answer: result,
        help: [isSharing ? 'Zähle nur in der ersten Gruppe.' : 'Zeige auf jede Gruppe einmal.'],
        solution: [`Es sind ${groupCount} Gruppen. In jeder sind ${groupSize} ${plural}.`],
      },
    };
  },
});

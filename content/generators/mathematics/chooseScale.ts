import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';
import { pictureIdSchema } from '@/domain/figures/fields';

import { createCalculation, formatEquation } from './shared/calculations';
import { createResultTask } from './shared/explanation';
import { formatConversion, formatMeasure, formatScale } from './shared/measures';
import { selectDistractors } from './shared/numbers';

export default defineGenerator({
  parameters: z.strictObject({
    /** With its capitalised article, in the singular: "Der Bus". */
    object: z.string(),
    picture: pictureIdSchema,
    modelCm: z.int().min(2),
    scale: z.int().multipleOf(10),
  }),
  generateExercise({ object, picture, modelCm, scale }, random) {
    const realCm = modelCm * scale;
    const realLength = formatMeasure(realCm, 'm', 'mixed');
    const quotient = createCalculation(realCm, ':', modelCm);
    const incorrectScales = [scale / 10, scale / 2, scale * 10, realCm].filter(
      (value) => value > 1,
    );
    return {
      id: `${scale}-${modelCm}`,
      format: 'singleChoice',
      prompt: `${object} ist ${realLength} lang. Das Modell ist ${modelCm} cm lang. Welcher Maßstab passt?`,
      figure: `(${object}) @${picture}`,
      correct: formatScale(scale),
      wrong: selectDistractors(scale, random.shuffleItems(incorrectScales)).map(formatScale),
      help: [
        `Beide Längen brauchen dieselbe Einheit. Wandle ${realLength} in Zentimeter um.`,
        `Wie oft passen ${modelCm} cm in ${realCm} cm?`,
      ],
      solution: [
        formatConversion(realCm, 'm'),
        formatEquation(quotient),
        `Der Maßstab ist **${formatScale(scale)}**.`,
      ],
      altRoute: createResultTask(quotient, `Wie oft passen ${modelCm} cm in ${realCm} cm?`),
    };
  },
});

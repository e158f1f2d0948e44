import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createCalculation,
  formatEquation,
  formatSolvedEquation,
  invertCalculation,
} from './shared/calculations';
import { formatConversion, formatMeasure, formatScale } from './shared/measures';

const PRONOUNS: Record<string, string> = { Der: 'er', Die: 'sie', Das: 'es' };

/** Converts between a length in a plan and the real length, both in centimetres. */
export default defineGenerator({
  parameters: z.strictObject({
    /** With its capitalised article, in the singular: "Der Tisch". */
    object: z.string(),
    scale: z.int().min(2),
    planCm: z.int().min(2),
    unknown: z.enum(['real', 'plan']),
  }),
  generateExercise({ object, scale, planCm, unknown }) {
    const product = createCalculation(planCm, '·', scale);
    const realLength = formatMeasure(product.result, 'm', 'mixed');
    const [article = ''] = object.split(' ');
    const question = `Wie lang ist ${PRONOUNS[article]}`;
    const isRealUnknown = unknown === 'real';
    const calculation = isRealUnknown ? product : invertCalculation(product);
    const meaning = `${formatScale(scale)} heißt: 1 cm im Plan sind ${scale} cm in Wirklichkeit.`;
    const conversion = product.result >= 100 ? [formatConversion(product.result, 'm')] : [];
    return {
      id: `${unknown}-${scale}-${planCm}`,
      format: 'numberInput',
      prompt: isRealUnknown
        ? `${object} ist im Plan ${planCm} cm lang. Der Maßstab ist ${formatScale(scale)}. ${question} in Wirklichkeit?`
        : `${object} ist ${realLength} lang. ${question} in einem Plan im Maßstab ${formatScale(scale)}?`,
      equation: '_ cm',
      figure: {
        type: 'table',
        rows: [['Plan', 'Wirklichkeit'], isRealUnknown ? [`${planCm} cm`, '?'] : ['?', realLength]],
      },
      answer: calculation.result,
      help: [
        meaning,
        isRealUnknown
          ? `Du brauchst ${planCm}-mal ${scale} cm.`
          : `Wie oft passen ${scale} cm in ${formatMeasure(product.result, 'm')}?`,
      ],
      solution: isRealUnknown
        ? [
            meaning,
            formatSolvedEquation(calculation),
            `In Wirklichkeit sind es **${formatMeasure(product.result, 'm')}**.`,
          ]
        : [
            meaning,
            ...conversion,
            formatEquation(calculation),
            `Im Plan sind es **${planCm} cm**.`,
          ],
      altRoute: {
        format: 'numberInput',
        prompt: `Der Maßstab ist ${formatScale(scale)}. Wie lang ist 1 cm aus dem Plan in Wirklichkeit?`,
        equation: '_ cm',
        answer: scale,
        help: ['Die erste Zahl im Maßstab gehört zum Plan, die zweite zur Wirklichkeit.'],
        solution: [meaning],
      },
    };
  },
});

import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import { roundDown } from './shared/numbers';
import { drawNumber, drawUntil } from './shared/ranges';

export default defineGenerator({
  parameters: z.strictObject({ capacityMl: z.int(), tickStepMl: z.int(), labelStepMl: z.int() }),
  generateExercise(scale, random) {
    const { capacityMl, tickStepMl, labelStepMl } = scale;
    const filledMl = drawUntil(
      () => drawNumber([labelStepMl, capacityMl, tickStepMl], random),
      (value) => value % labelStepMl > 0,
    );
    const labelMl = roundDown(filledMl, labelStepMl);
    const tickCount = (filledMl - labelMl) / tickStepMl;
    const figure: FigureSource = { type: 'measuringJug', ...scale, filledMl };
    const tickEquation = `${labelStepMl} ml : ${labelStepMl / tickStepMl} = ${tickStepMl} ml`;
    return {
      id: `${capacityMl}-${filledMl}`,
      format: 'numberInput',
      prompt: 'Wie viele Milliliter sind im Messbecher?',
      equation: '_ ml',
      figure,
      answer: filledMl,
      help: [
        `Das Wasser steht höher als ${labelMl} ml. Zähle die Striche darüber.`,
        `Von Strich zu Strich sind es ${tickStepMl} ml.`,
      ],
      solution: [
        `Von Strich zu Strich: ${tickEquation}`,
        `Das Wasser steht ${tickCount === 1 ? 'einen Strich' : `${tickCount} Striche`} über ${labelMl} ml.`,
        `${labelMl} ml + ${filledMl - labelMl} ml = **${filledMl} ml**`,
      ],
      altRoute: {
        format: 'numberInput',
        prompt: 'Wie viele Milliliter sind es von einem Strich zum nächsten?',
        equation: '_ ml',
        figure,
        answer: tickStepMl,
        help: [`Bis ${labelStepMl} ml sind es ${labelStepMl / tickStepMl} gleiche Schritte.`],
        solution: [tickEquation],
      },
    };
  },
});

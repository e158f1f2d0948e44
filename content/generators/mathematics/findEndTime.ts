import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { addMinutes, createClockFigure, describeHands, formatTime } from './shared/times';

export default defineGenerator({
  parameters: z.strictObject({
    /** With its capitalised article, in the singular: "Der Film". */
    event: z.string(),
    hour: z.int(),
    minute: z.int().multipleOf(5),
    /** Whole hours, or less than one hour. */
    durationMinutes: z.int().min(10).multipleOf(5),
  }),
  generateExercise({ event, durationMinutes, ...start }) {
    const end = addMinutes(start, durationMinutes);
    const isWholeHours = durationMinutes > 60;
    const duration = isWholeHours
      ? `${durationMinutes / 60} Stunden`
      : `${durationMinutes} Minuten`;
    const stepMinutes = isWholeHours ? 60 : 5;
    const step = isWholeHours ? 'eine Stunde' : '5 Minuten';
    const hand = isWholeHours ? 'kurze' : 'lange';
    const afterOneStep = formatTime(addMinutes(start, stepMinutes));
    return {
      id: `${start.hour}-${start.minute}-${durationMinutes}`,
      format: 'clozeSelect',
      prompt: `${event} beginnt um ${formatTime(start)} und dauert ${duration}.`,
      figure: createClockFigure(start),
      text: `${event} endet um _.`,
      gaps: [[end, addMinutes(end, -stepMinutes), addMinutes(end, 60)].map(formatTime)],
      help: [
        `Der ${hand} Zeiger braucht von Zahl zu Zahl ${step}.`,
        `Drehe ihn in Gedanken um ${durationMinutes / stepMinutes} Zahlen weiter.`,
      ],
      solution: [
        `In ${duration} wandert der ${hand} Zeiger um ${durationMinutes / stepMinutes} Zahlen weiter.`,
        ...describeHands(end),
        `${event} endet um **${formatTime(end)}**.`,
      ],
      solutionFigure: createClockFigure(end),
      altRoute: {
        format: 'singleChoice',
        prompt: `Es ist ${formatTime(start)}. Wie spät ist es ${step} später?`,
        figure: createClockFigure(start),
        correct: afterOneStep,
        wrong: [formatTime(addMinutes(start, -stepMinutes))],
        help: [`Der ${hand} Zeiger wandert um eine Zahl weiter.`],
        solution: [`Dann ist es **${afterOneStep}**.`],
      },
    };
  },
});

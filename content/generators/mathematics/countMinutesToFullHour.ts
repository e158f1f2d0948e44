import { defineGenerator } from '@/content/source/generator';

import { drawUntil } from './shared/ranges';
import { createClockFigure, drawTime, formatTime, timeRangesSchema } from './shared/times';

export default defineGenerator({
  parameters: timeRangesSchema,
  generateExercise(ranges, random) {
    const time = drawUntil(
      () => drawTime(ranges, random),
      ({ minute }) => minute !== 30,
    );
    const { hour, minute } = time;
    return {
      id: String(minute),
      format: 'numberInput',
      prompt: 'Wie viele Minuten fehlen bis zur nächsten vollen Stunde?',
      equation: '_ Minuten',
      figure: createClockFigure(time),
      answer: 60 - minute,
      help: [
        'Bei der vollen Stunde ist der lange Zeiger wieder ganz oben.',
        `Eine Stunde hat 60 Minuten. Davon sind ${minute} schon vorbei.`,
      ],
      solution: [
        `Es ist ${formatTime(time)}. Eine Stunde hat 60 Minuten.`,
        `${minute} + ${60 - minute} = 60`,
        `Bis ${hour + 1} Uhr fehlen **${60 - minute} Minuten**.`,
      ],
      altRoute: {
        format: 'numberInput',
        prompt: 'Wie viele Minuten sind seit der vollen Stunde vergangen?',
        figure: createClockFigure(time),
        answer: minute,
        help: ['Zähle von oben in Fünferschritten bis zum langen Zeiger.'],
        solution: [`Der lange Zeiger zeigt auf die ${minute / 5}. Das sind **${minute}** Minuten.`],
      },
    };
  },
});

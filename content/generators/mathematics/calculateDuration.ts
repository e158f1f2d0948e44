import { defineGenerator } from '@/content/source/generator';

import { createCalculation, formatEquation } from './shared/calculations';
import { createResultTask, type Explanation } from './shared/explanation';
import { createDistanceFigure } from './shared/figures';
import { addMinutes, createClockFigure, formatTime } from './shared/times';
import {
  countMinutes,
  createTimeSpanTask,
  describeTimeSpan,
  splitAtFullHours,
  timeSpanSchema,
} from './shared/timeSpans';
import { formatSum } from './shared/wording';

export default defineGenerator({
  parameters: timeSpanSchema,
  generateExercise({ event, durationMinutes, ...from }) {
    const to = addMinutes(from, durationMinutes);
    const parts = splitAtFullHours({ from, to });
    const nextHour = { hour: from.hour + 1, minute: 0 };
    const minuteDifference = createCalculation(to.minute, '−', from.minute);
    const conclusion = `${event} dauert **${durationMinutes} Minuten**.`;
    const explanation: Explanation =
      from.hour === to.hour
        ? {
            help: [
              'Die Stunde bleibt gleich. Schau nur auf die Minuten.',
              {
                text: `Ergänze von ${from.minute} bis ${to.minute}.`,
                figure: createDistanceFigure(from.minute, to.minute),
              },
            ],
            solution: [
              `Nur die Minuten ändern sich: ${formatEquation(minuteDifference)}`,
              conclusion,
            ],
            altRoute: createResultTask(minuteDifference, 'Rechne nur mit den Minuten.'),
          }
        : {
            help: [
              {
                text: `Rechne zuerst bis ${formatTime(nextHour)}.`,
                figure: createClockFigure(from),
              },
              `Rechne von dort weiter bis ${formatTime(to)}. Addiere alle Minuten.`,
            ],
            solution: [
              ...parts.map(describeTimeSpan),
              formatSum(parts.map(countMinutes)),
              conclusion,
            ],
            altRoute: createTimeSpanTask({ from, to: nextHour }),
          };
    return {
      id: `${from.hour}-${from.minute}-${durationMinutes}`,
      format: 'numberInput',
      prompt: `${event} dauert von ${formatTime(from)} bis ${formatTime(to)}. Wie viele Minuten sind das?`,
      equation: '_ min',
      figure: {
        type: 'table',
        rows: [
          ['Beginn', 'Dauer', 'Ende'],
          [formatTime(from), '?', formatTime(to)],
        ],
      },
      answer: durationMinutes,
      ...explanation,
    };
  },
});

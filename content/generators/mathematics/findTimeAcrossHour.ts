import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { addMinutes, createClockFigure, formatTime } from './shared/times';
import {
  countMinutes,
  createTimeSpanTask,
  describeTimeSpan,
  splitAtFullHours,
  timeSpanSchema,
} from './shared/timeSpans';
import { formatSum } from './shared/wording';

/** Asks for the start or end of an event that passes a full hour and does not end on one. */
export default defineGenerator({
  parameters: timeSpanSchema.extend({ unknown: z.enum(['start', 'end']) }),
  generateExercise({ event, durationMinutes, unknown, ...from }, random) {
    const to = addMinutes(from, durationMinutes);
    const isEndUnknown = unknown === 'end';
    const [given, answer] = isEndUnknown ? [from, to] : [to, from];
    const [givenVerb, askedVerb] = isEndUnknown ? ['beginnt', 'endet'] : ['endet', 'beginnt'];
    const fullHour = { hour: isEndUnknown ? from.hour + 1 : to.hour, minute: 0 };
    const firstSpan = isEndUnknown ? { from, to: fullHour } : { from: fullHour, to };
    const parts = isEndUnknown
      ? splitAtFullHours({ from, to })
      : splitAtFullHours({ from, to }).reverse();
    const hourError = isEndUnknown ? 60 : -60;
    const minuteError = random.pickItem([-10, 10]);
    return {
      id: `${unknown}-${from.hour}-${from.minute}-${durationMinutes}`,
      format: 'clozeSelect',
      prompt: `${event} dauert ${durationMinutes} Minuten und ${givenVerb} um ${formatTime(given)}.`,
      figure: createClockFigure(given),
      text: `${event} ${askedVerb} um _.`,
      gaps: [
        [0, hourError, minuteError, hourError + minuteError].map((error) =>
          formatTime(addMinutes(answer, error)),
        ),
      ],
      help: [
        `Rechne zuerst ${isEndUnknown ? 'vorwärts' : 'zurück'} bis ${formatTime(fullHour)}.`,
        `Das sind ${countMinutes(firstSpan)} Minuten. Wie viele von den ${durationMinutes} Minuten fehlen dann noch?`,
      ],
      solution: [
        ...parts.map(describeTimeSpan),
        formatSum(parts.map(countMinutes)),
        `${event} ${askedVerb} um **${formatTime(answer)}**.`,
      ],
      solutionFigure: createClockFigure(answer),
      altRoute: createTimeSpanTask(firstSpan),
    };
  },
});

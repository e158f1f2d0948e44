import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import {
  createClockFigure,
  createHourHandTask,
  describeHands,
  drawTime,
  formatTime,
  listClockHints,
  listMisreadTimes,
  timeRangesSchema,
} from './shared/times';
import { formatTruthValue } from './shared/wording';

export default defineGenerator({
  parameters: timeRangesSchema.extend({ isTrue: z.boolean() }),
  generateExercise({ isTrue, ...ranges }, random) {
    const time = drawTime(ranges, random);
    const claim = isTrue ? time : random.pickItem(listMisreadTimes(time));
    return {
      id: `${time.hour}-${time.minute}`,
      format: 'trueFalse',
      prompt: `Die Uhr zeigt ${formatTime(claim)}.`,
      figure: createClockFigure(time),
      answer: isTrue,
      help: listClockHints(time),
      solution: [
        ...describeHands(time),
        `Es ist **${formatTime(time)}**. ${formatTruthValue(isTrue)}`,
      ],
      altRoute: createHourHandTask(time),
    };
  },
});

import { defineGenerator } from '@/content/source/generator';

import {
  addMinutes,
  createClockFigure,
  createHourHandTask,
  describeHands,
  drawTime,
  formatTime,
  listClockHints,
  listMisreadTimes,
  timeRangesSchema,
} from './shared/times';

/** Hours after 12 are announced as afternoon or evening. `hours` excludes 12. */
export default defineGenerator({
  parameters: timeRangesSchema,
  generateExercise(ranges, random) {
    const time = drawTime(ranges, random);
    const isAfterNoon = time.hour > 12;
    const introduction = isAfterNoon ? `Es ist ${time.hour < 18 ? 'Nachmittag' : 'Abend'}. ` : '';
    return {
      id: `${time.hour}-${time.minute}`,
      format: 'singleChoice',
      prompt: `${introduction}Wie spät ist es?`,
      figure: createClockFigure(time),
      correct: formatTime(time),
      wrong: [...listMisreadTimes(time), addMinutes(time, isAfterNoon ? -120 : -60)].map(
        formatTime,
      ),
      help: [
        ...listClockHints(time),
        ...(isAfterNoon ? ['Nach dem Mittag rechnest du 12 Stunden dazu.'] : []),
      ],
      solution: [
        ...describeHands(time),
        ...(isAfterNoon
          ? [`Nach dem Mittag zählen die Stunden weiter: 12 + ${time.hour - 12} = ${time.hour}`]
          : []),
        `Es ist **${formatTime(time)}**.`,
      ],
      altRoute: createHourHandTask(time),
    };
  },
});

import type { ItemSource } from '@/content/source/exerciseSource';
import { defineGenerator } from '@/content/source/generator';

import {
  createClockFigure,
  createHourHandTask,
  describeHands,
  drawTime,
  formatTime,
  getDialNumber,
  listMisreadTimes,
  type Time,
  timeRangesSchema,
} from './shared/times';

export default defineGenerator({
  parameters: timeRangesSchema,
  generateExercise(ranges, random) {
    const time = drawTime(ranges, random);
    const createOption = (optionTime: Time): ItemSource => ({
      label: `Kurzer Zeiger ${optionTime.minute === 0 ? 'auf' : 'nach'} ${getDialNumber(optionTime.hour)}, langer Zeiger auf ${getDialNumber(optionTime.minute / 5)}`,
      figure: createClockFigure(optionTime),
    });
    return {
      id: `${time.hour}-${time.minute}`,
      format: 'listenAndChoose',
      prompt: 'Hör dir die Uhrzeit an. Welche Uhr passt?',
      listen: `Es ist ${formatTime(time)}.`,
      correct: createOption(time),
      wrong: listMisreadTimes(time).map(createOption),
      help: [
        `Zuerst hörst du die Stunde ${time.hour}. Sie gehört zum kurzen Zeiger.`,
        time.minute === 0
          ? 'Bei einer vollen Stunde zeigt der lange Zeiger nach oben.'
          : `Zähle für den langen Zeiger in Fünferschritten bis ${time.minute}.`,
      ],
      solution: [`Du hörst **${formatTime(time)}**.`, ...describeHands(time)],
      solutionFigure: createClockFigure(time),
      altRoute: createHourHandTask(time),
    };
  },
});

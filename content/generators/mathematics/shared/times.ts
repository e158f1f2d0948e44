import { z } from 'zod';

import type { FigureSource, TaskSource } from '@/content/source/exerciseSource';
import type { Random } from '@/domain/random';

import { drawNumber, rangeSchema } from './ranges';

export interface Time {
  hour: number;
  minute: number;
}

export const timeRangesSchema = z.strictObject({ hours: rangeSchema, minutes: rangeSchema });

export function drawTime(
  { hours, minutes }: z.infer<typeof timeRangesSchema>,
  random: Random,
): Time {
  return { hour: drawNumber(hours, random), minute: drawNumber(minutes, random) };
}

export function addMinutes({ hour, minute }: Time, minuteCount: number): Time {
  const totalMinutes = hour * 60 + minute + minuteCount;
  return { hour: Math.floor(totalMinutes / 60), minute: totalMinutes % 60 };
}

export function formatTime({ hour, minute }: Time): string {
  return `${hour}:${String(minute).padStart(2, '0')} Uhr`;
}

/** Returns the number on the dial for an hour from 0 to 24. */
export function getDialNumber(hour: number): number {
  return hour % 12 || 12;
}

export function createClockFigure(time: Time): FigureSource {
  return { type: 'clock', ...time };
}

/** Lists two typical misreadings: the next hour, and swapped hands or a mirrored minute hand. */
export function listMisreadTimes({ hour, minute }: Time): Time[] {
  const nextHour = { hour: hour + 1, minute };
  if (minute === 0) return [nextHour, { hour: 12, minute: (hour % 12) * 5 }];
  return [nextHour, { hour, minute: minute === 30 ? 0 : 60 - minute }];
}

export function describeHands({ hour, minute }: Time): string[] {
  const dialNumber = getDialNumber(hour);
  if (minute === 0) {
    return [
      'Der lange Zeiger zeigt auf die 12. Es ist eine volle Stunde.',
      `Der kurze Zeiger zeigt auf die ${dialNumber}.`,
    ];
  }
  return [
    `Der kurze Zeiger steht zwischen der ${dialNumber} und der ${getDialNumber(hour + 1)}.`,
    `Der lange Zeiger zeigt auf die ${minute / 5}. Das sind ${minute} Minuten.`,
  ];
}

export function listClockHints({ minute }: Time): string[] {
  if (minute === 0) {
    return [
      'Bei einer vollen Stunde zeigt der lange Zeiger nach oben.',
      'Der kurze Zeiger zeigt die Stunde. Auf welche Zahl zeigt er?',
    ];
  }
  return [
    'Der kurze Zeiger zeigt die Stunde. An welcher Zahl ist er zuletzt vorbeigekommen?',
    `Der lange Zeiger zeigt die Minuten. Zähle von oben in Fünferschritten bis zur ${minute / 5}.`,
  ];
}

/** Creates an alternative route that asks only for the hour hand. */
export function createHourHandTask(time: Time): TaskSource {
  const answer = getDialNumber(time.hour);
  const isFullHour = time.minute === 0;
  return {
    format: 'numberInput',
    prompt: isFullHour
      ? 'Auf welche Zahl zeigt der kurze Zeiger?'
      : 'An welcher Zahl ist der kurze Zeiger zuletzt vorbeigekommen?',
    figure: createClockFigure(time),
    answer,
    help: ['Fahre mit dem Finger am kurzen Zeiger entlang bis zum Rand.'],
    solution: [
      isFullHour
        ? `Er zeigt genau auf die **${answer}**.`
        : `Er ist an der **${answer}** vorbei, aber noch nicht bei der ${getDialNumber(answer + 1)}.`,
    ],
  };
}

import { z } from 'zod';

import type { TaskSource } from '@/content/source/exerciseSource';

import { createClockFigure, formatTime, type Time } from './times';

export const timeSpanSchema = z.strictObject({
  /** With its capitalised article, in the singular: "Der Film". */
  event: z.string(),
  hour: z.int(),
  minute: z.int().min(1).max(58),
  durationMinutes: z.int().min(2),
});

interface TimeSpan {
  from: Time;
  to: Time;
}

export function countMinutes({ from, to }: TimeSpan): number {
  return (to.hour - from.hour) * 60 + to.minute - from.minute;
}

/** Splits `span` at its first and last full hour. */
export function splitAtFullHours(span: TimeSpan): TimeSpan[] {
  const { from, to } = span;
  if (from.hour === to.hour) return [span];
  const firstHour = { hour: from.hour + 1, minute: 0 };
  const lastHour = { hour: to.hour, minute: 0 };
  return [
    { from, to: firstHour },
    { from: firstHour, to: lastHour },
    { from: lastHour, to },
  ].filter((part) => countMinutes(part) > 0);
}

export function describeTimeSpan(span: TimeSpan): string {
  return `Von ${formatTime(span.from)} bis ${formatTime(span.to)} sind es ${countMinutes(span)} min.`;
}

/** Creates an alternative route that asks for the minutes of a `span` below one hour. */
export function createTimeSpanTask(span: TimeSpan): TaskSource {
  return {
    format: 'numberInput',
    prompt: `Wie viele Minuten sind es von ${formatTime(span.from)} bis ${formatTime(span.to)}?`,
    equation: '_ min',
    figure: createClockFigure(span.from),
    answer: countMinutes(span),
    help: [
      span.to.minute === 0
        ? `Ergänze von ${span.from.minute} bis 60.`
        : 'Die Minuten stehen hinter dem Doppelpunkt.',
    ],
    solution: [describeTimeSpan(span)],
  };
}

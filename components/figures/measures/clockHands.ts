import type { FigureOf } from '@/domain/figures/figure';

import { describeQuantity, joinSentences } from '../descriptions';

type Time = Pick<FigureOf<'clock'>, 'hour' | 'minute'>;

export function getHandDegrees({ hour, minute }: Time): {
  hourDegrees: number;
  minuteDegrees: number;
} {
  return { hourDegrees: (hour % 12) * 30 + minute / 2, minuteDegrees: minute * 6 };
}

function getNumeral(position: number): number {
  return position % 12 || 12;
}

/** Names where the hands point, and not the time. */
export function describeHands({ hour, minute }: Time): string {
  const hourPosition =
    minute === 0
      ? `auf die ${getNumeral(hour)}`
      : `zwischen die ${getNumeral(hour)} und die ${getNumeral(hour + 1)}`;
  const minuteNumeral = getNumeral(Math.floor(minute / 5));
  const minutePosition =
    minute % 5 === 0
      ? `auf die ${minuteNumeral}`
      : `${describeQuantity(minute % 5, 'Strich', 'Striche')} hinter die ${minuteNumeral}`;
  return joinSentences(
    'Uhr',
    `Der kurze Zeiger zeigt ${hourPosition}`,
    `Der lange Zeiger zeigt ${minutePosition}`,
  );
}

import type { FigureSource, TaskSource } from '@/content/source/exerciseSource';

/** Lays `count` counters in two rows, so that an odd one has no partner. */
export function createPairedFigure(count: number): FigureSource {
  return {
    type: 'tenFrame',
    size: 20,
    counts: [Math.ceil(count / 2), Math.floor(count / 2)],
    isStacked: true,
  };
}

/** Gives the equation that shows whether `number` has two equal halves, and the conclusion. */
export function describeParity(number: number): string {
  const half = Math.floor(number / 2);
  return number % 2 === 0
    ? `${half} + ${half} = ${number}. Nichts bleibt übrig. Die ${number} ist **gerade**.`
    : `${half} + ${half} + 1 = ${number}. Eins bleibt übrig. Die ${number} ist **ungerade**.`;
}

export const PARITY_HINT = 'Eine gerade Zahl kannst du ohne Rest in zwei gleiche Teile zerlegen.';

/** Creates an alternative route that asks whether `number` counters form two equal rows. */
export function createPairingTask(number: number): TaskSource {
  const isEven = number % 2 === 0;
  return {
    format: 'trueFalse',
    prompt: 'Oben und unten liegen gleich viele Plättchen.',
    figure: createPairedFigure(number),
    answer: isEven,
    help: ['Schau auf das Ende der beiden Reihen.'],
    solution: [
      isEven
        ? `In beiden Reihen liegen ${number / 2} Plättchen.`
        : 'Oben liegt ein Plättchen mehr.',
    ],
  };
}

import type { TaskSource } from '@/content/source/exerciseSource';
import type { Random } from '@/domain/random';

import type { Explanation } from './explanation';
import { createFrameFigure } from './figures';
import { listSequence } from './numbers';
import { drawNumber, drawUntil, type NumberRange } from './ranges';

/** Explains how to see a `count` from 3 to 20 in a frame from a full five or ten. */
export function explainQuantity(count: number): Explanation {
  if (count <= 5) {
    return {
      help: [
        'Die leeren Felder zählen nicht mit.',
        'Beginne links. Zeige auf jedes Plättchen genau einmal.',
      ],
      solution: [
        `Zähle: ${listSequence(1, 1, count).join(', ')}.`,
        `Es sind **${count}** Plättchen.`,
      ],
      altRoute: createCountingTask(count - 1, 'Zähle zuerst diese Plättchen.'),
    };
  }
  const anchor = count > 10 ? 10 : 5;
  return {
    help: [
      {
        text: `Das sind ${anchor} Plättchen. Du findest sie auch in der Aufgabe.`,
        figure: createFrameFigure(anchor),
      },
      `Wie viele kommen noch dazu? Zähle nach der ${anchor} weiter.`,
    ],
    solution: [
      `Du siehst einen vollen ${anchor === 5 ? 'Fünfer' : 'Zehner'} und noch ${count - anchor}.`,
      `Es sind **${count}** Plättchen.`,
    ],
    solutionFigure: createFrameFigure(anchor, count - anchor),
    altRoute: createCountingTask(
      count - anchor,
      `Diese Plättchen kommen zur ${anchor} dazu. Zähle sie.`,
    ),
  };
}

/** Creates an alternative route that asks for a `count` of at most 10 counters. */
function createCountingTask(count: number, prompt: string): TaskSource {
  return {
    format: 'numberInput',
    prompt: count === 1 ? 'Wie viele Plättchen siehst du hier?' : prompt,
    figure: createFrameFigure(count),
    answer: count,
    help: ['Zähle nur die farbigen Felder.'],
    solution: [count === 1 ? 'Du siehst **ein** Plättchen.' : `Du siehst **${count}** Plättchen.`],
  };
}

/** Explains the part that completes `part` to a `total` of at most 10, with counters. */
export function explainMissingPart(total: number, part: number): Explanation {
  const figure = createFrameFigure(part, total - part);
  return {
    help: [
      `Zusammen sind es ${total}. Ein Teil ist die ${part}.`,
      { text: `Hier liegen alle ${total}. Zähle die Plättchen in der zweiten Farbe.`, figure },
    ],
    solution: [
      `Die ${total} kannst du in ${part} und ${total - part} zerlegen.`,
      `${part} + **${total - part}** = ${total}`,
    ],
    solutionFigure: figure,
    altRoute: {
      format: 'numberInput',
      prompt: 'Wie viele Plättchen sind nicht durchgestrichen?',
      figure: { ...createFrameFigure(total), crossedOutCount: part },
      answer: total - part,
      help: ['Decke ab, was durchgestrichen ist. Zähle den Rest.'],
      solution: [
        `Ein Teil der ${total} ist durchgestrichen. Der andere Teil ist die **${total - part}**.`,
      ],
    },
  };
}

/** Draws a total from `totals` and a part of it that differs from the other part. */
export function drawDecomposition(
  totals: NumberRange,
  random: Random,
): { total: number; part: number } {
  const total = drawNumber(totals, random);
  return {
    total,
    part: drawUntil(
      () => random.nextInteger(1, total - 1),
      (part) => 2 * part !== total,
    ),
  };
}

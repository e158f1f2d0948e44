import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createFrameFigure } from './shared/figures';
import { listSequence, selectDistractors, sumNumbers } from './shared/numbers';

export default defineGenerator({
  parameters: z.strictObject({
    /** The beats before and after a rest. */
    beatCounts: z.tuple([z.int().min(2)], z.int().min(2)),
  }),
  generateExercise({ beatCounts }) {
    const total = sumNumbers(beatCounts);
    const partCount = beatCounts.length > 1 ? beatCounts[0] : 2;
    const formatBeats = (count: number): string => Array(count).fill('x').join(' ');
    return {
      id: beatCounts.join('-'),
      format: 'listenAndChoose',
      prompt: 'Wie viele Trommelschläge hörst du insgesamt?',
      figure: '(Trommel) @drum',
      listen: { instrument: 'drum', notes: beatCounts.map(formatBeats).join(' r/2 '), tempo: 70 },
      correct: total,
      wrong: selectDistractors(total, [beatCounts[0], total - 1, total + 1], 3),
      help: [
        'Strecke bei jedem Schlag einen Finger aus.',
        beatCounts.length > 1
          ? `Vor der Pause sind es ${partCount} Schläge. Zähle danach weiter.`
          : 'Zähle am Ende deine ausgestreckten Finger.',
      ],
      solution: [
        beatCounts.length > 1
          ? `Du hörst erst ${beatCounts.join(' und dann ')} Schläge.`
          : `Zähle mit: ${listSequence(1, 1, total).join(', ')}.`,
        `Es sind insgesamt **${total}** Schläge.`,
      ],
      solutionFigure: createFrameFigure(...beatCounts),
      altRoute: {
        format: 'listenAndChoose',
        prompt: 'Das ist nur der Anfang. Wie viele Schläge hörst du?',
        listen: { instrument: 'drum', notes: formatBeats(partCount), tempo: 55 },
        correct: partCount,
        wrong: [partCount + 1],
        help: ['Klopfe leise mit und zähle dabei.'],
        solution: [`Das sind **${partCount}** Schläge.`],
      },
    };
  },
});

import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { createMirrorFigure, halfGridSchema, mirrorRow } from './shared/mirrors';

export default defineGenerator({
  parameters: z.strictObject({
    leftHalf: halfGridSchema,
    /** The row, counted from 1, that is copied instead of mirrored; the image is symmetric without it. */
    copiedRowNumber: z.int().optional(),
  }),
  generateExercise({ leftHalf, copiedRowNumber }) {
    const rows = leftHalf.map((half, index) =>
      index + 1 === copiedRowNumber ? half + half : mirrorRow(half),
    );
    const isSymmetric = copiedRowNumber === undefined;
    const rowNumber = copiedRowNumber ?? 1;
    const finding = isSymmetric
      ? 'hat jedes Kästchen einen Partner im gleichen Abstand zur Achse'
      : 'sind die Kästchen nur verschoben und nicht gespiegelt';
    return {
      id: rows.join('-').replaceAll('.', 'x'),
      format: 'trueFalse',
      prompt: 'Die rechte Hälfte ist das Spiegelbild der linken Hälfte.',
      figure: createMirrorFigure(rows),
      answer: isSymmetric,
      help: [
        'Gehe in jeder Reihe von der Achse aus nach links und nach rechts.',
        `Prüfe Reihe ${rowNumber} von oben. Ist auf beiden Wegen alles gleich?`,
      ],
      solution: [
        `In ${isSymmetric ? 'jeder Reihe' : `Reihe ${rowNumber}`} ${finding}.`,
        isSymmetric
          ? 'Die rechte Hälfte ist **das Spiegelbild**.'
          : 'Das ist **kein Spiegelbild**. Hier siehst du, wie es gespiegelt aussieht.',
      ],
      solutionFigure: createMirrorFigure(leftHalf.map(mirrorRow)),
      altRoute: {
        format: 'trueFalse',
        prompt: 'Diese eine Reihe ist an der Achse gespiegelt.',
        figure: createMirrorFigure(rows.slice(rowNumber - 1, rowNumber)),
        answer: isSymmetric,
        help: ['Lege zwei Finger an die Achse. Wandere mit beiden nach außen.'],
        solution: [`In dieser Reihe ${finding}.`],
      },
    };
  },
});

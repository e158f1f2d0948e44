import { z } from 'zod';

import { defineGenerator } from '@/content/source/generator';

import { getRelation } from './shared/comparisons';
import {
  createDrawing,
  DRAWING_HEIGHT,
  DRAWING_WIDTH,
  formatOffset,
  LINE_ATTRIBUTES,
} from './shared/drawings';
import { formatList } from './shared/wording';

const ARM_LENGTH = 84;
const ARC_RADIUS = 26;
const SQUARE_SIZE = 44;
const ANGLE_DESCRIPTIONS = { '<': 'kleiner', '=': 'genauso groß', '>': 'größer' };
const ARM_POSITIONS = {
  '<': 'läuft über das Blatt',
  '=': 'liegt genau an der zweiten Kante',
  '>': 'lässt eine Lücke zum Blatt',
};

/** Returns the minute, from 1 to 60, at `degrees` counterclockwise from the right. */
function convertToClockMinute(degrees: number): number {
  return 60 - (Math.round((degrees + 270) / 6) % 60);
}

/** Compares an angle with the corner of a sheet of paper. */
export default defineGenerator({
  parameters: z.strictObject({
    degrees: z.int().min(20).max(160),
    rotationDegrees: z.int().default(0),
  }),
  generateExercise({ degrees, rotationDegrees }) {
    const minutes = [0, degrees].map((angle) => convertToClockMinute(rotationDegrees + angle));
    const label = `Zwei Linien wie Uhrzeiger auf den Minuten ${formatList(minutes)}`;
    // Moving the vertex back along the bisector centres the angle in the drawing.
    const vertexOffset = formatOffset(-ARM_LENGTH / 3, rotationDegrees + degrees / 2);
    const vertex = `M${DRAWING_WIDTH / 2} ${DRAWING_HEIGHT / 2}m${vertexOffset}`;
    const chordLength = 2 * ARC_RADIUS * Math.sin((degrees * Math.PI) / 360);
    const arcStart = formatOffset(ARC_RADIUS, rotationDegrees);
    const chord = formatOffset(chordLength, rotationDegrees + degrees / 2 + 90);
    const arcPath = `${vertex}m${arcStart}a${ARC_RADIUS} ${ARC_RADIUS} 0 0 0 ${chord}`;
    const armPath = [0, degrees]
      .map((angle) => `${vertex}l${formatOffset(ARM_LENGTH, rotationDegrees + angle)}`)
      .join('');
    const squarePath = [0, 90, 180]
      .map((angle) => `l${formatOffset(SQUARE_SIZE, rotationDegrees + angle)}`)
      .join('');
    const arms = `<path d="${armPath}${arcPath}" fill="none" ${LINE_ATTRIBUTES}/>`;
    const comparison = createDrawing(
      `${label}, mit angelegter Blattecke`,
      `<path d="${vertex}${squarePath}z" fill="#FFD966"/>${arms}`,
    );
    const relation = getRelation(degrees, 90);
    const finding = `Eine Linie liegt an der Kante des Blattes. Die andere ${ARM_POSITIONS[relation]}.`;
    return {
      id: `${degrees}-${rotationDegrees}`,
      format: 'singleChoice',
      prompt: 'Vergleiche mit einem rechten Winkel. Dieser Winkel ist …',
      figure: createDrawing(label, arms),
      correct: ANGLE_DESCRIPTIONS[relation],
      wrong: Object.values(ANGLE_DESCRIPTIONS).filter(
        (description) => description !== ANGLE_DESCRIPTIONS[relation],
      ),
      help: [
        'Die Ecke eines Blattes ist ein rechter Winkel. Halte sie zwischen die Linien.',
        {
          text: 'Hier liegt ein gelbes Blatt an einer Linie. Wo verläuft die andere?',
          figure: comparison,
        },
      ],
      solution: [
        finding,
        `Der Winkel ist **${ANGLE_DESCRIPTIONS[relation]}** ${relation === '=' ? 'wie' : 'als'} ein rechter Winkel.`,
      ],
      solutionFigure: comparison,
      altRoute: {
        format: 'trueFalse',
        prompt: 'Die Ecke des gelben Blattes passt genau zwischen die beiden Linien.',
        figure: comparison,
        answer: degrees === 90,
        help: ['Prüfe, ob beide Linien an einer Kante des Blattes liegen.'],
        solution: [finding],
      },
    };
  },
});

import { z } from 'zod';

import type { FigureSource, TaskSource } from '@/content/source/exerciseSource';
import type { ColorName } from '@/domain/figures/fields';
import type { FigureOf } from '@/domain/figures/figure';
import { type ShapeName, shapeNameSchema } from '@/domain/figures/geometryFigures';
import type { Random } from '@/domain/random';

interface ShapeWords {
  name: string;
  plural: string;
  /** A sentence that tells the shape from its distractors. */
  definition: string;
}

const namedShapeSchema = shapeNameSchema.extract([
  'circle',
  'triangle',
  'square',
  'rectangle',
  'cube',
  'cuboid',
  'sphere',
  'cylinder',
]);
type NamedShape = z.infer<typeof namedShapeSchema>;

export const SHAPE_WORDS: Record<NamedShape, ShapeWords> = {
  circle: {
    name: 'Kreis',
    plural: 'Kreise',
    definition: 'Ein Kreis ist überall gleich rund, wie ein Rad.',
  },
  triangle: {
    name: 'Dreieck',
    plural: 'Dreiecke',
    definition: 'Ein Dreieck hat drei Ecken und drei Seiten.',
  },
  square: {
    name: 'Quadrat',
    plural: 'Quadrate',
    definition: 'Ein Quadrat hat vier gleiche Ecken und vier gleich lange Seiten.',
  },
  rectangle: {
    name: 'Viereck',
    plural: 'Vierecke',
    definition: 'Ein Viereck hat vier Ecken und vier Seiten.',
  },
  cube: {
    name: 'Würfel',
    plural: 'Würfel',
    definition: 'Ein Würfel hat sechs gleiche Quadrate als Flächen.',
  },
  cuboid: {
    name: 'Quader',
    plural: 'Quader',
    definition: 'Ein Quader hat sechs Rechtecke als Flächen, wie ein Schuhkarton.',
  },
  sphere: {
    name: 'Kugel',
    plural: 'Kugeln',
    definition: 'Eine Kugel ist überall rund, wie ein Ball.',
  },
  cylinder: {
    name: 'Zylinder',
    plural: 'Zylinder',
    definition: 'Ein Zylinder hat oben und unten einen Kreis, wie eine Dose.',
  },
};

const COLORS: ColorName[] = ['red', 'blue', 'yellow', 'green'];
const COLUMN_COUNT = 4;

export const shapeSearchSchema = z.strictObject({
  target: namedShapeSchema,
  /** Every shape in the figure that counts as `target`, at least two. */
  matches: z.array(shapeNameSchema).min(2),
  distractors: z.array(shapeNameSchema).min(1),
  isRotated: z.boolean().default(false),
});
type ShapeSearch = z.infer<typeof shapeSearchSchema>;

/** Mixes `matches` and `distractors` in random colours. */
export function createShapeSearchFigure(
  { matches, distractors, isRotated }: ShapeSearch,
  random: Random,
): FigureOf<'shapes'> {
  const shapes = random.shuffleItems([...matches, ...distractors]).map((shape) => ({
    shape,
    color: random.pickItem(COLORS),
    rotationDegrees: isRotated ? random.pickItem([20, 45, 90, 180]) : undefined,
  }));
  return { type: 'shapes', shapes, columnCount: shapes.length === 6 ? 3 : COLUMN_COUNT };
}

/** Keeps only the shapes of `figure` that are among `matches`. */
export function filterShapes(figure: FigureOf<'shapes'>, matches: ShapeName[]): FigureSource {
  return { type: 'shapes', shapes: figure.shapes.filter(({ shape }) => matches.includes(shape)) };
}

/** Creates an alternative route that asks for `target` among two shapes. */
export function createShapeTask({ target, distractors }: ShapeSearch, random: Random): TaskSource {
  const { name, definition } = SHAPE_WORDS[target];
  const shapes = random.shuffleItems([target, random.pickItem(distractors)]);
  return {
    format: 'tapImage',
    prompt: `Was davon heißt ${name}? Tippe es an.`,
    figure: { type: 'shapes', shapes: shapes.map((shape) => ({ shape, color: 'blue' })) },
    answer: [target],
    help: [definition],
    solution: [
      definition,
      `Das passt zum **${shapes[0] === target ? 'linken' : 'rechten'}** Bild.`,
    ],
  };
}

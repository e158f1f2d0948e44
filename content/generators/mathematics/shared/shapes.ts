import { z } from 'zod';

import type { FigureSource, TaskSource } from '@/content/source/exerciseSource';
import type { ColorName } from '@/domain/figures/fields';
import type { FigureOf } from '@/domain/figures/figure';
import { type ShapeName, shapeNameSchema } from '@/domain/figures/geometryFigures';
import type { Random } from '@/domain/random';

interface ShapeWords {
  name: string;
  plural: string;
  /** Completes "Die Form …". */
  feature: string;
}

export const namedShapeSchema = shapeNameSchema.extract([
  'circle',
  'triangle',
  'square',
  'rectangle',
  'cube',
  'cuboid',
  'sphere',
  'cylinder',
]);
export type NamedShape = z.infer<typeof namedShapeSchema>;

export const SHAPE_WORDS: Record<NamedShape, ShapeWords> = {
  circle: { name: 'Kreis', plural: 'Kreise', feature: 'ist rund und hat keine Ecken' },
  triangle: { name: 'Dreieck', plural: 'Dreiecke', feature: 'hat drei Ecken und drei Seiten' },
  square: { name: 'Quadrat', plural: 'Quadrate', feature: 'hat vier gleich lange Seiten' },
  rectangle: { name: 'Viereck', plural: 'Vierecke', feature: 'hat vier Ecken und vier Seiten' },
  cube: { name: 'Würfel', plural: 'Würfel', feature: 'hat sechs gleiche Quadrate als Flächen' },
  cuboid: {
    name: 'Quader',
    plural: 'Quader',
    feature: 'hat sechs Rechtecke als Flächen, wie ein Schuhkarton',
  },
  sphere: { name: 'Kugel', plural: 'Kugeln', feature: 'ist überall rund, wie ein Ball' },
  cylinder: {
    name: 'Zylinder',
    plural: 'Zylinder',
    feature: 'hat oben und unten einen Kreis, wie eine Dose',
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
  const { name, feature } = SHAPE_WORDS[target];
  const shapes = random.shuffleItems([target, random.pickItem(distractors)]);
  return {
    format: 'tapImage',
    prompt: `Welche Form heißt ${name}? Tippe sie an.`,
    figure: { type: 'shapes', shapes: shapes.map((shape) => ({ shape, color: 'blue' })) },
    answer: [target],
    help: [`Die gesuchte Form ${feature}.`],
    solution: [
      `Die Form ${shapes[0] === target ? 'links' : 'rechts'} ${feature}. Sie heißt **${name}**.`,
    ],
  };
}

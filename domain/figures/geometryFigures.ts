import { z } from 'zod';

import { colorNameSchema, countSchema, labelSchema } from './fields';

export const shapeNameSchema = z.enum([
  'circle',
  'oval',
  'triangle',
  'rightTriangle',
  'square',
  'rectangle',
  'rhombus',
  'trapezoid',
  'parallelogram',
  'pentagon',
  'hexagon',
  'star',
  'heart',
  'cube',
  'cuboid',
  'sphere',
  'cylinder',
  'cone',
  'pyramid',
  'placeholder',
]);
export type ShapeName = z.infer<typeof shapeNameSchema>;

/** Plane shapes and solids in reading order. Tap regions, by position starting at "1". */
export const shapesSchema = z.strictObject({
  type: z.literal('shapes'),
  shapes: z
    .array(
      z.strictObject({
        /** "placeholder" is the "?" of a pattern. */
        shape: shapeNameSchema,
        color: colorNameSchema.optional(),
        isSmall: z.boolean().optional(),
        rotationDegrees: z.number().optional(),
      }),
    )
    .min(1)
    .max(12),
  /** Without it all shapes stand in one row. Tapping needs at most 4 columns. */
  columnCount: z.int().positive().optional(),
});

/** Squared paper, for areas, nets, symmetry, plans and pixel patterns. */
export const gridSchema = z.strictObject({
  type: z.literal('grid'),
  label: labelSchema,
  /**
   * One character per square: "." empty, "?" asked for, or a colour: r red, b blue, y yellow,
   * g green, o orange, v violet, k black. A capital letter or digit is printed on a tinted square.
   * Squares are tap regions, named "A1" (column, row); that needs at most 5 columns.
   */
  rows: z
    .array(z.string().regex(/^[.?rbygovkA-Z0-9]{1,12}$/))
    .min(1)
    .max(12),
  /** A mirror line through the centre. */
  axis: z.enum(['vertical', 'horizontal', 'diagonal']).optional(),
  hasCoordinates: z.boolean().optional(),
});

export const cubeBuildingSchema = z.strictObject({
  type: z.literal('cubeBuilding'),
  /** The building plan: cubes per square, back row first. */
  heights: z
    .array(z.array(countSchema.max(4)).min(1).max(4))
    .min(1)
    .max(4),
});

export const COMPASS_POINTS = ['N', 'O', 'S', 'W'] as const;

/** The four cardinal points are tap regions, by German abbreviation. */
export const compassSchema = z.strictObject({
  type: z.literal('compass'),
  labeledPoints: z.array(z.enum(COMPASS_POINTS)),
  /** An arrow, clockwise from north. */
  arrowDegrees: z.number().optional(),
});

import { z } from 'zod';

import { labelSchema, pictureIdSchema } from './fields';

export const pictureSchema = z.strictObject({
  type: z.literal('picture'),
  picture: pictureIdSchema,
  label: labelSchema,
});

const sceneCellSchema = z.strictObject({
  label: labelSchema,
  picture: pictureIdSchema.optional(),
  text: z.string().optional(),
});

/**
 * Pictures and short texts in rows before a backdrop; null is an empty cell.
 * Filled cells are tap regions, by position starting at "1"; that needs at most 4 columns.
 */
export const sceneSchema = z.strictObject({
  type: z.literal('scene'),
  backdrop: z.enum([
    'plain',
    'meadow',
    'forest',
    'water',
    'snow',
    'night',
    'street',
    'room',
    'shelf',
    'gym',
    'stage',
  ]),
  rows: z.array(z.array(sceneCellSchema.nullable()).min(1).max(8)).min(1).max(4),
});

export const diagramRegionSchema = z.strictObject({
  label: labelSchema,
  /** x, y, width and height in the coordinates of the diagram. */
  box: z.tuple([z.number(), z.number(), z.number().positive(), z.number().positive()]),
  /** Path data of the exact outline, for regions that are not rectangular. */
  outline: z.string().optional(),
});

const canvasFields = {
  label: labelSchema,
  width: z.number().positive(),
  height: z.number().positive(),
  /** Tap regions, by `label`. */
  regions: z.array(diagramRegionSchema).optional(),
  /** Labels of the regions that carry a marker. */
  markedRegions: z.array(labelSchema).optional(),
  /** Labels of the regions whose name is printed. */
  captionedRegions: z.array(labelSchema).optional(),
};

/** A picture with named regions that several exercises share. */
export const diagramSchema = z.strictObject({
  type: z.literal('diagram'),
  picture: pictureIdSchema,
  ...canvasFields,
});

/** A picture drawn for one exercise. */
export const drawingSchema = z.strictObject({
  type: z.literal('drawing'),
  /** SVG elements without the enclosing `<svg>`. */
  svg: labelSchema,
  ...canvasFields,
});

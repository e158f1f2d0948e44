import { z } from 'zod';

import { notationSchema } from '../content/notes';
import { countSchema, hexColorSchema, labelSchema } from './fields';

/**
 * A treble staff, or a single rhythm line when no note has a pitch.
 * Notes and rests are tap regions, by position starting at "1"; that needs at most 4 of them.
 */
export const staffSchema = z.strictObject({
  type: z.literal('staff'),
  notes: notationSchema,
  timeSignature: z.enum(['2/4', '3/4', '4/4']).optional(),
  /** One caption below each note: a note name, a syllable, "?" or "". */
  captions: z.array(z.string()).optional(),
  hasRepeatSign: z.boolean().optional(),
});

/**
 * Graphic notation: height shows pitch, width length, thickness volume.
 * Tones are tap regions, by position starting at "1"; that needs at most 5 of them.
 */
export const toneShapesSchema = z.strictObject({
  type: z.literal('toneShapes'),
  notes: notationSchema,
});

/** Clockwise from the top. The six-part wheel has every second entry. */
export const COLOR_WHEEL_NAMES = [
  'Gelb',
  'Gelborange',
  'Orange',
  'Rotorange',
  'Rot',
  'Rotviolett',
  'Violett',
  'Blauviolett',
  'Blau',
  'Blaugrün',
  'Grün',
  'Gelbgrün',
] as const;

/** Segments are tap regions, by name. */
export const colorWheelSchema = z.strictObject({
  type: z.literal('colorWheel'),
  segmentCount: z.literal([6, 12]),
  /** Drawn empty, with a "?". */
  hiddenSegments: z.array(z.enum(COLOR_WHEEL_NAMES)).optional(),
  markedSegments: z.array(z.enum(COLOR_WHEEL_NAMES)).optional(),
});

/** Blobs of paint. Tap regions, by position starting at "1". */
export const swatchesSchema = z.strictObject({
  type: z.literal('swatches'),
  /** A swatch without `hex` is a "?". */
  swatches: z
    .array(z.strictObject({ label: labelSchema, hex: hexColorSchema.optional() }))
    .min(1)
    .max(8),
  /** Draws "a + b = c". */
  isMixture: z.boolean().optional(),
  /** Without it all swatches stand in one row. Tapping needs at most 4 columns. */
  columnCount: countSchema.optional(),
});

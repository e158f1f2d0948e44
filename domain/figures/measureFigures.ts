import { z } from 'zod';

import { cellSchema, colorNameSchema, countSchema, labelSchema, pictureIdSchema } from './fields';

export const clockSchema = z.strictObject({
  type: z.literal('clock'),
  hour: z.int().min(0).max(24),
  minute: z.int().min(0).max(59),
});

/** Euro coins and notes. Tap regions, by position starting at "1". */
export const moneySchema = z.strictObject({
  type: z.literal('money'),
  cents: z
    .array(z.literal([1, 2, 5, 10, 20, 50, 100, 200, 500, 1000, 2000, 5000, 10000, 20000]))
    .min(1)
    .max(10),
});

/** A ruler with a pencil that reaches from `fromMm` to `toMm`. */
export const rulerSchema = z.strictObject({
  type: z.literal('ruler'),
  lengthCm: z.int().min(4).max(15),
  fromMm: countSchema,
  toMm: countSchema,
});

export const measuringJugSchema = z.strictObject({
  type: z.literal('measuringJug'),
  capacityMl: z.int().positive(),
  tickStepMl: z.int().positive(),
  labelStepMl: z.int().positive(),
  filledMl: countSchema,
});

export const fractionSchema = z.strictObject({
  type: z.literal('fraction'),
  shape: z.enum(['circle', 'bar']),
  partCount: z.int().min(1).max(12),
  filledCount: countSchema,
});

/** A wheel of equal sectors. */
export const spinnerSchema = z.strictObject({
  type: z.literal('spinner'),
  sectors: z.array(colorNameSchema).min(2).max(12),
});

const dataRowSchema = z.strictObject({
  label: labelSchema,
  /** Drawn in place of the label. */
  picture: pictureIdSchema.optional(),
  value: countSchema,
});

/** Bars are tap regions, by `label`. */
export const barChartSchema = z.strictObject({
  type: z.literal('barChart'),
  title: z.string().optional(),
  axisStep: z.int().positive(),
  bars: z.array(dataRowSchema).min(2).max(5),
});

/** Rows are tap regions, by `label`. */
export const tallyChartSchema = z.strictObject({
  type: z.literal('tallyChart'),
  rows: z.array(dataRowSchema).min(1).max(5),
});

/** The first row is the header. */
export const tableSchema = z.strictObject({
  type: z.literal('table'),
  rows: z.array(z.array(cellSchema).min(2).max(5)).min(2).max(7),
});

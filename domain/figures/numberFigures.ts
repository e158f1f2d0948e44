import { z } from 'zod';

import { cellSchema, countSchema, labelSchema, pictureIdSchema } from './fields';

/** Countable pictures in one to six groups, for example 3 apples and 2 apples. */
export const pictureGroupsSchema = z.strictObject({
  type: z.literal('pictureGroups'),
  /** Plural noun for the accessibility label. */
  label: labelSchema,
  groups: z
    .array(
      z.strictObject({
        picture: pictureIdSchema,
        count: countSchema.max(20),
        crossedOutCount: countSchema.optional(),
      }),
    )
    .min(1)
    .max(6),
});

export const tenFrameSchema = z.strictObject({
  type: z.literal('tenFrame'),
  size: z.literal([10, 20]),
  /** Consecutive runs of counters, each in its own colour. */
  counts: z.array(countSchema).min(1).max(3),
  /** Counted from the last counter. */
  crossedOutCount: countSchema.optional(),
  /** Starts the second run in the second row, as for doubling. */
  isStacked: z.boolean().optional(),
});

export const numberLineSchema = z.strictObject({
  type: z.literal('numberLine'),
  min: z.number(),
  max: z.number(),
  /** Without it the line is an empty number line ("Rechenstrich"), which is not to scale. */
  tickStep: z.number().positive().optional(),
  labeledValues: z.array(z.number()),
  /** Pins above the line. Tap regions, by `label`. */
  markers: z
    .array(z.strictObject({ value: z.number(), label: labelSchema }))
    .max(4)
    .optional(),
  jumps: z
    .array(z.strictObject({ from: z.number(), to: z.number(), label: z.string() }))
    .optional(),
});

/** The whole chart, or the excerpt whose top left field is `firstNumber`. */
export const hundredChartSchema = z.strictObject({
  type: z.literal('hundredChart'),
  firstNumber: z.int().positive(),
  rowCount: z.int().min(1).max(10),
  /** Fields are tap regions, by number; that needs at most 5 columns. */
  columnCount: z.int().min(1).max(10),
  /** Without it every number is shown. */
  visibleNumbers: z.array(z.int()).optional(),
  highlightedNumbers: z.array(z.int()).optional(),
});

export const baseTenBlocksSchema = z.strictObject({
  type: z.literal('baseTenBlocks'),
  thousands: countSchema.max(9).optional(),
  hundreds: countSchema.max(15).optional(),
  tens: countSchema.max(19),
  ones: countSchema.max(19),
});

export const placeValueTableSchema = z.strictObject({
  type: z.literal('placeValueTable'),
  /** Highest place first. The headings (M, HT, ZT, T, H, Z, E) follow from the length. */
  values: z.array(cellSchema).min(2).max(7),
  display: z.enum(['digits', 'counters']),
});

export const numberWallSchema = z.strictObject({
  type: z.literal('numberWall'),
  /** Top row first. */
  rows: z.array(z.array(cellSchema)).min(2).max(4),
});

export const numberHouseSchema = z.strictObject({
  type: z.literal('numberHouse'),
  roof: cellSchema,
  rows: z
    .array(z.tuple([cellSchema, cellSchema]))
    .min(1)
    .max(5),
});

export const dotArraySchema = z.strictObject({
  type: z.literal('dotArray'),
  rowCount: z.int().min(1).max(10),
  columnCount: z.int().min(1).max(20),
  /** Dots after this many rows or columns have the second colour. */
  splitAfterRow: countSchema.optional(),
  splitAfterColumn: countSchema.optional(),
});

export const diceSchema = z.strictObject({
  type: z.literal('dice'),
  values: z.array(z.int().min(1).max(6)).min(1).max(5),
});

/** Written arithmetic on squared paper, one character per square, aligned to the right. */
export const columnArithmeticSchema = z.strictObject({
  type: z.literal('columnArithmetic'),
  rows: z
    .array(
      z.strictObject({
        /** For example "+ 2?7" or "314·6". A space is an empty square, "?" a field asked for. */
        text: z.string(),
        /** Small digits, for carries and regrouping. */
        isCarry: z.boolean().optional(),
        hasRuleBelow: z.boolean().optional(),
      }),
    )
    .min(2),
});

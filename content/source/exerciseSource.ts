import { z } from 'zod';

import { notationSchema } from '@/domain/content/notes';
import { labelSchema, pictureIdSchema } from '@/domain/figures/fields';
import { PARAMETRIC_FIGURE_SCHEMAS } from '@/domain/figures/figure';
import { diagramSchema, sceneSchema } from '@/domain/figures/pictureFigures';

export const slugSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);

/** YAML reads `12` as a number; it is shown in German notation. */
const scalarSchema = z.union([z.string().min(1), z.number()]);

export const instrumentSchema = z.enum([
  'piano',
  'glockenspiel',
  'xylophone',
  'flute',
  'clarinet',
  'trumpet',
  'tuba',
  'violin',
  'cello',
  'guitar',
  'harp',
  'organ',
  'drum',
  'triangle',
  'claves',
  'shaker',
  'tambourine',
  'cymbals',
  'clap',
  'stomp',
  'snap',
  'pat',
]);

const phraseSchema = z.strictObject({
  instrument: instrumentSchema,
  notes: notationSchema,
  /** Quarter notes per minute; 100 when omitted. */
  tempo: z.int().min(40).max(240).optional(),
});

/** Text to speak, one musical phrase, or phrases played one after the other. */
const listenSchema = z.union([z.string().min(1), phraseSchema, z.array(phraseSchema).min(2)]);

/** A figure, or the item shorthand "(Igel) @hedgehog" for a single picture. */
const figureSourceSchema = z.union([
  z.string().min(1),
  z.discriminatedUnion('type', [
    sceneSchema.extend({
      rows: z.array(z.array(scalarSchema.nullable()).min(1).max(8)).min(1).max(4),
    }),
    diagramSchema
      .pick({ type: true, picture: true, markedRegions: true, captionedRegions: true })
      .extend({ regions: z.array(labelSchema).min(2).optional() }),
    ...PARAMETRIC_FIGURE_SCHEMAS,
  ]),
]);

const itemSourceSchema = z.union([
  scalarSchema,
  z.strictObject({
    /** The item's value and accessibility label; defaults to `text`. */
    label: scalarSchema.optional(),
    text: scalarSchema.optional(),
    picture: pictureIdSchema.optional(),
    figure: figureSourceSchema.optional(),
    listen: listenSchema.optional(),
  }),
]);

const itemsSchema = z.array(itemSourceSchema).min(1);
const choiceFields = { correct: itemSourceSchema, wrong: itemsSchema.max(3) };

const baseSchema = z.strictObject({
  prompt: labelSchema,
  figure: figureSourceSchema.optional(),
  listen: listenSchema.optional(),
  /** Options, cards and cloze text are not read aloud, because reading them is the task. */
  isReadingTask: z.boolean().optional(),
  help: z
    .array(
      z.union([labelSchema, z.strictObject({ text: labelSchema, figure: figureSourceSchema })]),
    )
    .min(1)
    .max(3),
  solution: z.array(labelSchema).min(1).max(7),
  solutionFigure: figureSourceSchema.optional(),
});

/** One task as authors write it, without its id, difficulty and alternative route. */
export const taskSourceSchema = z.discriminatedUnion('format', [
  baseSchema.extend({ format: z.literal('singleChoice'), ...choiceFields }),
  baseSchema.extend({
    format: z.literal('listenAndChoose'),
    listen: listenSchema,
    ...choiceFields,
  }),
  baseSchema.extend({
    format: z.literal('multipleChoice'),
    correct: itemsSchema.max(4),
    wrong: itemsSchema.max(4),
  }),
  baseSchema.extend({ format: z.literal('trueFalse'), answer: z.boolean() }),
  baseSchema.extend({
    format: z.literal('numberInput'),
    equation: labelSchema.optional(),
    hasDecimalKey: z.boolean().optional(),
    answer: z.number().nonnegative(),
  }),
  baseSchema.extend({
    format: z.literal('clozeSelect'),
    text: labelSchema,
    /** The options of each gap, the correct one first. */
    gaps: z.array(itemsSchema.min(2).max(4)).min(1).max(3),
  }),
  baseSchema.extend({ format: z.literal('dragOrder'), order: itemsSchema.min(3).max(7) }),
  baseSchema.extend({
    format: z.literal('matchPairs'),
    pairs: z
      .array(z.tuple([itemSourceSchema, itemSourceSchema]))
      .min(2)
      .max(4),
  }),
  baseSchema.extend({
    format: z.literal('sorting'),
    groups: z
      .array(z.strictObject({ category: itemSourceSchema, items: itemsSchema.max(4) }))
      .min(2)
      .max(3),
  }),
  baseSchema.extend({
    format: z.literal('tapImage'),
    figure: figureSourceSchema,
    /** Region values, or "#3" for the region with id 3. */
    answer: z.array(scalarSchema).min(1),
  }),
  baseSchema.extend({
    format: z.literal('sequenceRhythm'),
    pads: itemsSchema.min(2).max(6),
    /** Pad values. */
    answer: z.array(scalarSchema).min(2).max(8),
  }),
]);

export type Instrument = z.infer<typeof instrumentSchema>;
export type Phrase = z.infer<typeof phraseSchema>;
export type ListenSource = z.infer<typeof listenSchema>;
export type FigureSource = z.infer<typeof figureSourceSchema>;
export type ItemSource = z.infer<typeof itemSourceSchema>;
export type TaskSource = z.infer<typeof taskSourceSchema>;

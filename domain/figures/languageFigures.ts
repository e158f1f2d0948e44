import { z } from 'zod';

import { labelSchema, pictureIdSchema } from './fields';

/** A word card, an equation or a reading text. Short text is drawn large. */
export const textSchema = z.strictObject({
  type: z.literal('text'),
  title: z.string().optional(),
  /** With markup; line breaks are kept. */
  text: labelSchema,
  picture: pictureIdSchema.optional(),
  /** Reads the text aloud after the prompt. Reading tasks leave it out. */
  isSpoken: z.boolean().optional(),
});

/** A sentence or word cut into cards. Tap regions, by position starting at "1". */
export const wordCardsSchema = z.strictObject({
  type: z.literal('wordCards'),
  words: z.array(labelSchema).min(2).max(14),
  picture: pictureIdSchema.optional(),
});

export const syllableArcsSchema = z.strictObject({
  type: z.literal('syllableArcs'),
  /** An empty string draws an arc without text. */
  syllables: z.array(z.string()).min(1).max(6),
  picture: pictureIdSchema.optional(),
});

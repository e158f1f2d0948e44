import { z } from 'zod';

export const countSchema = z.int().nonnegative();
export const labelSchema = z.string().min(1);
export const pictureIdSchema = z.string().regex(/^[a-z0-9-]+$/);
export const hexColorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);

/** The content of one field of a figure. "?" marks the field asked for, "" an empty one. */
export const cellSchema = z.union([z.string(), z.number()]);

export const colorNameSchema = z.enum([
  'red',
  'blue',
  'yellow',
  'green',
  'orange',
  'violet',
  'pink',
  'brown',
  'black',
  'white',
  'gray',
]);
export type ColorName = z.infer<typeof colorNameSchema>;

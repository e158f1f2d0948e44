import { z } from 'zod';

import { labelSchema, pictureIdSchema } from '@/domain/figures/fields';
import { type Difficulty, difficultySchema } from '@/domain/subjects';

import type { TaskSource } from './exerciseSource';
import type { SourceLocation } from './problem';

const fieldsSchema = z.record(z.string(), z.unknown());

const generatorCallSchema = z
  .strictObject({
    name: z.string().regex(/^[a-z][A-Za-z0-9]*$/),
    difficulty: difficultySchema,
    count: z.int().min(1).max(200).optional(),
    parameters: fieldsSchema.default({}),
    rows: z.array(fieldsSchema).min(1).optional(),
  })
  .refine(
    ({ count, rows }) => (count === undefined) !== (rows === undefined),
    'Give either count or rows',
  );

/** Tasks are parsed one by one later, so that a broken one does not hide problems of the others. */
export const topicSourceSchema = z.strictObject({
  title: labelSchema,
  order: z.int().positive(),
  picture: pictureIdSchema,
  competenceArea: labelSchema,
  prerequisites: z.array(labelSchema).default([]),
  acceptedWords: z.array(labelSchema).default([]),
  exercises: z.array(fieldsSchema).default([]),
  altRoutes: z.array(fieldsSchema).default([]),
  generators: z.array(generatorCallSchema).default([]),
});

export type GeneratorCall = z.infer<typeof generatorCallSchema>;
export type TopicSource = z.infer<typeof topicSourceSchema>;

/** A written or generated task. Its ids do not include the topic id. */
export interface TaskEntry {
  id: string;
  difficulty: Difficulty;
  /** Null when the task is itself an alternative route. */
  altRouteId: string | null;
  /** Undefined for a written task. */
  generatorName?: string;
  location: SourceLocation;
  task: TaskSource;
}

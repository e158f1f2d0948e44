import { z } from 'zod';

import { pictureIdSchema } from '../figures/fields';
import {
  type Grade,
  gradeSchema,
  type Subject,
  subjectSchema,
  type Tier,
  tierSchema,
} from '../subjects';
import { exerciseSchema } from './exercise';

export const PACK_FORMAT_VERSION = 1;

const topicSchema = z.object({
  /** `<subject>-<grade>-<slug>` */
  id: z.string(),
  /** The smallest pack that holds the topic. */
  packId: z.string(),
  subject: subjectSchema,
  grade: gradeSchema,
  tier: tierSchema,
  title: z.string(),
  order: z.int().positive(),
  prerequisiteIds: z.array(z.string()),
  competenceArea: z.string(),
  picture: pictureIdSchema,
});

/** SVG documents by picture id. */
const picturesSchema = z.record(z.string(), z.string());

export const packSchema = z.object({
  formatVersion: z.literal(PACK_FORMAT_VERSION),
  /** `<subject>-<grade>-<tier>`, or the topic id in a single-topic pack. */
  id: z.string(),
  subject: subjectSchema,
  grade: gradeSchema,
  tier: tierSchema,
  topics: z.array(topicSchema).min(1),
  exercises: z.array(exerciseSchema),
  pictures: picturesSchema,
});

export type Topic = z.infer<typeof topicSchema>;
export type Pictures = z.infer<typeof picturesSchema>;
export type Pack = z.infer<typeof packSchema>;

export interface CatalogTopic extends Topic {
  /** False when some difficulty has too few exercises for a set until speech is downloaded. */
  isPlayableWithoutSpeech: boolean;
}

/** Every topic of every pack, ordered by subject, grade and `order`, with the topics' pictures. */
export interface Catalog {
  topics: CatalogTopic[];
  pictures: Pictures;
}

export function getPackId(subject: Subject, grade: Grade, tier: Tier): string {
  return `${subject}-${grade}-${tier}`;
}

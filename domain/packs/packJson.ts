import { z } from 'zod';

import { type Pack, packSchema } from '../content/pack';

const shallowPackSchema = packSchema.extend({
  exercises: z.array(z.looseObject({ topicId: z.string() })),
});

/** Validates every exercise, and that the document is the pack `expectedId`. */
export function parsePack(packJson: string, expectedId: string): Pack {
  const pack = packSchema.parse(JSON.parse(packJson));
  if (pack.id !== expectedId) throw new Error(`Expected pack "${expectedId}", found "${pack.id}"`);
  return pack;
}

/** Validates only the exercises of `topicId`, so that a large pack opens quickly. */
export function parsePackTopic(
  packJson: string,
  topicId: string,
): Pick<Pack, 'exercises' | 'pictures'> {
  const { exercises, pictures } = shallowPackSchema.parse(JSON.parse(packJson));
  const topicExercises = exercises.filter((exercise) => exercise.topicId === topicId);
  return { exercises: packSchema.shape.exercises.parse(topicExercises), pictures };
}

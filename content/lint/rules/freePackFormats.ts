import { difference } from 'es-toolkit';

import { EXERCISE_FORMATS } from '@/domain/content/exercise';

import { listMainExercises } from '../../build/listMainExercises';
import { definePackRule } from '../rule';

export const freePackFormats = definePackRule('free-pack-formats', ({ tier, topics }) => {
  if (tier !== 'free' || topics.length === 0) return [];
  const missingFormats = difference(
    EXERCISE_FORMATS,
    listMainExercises(topics).map(({ format }) => format),
  );
  return missingFormats.length > 0
    ? [`Add an exercise of each missing format: ${missingFormats.join(', ')}.`]
    : [];
});

import { groupBy, sortBy, zip } from 'es-toolkit';

import { shuffleExercise } from '@/domain/answers/shuffleExercise';
import type { Exercise } from '@/domain/content/exercise';

import type { AudioClips } from '../build/AudioClips';
import type { CompiledTopic } from '../build/compileTopic';
import { hashText } from '../source/hash';

export interface ReviewItem {
  /** Stands in for the exercise id, which often names the answer. */
  code: string;
  /** With its items in the order of the export. */
  exercise: Exercise;
  clips: AudioClips;
  generatorName?: string;
}

const CODE_LENGTH = 7;
const EXERCISES_PER_GENERATOR = 10;
const ALT_ROUTES_PER_GENERATOR = 3;

/** Lists all tasks, within a topic by code, so that an alternative route does not follow its exercise. */
export function listReviewItems(topics: CompiledTopic[]): ReviewItem[] {
  return topics.flatMap(({ tasks, clips }) => {
    const items = tasks.map(({ exercise, generatorName }) => ({
      code: BigInt(`0x${hashText(exercise.id)}`)
        .toString(36)
        .slice(-CODE_LENGTH),
      exercise: shuffleExercise(exercise, exercise.id),
      clips,
      generatorName,
    }));
    return sortBy(items, ['code']);
  });
}

/** Takes from the generator's topics and difficulties in turn. */
function sampleGeneratedIds(items: ReviewItem[]): (string | null)[] {
  const groups = groupBy(
    items.map(({ exercise }) => exercise),
    ({ topicId, difficulty }) => `${topicId} ${difficulty}`,
  );
  const sample = zip(...Object.values(groups))
    .flat()
    .filter((exercise) => exercise !== undefined)
    .slice(0, EXERCISES_PER_GENERATOR);
  return [
    ...sample.map(({ id }) => id),
    ...sample
      .slice(0, ALT_ROUTES_PER_GENERATOR)
      .map(({ altRouteExerciseId }) => altRouteExerciseId),
  ];
}

/** Selects every written task and a sample from each generator. */
export function selectReviewSample(items: ReviewItem[]): ReviewItem[] {
  const generatedItems = items.filter(
    ({ generatorName, exercise }) => generatorName && !exercise.isAltRoute,
  );
  const itemsByGenerator = groupBy(generatedItems, ({ generatorName }) => String(generatorName));
  const sampledIds = new Set(Object.values(itemsByGenerator).flatMap(sampleGeneratedIds));
  return items.filter(
    ({ generatorName, exercise }) => !generatorName || sampledIds.has(exercise.id),
  );
}

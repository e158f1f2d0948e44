import type { Exercise } from '@/domain/content/exercise';

import type { CompiledTopic } from './compileTopic';

/** Lists the exercises of `topics` without the alternative routes. */
export function listMainExercises(topics: CompiledTopic[]): Exercise[] {
  return topics
    .flatMap(({ tasks }) => tasks.map(({ exercise }) => exercise))
    .filter(({ isAltRoute }) => !isAltRoute);
}

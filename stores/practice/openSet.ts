import { formatLocalDate } from '@/domain/dates';
import { SET_SIZE } from '@/domain/progress/attempt';
import { getTopicProgress } from '@/domain/progress/progress';
import { isReviewDue } from '@/domain/progress/review';
import { createRandom } from '@/domain/random';
import {
  createSet,
  type ExerciseSet,
  isSetFinished,
  isSetStarted,
  replaceMissingExercises,
} from '@/domain/sets/exerciseSet';
import { listPlayableExercises, selectExercises } from '@/domain/sets/selectExercises';
import type { Services } from '@/services/services';

import { DownloadNeededError, type TopicContent } from '../contentStore';
import type { PracticeState } from './practiceStore';

type SetRequest = Pick<ExerciseSet, 'profileId' | 'topicId' | 'difficulty' | 'assignmentId'>;

/** Lists the started, unfinished sets of a topic or assignment, most recent first. */
export function listResumableSets(
  sets: ExerciseSet[],
  topicId: string,
  assignmentId: string | null,
): ExerciseSet[] {
  return sets.filter(
    (set) =>
      set.topicId === topicId &&
      set.assignmentId === assignmentId &&
      isSetStarted(set) &&
      !isSetFinished(set),
  );
}

/** Returns the set to resume, or a new one. With too few playable exercises: `DownloadNeededError`. */
export function openSet(
  request: SetRequest,
  content: TopicContent,
  { sets, progress }: Pick<PracticeState, 'sets' | 'progress'>,
  { createId, getCurrentTime }: Pick<Services, 'createId' | 'getCurrentTime'>,
): ExerciseSet {
  const candidates = listPlayableExercises(
    content.exercises,
    request.difficulty,
    (audioFile) => content.getAudioSource(audioFile) !== null,
  );
  if (candidates.length < SET_SIZE) throw new DownloadNeededError(request.topicId);

  const resumableSet = listResumableSets(sets, request.topicId, request.assignmentId).find(
    (set) => set.difficulty === request.difficulty,
  );
  if (resumableSet) {
    // Removing or updating a pack can take away exercises that a stored set still needs.
    const candidateIds = candidates.map(({ id }) => id);
    return replaceMissingExercises(resumableSet, candidateIds, createId());
  }

  const id = createId();
  const topicProgress = getTopicProgress(progress, request.topicId);
  return createSet({
    ...request,
    id,
    attemptId: createId(),
    previousAttemptAt: topicProgress.lastAttempt?.at,
    isReview: isReviewDue(topicProgress, formatLocalDate(getCurrentTime())),
    exerciseIds: selectExercises(candidates, topicProgress, createRandom(id)).map(
      (exercise) => exercise.id,
    ),
  });
}

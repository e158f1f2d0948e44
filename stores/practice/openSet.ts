import { formatLocalDate } from '@/domain/dates';
import { SET_SIZE } from '@/domain/progress/attempt';
import { getTopicProgress } from '@/domain/progress/progress';
import { isReviewDue } from '@/domain/progress/review';
import { createRandom } from '@/domain/random';
import { createSet, type ExerciseSet, replaceMissingExercises } from '@/domain/sets/exerciseSet';
import { listPlayableExercises, selectExercises } from '@/domain/sets/selectExercises';
import { findResumableSet } from '@/domain/sets/storedSets';
import type { Services } from '@/services/services';

import { DownloadNeededError, type TopicContent } from '../contentStore';
import type { PracticeState } from './practiceStore';

type SetRequest = Pick<ExerciseSet, 'profileId' | 'topicId' | 'difficulty' | 'assignmentId'>;

/**
 * Returns the set to resume for `request`, or a new one.
 * Throws `DownloadNeededError` when `content` has too few playable exercises.
 */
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

  const resumableSet = findResumableSet(sets, request);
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

import { type Exercise, listRequiredAudioFiles } from '../content/exercise';
import { SET_SIZE } from '../progress/attempt';
import type { TopicProgress } from '../progress/topicProgress';
import type { Random } from '../random';
import type { Difficulty } from '../subjects';
import type { RoutedExercise } from './exerciseFlow';

export function getRoutedExercise(exercises: Exercise[], exerciseId: string): RoutedExercise {
  const exercise = exercises.find(({ id }) => id === exerciseId);
  if (!exercise) throw new Error(`Unknown exerciseId "${exerciseId}"`);
  const altRoute = exercises.find(({ id }) => id === exercise.altRouteExerciseId) ?? null;
  return { exercise, altRoute };
}

/** Lists the exercises that may enter a set: their audio and that of their alternative route exist. */
export function listPlayableExercises(
  exercises: Exercise[],
  difficulty: Difficulty,
  hasAudioFile: (audioFile: string) => boolean,
): Exercise[] {
  const audibleExercises = exercises.filter((exercise) =>
    listRequiredAudioFiles(exercise).every(hasAudioFile),
  );
  const audibleIds = new Set(audibleExercises.map(({ id }) => id));
  return audibleExercises.filter(
    (exercise) =>
      !exercise.isAltRoute &&
      exercise.difficulty === difficulty &&
      (exercise.altRouteExerciseId === null || audibleIds.has(exercise.altRouteExerciseId)),
  );
}

/** Takes one exercise of each format in turn, keeping the order within a format. */
function interleaveFormats(exercises: Exercise[]): Exercise[] {
  return exercises
    .map((exercise, index) => ({
      exercise,
      round: exercises.slice(0, index).filter(({ format }) => format === exercise.format).length,
    }))
    .sort((first, second) => first.round - second.round)
    .map(({ exercise }) => exercise);
}

/** Selects unseen exercises first, then those that needed help, then the least recent. */
export function selectExercises(
  candidates: Exercise[],
  { practicedExerciseIds, helpedExerciseIds }: TopicProgress,
  random: Random,
): Exercise[] {
  const unseen = candidates.filter(({ id }) => !practicedExerciseIds.includes(id));
  const practiced = practicedExerciseIds.flatMap(
    (exerciseId) => candidates.find(({ id }) => id === exerciseId) ?? [],
  );
  const ranked = [
    ...interleaveFormats(random.shuffleItems(unseen)),
    ...practiced.filter(({ id }) => helpedExerciseIds.includes(id)),
    ...practiced.filter(({ id }) => !helpedExerciseIds.includes(id)),
  ];
  return interleaveFormats(ranked.slice(0, SET_SIZE));
}

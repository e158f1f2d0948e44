import type { RoutedExercise } from '@/domain/sets/exerciseFlow';
import type { TopicContent } from '@/stores/contentStore';

export function getRoutedExercise(
  { exercises, topic }: TopicContent,
  exerciseId: string,
): RoutedExercise {
  const exercise = exercises.find(({ id }) => id === exerciseId);
  if (!exercise) throw new Error(`Topic "${topic.id}" has no exercise "${exerciseId}"`);
  return {
    exercise,
    altRoute: exercises.find(({ id }) => id === exercise.altRouteExerciseId) ?? null,
  };
}

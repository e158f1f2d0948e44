import { defineTaskRule } from '../rule';
import { getTaskSignature } from './duplicateExercise';

const MAX_USER_COUNT = 4;

export const altRouteUse = defineTaskRule(
  'alt-route-use',
  ({ id, exercise }, { tasks, isComplete }) => {
    if (!exercise.isAltRoute) return [];
    const users = tasks.filter(({ altRouteId }) => altRouteId === id);
    if (users.length === 0 && isComplete)
      return ['No exercise uses this alternative route. Use or remove it.'];
    if (users.length > MAX_USER_COUNT)
      return [
        `${users.length} exercises share this alternative route. Keep at most ${MAX_USER_COUNT} and write another.`,
      ];
    return users
      .filter((user) => getTaskSignature(user.exercise) === getTaskSignature(exercise))
      .map((user) => `The alternative route repeats ${user.id}. Ask a simpler sub-task.`);
  },
);

import { defineTaskRule } from '../rule';
import { getTaskSignature } from './duplicateExercise';

const MAX_USER_COUNT = 4;

export const altRoute = defineTaskRule('alt-route', ({ id, altRouteId, exercise }, { tasks, isComplete }) => {
  if (altRouteId === null) {
    const userCount = tasks.filter((task) => task.altRouteId === id).length;
    if (userCount > MAX_USER_COUNT) return [`${userCount} exercises share this alternative route. Keep at most ${MAX_USER_COUNT} and write another.`];
    return userCount === 0 && isComplete ? ['No exercise uses this alternative route. Use or remove it.'] : [];
  }
  const route = tasks.find((task) => task.id === altRouteId && task.exercise.isAltRoute);
  if (!route) return isComplete ? [{ path: ['altRoute'], message: `altRoutes has no entry "${altRouteId}". Add it or correct the id.` }] : [];
  if (getTaskSignature(route.exercise) !== getTaskSignature(exercise)) return [];
  return [{ path: ['altRoute'], message: 'The alternative route repeats the exercise. Ask a simpler sub-task.' }];
});

import { defineTaskRule } from '../rule';

export const altRouteExists = defineTaskRule(
  'alt-route-exists',
  ({ altRouteId }, { tasks, isComplete }) => {
    if (altRouteId === null || !isComplete) return [];
    if (tasks.some(({ id, exercise }) => id === altRouteId && exercise.isAltRoute)) return [];
    return [
      {
        path: ['altRoute'],
        message: `altRoutes has no entry "${altRouteId}". Add it or correct the id.`,
      },
    ];
  },
);

import { defineTaskRule } from '../rule';

const STEP_FIELDS = ['help', 'solution'] as const;

export const stepCount = defineTaskRule('step-count', ({ task, exercise }) =>
  STEP_FIELDS.filter((field) => !exercise.isAltRoute && task[field].length < 2).map((field) => ({
    path: [field],
    message: `${field} has one step. Write at least two.`,
  })),
);

import { z } from 'zod';

import type { Exercise } from '../content/exercise';
import type { AttemptResult } from '../progress/attempt';

/** Where a child stands within one exercise. */
export const exerciseFlowSchema = z.object({
  /** `solved` and `explained` both show the solution path; `explained` earns no star. */
  phase: z.enum(['task', 'altRoute', 'solved', 'explained']),
  wrongAnswerCount: z.int(),
  helpStepCount: z.int(),
  altRouteHelpStepCount: z.int(),
  usedAltRoute: z.boolean(),
});
export type ExerciseFlow = z.infer<typeof exerciseFlowSchema>;

export type FlowEvent = 'helpRequested' | 'correct' | 'incorrect';

/** An exercise with its alternative route. An alternative route has none of its own. */
export interface RoutedExercise {
  exercise: Exercise;
  altRoute: Exercise | null;
}

export const INITIAL_FLOW: ExerciseFlow = {
  phase: 'task',
  wrongAnswerCount: 0,
  helpStepCount: 0,
  altRouteHelpStepCount: 0,
  usedAltRoute: false,
};

export function isFlowFinished({ phase }: ExerciseFlow): boolean {
  return phase === 'solved' || phase === 'explained';
}

function hasMoreHelp(flow: ExerciseFlow, { exercise, altRoute }: RoutedExercise): boolean {
  return flow.usedAltRoute
    ? flow.altRouteHelpStepCount < (altRoute?.helpSteps.length ?? 0)
    : flow.helpStepCount < exercise.helpSteps.length;
}

function revealHelpStep(flow: ExerciseFlow, routedExercise: RoutedExercise): ExerciseFlow {
  if (!hasMoreHelp(flow, routedExercise)) return flow;
  return flow.usedAltRoute
    ? { ...flow, altRouteHelpStepCount: flow.altRouteHelpStepCount + 1 }
    : { ...flow, helpStepCount: flow.helpStepCount + 1 };
}

function applyWrongAnswer(
  previousFlow: ExerciseFlow,
  routedExercise: RoutedExercise,
): ExerciseFlow {
  const flow = { ...previousFlow, wrongAnswerCount: previousFlow.wrongAnswerCount + 1 };
  if (flow.wrongAnswerCount === 1) return revealHelpStep(flow, routedExercise);
  if (!flow.usedAltRoute && routedExercise.altRoute) {
    return { ...flow, phase: 'altRoute', usedAltRoute: true };
  }
  if (hasMoreHelp(flow, routedExercise)) return revealHelpStep(flow, routedExercise);
  return { ...flow, phase: 'explained' };
}

export function applyFlowEvent(
  flow: ExerciseFlow,
  event: FlowEvent,
  routedExercise: RoutedExercise,
): ExerciseFlow {
  if (isFlowFinished(flow)) return flow;
  switch (event) {
    case 'helpRequested':
      return revealHelpStep(flow, routedExercise);
    case 'correct':
      return { ...flow, phase: 'solved' };
    case 'incorrect':
      return applyWrongAnswer(flow, routedExercise);
  }
}

/** `flow` must be finished. */
export function getAttemptResult(flow: ExerciseFlow): AttemptResult {
  return {
    correct: flow.phase === 'solved',
    helpStepsUsed: flow.helpStepCount + flow.altRouteHelpStepCount,
    usedAltRoute: flow.usedAltRoute,
  };
}

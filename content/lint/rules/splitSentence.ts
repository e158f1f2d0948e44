import { defineTaskRule } from '../rule';

/** In `[Erst zählen, dann rechnen.]` YAML reads two steps. */
export const splitSentence = defineTaskRule('split-sentence', ({ exercise, generatorName }) => {
  if (generatorName) return [];
  return Object.entries({ help: exercise.helpSteps, solution: exercise.solutionPath }).flatMap(
    ([field, steps]) =>
      steps.flatMap((step, index) => {
        const isSplit =
          /^[\p{Lu}\d„<].*[\p{L}\d*>]$/u.test(step) &&
          !/[.!?][*>]+$/.test(step) &&
          /^\p{Ll}/u.test(steps[index + 1] ?? '');
        if (!isSplit) return [];
        return {
          path: [field, index],
          message: `"${step}" ends in mid-sentence. Inside […], quote text that contains a comma.`,
        };
      }),
  );
});

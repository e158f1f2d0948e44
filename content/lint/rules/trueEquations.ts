import { findFalseEquations } from '../equations';
import { defineTaskRule } from '../rule';
import { splitSentences } from '../taskTexts';

/** A step may quote a mistake in order to refute it. */
const REFUTATION_PATTERN = /stimmt (also |so )?nicht|nicht stimmen|falsch|Fehler|verrechnet|wäre/;

export const trueEquations = defineTaskRule('true-equations', ({ exercise }) =>
  exercise.solutionPath.flatMap((step, index) =>
    splitSentences(step)
      .filter((sentence) => /[=<>]/.test(sentence) && !REFUTATION_PATTERN.test(sentence))
      .flatMap(findFalseEquations)
      .map((equation) => ({
        path: ['solution', index],
        message: `"${equation}" does not hold. Correct it, or say in the same sentence that it "stimmt nicht".`,
      })),
  ),
);

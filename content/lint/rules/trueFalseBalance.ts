import { listMainExercises } from '../../build/listMainExercises';
import { definePackRule } from '../rule';

/** Allows 65 to 35. */
const MAX_DIFFERENCE_SHARE = 0.3;
const ALWAYS_ALLOWED_DIFFERENCE = 2;

export const trueFalseBalance = definePackRule('true-false-balance', ({ topics }) => {
  const statements = listMainExercises(topics).filter(({ format }) => format === 'trueFalse');
  const trueCount = statements.filter(({ answer }) => answer).length;
  const falseCount = statements.length - trueCount;
  const maxDifference = Math.max(
    ALWAYS_ALLOWED_DIFFERENCE,
    MAX_DIFFERENCE_SHARE * statements.length,
  );
  if (Math.abs(trueCount - falseCount) <= maxDifference) return [];
  return [
    `${trueCount} statements are true and ${falseCount} false. Reword some so that each answer has at least 35%.`,
  ];
});

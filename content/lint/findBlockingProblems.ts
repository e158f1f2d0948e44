import type { CompiledTopic } from '../build/compileTopic';
import type { Problem } from '../source/problem';
import { runRules } from './rule';
import { altRouteExists } from './rules/altRouteExists';
import { answerKey } from './rules/answerKey';
import { gapCount } from './rules/gapCount';
import { instrumentRange } from './rules/instrumentRange';
import { pictureExists } from './rules/pictureExists';
import { uniqueId } from './rules/uniqueId';
import { validSvg } from './rules/validSvg';

/** Runs the rules whose violation makes an exercise unplayable, and therefore fails the build. */
export function findBlockingProblems(topics: CompiledTopic[]): Problem[] {
  return runRules(
    [altRouteExists, answerKey, gapCount, instrumentRange, pictureExists, uniqueId, validSvg],
    { topics },
  );
}

import path from 'node:path';

import { groupBy, sortBy, uniqBy } from 'es-toolkit';

import type { Problem } from './problem';
import { findYamlLine } from './yamlFile';

/** A faulty generator repeats its problem in every exercise. */
const MAX_PROBLEMS_PER_LINE_AND_RULE = 5;

function formatProblem({ file, line, rule, exerciseId, message }: Problem): string {
  const position = [path.relative(process.cwd(), file), line].filter(Boolean).join(':');
  return `${position} [${rule}] ${exerciseId ? `${exerciseId}: ` : ''}${message}`;
}

/** Returns one "file:line [rule] exercise: message" line per problem, in file order. */
export function formatProblems(problems: Problem[]): string {
  const locatedProblems = problems.map((problem) => ({
    ...problem,
    line: problem.line ?? (problem.path ? findYamlLine(problem.file, problem.path) : 0),
  }));
  const groups = groupBy(
    sortBy(uniqBy(locatedProblems, formatProblem), ['file', 'line']),
    ({ file, line, rule, exerciseId, message }) => [file, line, exerciseId ? rule : message].join(),
  );
  return Object.values(groups)
    .flatMap((group) => {
      const lines = group.slice(0, MAX_PROBLEMS_PER_LINE_AND_RULE).map(formatProblem);
      const omittedCount = group.length - lines.length;
      return omittedCount > 0 ? [...lines, `  and ${omittedCount} more on that line`] : lines;
    })
    .join('\n');
}

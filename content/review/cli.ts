import { groupBy } from 'es-toolkit';

import { type CompiledTopic, compileTopicsOrThrow } from '../build/compileTopic';
import { runCommand, UsageError } from '../source/runCommand';
import { readTextFile } from '../source/yamlFile';
import { ANSWER_INSTRUCTIONS, type AnswerCheck, checkAnswers } from './checkAnswers';
import { describeQuestion, describeSolution } from './describeExercise';
import { listReviewItems, selectReviewSample } from './reviewItems';

const MAX_LISTED_CODES = 50;

function formatEntry(heading: string, lines: string[]): string {
  return `${heading} ${lines.join('\n  ')}`;
}

function formatCodes(heading: string, codes: string[]): string[] {
  return codes.length > 0
    ? [`${heading} (${codes.length}): ${codes.slice(0, MAX_LISTED_CODES).join(' ')}`]
    : [];
}

function formatQuestions(topics: CompiledTopic[]): string {
  const itemsByTopic = groupBy(
    selectReviewSample(listReviewItems(topics)),
    ({ exercise }) => exercise.topicId,
  );
  const entries = Object.entries(itemsByTopic).flatMap(([topicId, items]) => [
    `\n# ${topicId}`,
    ...items.map(({ code, exercise, clips }) =>
      formatEntry(code, describeQuestion(exercise, clips)),
    ),
  ]);
  return [ANSWER_INSTRUCTIONS, ...entries].join('\n');
}

function formatAnswerCheck({
  disagreements,
  unknownCodes,
  unansweredCodes,
  sampleSize,
}: AnswerCheck): string {
  return [
    ...disagreements.map(({ item: { code, exercise, clips }, answer }) =>
      formatEntry(`${code} ${exercise.id}`, [
        ...describeQuestion(exercise, clips),
        `answered: ${answer}`,
        ...describeSolution(exercise),
      ]),
    ),
    ...formatCodes('Unknown codes', unknownCodes),
    ...formatCodes('Unanswered', unansweredCodes),
    `Answered ${sampleSize - unansweredCodes.length} of ${sampleSize} tasks, ${disagreements.length} disagreements`,
  ].join('\n');
}

function formatExercises(topics: CompiledTopic[], idFilter = ''): string {
  const entries = topics.flatMap(({ tasks, clips }) =>
    tasks
      .filter(({ exercise }) => exercise.id.includes(idFilter))
      .map(({ exercise, altRouteId }) =>
        formatEntry(exercise.id, [
          ...describeQuestion(exercise, clips),
          ...describeSolution(exercise),
          ...(altRouteId ? [`altRoute: ${altRouteId}`] : []),
        ]),
      ),
  );
  return entries.join('\n');
}

void runCommand(([action, topicsPath, argument]) => {
  if (action === 'export' && topicsPath) {
    console.log(formatQuestions(compileTopicsOrThrow(topicsPath)));
  } else if (action === 'show' && topicsPath) {
    console.log(formatExercises(compileTopicsOrThrow(topicsPath), argument));
  } else if (action === 'check' && topicsPath && argument) {
    const check = checkAnswers(
      listReviewItems(compileTopicsOrThrow(topicsPath)),
      readTextFile(argument),
    );
    console.log(formatAnswerCheck(check));
    if (check.disagreements.length + check.unansweredCodes.length > 0) process.exitCode = 1;
  } else {
    throw new UsageError(
      'npm run content:review -- export <path> | check <path> <answers file> | show <path> [part of an id]',
    );
  }
});

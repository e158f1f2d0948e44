import { type Exercise, listItems } from '@/domain/content/exercise';

import { getPlainText } from '../../build/text';
import type { Finding } from '../../source/problem';
import type { LintRule } from '../rule';

/** Describes what the child is asked, ignoring the order of items, the help and the solution path. */
export function getTaskSignature(exercise: Exercise): string {
  const { format, figure, listenAudioFile, answer } = exercise;
  // The cards of an arrangement are the whole task, however its prompt is worded.
  const isArrangement = format === 'dragOrder' || format === 'matchPairs' || format === 'sorting';
  const isAnswerUnordered =
    format === 'multipleChoice' || format === 'matchPairs' || format === 'sorting';
  return JSON.stringify([
    format,
    isArrangement ? '' : [getPlainText(exercise.prompt), exercise.audioFile],
    'text' in exercise && exercise.text,
    'equation' in exercise && exercise.equation,
    figure,
    listenAudioFile,
    listItems(exercise)
      .map((item) => JSON.stringify([item.value, item.text, item.figure, item.listenAudioFile]))
      .sort(),
    isAnswerUnordered ? [...answer].sort() : answer,
  ]);
}

export const duplicateExercise: LintRule = {
  name: 'duplicate-exercise',
  check({ topics }) {
    const firstIds = new Map<string, string>();
    const findings: Finding[] = [];
    for (const { topic, tasks } of topics) {
      for (const { exercise, location } of tasks.filter((task) => !task.exercise.isAltRoute)) {
        const signature = `${topic.subject} ${topic.grade} ${getTaskSignature(exercise)}`;
        const firstId = firstIds.get(signature);
        if (firstId)
          findings.push({
            ...location,
            message: `The exercise repeats ${firstId}. Ask something else.`,
          });
        else firstIds.set(signature, exercise.id);
      }
    }
    return findings;
  },
};

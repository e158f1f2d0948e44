import { DIFFICULTIES } from '@/domain/subjects';

import { listMainExercises } from '../../build/listMainExercises';
import { defineTopicRule } from '../rule';

export const topicSize = defineTopicRule('topic-size', (compiledTopic) => {
  const { file, topic, isComplete } = compiledTopic;
  if (!isComplete) return [];
  const minCount = topic.subject === 'mathematics' ? 20 : 8;
  const exercises = listMainExercises([compiledTopic]);
  return DIFFICULTIES.flatMap((difficulty) => {
    const count = exercises.filter((exercise) => exercise.difficulty === difficulty).length;
    if (count >= minCount) return [];
    return {
      file,
      line: 1,
      message: `Difficulty ${difficulty} has ${count} of ${minCount} exercises. Add ${minCount - count}.`,
    };
  });
});

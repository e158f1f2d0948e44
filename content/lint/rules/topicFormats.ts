import { listMainExercises } from '../../build/listMainExercises';
import { defineTopicRule } from '../rule';

const MIN_FORMAT_COUNT = 4;

export const topicFormats = defineTopicRule('topic-formats', (topic) => {
  const formatCount = new Set(listMainExercises([topic]).map(({ format }) => format)).size;
  if (!topic.isComplete || formatCount >= MIN_FORMAT_COUNT) return [];
  return [
    {
      file: topic.file,
      line: 1,
      message: `The topic uses ${formatCount} formats. Use at least ${MIN_FORMAT_COUNT}.`,
    },
  ];
});

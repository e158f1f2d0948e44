import { SET_SIZE } from '@/domain/progress/attempt';

import { isPlayableWithoutSpeech } from '../../build/exerciseAssets';
import { defineTopicRule } from '../rule';

export const playableWithoutSpeech = defineTopicRule('playable-without-speech', (compiledTopic) => {
  const { file, topic, isComplete } = compiledTopic;
  const isListeningCourse = topic.subject === 'english' && topic.grade <= 2;
  if (
    !isComplete ||
    topic.tier !== 'free' ||
    isListeningCourse ||
    isPlayableWithoutSpeech(compiledTopic)
  )
    return [];
  const message = `A free topic must work before any download. Keep ${SET_SIZE} exercises per difficulty, and their alternative routes, free of spoken listen text.`;
  return [{ file, line: 1, message }];
});

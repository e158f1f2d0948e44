import { memoize } from 'es-toolkit/function/memoize';

import { listRequiredAudioFiles } from '@/domain/content/exercise';
import { type Pack, packSchema } from '@/domain/content/pack';
import type { TopicContent } from '@/stores/contentStore';

/** The bundler serves dev/public, where `content` links to content/dist. */
const CONTENT_URL = '/content';

/** A full pack holds every topic of its subject and grade. */
export const fetchFullPack = memoize(async (subjectAndGrade: string): Promise<Pack> => {
  const response = await fetch(`${CONTENT_URL}/${subjectAndGrade}-full/pack.json`);
  if (!response.headers.get('content-type')?.includes('json')) {
    throw new Error(
      `content/dist has no pack "${subjectAndGrade}-full". Run npm run content:build.`,
    );
  }
  return packSchema.parse(await response.json());
});

/** `showsSpeakers` shows the speaker of every speech clip, although content/dist has only tones. */
export async function fetchTopicContent(
  topicId: string,
  showsSpeakers: boolean,
): Promise<TopicContent> {
  const pack = await fetchFullPack(topicId.split('-', 2).join('-'));
  const topic = pack.topics.find(({ id }) => id === topicId);
  if (!topic) throw new Error(`Pack "${pack.id}" has no topic "${topicId}"`);
  const exercises = pack.exercises.filter((exercise) => exercise.topicId === topicId);
  const requiredFiles = new Set(exercises.flatMap(listRequiredAudioFiles));
  return {
    topic: { ...topic, isPlayableWithoutSpeech: true },
    exercises,
    pictures: pack.pictures,
    getAudioSource: (audioFile) =>
      showsSpeakers || requiredFiles.has(audioFile)
        ? { uri: `${CONTENT_URL}/${pack.id}/audio/${audioFile}` }
        : null,
  };
}

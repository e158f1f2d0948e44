import { memoize } from 'es-toolkit/function/memoize';

import { createExercise, createItems, createTopic } from './factories';

const PICTURES = { abacus: '<svg viewBox="0 0 32 32"><rect width="32" height="32"/></svg>' };

const TEST_TOPICS = [
  createTopic({ id: 'mathematics-1-zahlen', title: 'Zahlen bis 10' }),
  createTopic({ id: 'mathematics-2-plus', prerequisiteIds: ['mathematics-1-zahlen'] }),
  createTopic({ id: 'mathematics-2-minus', title: 'Minus bis 100', order: 2 }),
  createTopic({ id: 'mathematics-2-uhr', title: 'Die Uhr', order: 3, tier: 'full' }),
  createTopic({ id: 'german-2-nomen', title: 'Nomen und Artikel' }),
  createTopic({ id: 'english-2-body', title: 'My body', isPlayableWithoutSpeech: false }),
];

/** Six exercises per difficulty whose key is "12", sharing an alternative route whose key is "3". */
function createTopicExercises(topicId) {
  const altRoute = createExercise({
    id: `${topicId}.alt`,
    topicId,
    isAltRoute: true,
    prompt: 'Wie viel fehlt von 7 bis 10?',
    options: createItems('3', '4'),
    answer: '3',
    helpSteps: ['Zähle von 7 weiter.'],
  });
  const exercises = Array.from({ length: 18 }, (_, index) =>
    createExercise({
      id: `${topicId}.exercise-${index + 1}`,
      topicId,
      difficulty: Math.floor(index / 6) + 1,
      altRouteExerciseId: altRoute.id,
    }),
  );
  return [...exercises, altRoute];
}

export function createTestPack(packId) {
  const [subject, grade, tier] = packId.split('-');
  const topics = TEST_TOPICS.filter((topic) =>
    [packId, `${subject}-${grade}-free`].includes(topic.packId),
  );
  return {
    formatVersion: 1,
    id: packId,
    subject,
    grade: Number(grade),
    tier,
    topics,
    exercises: topics.flatMap(({ id }) => createTopicExercises(id)),
    pictures: PICTURES,
  };
}

export const testBundledContent = {
  readCatalog: async () => ({ topics: TEST_TOPICS, pictures: PICTURES }),
  openPack: memoize(async (packId) => ({
    packJson: JSON.stringify(createTestPack(packId)),
    getAudioSource: () => null,
  })),
};

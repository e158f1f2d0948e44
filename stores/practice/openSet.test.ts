import { createProfileSettings, createProgress, TOPIC_ID } from '@/test/factories';
import { playEvents } from '@/test/playSet';
import { createTestServices, startStores } from '@/test/testServices';

import { DownloadNeededError } from '../contentStore';
import { openSet } from './openSet';

/** Plays `events`, then reopens the set from a pack without its exercise at `removedIndex`. */
async function reopenAfterUpdate(events, removedIndex) {
  const services = createTestServices();
  const stores = await startStores(services);
  const { id: profileId } = await stores.profiles.addProfile(createProfileSettings());
  const set = await playEvents({ stores, services }, { profileId }, events);
  const removedId = set.exerciseIds[removedIndex];
  const content = await stores.content.loadTopic(TOPIC_ID);
  const reopenedSet = openSet(
    { profileId, topicId: TOPIC_ID, difficulty: 1, assignmentId: null },
    { ...content, exercises: content.exercises.filter(({ id }) => id !== removedId) },
    stores.profiles.getPracticeStore(profileId).getState(),
    services,
  );
  return { reopenedSet, removedId };
}

describe('after a pack update', () => {
  const EVENTS = ['correct', 'correct', 'helpRequested'];

  test('keeps the exercise and help step when a later exercise is gone', async () => {
    const { reopenedSet } = await reopenAfterUpdate(EVENTS, 4);
    expect(reopenedSet).toMatchObject({ exerciseIndex: 2, flow: { helpStepCount: 1 } });
  });

  test('replaces a removed exercise with one that is not in the set', async () => {
    const { reopenedSet, removedId } = await reopenAfterUpdate(EVENTS, 4);
    expect(new Set([...reopenedSet.exerciseIds, removedId]).size).toBe(6);
  });

  test('starts the replacement of the current exercise without help', async () => {
    const { reopenedSet } = await reopenAfterUpdate(EVENTS, 2);
    expect(reopenedSet).toMatchObject({ exerciseIndex: 2, flow: { helpStepCount: 0 } });
  });

  test('skips the solution path of a removed exercise', async () => {
    const { reopenedSet } = await reopenAfterUpdate(['correct', 'correct'], 1);
    expect(reopenedSet).toMatchObject({ exerciseIndex: 2, flow: { phase: 'task' } });
  });
});

test('asks for a download when missing audio leaves fewer than 5 exercises', async () => {
  const services = createTestServices();
  const content = await (await startStores(services)).content.loadTopic(TOPIC_ID);
  const exercises = content.exercises.map((exercise, index) =>
    index < 2 ? { ...exercise, listenAudioFile: 'missing.mp3' } : exercise,
  );
  const request = { profileId: 'profile-1', topicId: TOPIC_ID, difficulty: 1, assignmentId: null };

  expect(() =>
    openSet(request, { ...content, exercises }, { sets: [], progress: createProgress() }, services),
  ).toThrow(DownloadNeededError);
});

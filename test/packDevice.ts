import { TOPIC_ID } from './factories';
import { createPackServer, TEST_AUDIO_FILE } from './testPacks';
import { createTestServices, startStores } from './testServices';

export const FREE_PACK_ID = 'mathematics-2-free';
export const FULL_PACK_ID = 'mathematics-2-full';
export const FULL_TOPIC_ID = 'mathematics-2-uhr';

/** A device whose server has published version 1 of `packIds`. */
export async function createPackDevice(packIds, serviceOverrides = {}) {
  const server = createPackServer();
  packIds.forEach((packId) => server.publishPack(packId));
  const services = createTestServices({ ...server.services, ...serviceOverrides });
  return { server, services, storage: services.packStorage, stores: await startStores(services) };
}

/** The text names the pack and version that the topic is read from. Null means the bundled pack. */
export async function readAudioText(stores, topicId = TOPIC_ID) {
  const { getAudioSource } = await stores.content.loadTopic(topicId);
  return getAudioSource(TEST_AUDIO_FILE)?.uri ?? null;
}

/** Stops the next download at 50%. Resolves then to its request and a way to complete it. */
export function pauseNextDownload({ server, storage }) {
  return new Promise((resolvePaused) => {
    storage.downloadFile.mockImplementationOnce(async (fileName, request) => {
      const bytes = await server.readUrl(request.url);
      storage.entries.set(fileName, bytes.slice(0, bytes.length / 2));
      request.onProgress(bytes.length / 2);
      await new Promise((complete, fail) => {
        request.signal.addEventListener('abort', () => fail(new Error('Aborted')));
        resolvePaused({ request, complete, fail });
      });
      storage.entries.set(fileName, bytes);
    });
  });
}

export function assignTopics({ classLinks }, topicIds, profileId = 'profile-1') {
  const assignments = topicIds.map((topicId) => ({
    id: `assignment-${topicId}`,
    topicId,
    difficulty: 1,
    dueAt: '2027-01-15T22:59:59.000Z',
  }));
  const link = { membershipId: 'membership-1', profileId, className: '2b', pseudonymNumber: 1 };
  return classLinks.update((state) => ({ ...state, links: [{ ...link, assignments }] }));
}

import { createProfileSettings, TOPIC_ID } from '@/test/factories';
import { assignTopics, createPackDevice, FREE_PACK_ID, FULL_TOPIC_ID } from '@/test/packDevice';

import { DownloadNeededError } from '../contentStore';
import {
  downloadAssignedTopics,
  loadAssignedTopic,
  loadPreviewTopic,
  removeUnassignedTopics,
} from './topicPacks';

const LISTENING_TOPIC_ID = 'english-2-body';
const TOPIC_IDS = [TOPIC_ID, FULL_TOPIC_ID, LISTENING_TOPIC_ID];

test('downloads only the assigned topics that are not on the device', async () => {
  const { stores } = await createPackDevice(TOPIC_IDS);
  await assignTopics(stores, [...TOPIC_IDS, 'music-2-unknown']);
  await downloadAssignedTopics(stores);
  expect(Object.keys(stores.activePacks.getState())).toEqual([FULL_TOPIC_ID, LISTENING_TOPIC_ID]);
});

test.each([
  [true, [TOPIC_ID]],
  [false, []],
])('with readAloud %s, a bundled assigned topic downloads %j', async (readAloud, expected) => {
  const { stores } = await createPackDevice(TOPIC_IDS);
  const profile = await stores.profiles.addProfile(createProfileSettings({ readAloud }));
  await assignTopics(stores, [TOPIC_ID], profile.id);
  await downloadAssignedTopics(stores);
  expect(Object.keys(stores.activePacks.getState())).toEqual(expected);
});

test('removes only the topics that are no longer assigned', async () => {
  const { stores } = await createPackDevice([FREE_PACK_ID, ...TOPIC_IDS]);
  await stores.downloads.downloadPack(FREE_PACK_ID);
  await assignTopics(stores, TOPIC_IDS);
  await downloadAssignedTopics(stores);
  await assignTopics(stores, [FULL_TOPIC_ID]);
  await removeUnassignedTopics(stores);
  expect(Object.keys(stores.activePacks.getState())).toEqual([FREE_PACK_ID, FULL_TOPIC_ID]);
});

test('downloads a missing assigned topic when it is opened', async () => {
  const { stores } = await createPackDevice(TOPIC_IDS);
  const { exercises } = await loadAssignedTopic(stores, FULL_TOPIC_ID);
  expect(exercises).toHaveLength(19);
});

test('reports a needed download when the server is unreachable', async () => {
  const { stores } = await createPackDevice([]);
  await expect(loadAssignedTopic(stores, FULL_TOPIC_ID)).rejects.toThrow(DownloadNeededError);
});

test("downloads a preview with the teacher's token", async () => {
  const { storage, stores } = await createPackDevice(TOPIC_IDS);
  await stores.teacherSession.saveSession({
    token: 'token-2',
    account: { id: 't', familyId: null },
  });
  await loadPreviewTopic(stores, FULL_TOPIC_ID);
  expect(storage.downloadFile.mock.lastCall[1].headers).toEqual({
    Authorization: 'Bearer token-2',
  });
});

test('previews a bundled topic when the server is unreachable', async () => {
  const { stores } = await createPackDevice([]);
  const { exercises } = await loadPreviewTopic(stores, TOPIC_ID);
  expect(exercises).toHaveLength(19);
});

import { createTopic, TOPIC_ID } from '@/test/factories';

import { getActiveTier } from '../entitlement';
import { getTopicAccess, listPlayablePacks } from './topicAccess';

const FULL_PACK = { full: { id: 'full', topicIds: [TOPIC_ID], hasSpeech: true } };
const SILENT_PACK = { silent: { id: 'silent', topicIds: [TOPIC_ID], hasSpeech: false } };
const OTHER_PACK = { other: { id: 'other', topicIds: ['mathematics-2-minus'], hasSpeech: true } };

test.each([
  ['a bundled topic', {}, 'free', {}, 'playable'],
  [
    'a listening topic without speech',
    { isPlayableWithoutSpeech: false },
    'free',
    {},
    'downloadNeeded',
  ],
  [
    'a listening topic with speech',
    { isPlayableWithoutSpeech: false },
    'free',
    FULL_PACK,
    'playable',
  ],
  [
    'a listening topic whose pack has no speech',
    { isPlayableWithoutSpeech: false },
    'free',
    SILENT_PACK,
    'downloadNeeded',
  ],
  ['a downloaded full topic on the free tier', { tier: 'full' }, 'free', FULL_PACK, 'locked'],
  ['a full topic that no pack holds', { tier: 'full' }, 'full', OTHER_PACK, 'downloadNeeded'],
  ['a downloaded full topic on the full tier', { tier: 'full' }, 'full', FULL_PACK, 'playable'],
])('reports the access to %s', (_, topicFields, tier, activeVersions, access) => {
  expect(getTopicAccess(createTopic(topicFields), tier, activeVersions)).toBe(access);
});

test('prefers the pack with speech', () => {
  const packs = listPlayablePacks(createTopic(), { ...SILENT_PACK, ...FULL_PACK });
  expect(packs.map(({ id }) => id)).toEqual(['full', 'silent']);
});

test('falls back to the free tier at the expiry', () => {
  const expiresAt = '2027-01-11T10:00:00.000Z';
  expect(getActiveTier({ tier: 'full', expiresAt }, new Date(expiresAt))).toBe('free');
});

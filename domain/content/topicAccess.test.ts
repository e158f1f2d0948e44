import { createTopic } from '@/test/factories';

import { getActiveTier } from '../entitlement';
import { findActivePack, getTopicAccess } from './topicAccess';

const FULL_PACK = { 'mathematics-2-full': 3 };
const FREE_PACK = { 'mathematics-2-free': 1 };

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
    FREE_PACK,
    'playable',
  ],
  ['a downloaded full topic on the free tier', { tier: 'full' }, 'free', FULL_PACK, 'locked'],
  ['a full topic with only the free pack', { tier: 'full' }, 'full', FREE_PACK, 'downloadNeeded'],
  ['a downloaded full topic on the full tier', { tier: 'full' }, 'full', FULL_PACK, 'playable'],
])('reports the access to %s', (_, topicFields, tier, activeVersions, access) => {
  expect(getTopicAccess(createTopic(topicFields), tier, activeVersions)).toBe(access);
});

test('reads a free topic from the full pack when both are active', () => {
  expect(findActivePack(createTopic(), { ...FREE_PACK, ...FULL_PACK })).toEqual({
    packId: 'mathematics-2-full',
    version: 3,
  });
});

test('falls back to the free tier at the expiry', () => {
  const expiresAt = '2027-01-11T10:00:00.000Z';
  expect(getActiveTier({ tier: 'full', expiresAt }, new Date(expiresAt))).toBe('free');
});

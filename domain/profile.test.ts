import { range } from 'es-toolkit/math/range';

import { createDefaultSettings } from './profile';
import { createRandom } from './random';

test('suggests mostly distinct pseudonyms to the first children of 26 families', () => {
  const pseudonyms = range(26).map(
    (index) => createDefaultSettings([], createRandom(`family-${index}`)).pseudonym,
  );
  expect(new Set(pseudonyms).size).toBeGreaterThan(20);
});

test('suggests an animal that no sibling has', () => {
  const siblings = [
    { pseudonym: 'swift-fox', avatarId: 'fox' },
    { pseudonym: 'sunny-dolphin', avatarId: 'dolphin' },
  ];
  expect(createDefaultSettings(siblings, createRandom('seed'))).toMatchObject({
    pseudonym: 'swift-panda',
    avatarId: 'panda',
  });
});

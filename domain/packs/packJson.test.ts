import { createTestPack } from '@/test/testContent';

import { parsePackTopic } from './packJson';

const PACK = createTestPack('mathematics-2-free');
const INVALID_EXERCISE = { topicId: 'mathematics-2-minus' };
const PACK_JSON = JSON.stringify({ ...PACK, exercises: [...PACK.exercises, INVALID_EXERCISE] });

test('opens a topic without validating the exercises of other topics', () => {
  expect(parsePackTopic(PACK_JSON, 'mathematics-2-plus').exercises).toHaveLength(19);
});

test('rejects an invalid exercise of the opened topic', () => {
  expect(() => parsePackTopic(PACK_JSON, 'mathematics-2-minus')).toThrow('format');
});

import { createExercise, TOPIC_ID } from '@/test/factories';

import { createPreviewSet } from './previewSet';

const candidates = ['a', 'b', 'c', 'd', 'e'].map((id) => createExercise({ id }));
const options = { topicId: TOPIC_ID, difficulty: 1, firstExerciseId: 'd' };

test('starts with firstExerciseId', () => {
  expect(createPreviewSet('set-1', candidates, options).exerciseIds[0]).toBe('d');
});

test('does not repeat the first exercise', () => {
  const { exerciseIds } = createPreviewSet('set-1', candidates, options);
  expect([...exerciseIds].sort()).toEqual(['a', 'b', 'c', 'd', 'e']);
});

test('returns null with fewer than 5 candidates', () => {
  expect(createPreviewSet('set-1', candidates.slice(1), options)).toBeNull();
});

import { findPicture } from './pictures';

test('removes the shadow filter of a Fluent icon', () => {
  expect(findPicture('teacher-medium')).not.toContain('filter');
});

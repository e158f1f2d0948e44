import { findGroundRowIndex } from './findGroundRowIndex';

test.each([
  [['rabbit', 'cat'], 0],
  [['sunflower', 'tulip'], 0],
  [['sun', 'tulip'], 1],
  [['balloon', 'kite'], 1],
])('starts the ground of the rows %j at index %i', (pictures, expected) => {
  const rows = pictures.map((picture) => [null, { picture, label: picture }]);
  expect(findGroundRowIndex(rows)).toBe(expected);
});

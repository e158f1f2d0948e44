import { classifyWindow } from './playerWindow';

test.each([
  [320, 568, 1],
  [448, 998, 1],
  [820, 1180, 1.5],
  [1180, 820, 1.4],
  [1024, 768, 1.2],
  [2560, 1600, 1.7],
])('scales a window of %i by %i by %d', (width, height, expected) => {
  expect(classifyWindow({ width, height }).scale).toBe(expected);
});

test.each([
  [1180, 820, true],
  [820, 1180, false],
  [700, 600, false],
])('sets isSideBySide for a window of %i by %i to %s', (width, height, expected) => {
  expect(classifyWindow({ width, height }).isSideBySide).toBe(expected);
});

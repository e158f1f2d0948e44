import { toPercent } from './progress';

test.each([
  [0.754, 75],
  [1.2, 100],
  [-0.1, 0],
  [NaN, 0],
])('converts the ratio %d to %d percent', (ratio, expected) => {
  expect(toPercent(ratio)).toBe(expected);
});

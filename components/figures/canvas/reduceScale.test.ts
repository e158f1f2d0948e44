import { reduceScale } from './reduceScale';

const OPTIONS = { canvasHeight: 200, heightReduction: 500, targetSizes: [] };

test('saves exactly the requested height', () => {
  expect(reduceScale(1.25, { ...OPTIONS, heightReduction: 50 })).toBe(1);
});

test('stops at the smallest legible scale', () => {
  expect(reduceScale(1.25, OPTIONS)).toBe(0.7);
});

test("stops at the figure's own smallest legible scale", () => {
  expect(reduceScale(1.25, { ...OPTIONS, minLegibleScale: 0.5 })).toBe(0.5);
});

test('stops earlier in an enlarged theme', () => {
  expect(reduceScale(2, { ...OPTIONS, themeScale: 2 })).toBe(1.4);
});

test('keeps the smallest region at 44 points', () => {
  expect(reduceScale(1.25, { ...OPTIONS, targetSizes: [{ width: 100, height: 50 }] })).toBe(0.88);
});

test('never enlarges a figure that is below the limits already', () => {
  expect(reduceScale(0.5, OPTIONS)).toBe(0.5);
});

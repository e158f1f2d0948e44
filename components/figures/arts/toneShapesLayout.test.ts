import { parseNotation } from '@/domain/content/notes';

import { getCenter } from '../canvas/geometry';
import { layOutToneShapes } from './toneShapesLayout';

function listShapeBoxes(notation) {
  return layOutToneShapes(parseNotation(notation), false).tones.map(({ shapeBox }) => shapeBox);
}

test('draws a half note twice as long as a quarter', () => {
  expect(listShapeBoxes('x x/2').map(({ width }) => width)).toEqual([52, 104]);
});

test('keeps a dynamic until the next one', () => {
  expect(listShapeBoxes('x x!f x x!p').map(({ height }) => height)).toEqual([15, 28, 28, 7]);
});

test.each([
  ['C6', 30],
  ['C3', 114],
])('draws a single %s at y = %d', (notation, expected) => {
  expect(getCenter(listShapeBoxes(notation)[0]).y).toBe(expected);
});

test('widens the tap target of a short tone', () => {
  expect(layOutToneShapes(parseNotation('x/16'), true).tones[0].box.width).toBe(56);
});

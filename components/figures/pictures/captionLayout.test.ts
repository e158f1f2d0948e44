import { areBoxesOverlapping } from '../canvas/geometry';
import { layOutCaptions } from './captionLayout';

const CANVAS_SIZE = { width: 300, height: 200 };

function buildCaption(x, y) {
  return { text: 'Wurzel', anchor: { x, y } };
}

test('keeps a caption in the corner inside the canvas', () => {
  const [{ box }] = layOutCaptions([buildCaption(0, 200)], CANVAS_SIZE, []);

  expect(box).toMatchObject({ x: 1, y: 171, height: 23 });
});

test('separates the captions of neighbouring anchors', () => {
  const [first, second] = layOutCaptions(
    [buildCaption(140, 100), buildCaption(160, 100)],
    CANVAS_SIZE,
    [],
  );

  expect(areBoxesOverlapping(first.box, second.box)).toBe(false);
});

test('leaves an obstacle uncovered', () => {
  const obstacle = { x: 130, y: 90, width: 40, height: 40 };

  const [{ box }] = layOutCaptions([buildCaption(150, 100)], CANVAS_SIZE, [obstacle]);

  expect(areBoxesOverlapping(box, obstacle)).toBe(false);
});

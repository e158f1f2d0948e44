import { getOverlapArea } from '../canvas/geometry';
import { layOutCaptions } from './captionLayout';

const CANVAS_SIZE = { width: 300, height: 200 };

function buildCaption(x, y, otherRegionBoxes = []) {
  return { text: 'Wurzel', anchor: { x, y }, otherRegionBoxes };
}

test('keeps a caption in the corner inside the canvas', () => {
  const [{ box }] = layOutCaptions([buildCaption(0, 200)], CANVAS_SIZE);

  expect(box).toMatchObject({ x: 1, y: 169, height: 23 });
});

test('separates the captions of neighbouring anchors', () => {
  const [first, second] = layOutCaptions(
    [buildCaption(140, 100), buildCaption(160, 100)],
    CANVAS_SIZE,
  );

  expect(getOverlapArea(first.box, second.box)).toBe(0);
});

test('places the caption of a thin layer beside its anchor and not on the adjacent layers', () => {
  const adjacentLayers = [0, 115].map((y) => ({ x: 0, y, width: 300, height: 85 }));

  const [{ box }] = layOutCaptions([buildCaption(150, 100, adjacentLayers)], CANVAS_SIZE);

  expect(box).toMatchObject({ x: 158, y: 88.5 });
});

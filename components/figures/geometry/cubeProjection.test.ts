import { listCubesInPaintOrder, projectCorner } from './cubeProjection';

test('paints the back row before the front row', () => {
  expect(listCubesInPaintOrder([[2], [1]]).map(({ row }) => row)).toEqual([0, 0, 1]);
});

test('paints a tower before its right neighbour', () => {
  expect(listCubesInPaintOrder([[2, 1]]).map(({ column }) => column)).toEqual([0, 0, 1]);
});

test('paints a tower from the bottom up', () => {
  expect(listCubesInPaintOrder([[0, 3]]).map(({ level }) => level)).toEqual([0, 1, 2]);
});

test('projects the corners of a space diagonal to different points', () => {
  expect(projectCorner(1, 1, 1)).not.toEqual(projectCorner(0, 0, 0));
});

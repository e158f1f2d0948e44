import fc from 'fast-check';

import {
  getFiveStructureOffset,
  layOutGrid,
  layOutRows,
  layOutRowsToFit,
  separateIntervals,
  stackIntervals,
} from './layout';

function buildIntervals(centers) {
  return centers.map((centerX) => ({ centerX, width: 56 }));
}

test('adds a gap after every fifth item', () => {
  expect([4, 5, 9, 10].map((index) => getFiveStructureOffset(index, 10, 3))).toEqual([
    40, 53, 93, 106,
  ]);
});

test('starts a new grid row after columnCount items', () => {
  const { cells } = layOutGrid(['a', 'b', 'c'], 2, { width: 10, height: 20 });

  expect(cells[2].box).toEqual({ x: 0, y: 20, width: 10, height: 20 });
});

test('centres a wrapped row', () => {
  const { cells } = layOutRows(Array(3).fill({ width: 40, height: 10 }), 100, 10);

  expect(cells[2].box).toEqual({ x: 25, y: 20, width: 40, height: 10 });
});

test('wraps six wide items into the two columns that draw largest', () => {
  const layout = layOutRowsToFit(Array(6).fill({ width: 240, height: 100 }), 0);

  expect(layout).toMatchObject({ width: 480, height: 300 });
});

test('leaves disjoint intervals in place', () => {
  expect(separateIntervals(buildIntervals([200, 100]), 300)).toEqual(buildIntervals([200, 100]));
});

test('moves two overlapping intervals apart by the same distance', () => {
  expect(separateIntervals(buildIntervals([140, 160]), 300)).toEqual(buildIntervals([122, 178]));
});

test('keeps separated intervals within totalWidth', () => {
  expect(separateIntervals(buildIntervals([290, 300]), 300)).toEqual(buildIntervals([216, 272]));
});

test('separates any four intervals', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(300), { minLength: 4, maxLength: 4 }), (centers) => {
      const separated = separateIntervals(buildIntervals(centers), 300);

      expect(stackIntervals(separated).map(({ level }) => level)).toEqual([0, 0, 0, 0]);
    }),
  );
});

test('stacks an interval above the one that it overlaps', () => {
  expect(stackIntervals(buildIntervals([0, 40, 80])).map(({ level }) => level)).toEqual([0, 1, 0]);
});

import { range } from 'es-toolkit/math/range';

import { layOutNumberLine } from './numberLineLayout';

function buildLayout(overrides, { isTappable = false } = {}) {
  const figure = {
    type: 'numberLine',
    min: 0,
    max: 10,
    tickStep: 1,
    labeledValues: [0, 10],
    ...overrides,
  };
  return layOutNumberLine(figure, 300, isTappable);
}

test('places values to scale', () => {
  const { labels } = buildLayout({ labeledValues: [0, 5, 10] });

  expect(labels.map(({ x }) => x)).toEqual([17, 150, 283]);
});

test('lengthens every fifth tick', () => {
  const { ticks } = buildLayout({ min: 3, max: 10, labeledValues: [] });

  expect(ticks.map(({ length }) => length)).toEqual([10, 10, 17, 10, 10, 10, 10, 17]);
});

test('keeps the last tick of a decimal step', () => {
  expect(buildLayout({ max: 0.3, tickStep: 0.1, labeledValues: [] }).ticks).toHaveLength(4);
});

test('formats labels in German notation', () => {
  const { labels } = buildLayout({ tickStep: undefined, labeledValues: [2.5, 1000, 1000000] });

  expect(labels.map(({ text }) => text)).toEqual(['2,5', '1000', '1 000 000']);
});

test('staggers 21 labels over two levels', () => {
  const { labels } = buildLayout({ max: 20, labeledValues: range(21) });

  expect(new Set(labels.map(({ y }) => y)).size).toBe(2);
});

test('rotates 11 six-digit labels', () => {
  const { labels } = buildLayout({
    max: 1000000,
    tickStep: 100000,
    labeledValues: range(0, 1000001, 100000),
  });

  expect(labels.map(({ isRotated }) => isRotated)).toEqual(Array(11).fill(true));
});

test('leaves room for a short jump on an empty number line', () => {
  const { jumps } = buildLayout({
    tickStep: undefined,
    labeledValues: [],
    jumps: [
      { from: 0, to: 1, label: '+ 1' },
      { from: 1, to: 501, label: '+ 500' },
    ],
  });

  expect(jumps[0].toX - jumps[0].fromX).toBeGreaterThan(60);
});

test('draws a jump above the jumps that it spans', () => {
  const { jumps } = buildLayout({
    jumps: [
      { from: 0, to: 10, label: '+ 10' },
      { from: 10, to: 8, label: '− 2' },
    ],
  });

  expect(jumps).toMatchObject([
    { label: '− 2', height: 24 },
    { label: '+ 10', height: 62 },
  ]);
});

test('gives tappable markers a target of 56 units', () => {
  const { markers } = buildLayout({ markers: [{ value: 5, label: 'A' }] }, { isTappable: true });

  expect(markers[0].box).toEqual({ x: 122, y: 0, width: 56, height: 56 });
});

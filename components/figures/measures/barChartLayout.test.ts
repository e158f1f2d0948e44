import { getOverlapArea } from '../canvas/geometry';
import { layOutBarChart } from './barChartLayout';

function buildLayout(values, { axisStep = 2, label = 'Hund' } = {}) {
  return layOutBarChart(
    { type: 'barChart', axisStep, bars: values.map((value) => ({ label, value })) },
    300,
  );
}

test('extends the axis to the first step that covers the tallest bar', () => {
  expect(buildLayout([5, 2]).gridLines.map(({ value }) => value)).toEqual([0, 2, 4, 6]);
});

test('draws bars in proportion to their values', () => {
  expect(buildLayout([8, 2, 0]).bars.map(({ barBox }) => barBox.height)).toEqual([156, 39, 0]);
});

test('labels every second line of a dense axis', () => {
  const { gridLines } = buildLayout([12, 1], { axisStep: 1 });

  expect(gridLines.filter(({ isLabeled }) => isLabeled).map(({ value }) => value)).toEqual([
    0, 2, 4, 6, 8, 10, 12,
  ]);
});

test('staggers captions that are wider than their columns', () => {
  const { bars } = buildLayout([1, 2, 3, 4, 5], { label: 'Donnerstag' });

  expect(getOverlapArea(bars[0].captionBox, bars[1].captionBox)).toBe(0);
});

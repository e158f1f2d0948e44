import { findRegionIndexAt } from '@/components/figures/regions/regionGeometry';

import { getGermanyMap } from './germanyMap';

test('has a region for each of the 16 states', () => {
  const labels = getGermanyMap().diagram.regions.map(({ label }) => label);

  expect(new Set(labels).size).toBe(16);
});

test.each([
  ['Schleswig-Holstein', { x: 124, y: 46 }],
  ['Berlin', { x: 244, y: 140 }],
  ['Brandenburg', { x: 256, y: 168 }],
  ['Saarland', { x: 38, y: 297 }],
  ['Bayern', { x: 186, y: 358 }],
])('locates %s at %j', (expectedLabel, point) => {
  const { regions } = getGermanyMap().diagram;

  expect(regions[findRegionIndexAt(point, regions)].label).toBe(expectedLabel);
});

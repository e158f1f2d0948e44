import { getCenter } from '../canvas/geometry';
import { findNearestRegionIndex, findRegionIndexAt, getTargetBox } from './regionGeometry';

function buildRegion(outline) {
  return { label: 'Land', box: { x: 0, y: 0, width: 100, height: 100 }, outline };
}

const STATE_OUTLINE = 'M0 0H100V100H0z';
const CITY_OUTLINE = 'M45 45h10v10h-10z';

test('prefers the smaller of two nested outlines', () => {
  const regions = [STATE_OUTLINE, CITY_OUTLINE].map(buildRegion);

  expect(findRegionIndexAt({ x: 50, y: 50 }, regions)).toBe(1);
});

test('excludes the holes of an outline', () => {
  const regions = [buildRegion(STATE_OUTLINE + CITY_OUTLINE)];

  expect(findRegionIndexAt({ x: 50, y: 50 }, regions)).toBeUndefined();
});

test('includes the islands of an outline', () => {
  const regions = [buildRegion(`${STATE_OUTLINE}M120 0h10v10h-10z`)];

  expect(findRegionIndexAt({ x: 125, y: 5 }, regions)).toBe(0);
});

test('centres the checkbox of a concave outline inside it', () => {
  const region = buildRegion('M0 0H100V30H30V100H0z');

  expect(findRegionIndexAt(getCenter(getTargetBox(region)), [region])).toBe(0);
});

test('centres the checkbox on the largest part of an outline', () => {
  const region = buildRegion(`M120 0h10v10h-10z${STATE_OUTLINE}`);

  expect(getCenter(getTargetBox(region))).toEqual({ x: 50, y: 50 });
});

test('enlarges the checkbox of a small outline', () => {
  expect(getTargetBox(buildRegion(CITY_OUTLINE))).toEqual({ x: 35, y: 35, width: 30, height: 30 });
});

test('finds a small outline from a point beside it', () => {
  expect(findNearestRegionIndex({ x: 75, y: 50 }, [buildRegion(CITY_OUTLINE)], 28)).toBe(0);
});

test('finds no outline beyond maxDistance', () => {
  expect(findNearestRegionIndex({ x: 80, y: 50 }, [buildRegion(CITY_OUTLINE)], 28)).toBeUndefined();
});

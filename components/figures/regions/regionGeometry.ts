import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { memoize } from 'es-toolkit/function/memoize';
import isPointInPolygon from 'point-in-polygon';
import { pointsOnPath } from 'points-on-path';
import findPoleOfInaccessibility from 'polylabel';

import { createCenteredBox, type Box, type Point } from '../canvas/geometry';

export interface RegionShape {
  label: string;
  box: Box;
  /** Path data. It replaces `box` for hit testing and highlighting. */
  outline?: string;
  /** Omits the tap hint, because the drawing already shows the region as a field. */
  isFramed?: boolean;
}

/** Enlarges outlines as small as a city state without covering much of their neighbours. */
const MIN_OUTLINE_TARGET_SIZE = 30;

const listPolygons = memoize((outline: string) => pointsOnPath(outline));

/** Returns the largest circle inside `outline`, outside its holes. */
const findInscribedCircle = memoize((outline: string): Point & { radius: number } => {
  const polygons = listPolygons(outline);
  // The search covers the bounds of the first polygon only, so each one takes a turn.
  const poles = polygons.map((polygon) =>
    findPoleOfInaccessibility([polygon, ...polygons.filter((other) => other !== polygon)]),
  );
  const pole = maxBy(poles, ({ distance }) => distance);
  if (!pole) throw new Error(`outline "${outline}" contains no polygon`);
  const [x = 0, y = 0] = pole;
  return { x, y, radius: pole.distance };
});

/** Returns the box of the region's checkbox: `box`, or a square in the middle of `outline`. */
export function getTargetBox({ box, outline }: RegionShape): Box {
  if (outline === undefined) return box;
  const circle = findInscribedCircle(outline);
  return createCenteredBox(circle, Math.max(MIN_OUTLINE_TARGET_SIZE, circle.radius * Math.SQRT2));
}

function isInsideOutline({ x, y }: Point, outline: string): boolean {
  return (
    listPolygons(outline).filter((polygon) => isPointInPolygon([x, y], polygon)).length % 2 === 1
  );
}

/** Returns the index of the smallest region whose outline contains `point`. */
export function findRegionIndexAt(
  point: Point,
  regions: readonly RegionShape[],
): number | undefined {
  const hits = regions.flatMap(({ outline }, index) =>
    outline !== undefined && isInsideOutline(point, outline) ? { index, outline } : [],
  );
  return minBy(hits, ({ outline }) => findInscribedCircle(outline).radius)?.index;
}

/** Returns the index of the outlined region whose middle is nearest, up to `maxDistance`. */
export function findNearestRegionIndex(
  point: Point,
  regions: readonly RegionShape[],
  maxDistance: number,
): number | undefined {
  const candidates = regions.flatMap(({ outline }, index) => {
    if (outline === undefined) return [];
    const { x, y } = findInscribedCircle(outline);
    const distance = Math.hypot(x - point.x, y - point.y);
    return distance <= maxDistance ? { index, distance } : [];
  });
  return minBy(candidates, ({ distance }) => distance)?.index;
}

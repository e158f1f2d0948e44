import { range } from 'es-toolkit/math/range';

import { createPolygonPath, getPolarPoint } from '../canvas/geometry';

/** The vertices cycle through `radii`. */
function createRadialPolygonPath(vertexCount: number, radii: number[]): string {
  const vertices = range(vertexCount).map((index) =>
    getPolarPoint({ x: 0, y: 0 }, radii[index % radii.length] ?? 0, (360 * index) / vertexCount),
  );
  return createPolygonPath(...vertices);
}

/** Each path stays within a radius of 48 around the origin, so it fits its cell when rotated. */
export const PLANE_SHAPE_PATHS = {
  circle: 'M-38 0a38 38 0 1 0 76 0a38 38 0 1 0-76 0z',
  oval: 'M-43 0a43 27 0 1 0 86 0a43 27 0 1 0-86 0z',
  triangle: 'M0-36L38 29H-38z',
  rightTriangle: 'M-35-31V31H35z',
  square: 'M-33-33H33V33H-33z',
  rectangle: 'M-42-23H42V23H-42z',
  rhombus: 'M0-43L28 0 0 43-28 0z',
  trapezoid: 'M-21-24H21L41 24H-41z',
  parallelogram: 'M-22-22H42L22 22H-42z',
  pentagon: createRadialPolygonPath(5, [41]),
  hexagon: createRadialPolygonPath(6, [41]),
  star: createRadialPolygonPath(10, [43, 19]),
  heart: 'M0 37C-16 24-39 8-39-13-39-37-9-41 0-19 9-41 39-37 39-13 39 8 16 24 0 37z',
};

export type PlaneShapeName = keyof typeof PLANE_SHAPE_PATHS;

export function isPlaneShape(shape: string): shape is PlaneShapeName {
  return shape in PLANE_SHAPE_PATHS;
}

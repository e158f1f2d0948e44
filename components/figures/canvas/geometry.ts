export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Box = Point & Size;

export function getCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getArea({ width, height }: Size): number {
  return width * height;
}

export function createCenteredBox(center: Point, width: number, height = width): Box {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function insetBox({ x, y, width, height }: Box, inset: number): Box {
  return { x: x + inset, y: y + inset, width: width - 2 * inset, height: height - 2 * inset };
}

export function getOverlapArea(a: Box, b: Box): number {
  const width = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const height = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.max(0, width) * Math.max(0, height);
}

/** `degrees` runs clockwise from the top. */
export function getPolarPoint(center: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians) };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function createLinePath(...points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function createPolygonPath(...points: Point[]): string {
  return `${createLinePath(...points)}Z`;
}

/** Uses two arcs, because a single SVG arc cannot span a full circle. */
export function createSectorPath(
  center: Point,
  radius: number,
  startDegrees: number,
  endDegrees: number,
): string {
  const arcs = [(startDegrees + endDegrees) / 2, endDegrees].map(
    (degrees) =>
      `A${radius} ${radius} 0 0 1 ${formatPoint(getPolarPoint(center, radius, degrees))}`,
  );
  return `${createLinePath(center, getPolarPoint(center, radius, startDegrees))}${arcs.join('')}Z`;
}

/** The segment spans at most 180 degrees. */
export function createRingSegmentPath(
  center: Point,
  { inner, outer }: { inner: number; outer: number },
  startDegrees: number,
  endDegrees: number,
): string {
  const formatCorner = (radius: number, degrees: number): string =>
    formatPoint(getPolarPoint(center, radius, degrees));
  const outerArc = `M${formatCorner(outer, startDegrees)}A${outer} ${outer} 0 0 1 ${formatCorner(outer, endDegrees)}`;
  const innerArc = `L${formatCorner(inner, endDegrees)}A${inner} ${inner} 0 0 0 ${formatCorner(inner, startDegrees)}`;
  return `${outerArc}${innerArc}Z`;
}

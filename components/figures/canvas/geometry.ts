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

/** `degrees` runs clockwise from the top. */
export function getPolarPoint(center: Point, radius: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians) };
}

export function createLinePath(...points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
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
  const arcs = [(startDegrees + endDegrees) / 2, endDegrees].map((degrees) => {
    const { x, y } = getPolarPoint(center, radius, degrees);
    return `A${radius} ${radius} 0 0 1 ${x.toFixed(2)} ${y.toFixed(2)}`;
  });
  return `${createLinePath(center, getPolarPoint(center, radius, startDegrees))}${arcs.join('')}Z`;
}

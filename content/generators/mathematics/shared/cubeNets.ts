import type { TaskSource } from '@/content/source/exerciseSource';

import { areAdjacent, createGridFigure, listFilledSquares, type Square } from './grids';

/** Three faces of a cube that lies on the net. Opposite faces have opposite signs. */
interface Orientation {
  bottom: number;
  right: number;
  front: number;
}

interface NetSquare extends Square {
  /** The cube face that the square covers after folding: ±1, ±2 or ±3. */
  face: number;
}

export const STRAIGHT_ROW_RULE =
  'Hängen drei Quadrate in einer geraden Reihe, liegen sich die beiden äußeren am Würfel gegenüber.';

function rollCube({ bottom, right, front }: Orientation, from: Square, to: Square): Orientation {
  if (to.column > from.column) return { bottom: right, right: -bottom, front };
  if (to.column < from.column) return { bottom: -right, right: bottom, front };
  return to.row > from.row
    ? { bottom: front, right, front: -bottom }
    : { bottom: -front, right, front: bottom };
}

/** Assigns a face to each square by rolling a cube across the net. The result is in reading order. */
export function foldNet(rows: string[]): NetSquare[] {
  const squares = listFilledSquares(rows);
  const faces = new Map<Square, number>();
  const visitSquare = (square: Square, orientation: Orientation): void => {
    faces.set(square, orientation.bottom);
    for (const next of squares) {
      if (!faces.has(next) && areAdjacent(square, next))
        visitSquare(next, rollCube(orientation, square, next));
    }
  };
  if (squares[0]) visitSquare(squares[0], { bottom: 1, right: 2, front: 3 });
  return squares.map((square) => {
    const face = faces.get(square);
    if (face === undefined) throw new RangeError(`rows ${rows.join('/')} are not connected`);
    return { ...square, face };
  });
}

/** Lists each pair of `squares` once. */
export function listSquarePairs(squares: NetSquare[]): [NetSquare, NetSquare][] {
  return squares.flatMap((first, index) =>
    squares.slice(index + 1).map((second): [NetSquare, NetSquare] => [first, second]),
  );
}

export function formatSquarePair([first, second]: [NetSquare, NetSquare]): string {
  return `${first.character} und ${second.character}`;
}

export function describeOppositeFaces(squares: NetSquare[]): string {
  const pairs = listSquarePairs(squares).filter(([first, second]) => first.face === -second.face);
  return `Nach dem Falten liegen sich gegenüber: ${pairs.map(formatSquarePair).join(', ')}.`;
}

function describeFacePosition([first, second]: [NetSquare, NetSquare]): string {
  if (first.face === second.face) return 'aufeinander';
  return first.face === -second.face ? 'einander gegenüber' : 'Kante an Kante';
}

/** Creates an alternative route that asks where two lettered squares end up. */
export function createFacePairTask(rows: string[], pair: [NetSquare, NetSquare]): TaskSource {
  const position = describeFacePosition(pair);
  return {
    format: 'singleChoice',
    prompt: `Achte nur auf ${formatSquarePair(pair)}. Wie liegen sie nach dem Falten?`,
    figure: createGridFigure(rows, 'Netz aus Quadraten'),
    correct: position,
    wrong: [position === 'einander gegenüber' ? 'Kante an Kante' : 'einander gegenüber'],
    help: [
      `Lass ${pair[0].character} auf dem Tisch liegen. Knicke an jeder Kante auf dem Weg zu ${pair[1].character}.`,
    ],
    solution: [`${formatSquarePair(pair)} liegen dann **${position}**.`],
  };
}

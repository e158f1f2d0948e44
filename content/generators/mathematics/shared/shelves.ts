import { z } from 'zod';

import type { FigureSource, TaskSource } from '@/content/source/exerciseSource';
import { pictureIdSchema } from '@/domain/figures/fields';

import { sumNumbers } from './numbers';

/** The noun must keep its form in the dative, unlike "Hase". */
const shelfItemSchema = z
  .tuple([z.enum(['der', 'die', 'das']), z.string(), pictureIdSchema])
  .transform(([article, noun, picture]) => ({ article, noun, picture }));
type ShelfItem = z.infer<typeof shelfItemSchema>;

/** Rows from top to bottom. */
export const shelfSchema = z.array(z.array(shelfItemSchema));
type Shelf = z.infer<typeof shelfSchema>;

export const directionSchema = z.enum(['left', 'right', 'up', 'down']);
type Direction = z.infer<typeof directionSchema>;

export const DIRECTIONS = {
  left: {
    rowOffset: 0,
    columnOffset: -1,
    adverb: 'links',
    preposition: 'links neben',
    picture: 'left-arrow',
  },
  right: {
    rowOffset: 0,
    columnOffset: 1,
    adverb: 'rechts',
    preposition: 'rechts neben',
    picture: 'right-arrow',
  },
  up: { rowOffset: -1, columnOffset: 0, adverb: 'oben', preposition: 'über', picture: 'up-arrow' },
  down: {
    rowOffset: 1,
    columnOffset: 0,
    adverb: 'unten',
    preposition: 'unter',
    picture: 'down-arrow',
  },
} as const;

/** Returns the item that `path` leads to from the item named `noun`. */
export function findItem(shelf: Shelf, noun: string, path: Direction[] = []): ShelfItem {
  const rowIndex = shelf.findIndex((row) => row.some((item) => item.noun === noun));
  const columnIndex = shelf[rowIndex]?.findIndex((item) => item.noun === noun) ?? NaN;
  const rowOffset = sumNumbers(path.map((direction) => DIRECTIONS[direction].rowOffset));
  const columnOffset = sumNumbers(path.map((direction) => DIRECTIONS[direction].columnOffset));
  const target = shelf[rowIndex + rowOffset]?.[columnIndex + columnOffset];
  if (!target)
    throw new RangeError(`shelf has no item at path [${path.join(', ')}] from noun "${noun}"`);
  return target;
}

export function formatNominative({ article, noun }: ShelfItem): string {
  return `${article} ${noun}`;
}

export function formatDative({ article, noun }: ShelfItem): string {
  return `${article === 'die' ? 'der' : 'dem'} ${noun}`;
}

export function formatAccusative({ article, noun }: ShelfItem): string {
  return `${article === 'der' ? 'den' : article} ${noun}`;
}

/** Gives "Der Ball ist über dem Auto." */
export function formatLocation(
  subject: ShelfItem,
  preposition: string,
  reference: ShelfItem,
): string {
  return `${formatNominative(subject).replace(/^d/, 'D')} ist ${preposition} ${formatDative(reference)}.`;
}

export function createShelfFigure(shelf: Shelf): FigureSource {
  return {
    type: 'scene',
    backdrop: 'shelf',
    rows: shelf.map((row) => row.map(({ noun, picture }) => `(${noun}) @${picture}`)),
  };
}

/** Creates a help step that shows `direction` as an arrow. */
export function createArrowHint(
  direction: Direction,
  text: string,
): { text: string; figure: FigureSource } {
  const { adverb, picture } = DIRECTIONS[direction];
  return { text, figure: `(Pfeil nach ${adverb}) @${picture}` };
}

/** Creates an alternative route that shows only `reference` and its neighbour in `direction`. */
export function createSideTask(
  shelf: Shelf,
  reference: ShelfItem,
  direction: Direction,
): TaskSource {
  const { rowOffset, columnOffset, adverb } = DIRECTIONS[direction];
  const neighbor = findItem(shelf, reference.noun, [direction]);
  const pair = rowOffset + columnOffset > 0 ? [reference, neighbor] : [neighbor, reference];
  return {
    format: 'tapImage',
    prompt: `Was ist hier ${adverb}? Tippe es an.`,
    figure: createShelfFigure(rowOffset === 0 ? [pair] : pair.map((item) => [item])),
    answer: [neighbor.noun],
    help: [createArrowHint(direction, `Der Pfeil zeigt nach ${adverb}.`)],
    solution: [`Hier ist **${formatNominative(neighbor)}** ${adverb}.`],
  };
}

import { z } from 'zod';

import type { FigureSource } from '@/content/source/exerciseSource';

import { rangeSchema } from './ranges';

export const DRAWING_WIDTH = 300;
export const DRAWING_HEIGHT = 180;
export const LINE_ATTRIBUTES =
  'stroke="#2F5D9E" stroke-width="3" stroke-linecap="round" stroke-linejoin="round"';

const MAX_RECTANGLE_WIDTH = 170;
const MAX_RECTANGLE_HEIGHT = 130;

export const rectangleRangesSchema = z.strictObject({
  lengths: rangeSchema,
  widths: rangeSchema,
  unit: z.enum(['cm', 'm']),
});

export function createDrawing(label: string, svg: string): FigureSource {
  return { type: 'drawing', label, width: DRAWING_WIDTH, height: DRAWING_HEIGHT, svg };
}

/** Draws a rectangle in proportion, with a caption below it and one to its right. */
export function createRectangleFigure(
  length: number,
  width: number,
  [lengthCaption, widthCaption]: [string, string],
): FigureSource {
  const scale = Math.min(MAX_RECTANGLE_WIDTH / length, MAX_RECTANGLE_HEIGHT / width);
  const boxWidth = Math.round(length * scale);
  const boxHeight = Math.round(width * scale);
  const x = (DRAWING_WIDTH - boxWidth) / 2 - 20;
  const y = (DRAWING_HEIGHT - boxHeight) / 2 - 12;
  return createDrawing(
    `Rechteck, unten ${lengthCaption}, rechts ${widthCaption}`,
    `<rect x="${x}" y="${y}" width="${boxWidth}" height="${boxHeight}" fill="#DCEBFA" ${LINE_ATTRIBUTES}/>` +
      `<text x="${x + boxWidth / 2}" y="${y + boxHeight + 26}" font-size="20" text-anchor="middle" fill="#222">${lengthCaption}</text>` +
      `<text x="${x + boxWidth + 10}" y="${y + boxHeight / 2 + 7}" font-size="20" fill="#222">${widthCaption}</text>`,
  );
}

/** Returns the SVG offset "dx dy" of a line that points `degrees` counterclockwise from the right. */
export function formatOffset(length: number, degrees: number): string {
  const radians = (degrees * Math.PI) / 180;
  return `${(length * Math.cos(radians)).toFixed(1)} ${(-length * Math.sin(radians)).toFixed(1)}`;
}

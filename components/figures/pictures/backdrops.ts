import type { FigureOf } from '@/domain/figures/figure';
import { illustrationColors as colors } from '@/theme/illustrationColors';

import type { Size } from '../canvas/geometry';

export type BackdropName = FigureOf<'scene'>['backdrop'];

export interface BackdropFrame extends Size {
  /** Where the ground begins, behind the first row that stands on it. */
  horizonY: number;
  rowBottoms: number[];
}

type Layer = [fill: string, path: string];

interface Backdrop {
  label: string;
  background: string;
  /** Layers hold no countable or nameable objects that could be mistaken for part of a task. */
  listLayers: (frame: BackdropFrame) => Layer[];
}

function createRectPath(x: number, y: number, width: number, height: number): string {
  return `M${x} ${y}h${width}v${height}h${-width}z`;
}

function createBandPath({ width }: Size, y: number, height: number): string {
  return createRectPath(0, y, width, height);
}

/** Fills the frame below a wave around `y`. A negative `amplitude` mirrors the wave. */
function createHillPath({ width, height }: Size, y: number, amplitude: number): string {
  return `M0 ${y}Q${width / 4} ${y - amplitude} ${width / 2} ${y}T${width} ${y}V${height}H0z`;
}

/** Repeats a shape across the frame, every `spacing` units. */
function repeatAcross(
  { width }: Size,
  spacing: number,
  createPath: (x: number, index: number) => string,
): string {
  return Array.from({ length: Math.ceil(width / spacing) + 1 }, (_, index) =>
    createPath(index * spacing, index),
  ).join('');
}

function createCloudsPath({ width }: Size): string {
  const cloud = 'a7 7 0 0 1 2-13a11 11 0 0 1 21-2a8 8 0 0 1 7 15z';
  return `M14 26${cloud}M${width - 52} 30${cloud}`;
}

function createSpecklesPath(frame: BackdropFrame, radius: number): string {
  return repeatAcross(
    frame,
    19,
    (x, index) =>
      `M${x + 6} ${8 + ((index * index * 37) % frame.horizonY)}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0z`,
  );
}

function listFloorLayers(frame: BackdropFrame): Layer[] {
  return [
    [colors.brown100, createBandPath(frame, frame.horizonY, frame.height)],
    [
      colors.sand300,
      [0, 12, 27]
        .map((offset) => createBandPath(frame, frame.horizonY + offset, offset === 0 ? 2 : 0.8))
        .join(''),
    ],
  ];
}

export const BACKDROPS: Record<BackdropName, Backdrop> = {
  plain: { label: 'Bild', background: 'none', listLayers: () => [] },
  meadow: {
    label: 'Wiese',
    background: colors.cyan50,
    listLayers: (frame) => [
      [colors.white, createCloudsPath(frame)],
      [colors.green200, createHillPath(frame, frame.horizonY - 18, -24)],
      [colors.lime200, createHillPath(frame, frame.horizonY - 4, 14)],
      [
        colors.lime300,
        repeatAcross(
          frame,
          47,
          (x, index) =>
            `M${x + 14} ${frame.height - 3 - (index % 2) * 4}l-3-7 5 4 2-7 2 7 5-4-3 7z`,
        ),
      ],
    ],
  },
  forest: {
    label: 'Wald',
    background: colors.green50,
    listLayers: (frame) => [
      [
        colors.green200,
        repeatAcross(
          frame,
          38,
          (x, index) =>
            `M${x} ${frame.horizonY - 62 + (index % 2) * 14}l14 24h-6l14 22h-7l15 26h-60l15-26h-7l14-22h-6z`,
        ),
      ],
      [
        colors.green300,
        repeatAcross(
          frame,
          40,
          (x, index) => `M${x - 28} 0a28 ${12 + (index % 2) * 5} 0 0 0 56 0z`,
        ),
      ],
      [colors.lime200, createHillPath(frame, frame.horizonY, 8)],
      [colors.sand100, createHillPath(frame, frame.height - 12, -8)],
    ],
  },
  water: {
    label: 'Wasser',
    background: colors.cyan50,
    listLayers: (frame) => [
      [colors.cyan100, `M0 12${repeatAcross(frame, 30, () => 'q15 10 30 0')}V${frame.height}H0z`],
      [colors.cyan200, createHillPath(frame, frame.horizonY, 12)],
      [colors.sand100, createHillPath(frame, frame.height - 10, -8)],
    ],
  },
  snow: {
    label: 'Schneelandschaft',
    background: colors.blue100,
    listLayers: (frame) => [
      [colors.white, createSpecklesPath(frame, 1.8)],
      [colors.blue50, createHillPath(frame, frame.horizonY - 16, -24)],
      [colors.grey100, createHillPath(frame, frame.horizonY, 14)],
    ],
  },
  night: {
    label: 'Nachthimmel',
    background: colors.navy700,
    listLayers: (frame) => [
      [colors.yellow200, createSpecklesPath(frame, 0.9)],
      [colors.navy600, createHillPath(frame, frame.horizonY + 6, 14)],
    ],
  },
  street: {
    label: 'Straße',
    background: colors.blue50,
    listLayers: (frame) => [
      [
        colors.blue100,
        repeatAcross(
          frame,
          50,
          (x, index) =>
            `M${x} ${frame.horizonY}v${-36 - (index % 3) * 9}l22-14 22 14V${frame.horizonY}z`,
        ),
      ],
      [colors.grey100, createBandPath(frame, frame.horizonY - 10, 10)],
      [colors.grey300, createBandPath(frame, frame.horizonY, frame.height)],
      [
        colors.white,
        repeatAcross(frame, 44, (x) => createRectPath(x + 8, frame.height - 11, 24, 3)),
      ],
    ],
  },
  room: {
    label: 'Zimmer',
    background: colors.cream,
    listLayers: (frame) => [
      [colors.orange50, repeatAcross(frame, 28, (x) => createRectPath(x, 0, 14, frame.horizonY))],
      [colors.white, createBandPath(frame, frame.horizonY - 7, 7)],
      ...listFloorLayers(frame),
    ],
  },
  shelf: {
    label: 'Regal',
    background: colors.cream,
    listLayers: (frame) => [
      [colors.brown100, frame.rowBottoms.map((y) => createBandPath(frame, y, 5)).join('')],
      [
        colors.brown200,
        [5, ...frame.rowBottoms].map((y) => createBandPath(frame, y - 5, 6)).join(''),
      ],
      [
        colors.brown200,
        createRectPath(0, 0, 6, frame.height) + createRectPath(frame.width - 6, 0, 6, frame.height),
      ],
    ],
  },
  gym: {
    label: 'Turnhalle',
    background: colors.grey100,
    listLayers: (frame) => [
      [colors.cyan100, repeatAcross(frame, 49, (x) => createRectPath(x + 6, 5, 43, 16))],
      ...listFloorLayers(frame),
      [colors.blue300, createBandPath(frame, frame.height - 9, 2.5)],
    ],
  },
  stage: {
    label: 'Bühne',
    background: colors.violet50,
    listLayers: (frame) => [
      [
        colors.yellow50,
        `M${frame.width * 0.4} 0h${frame.width * 0.2}L${frame.width * 0.92} ${frame.horizonY}H${frame.width * 0.08}z`,
      ],
      ...listFloorLayers(frame),
      [
        colors.violet300,
        `M0 0h26Q22 ${frame.horizonY / 2} 6 ${frame.horizonY * 0.7}L10 ${frame.horizonY}H0z`,
      ],
      [
        colors.violet300,
        `M${frame.width} 0h-26q4 ${frame.horizonY / 2} 20 ${frame.horizonY * 0.7}L${frame.width - 10} ${frame.horizonY}h10z`,
      ],
      [colors.violet500, repeatAcross(frame, 30, (x) => `M${x} 0v5a15 8 0 0 0 30 0V0z`)],
    ],
  },
};

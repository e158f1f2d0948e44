import { escape, groupBy, uniq, uniqBy } from 'es-toolkit';

import type { FigureOf } from '@/domain/figures/figure';

import type { CompiledTopic } from '../build/compileTopic';
import { listFigures, listTopicPictureUses } from '../build/exerciseAssets';
import { findPicture, wrapDrawing } from '../source/pictures';

/** One picture, diagram or drawing on a contact sheet. */
export interface Tile {
  svg: string;
  title: string;
  caption: string;
}

const MISSING_PICTURE = wrapDrawing({
  svg: '<path d="M0 0L9 9M9 0L0 9" stroke="red"/>',
  width: 9,
  height: 9,
});

/** Draws the figure with the box and label of each region. */
function drawWithRegions(figure: FigureOf<'diagram' | 'drawing'>): string {
  const svg =
    figure.type === 'drawing'
      ? wrapDrawing(figure)
      : (findPicture(figure.picture) ?? MISSING_PICTURE);
  const boxes = (figure.regions ?? []).map(
    ({ label, box: [x, y, width, height] }) =>
      `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="none" stroke="#D0D" stroke-width="1" stroke-dasharray="3"/>` +
      `<text x="${x + 2}" y="${y + 10}" font-size="10" font-family="sans-serif" fill="#D0D" stroke="none">${escape(label)}</text>`,
  );
  return svg.replace(/<\/svg>\s*$/, () => `${boxes.join('')}</svg>`);
}

export function listFigureTiles(topics: CompiledTopic[]): Tile[] {
  const tiles = topics
    .flatMap(({ tasks }) => tasks)
    .flatMap(({ id, exercise }) =>
      listFigures(exercise)
        .filter((figure) => figure.type === 'diagram' || figure.type === 'drawing')
        .map((figure) => ({
          svg: drawWithRegions(figure),
          title: figure.type === 'diagram' ? figure.picture : id,
          caption: figure.label,
        })),
    );
  return uniqBy(tiles, ({ svg }) => svg);
}

export function listPictureTiles(topics: CompiledTopic[]): Tile[] {
  const usesByPicture = groupBy(topics.flatMap(listTopicPictureUses), ({ pictureId }) => pictureId);
  return Object.entries(usesByPicture).map(([pictureId, uses]) => ({
    svg: findPicture(pictureId) ?? MISSING_PICTURE,
    title: pictureId,
    caption: uniq(uses.map(({ label }) => label))
      .sort((left, right) => left.length - right.length)
      .join(' / '),
  }));
}

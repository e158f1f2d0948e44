import fs from 'node:fs';
import path from 'node:path';

import { chunk, escape } from 'es-toolkit';
import sharp, { type OverlayOptions } from 'sharp';

import type { CompiledTopic } from '../build/compileTopic';
import { listFigureTiles, listPictureTiles, type Tile } from './tiles';

interface SheetLayout {
  name: string;
  tileWidth: number;
  imageHeight: number;
  columnCount: number;
  rowCount: number;
}

const PICTURE_LAYOUT: SheetLayout = {
  name: 'pictures',
  tileWidth: 175,
  imageHeight: 96,
  columnCount: 9,
  rowCount: 7,
};
const FIGURE_LAYOUT: SheetLayout = {
  name: 'figures',
  tileWidth: 315,
  imageHeight: 240,
  columnCount: 5,
  rowCount: 4,
};
const CAPTION_HEIGHT = 76;
const PADDING = 6;
const MAX_CAPTION_LENGTH = 75;

async function renderTile(
  { svg, title, caption }: Tile,
  index: number,
  layout: SheetLayout,
): Promise<OverlayOptions[]> {
  const { tileWidth, imageHeight, columnCount } = layout;
  const width = tileWidth - 2 * PADDING;
  const left = (index % columnCount) * tileWidth + PADDING;
  const top = Math.floor(index / columnCount) * (imageHeight + CAPTION_HEIGHT) + PADDING;
  const image = sharp(Buffer.from(svg))
    .resize(width, imageHeight, { fit: 'inside' })
    .flatten({ background: '#F1EFEA' });
  const text = `<span foreground="#777">${escape(title)}</span>\n${escape(caption.slice(0, MAX_CAPTION_LENGTH))}`;
  const label = sharp({ text: { text, width, font: 'sans 12', wrap: 'word-char', rgba: true } });
  return [
    { input: await image.png().toBuffer(), left, top },
    { input: await label.png().toBuffer(), left, top: top + imageHeight + PADDING },
  ];
}

async function writeSheets(
  tiles: Tile[],
  layout: SheetLayout,
  outputDirectory: string,
): Promise<string[]> {
  const files: string[] = [];
  for (const sheetTiles of chunk(tiles, layout.columnCount * layout.rowCount)) {
    const file = path.join(outputDirectory, `${layout.name}-${files.length + 1}.png`);
    const overlays = await Promise.all(
      sheetTiles.map((tile, index) => renderTile(tile, index, layout)),
    );
    const width = layout.columnCount * layout.tileWidth;
    const height =
      Math.ceil(sheetTiles.length / layout.columnCount) * (layout.imageHeight + CAPTION_HEIGHT);
    await sharp({ create: { width, height, channels: 3, background: 'white' } })
      .composite(overlays.flat())
      .toFile(file);
    files.push(file);
  }
  return files;
}

/** Writes PNG sheets of every picture, diagram and drawing beside its words, and returns their paths. */
export async function writeContactSheets(
  topics: CompiledTopic[],
  outputDirectory: string,
): Promise<string[]> {
  fs.mkdirSync(outputDirectory, { recursive: true });
  return [
    ...(await writeSheets(listPictureTiles(topics), PICTURE_LAYOUT, outputDirectory)),
    ...(await writeSheets(listFigureTiles(topics), FIGURE_LAYOUT, outputDirectory)),
  ];
}

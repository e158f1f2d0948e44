import fs from 'node:fs';
import path from 'node:path';

import { icons } from '@iconify-json/fluent-emoji-flat';
import { getIconData, iconToHTML, iconToSVG } from '@iconify/utils';

import { GERMANY_MAP_ID, getGermanyMap } from './germanyMap';
import { CONTENT_DIRECTORY } from './topicFiles';
import { readTextFile } from './yamlFile';

/** A few Fluent icons have a shadow filter, which react-native-svg draws differently on each platform. */
const FILTER_PATTERN = / filter="[^"]*"|<filter\b.*?<\/filter>/gs;

/** Returns the project's own SVG file for `pictureId`, which takes precedence over a Fluent icon. */
export function findPictureFile(pictureId: string): string | undefined {
  return ['pictures', 'diagrams']
    .map((directory) => path.join(CONTENT_DIRECTORY, directory, `${pictureId}.svg`))
    .find((file) => fs.existsSync(file));
}

/** Returns the SVG document of `pictureId`, or undefined when there is no such picture. */
export function findPicture(pictureId: string): string | undefined {
  if (pictureId === GERMANY_MAP_ID) return getGermanyMap().svg;
  const file = findPictureFile(pictureId);
  if (file) return readTextFile(file);
  const icon = getIconData(icons, pictureId);
  if (!icon) return undefined;
  const { body, attributes } = iconToSVG(icon);
  return iconToHTML(body.replace(FILTER_PATTERN, ''), { viewBox: attributes.viewBox });
}

export function getViewBoxSize(svg: string): { width: number; height: number } | undefined {
  const [, viewBox] = /<svg[^>]*\sviewBox=["']([^"']+)/.exec(svg) ?? [];
  const [, , width, height] =
    viewBox
      ?.trim()
      .split(/[\s,]+/)
      .map(Number) ?? [];
  return width && height ? { width, height } : undefined;
}

export function wrapDrawing({
  svg,
  width,
  height,
}: {
  svg: string;
  width: number;
  height: number;
}): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${svg}</svg>`;
}

import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { INTERFACE_PICTURE_ICONS } from '@/constants/interfacePictures';

import { findPicture } from '../source/pictures';

function renderIcon(iconName: string): string {
  const svg = findPicture(iconName);
  if (svg === undefined) {
    throw new Error(`Fluent Emoji Flat has no icon named "${iconName}"`);
  }
  return svg;
}

/** Writes `interfacePictures.json`, which maps each interface picture name to its SVG. */
export function writeInterfacePictures(outputDirectory: string): void {
  const entries = Object.entries(INTERFACE_PICTURE_ICONS).map(([name, iconName]) => [
    name,
    renderIcon(iconName),
  ]);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    path.join(outputDirectory, 'interfacePictures.json'),
    JSON.stringify(Object.fromEntries(entries)),
  );
}

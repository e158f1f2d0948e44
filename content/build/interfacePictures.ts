import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { icons } from '@iconify-json/fluent-emoji-flat';
import { getIconData, iconToHTML, iconToSVG } from '@iconify/utils';

import { INTERFACE_PICTURE_ICONS } from '@/constants/interfacePictures';

function renderIcon(iconName: string): string {
  const iconData = getIconData(icons, iconName);
  if (!iconData) {
    throw new Error(`Fluent Emoji Flat has no icon named "${iconName}"`);
  }
  const { body, attributes } = iconToSVG(iconData, { height: 'unset' });
  return iconToHTML(body, attributes);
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

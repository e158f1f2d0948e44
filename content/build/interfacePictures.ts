import { mapValues } from 'es-toolkit';

import { INTERFACE_PICTURE_ICONS } from '@/constants/interfacePictures';

import { findPicture } from '../source/pictures';

function renderIcon(iconName: string): string {
  const svg = findPicture(iconName);
  if (svg === undefined) {
    throw new Error(`Fluent Emoji Flat has no icon named "${iconName}"`);
  }
  return svg;
}

/** Maps each interface picture name to its SVG. */
export function renderInterfacePictures(): Record<string, string> {
  return mapValues(INTERFACE_PICTURE_ICONS, renderIcon);
}

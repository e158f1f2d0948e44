import { memoize, uniq } from 'es-toolkit';
import { type Config, optimize } from 'svgo';

import type { Pictures } from '@/domain/content/pack';

import { readCachedText } from '../source/cache';
import { findPicture, findPictureFile } from '../source/pictures';

const getMinifiedPicture = memoize((pictureId: string): string => {
  const svg = findPicture(pictureId);
  if (svg === undefined) throw new Error(`Unknown picture "${pictureId}"`);
  const isMinifiedIcon = findPictureFile(pictureId) === undefined;
  if (isMinifiedIcon) return svg;
  const config: Config = {
    plugins: [
      { name: 'preset-default', params: { overrides: { removeViewBox: false } } },
      // Several pictures on one screen must not share the id of a gradient or clip path.
      { name: 'prefixIds', params: { prefix: pictureId } },
      'removeDimensions',
    ],
  };
  return readCachedText(
    'pictures',
    JSON.stringify([config, svg]),
    () => optimize(svg, config).data,
  );
});

export function collectPictures(pictureIds: string[]): Pictures {
  return Object.fromEntries(
    uniq(pictureIds)
      .sort()
      .map((pictureId) => [pictureId, getMinifiedPicture(pictureId)]),
  );
}

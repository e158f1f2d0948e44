import { memoize } from 'es-toolkit';

import { listPictureUses } from '../../build/exerciseAssets';
import { findPicture } from '../../source/pictures';
import { defineTopicRule } from '../rule';

const hasPicture = memoize((pictureId: string): boolean => findPicture(pictureId) !== undefined);

export const pictureExists = defineTopicRule('picture-exists', ({ file, topic, tasks }) =>
  [
    { pictureId: topic.picture, location: { file, path: ['picture'] } },
    ...tasks.flatMap(({ exercise, location }) =>
      listPictureUses(exercise).map(({ pictureId }) => ({ pictureId, location })),
    ),
  ]
    .filter(({ pictureId }) => !hasPicture(pictureId))
    .map(({ pictureId, location }) => ({
      ...location,
      message: `Unknown picture "${pictureId}". Use a Fluent Emoji Flat name or add content/pictures/${pictureId}.svg.`,
    })),
);

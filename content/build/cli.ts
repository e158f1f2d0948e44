import path from 'node:path';

import { runCommand } from '../source/runCommand';
import { CONTENT_DIRECTORY, TOPICS_DIRECTORY } from '../source/topicFiles';
import { buildContent } from './buildContent';

void runCommand(async ([topicsDirectory = TOPICS_DIRECTORY]) => {
  const packs = await buildContent({
    topicsDirectory,
    distDirectory: path.join(CONTENT_DIRECTORY, 'dist'),
    assetsDirectory: path.join(CONTENT_DIRECTORY, '..', 'assets', 'generated'),
  });
  const fullPacks = packs.map(({ pack }) => pack).filter(({ tier }) => tier === 'full');
  const topicCount = fullPacks.flatMap(({ topics }) => topics).length;
  const exerciseCount = fullPacks
    .flatMap(({ exercises }) => exercises)
    .filter(({ isAltRoute }) => !isAltRoute).length;
  console.log(
    `Built ${packs.length} packs with ${topicCount} topics and ${exerciseCount} exercises`,
  );
});

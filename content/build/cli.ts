import path from 'node:path';

import { runCommand } from '../source/runCommand';
import { CONTENT_DIRECTORY, TOPICS_DIRECTORY } from '../source/topicFiles';
import { buildContent } from './buildContent';
import { compileTopicsOrThrow } from './compileTopic';
import { listMainExercises } from './listMainExercises';
import { runIfStale } from './runIfStale';

const ROOT_DIRECTORY = path.dirname(CONTENT_DIRECTORY);

/** Everything besides the topic files that the output depends on. */
const DEPENDENCY_PATHS = [
  ...['build', 'diagrams', 'generators', 'lint', 'pictures', 'sounds', 'source', 'speech'].map(
    (name) => path.join(CONTENT_DIRECTORY, name),
  ),
  ...['constants', 'domain', 'package-lock.json'].map((name) => path.join(ROOT_DIRECTORY, name)),
];

const OUTPUT_DIRECTORIES = {
  distDirectory: path.join(CONTENT_DIRECTORY, 'dist'),
  assetsDirectory: path.join(ROOT_DIRECTORY, 'assets', 'generated'),
};

void runCommand(async ([topicsDirectory = TOPICS_DIRECTORY]) => {
  const inputPaths = [topicsDirectory, ...DEPENDENCY_PATHS];
  const hasRun = await runIfStale(inputPaths, Object.values(OUTPUT_DIRECTORIES), async () => {
    const topics = compileTopicsOrThrow(topicsDirectory);
    const packs = await buildContent(topics, OUTPUT_DIRECTORIES);
    const exercises = listMainExercises(topics);
    console.log(
      `Built ${packs.length} packs with ${topics.length} topics and ${exercises.length} exercises`,
    );
  });
  if (!hasRun) console.log('Content is up to date');
});

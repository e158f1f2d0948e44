import path from 'node:path';

import {
  createContentDirectory,
  createTopicSource,
  writeContentFile,
} from '@/test/contentFixtures';

import { lintContent } from './lintContent';

function listReportedPaths(lintedPath) {
  const directory = createContentDirectory();
  writeContentFile(directory, 'generalStudies/2/tiere.yaml', createTopicSource());
  writeContentFile(directory, 'generalStudies/3/wald.yaml', 'title: [');
  const { problems } = lintContent([path.join(directory, lintedPath)], directory, () => true);
  return [...new Set(problems.map(({ file }) => path.relative(directory, file)))].sort();
}

describe('lintContent', () => {
  test('reports only on a given file', () => {
    expect(listReportedPaths('generalStudies/2/tiere.yaml')).toEqual([
      'generalStudies/2/tiere.yaml',
    ]);
  });

  test('also reports on the packs of a given directory', () => {
    expect(listReportedPaths('generalStudies/2')).toEqual([
      'generalStudies/2',
      'generalStudies/2/tiere.yaml',
    ]);
  });
});

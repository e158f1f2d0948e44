import fs from 'node:fs';
import path from 'node:path';

import { createContentDirectory, writeContentFile } from '@/test/contentFixtures';

import { runIfStale } from './runIfStale';

let directory;

function runBuild() {
  return runIfStale([path.join(directory, 'input')], [path.join(directory, 'output')], async () => {
    writeContentFile(directory, 'output/pack.json', '{}');
  });
}

beforeEach(async () => {
  directory = createContentDirectory();
  writeContentFile(directory, 'input/art/farben.yaml', 'order: 1');
  await runBuild();
});

describe('runIfStale', () => {
  test('skips the build when nothing changed', async () => {
    expect(await runBuild()).toBe(false);
  });

  test('builds after an input changed', async () => {
    writeContentFile(directory, 'input/art/farben.yaml', 'order: 2');

    expect(await runBuild()).toBe(true);
  });

  test('builds after an output was deleted', async () => {
    fs.rmSync(path.join(directory, 'output/pack.json'));

    expect(await runBuild()).toBe(true);
  });
});

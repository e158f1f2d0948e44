import { spawnSync } from 'node:child_process';

import {
  createContentDirectory,
  createExerciseSource,
  createTopicSource,
  writeContentFile,
} from '@/test/contentFixtures';

describe('content:lint', () => {
  test('fails with file, line, rule and exercise for words that the real dictionaries lack', () => {
    const exercise = createExerciseSource({
      prompt: 'Fahrrad oder Fahrad, <<colour>> oder <<collour>>?',
    });
    const file = writeContentFile(
      createContentDirectory(),
      'generalStudies/2/tiere.yaml',
      createTopicSource({ exercises: [exercise] }),
    );

    const { status, stdout } = spawnSync(
      process.execPath,
      ['--import=tsx', `${__dirname}/cli.ts`, file],
      { encoding: 'utf8' },
    );

    expect(status).toBe(1);
    expect(stdout.match(/tiere.*\[spelling\].*/g)).toEqual([
      'tiere.yaml:17 [spelling] stacheln: "Fahrad" is not German. Correct it or list it under acceptedWords.',
      'tiere.yaml:17 [spelling] stacheln: "collour" is not British English. Correct it or list it under acceptedWords.',
    ]);
  });
});

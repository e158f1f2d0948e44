import fs from 'node:fs';
import path from 'node:path';

import { packSchema } from '@/domain/content/pack';
import {
  createContentDirectory,
  createExerciseSource,
  createTopicSource,
  writeContentFile,
} from '@/test/contentFixtures';

import { buildContent } from './buildContent';
import { compileTopicsOrThrow } from './compileTopic';

let directory;

const resolvePath = (relativePath) => path.join(directory, relativePath);
const readText = (relativePath) => fs.readFileSync(resolvePath(relativePath), 'utf8');
const readJson = (relativePath) => JSON.parse(readText(relativePath));

function writeTopic(slug, order, exerciseFields) {
  writeContentFile(
    directory,
    `topics/music/1/${slug}.yaml`,
    createTopicSource({ order, exercises: [createExerciseSource(exerciseFields)] }),
  );
}

function runBuild() {
  return buildContent(compileTopicsOrThrow(resolvePath('topics')), {
    distDirectory: resolvePath('dist'),
    assetsDirectory: resolvePath('assets'),
  });
}

function listModificationTimes() {
  return fs
    .readdirSync(directory, { recursive: true })
    .map((name) => [name, fs.statSync(resolvePath(name)).mtimeMs]);
}

beforeEach(async () => {
  directory = createContentDirectory();
  writeTopic('laut', 1, { listen: { instrument: 'snap', notes: 'x' } });
  writeTopic('hoch', 3, { figure: '(Vogel) @bird' });
  await runBuild();
});

describe('buildContent', () => {
  test.each([
    ['music-1-free', ['music-1-laut']],
    ['music-1-full', ['music-1-laut', 'music-1-hoch']],
  ])('writes the pack %s with its topics in order', (packId, expectedIds) => {
    expect(
      packSchema.parse(readJson(`dist/${packId}/pack.json`)).topics.map(({ id }) => id),
    ).toEqual(expectedIds);
  });

  test('embeds the pictures that a pack uses', () => {
    const svg = expect.stringMatching(/^<svg[^>]* viewBox="0 0 32 32"/);

    expect(readJson('dist/music-1-full/pack.json').pictures).toEqual({ bird: svg, hedgehog: svg });
  });

  test('provides each audio file of a pack as a tone or as speech in the manifest', () => {
    const providedFiles = [
      ...fs.readdirSync(resolvePath('dist/music-1-free/audio')),
      ...Object.keys(readJson('dist/music-1-free/manifest.json').speech),
    ];

    expect(new Set(providedFiles)).toEqual(
      new Set(readText('dist/music-1-free/pack.json').match(/\w+\.mp3/g)),
    );
  });

  test('lists the audio files and pictures of each topic in the manifest', () => {
    const audioFiles = [
      ...new Set(readText('dist/music-1-free/pack.json').match(/\w+\.mp3/g)),
    ].sort();

    expect(readJson('dist/music-1-full/manifest.json').topics['music-1-laut']).toEqual({
      audioFiles,
      pictureIds: ['hedgehog'],
    });
  });

  test('bundles the free pack only', () => {
    expect(readText('assets/contentAssets.ts').match(/'music.*/g)).toEqual([
      "'music-1-free': require('./packs/music-1-free.yaml'),",
    ]);
  });

  test('lists the topics of both tiers in the catalog', () => {
    expect(readJson('assets/catalog.yaml').topics).toMatchObject([
      { id: 'music-1-laut', tier: 'free' },
      { id: 'music-1-hoch', tier: 'full' },
    ]);
  });

  test('touches no file when nothing changed', async () => {
    const expectedTimes = listModificationTimes();

    await runBuild();

    expect(listModificationTimes()).toEqual(expectedTimes);
  });

  test('removes a pack that no longer has a topic', async () => {
    fs.rmSync(resolvePath('topics/music/1/laut.yaml'));

    await runBuild();

    expect(fs.readdirSync(resolvePath('dist'))).toEqual(['music-1-full']);
  });

  test('fails on an unplayable exercise and keeps the previous output', async () => {
    writeTopic('hoch', 3, { figure: '(Vogel) @no-such-bird' });

    await expect(runBuild()).rejects.toThrow('Unknown picture "no-such-bird"');
    expect(readJson('dist/music-1-full/pack.json').pictures).toHaveProperty('bird');
  });
});

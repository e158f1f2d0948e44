import { lintExercise, matchOneMessage } from '@/test/contentFixtures';

import { instrumentRange } from './instrumentRange';
import { pictureExists } from './pictureExists';
import { tapRegions } from './tapRegions';
import { tapTargetSize } from './tapTargetSize';
import { validSvg } from './validSvg';

function createTapTask(drawingFields = {}, answer = ['A']) {
  const regions = [
    { label: 'A', box: [0, 0, 56, 56] },
    { label: 'B', box: [60, 0, 56, 56] },
  ];
  const figure = {
    type: 'drawing',
    label: 'Linie',
    width: 300,
    height: 80,
    svg: '<path d="M0 0H9"/>',
    regions,
    ...drawingFields,
  };
  return { format: 'tapImage', figure, answer };
}

describe('picture-exists', () => {
  test('accepts a Fluent icon', () => {
    expect(lintExercise(pictureExists, { figure: '(Fuchs) @fox' })).toEqual([]);
  });

  test('reports an unknown picture in a help step', () => {
    expect(
      lintExercise(pictureExists, { help: [{ text: 'Schau.', figure: '(Fuchs) @no-fox' }] }),
    ).toEqual(matchOneMessage('Unknown picture "no-fox"'));
  });
});

describe('valid-svg', () => {
  test('accepts plain shapes', () => {
    expect(lintExercise(validSvg, createTapTask())).toEqual([]);
  });

  test.each([
    ['<g>', 'not well-formed'],
    ['<use href="#a"/>', 'uses <use>'],
    ['<circle r="NaN"/>', 'contains NaN'],
  ])('reports %s', (svg, expected) => {
    expect(lintExercise(validSvg, createTapTask({ svg }))).toEqual(matchOneMessage(expected));
  });
});

describe('tap-regions', () => {
  test('accepts a key beside another region', () => {
    expect(lintExercise(tapRegions, createTapTask())).toEqual([]);
  });

  test('reports a key that covers every region', () => {
    expect(lintExercise(tapRegions, createTapTask({}, ['A', 'B']))).toEqual(
      matchOneMessage('Every region'),
    );
  });

  test('reports a marker without a region', () => {
    expect(lintExercise(tapRegions, createTapTask({ markedRegions: ['C'] }))).toEqual(
      matchOneMessage('no region "C"'),
    );
  });
});

describe('tap-target-size', () => {
  test('accepts regions of 56 in 300 units', () => {
    expect(lintExercise(tapTargetSize, createTapTask())).toEqual([]);
  });

  test('reports the same regions in a wider drawing', () => {
    expect(lintExercise(tapTargetSize, createTapTask({ width: 600 }))).toEqual(
      matchOneMessage('Too small for a finger: A, B'),
    );
  });

  test('reports a grid with six columns', () => {
    const figure = { type: 'grid', label: 'Plan', rows: ['......'] };

    expect(lintExercise(tapTargetSize, { format: 'tapImage', figure, answer: ['A1'] })).toEqual(
      matchOneMessage('6 columns'),
    );
  });
});

describe('instrument-range', () => {
  test('accepts the highest note of the tuba', () => {
    expect(lintExercise(instrumentRange, { listen: { instrument: 'tuba', notes: 'C5' } })).toEqual(
      [],
    );
  });

  test.each([
    ['tuba', 'plays up to C5'],
    ['drum', 'has no pitch'],
  ])('reports D5 on the %s', (instrument, expected) => {
    expect(lintExercise(instrumentRange, { listen: { instrument, notes: 'D5' } })).toEqual(
      matchOneMessage(expected),
    );
  });
});

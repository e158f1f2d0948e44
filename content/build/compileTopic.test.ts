import {
  compileTestExercises,
  compileTestTopic,
  createContentDirectory,
  createExerciseSource,
  createTaskSource,
  writeContentFile,
} from '@/test/contentFixtures';

function compileExercise(fields) {
  return compileTestExercises([fields]).tasks[0].exercise;
}

function listPromptUtterances(fields) {
  const { tasks, clips } = compileTestExercises([{ prompt: 'Los.', ...fields }]);
  return clips.speech.get(tasks[0].exercise.audioFile).flatMap(({ text }) => text ?? []);
}

function compileDiagram(fields) {
  const directory = createContentDirectory();
  const regions = ['Blüte', 'Blatt', 'Wurzel'].map((label) => ({ label, box: [0, 0, 60, 60] }));
  writeContentFile(directory, 'diagrams/plant.svg', '<svg viewBox="0 0 300 200"/>');
  writeContentFile(directory, 'diagrams/plant.yaml', { label: 'Pflanze', regions });
  const exercise = createExerciseSource({
    figure: { type: 'diagram', picture: 'plant', ...fields },
  });
  return compileTestTopic({ exercises: [exercise] }, undefined, directory).tasks[0].exercise.figure;
}

const audioFile = expect.stringMatching(/^[0-9a-f]{16}\.mp3$/);
const CLOCK = { type: 'clock', hour: 3, minute: 0 };
const CLOZE = { format: 'clozeSelect', text: 'Der _ bellt.', gaps: [['Hund', 'Hahn']] };

describe('topics', () => {
  test.each([
    [3, 'generalStudies-2-free'],
    [4, 'generalStudies-2-full'],
  ])('puts the topic with order %d into %s', (order, packId) => {
    expect(compileTestTopic({ order }).topic).toMatchObject({
      id: 'generalStudies-2-tiere',
      packId,
    });
  });

  test('links an exercise to its inline alternative route', () => {
    expect(compileTestTopic().tasks.map(({ exercise }) => exercise)).toMatchObject([
      {
        id: 'generalStudies-2-tiere.stacheln',
        isAltRoute: false,
        altRouteExerciseId: 'generalStudies-2-tiere.stacheln-alt',
      },
      { id: 'generalStudies-2-tiere.stacheln-alt', isAltRoute: true, altRouteExerciseId: null },
    ]);
  });

  test('gives a shared alternative route the lowest difficulty of its users', () => {
    const { tasks } = compileTestTopic({
      exercises: [3, 2].map((difficulty) =>
        createExerciseSource({ id: `e${difficulty}`, difficulty, altRoute: 'fell' }),
      ),
      altRoutes: [createTaskSource({ id: 'fell' })],
    });

    expect(tasks[2].exercise).toMatchObject({ isAltRoute: true, difficulty: 2 });
  });
});

describe('items', () => {
  test.each([
    ['**Igel** @hedgehog', { value: 'Igel', text: '**Igel**', picture: 'hedgehog', audioFile }],
    ['(<<dog>>) @dog', { value: 'dog', picture: 'dog', audioFile }],
    ['((M|mmm)) @mouse', { value: 'M', text: '((M|mmm))', picture: 'mouse', audioFile }],
    [
      '(Rot) @#E53935',
      { value: 'Rot', figure: { type: 'swatches', swatches: [{ label: 'Rot', hex: '#E53935' }] } },
    ],
    [2.5, { value: '2,5', text: '2,5', audioFile }],
    [120000, { value: '120 000', text: '120\u00A0000', audioFile }],
    [
      { label: 'Uhr A', figure: CLOCK },
      { value: 'Uhr A', figure: CLOCK },
    ],
    [
      { text: 'Ton', listen: 'Hallo' },
      { value: 'Ton', text: 'Ton', listenAudioFile: audioFile },
    ],
  ])('compiles %j', (correct, expected) => {
    expect(compileExercise({ correct }).options[0]).toEqual(expected);
  });

  test('gives pads without a sound pentatonic tones', () => {
    const { clips } = compileTestExercises([
      { format: 'sequenceRhythm', pads: ['A', 'B'], answer: ['B', 'A'] },
    ]);

    expect([...clips.tones.values()].flat()).toEqual([
      { instrument: 'glockenspiel', notes: 'C5/8' },
      { instrument: 'glockenspiel', notes: 'D5/8' },
    ]);
  });
});

describe('keys', () => {
  const figure = { type: 'wordCards', words: ['die', 'Maus', 'die'] };

  test.each([
    [{ format: 'multipleChoice', correct: [1, 2], wrong: [3] }, ['1', '2']],
    [CLOZE, ['Hund']],
    [{ format: 'dragOrder', order: [3, 2, 1] }, ['3', '2', '1']],
    [
      {
        format: 'matchPairs',
        pairs: [
          ['A', 'a'],
          ['B', 'b'],
        ],
      },
      [
        ['A', 'a'],
        ['B', 'b'],
      ],
    ],
    [
      {
        format: 'sorting',
        groups: [
          { category: 'A', items: [1] },
          { category: 'B', items: [2] },
        ],
      },
      [
        ['1', 'A'],
        ['2', 'B'],
      ],
    ],
    [{ format: 'tapImage', figure, answer: ['die'] }, ['1', '3']],
    [{ format: 'tapImage', figure, answer: ['#3'] }, ['3']],
  ])('compiles the key of %j', (fields, expected) => {
    expect(compileExercise(fields).answer).toEqual(expected);
  });

  test('adds the comma key for a decimal answer', () => {
    expect(compileExercise({ format: 'numberInput', answer: 2.5 })).toMatchObject({
      equation: '_',
      hasDecimalKey: true,
    });
  });

  test('rejects a key that names no tap region', () => {
    expect(() => compileExercise({ format: 'tapImage', figure, answer: ['Hund'] })).toThrow(
      'no tap region "Hund". Use one of: die, Maus.',
    );
  });
});

describe('figures', () => {
  test('expands the cells of a scene', () => {
    const { figure } = compileExercise({
      figure: { type: 'scene', backdrop: 'plain', rows: [['(Igel) @hedgehog', null, 12]] },
    });

    expect(figure.rows).toEqual([
      [{ label: 'Igel', picture: 'hedgehog' }, null, { label: '12', text: '12' }],
    ]);
  });

  test('loads a diagram with the listed regions only', () => {
    expect(compileDiagram({ regions: ['Blüte', 'Wurzel'] })).toMatchObject({
      label: 'Pflanze',
      width: 300,
      height: 200,
      regions: [{ label: 'Blüte' }, { label: 'Wurzel' }],
    });
  });

  test('rejects a region that the diagram lacks', () => {
    expect(() => compileDiagram({ markedRegions: ['Ast'] })).toThrow('has no region "Ast"');
  });
});

describe('speech', () => {
  test.each([
    [
      'the equation',
      { format: 'numberInput', equation: '3 · 4 = _', answer: 12 },
      ['Los.', 'drei mal vier gleich'],
    ],
    ['the cloze text', CLOZE, ['Los.', 'Der', 'bellt.']],
    [
      'a spoken text figure',
      { figure: { type: 'text', text: 'Mia liest.', isSpoken: true } },
      ['Los.', 'Mia liest.'],
    ],
    ['no other text figure', { figure: { type: 'text', text: 'Mia liest.' } }, ['Los.']],
    ['no cloze text of a reading task', { ...CLOZE, isReadingTask: true }, ['Los.']],
  ])('reads %s after the prompt', (_, fields, expected) => {
    expect(listPromptUtterances(fields)).toEqual(expected);
  });

  test('does not read the options of a reading task', () => {
    expect(compileExercise({ isReadingTask: true }).options).toEqual([
      { value: 'Igel', text: 'Igel' },
      { value: 'Fuchs', text: 'Fuchs' },
    ]);
  });

  test('shares one file between texts that sound the same', () => {
    const [first, second] = compileExercise({ correct: '**3**', wrong: ['drei'] }).options;

    expect(first.audioFile).toBe(second.audioFile);
  });
});

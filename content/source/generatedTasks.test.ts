import { compileTestTopic, createContentDirectory, writeContentFile } from '@/test/contentFixtures';

const GENERATOR_SOURCE = `
const { z } = require(${JSON.stringify(require.resolve('zod'))});
exports.default = {
  parameters: z.object({ max: z.number().default(100), word: z.string().optional() }),
  generateExercise({ max, word }, random) {
    const answer = random.nextInteger(1, max);
    const task = { format: 'numberInput', prompt: 'Zähle.', answer, help: ['Tippe.'], solution: ['Fertig.'] };
    return Object.assign({ id: word ?? String(answer), altRoute: task }, task);
  },
};`;

function generateIds(...calls) {
  const directory = createContentDirectory();
  writeContentFile(directory, 'generators/mathematics/countDots.ts', GENERATOR_SOURCE);
  const generators = calls.map((call) => ({ name: 'countDots', difficulty: 1, ...call }));
  const { tasks } = compileTestTopic(
    { exercises: [], generators },
    'mathematics/1/zahlen',
    directory,
  );
  return tasks.map(({ exercise }) => exercise.id);
}

describe('generateTasks', () => {
  test('names an exercise and its alternative route after generator and id', () => {
    expect(generateIds({ rows: [{ word: 'Bär' }] })).toEqual([
      'mathematics-1-zahlen.count-dots-baer',
      'mathematics-1-zahlen.count-dots-baer-alt',
    ]);
  });

  test('draws the same exercises in each build', () => {
    expect(generateIds({ count: 5 })).toEqual(generateIds({ count: 5 }));
  });

  test('uses no id twice across difficulties', () => {
    const call = { count: 2, parameters: { max: 4 } };

    expect(new Set(generateIds(call, { ...call, difficulty: 2 })).size).toBe(8);
  });

  test('merges a row over the parameters', () => {
    expect(generateIds({ parameters: { word: 'Hund' }, rows: [{ word: 'Maus' }] })).toContain(
      'mathematics-1-zahlen.count-dots-maus',
    );
  });

  test.each([
    ['too few distinct exercises', { count: 3, parameters: { max: 2 } }, 'yields only 2 of 3'],
    [
      'distinct ids with one slug',
      { rows: [{ word: 'Essen' }, { word: 'essen' }] },
      '"Essen" and "essen" both become',
    ],
    [
      'an unknown generator',
      { name: 'missing', count: 1 },
      'generators/mathematics/missing.ts does not exist',
    ],
    [
      'an invalid parameter',
      { count: 1, parameters: { max: 'zehn' } },
      'max must be of type number',
    ],
    ['a call without count or rows', {}, 'Give either count or rows'],
  ])('rejects %s', (_, call, expected) => {
    expect(() => generateIds(call)).toThrow(expected);
  });
});

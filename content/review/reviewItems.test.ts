import { countBy, range } from 'es-toolkit';

import { compileTestExercises } from '@/test/contentFixtures';

import { listReviewItems, selectReviewSample } from './reviewItems';

const items = listReviewItems([
  compileTestExercises(range(20).map((index) => ({ difficulty: index < 15 ? 1 : 2 }))),
]);

describe('listReviewItems', () => {
  test('does not always put the key first', () => {
    const firstValues = items.flatMap(({ exercise }) => exercise.options?.[0].value ?? []);

    expect(new Set(firstValues)).toEqual(new Set(['Igel', 'Fuchs']));
  });
});

describe('selectReviewSample', () => {
  test('keeps every written exercise and alternative route', () => {
    expect(selectReviewSample(items)).toHaveLength(40);
  });

  test('takes 10 exercises of a generator evenly from its difficulties, and 3 alternative routes', () => {
    const sample = selectReviewSample(
      items.map((item) => ({ ...item, generatorName: 'countDots' })),
    );

    expect(
      countBy(sample, ({ exercise }) => (exercise.isAltRoute ? 'alt' : exercise.difficulty)),
    ).toEqual({ 1: 5, 2: 5, alt: 3 });
  });
});

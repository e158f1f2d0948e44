import { createExercise, createItems } from '@/test/factories';

import { shuffleExercise } from './shuffleExercise';

const SEEDS = Array.from({ length: 200 }, (_, index) => `seed-${index}`);
const items = createItems('a', 'b', 'c');
const UNSOLVED_ORDERS = ['acb', 'bac', 'bca', 'cab', 'cba'];

function listOrders(exercise, itemField) {
  const orders = SEEDS.map((seed) =>
    shuffleExercise(exercise, seed)
      [itemField].map(({ value }) => value)
      .join(''),
  );
  return [...new Set(orders)].sort();
}

test('starts dragOrder in every order but the solved one', () => {
  const exercise = createExercise({ format: 'dragOrder', items, answer: ['a', 'b', 'c'] });
  expect(listOrders(exercise, 'items')).toEqual(UNSOLVED_ORDERS);
});

test('starts matchPairs in every order but the solved one', () => {
  const answer = items.map(({ value }) => [value, value]);
  const exercise = createExercise({
    format: 'matchPairs',
    leftItems: items,
    rightItems: items,
    answer,
  });
  expect(listOrders(exercise, 'rightItems')).toEqual(UNSOLVED_ORDERS);
});

test('shuffles pads whose order spells the answer', () => {
  const exercise = createExercise({
    format: 'sequenceRhythm',
    pads: items,
    answer: ['a', 'b', 'c'],
  });
  expect(listOrders(exercise, 'pads')).toEqual(UNSOLVED_ORDERS);
});

test('keeps the order of other pads', () => {
  const exercise = createExercise({
    format: 'sequenceRhythm',
    pads: items,
    answer: ['c', 'a', 'a'],
  });
  expect(listOrders(exercise, 'pads')).toEqual(['abc']);
});

test('shows options in all 6 orders', () => {
  expect(listOrders(createExercise(), 'options')).toHaveLength(6);
});

test('repeats the order for the same seed', () => {
  const shuffleAll = () => SEEDS.map((seed) => shuffleExercise(createExercise(), seed));
  expect(shuffleAll()).toEqual(shuffleAll());
});

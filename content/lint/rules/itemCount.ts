import { defineTaskRule } from '../rule';

const MAX_ITEM_COUNT = 6;

export const itemCount = defineTaskRule('item-count', ({ exercise }) => {
  if (exercise.format !== 'multipleChoice' && exercise.format !== 'sorting') return [];
  const { length } = exercise.format === 'sorting' ? exercise.items : exercise.options;
  return length > MAX_ITEM_COUNT
    ? [`${length} items do not fit a phone. Keep at most ${MAX_ITEM_COUNT}.`]
    : [];
});

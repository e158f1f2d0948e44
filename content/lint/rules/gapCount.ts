import { GAP_MARKER, stripMarkup } from '@/domain/content/markup';

import { defineTaskRule, type TaskFinding } from '../rule';

function checkGaps(field: string, markup: string, expectedCount: number): TaskFinding[] {
  const count = stripMarkup(markup).split(GAP_MARKER).length - 1;
  if (count === expectedCount) return [];
  return [
    {
      path: [field],
      message: `${field} has ${count} gaps. Write exactly ${expectedCount}, each as a single "${GAP_MARKER}".`,
    },
  ];
}

export const gapCount = defineTaskRule('gap-count', ({ exercise }) => {
  if (exercise.format === 'clozeSelect')
    return checkGaps('text', exercise.text, exercise.gapOptions.length);
  return exercise.format === 'numberInput' ? checkGaps('equation', exercise.equation, 1) : [];
});

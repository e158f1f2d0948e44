import { countBy } from 'es-toolkit';

import { listMainExercises } from '../../build/listMainExercises';
import { definePackRule } from '../rule';

export const formatShare = definePackRule('format-share', ({ subject, topics }) => {
  const exercises = listMainExercises(topics);
  return Object.entries(countBy(exercises, ({ format }) => format)).flatMap(([format, count]) => {
    const maxPercent = subject === 'mathematics' && format === 'numberInput' ? 50 : 35;
    if (count * 100 <= maxPercent * exercises.length) return [];
    return `${count} of ${exercises.length} exercises are ${format}, more than ${maxPercent}%. Use other formats.`;
  });
});

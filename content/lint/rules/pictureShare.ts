import { type Exercise, listItems } from '@/domain/content/exercise';

import { isItemIllustrated } from '../../build/exerciseAssets';
import { listMainExercises } from '../../build/listMainExercises';
import { definePackRule } from '../rule';

function isIllustrated(exercise: Exercise): boolean {
  return exercise.figure !== undefined || listItems(exercise).some(isItemIllustrated);
}

export const pictureShare = definePackRule('picture-share', ({ grade, topics }) => {
  const exercises = listMainExercises(topics);
  const minPercent = grade <= 2 ? 70 : 40;
  const count = exercises.filter(isIllustrated).length;
  const missingCount = Math.ceil((minPercent * exercises.length) / 100) - count;
  if (missingCount <= 0) return [];
  return [
    `${count} of ${exercises.length} exercises show a picture or figure. Illustrate ${missingCount} more to reach ${minPercent}%.`,
  ];
});
